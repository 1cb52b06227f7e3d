import type {Map as MapLibre, MapMouseEvent} from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {createPortal} from 'react-dom';
import type {MapViewProps} from '../../../app/services/ports/maps';
import {CameraContext, cameraFor, regionOf, type Size} from './camera';
import {cameraOf, createTownMap, restyle} from './townMap';

const MOVE_MS = 350;

export function LiveMap(props: MapViewProps & {size: Size}) {
  const {appearance, children, initialRegion, size} = props;
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<MapLibre>(null);
  const styledAs = useRef(appearance);
  const [overlay, setOverlay] = useState<HTMLElement>();
  const [camera, setCamera] = useState(() => cameraFor(initialRegion, size));

  const onRest = useEffectEvent((rested: MapLibre) =>
    props.onRegionChange?.(regionOf({...cameraOf(rested), ...size})),
  );
  const onClick = useEffectEvent((event: MapMouseEvent) => {
    if (event.originalEvent.target instanceof HTMLCanvasElement) {
      const {lat, lng} = event.lngLat.wrap();
      props.onPress?.({lat, lng});
    }
  });
  const create = useEffectEvent((element: HTMLElement) =>
    createTownMap(element, camera, appearance),
  );

  useLayoutEffect(() => {
    const element = container.current;
    if (!element) {
      return;
    }
    const created = create(element);
    const setDrawing = (drawing: boolean) =>
      element.toggleAttribute('data-map-drawing', drawing);
    setDrawing(true);
    created.on('render', () => setDrawing(true));
    created.on('idle', () => setDrawing(false));
    created.on('move', () => setCamera(cameraOf(created)));
    created.on('moveend', () => onRest(created));
    created.on('click', event => onClick(event));
    // The view around it carries the label.
    created.getCanvas().role = 'img';
    map.current = created;
    // Inside it, a drag that starts on a marker still moves the map.
    setOverlay(created.getCanvasContainer());
    return () => created.remove();
  }, []);

  useEffect(() => {
    map.current?.resize();
  }, [size]);

  useEffect(() => {
    if (map.current && styledAs.current !== appearance) {
      styledAs.current = appearance;
      restyle(map.current, appearance);
    }
  }, [appearance]);

  useImperativeHandle(props.ref, () => ({
    moveTo(region, {animated}) {
      const {center, zoom} = cameraFor(region, size);
      map.current?.easeTo({center, zoom, duration: animated ? MOVE_MS : 0});
    },
  }));

  return (
    <div ref={container} className="map-layer">
      <CameraContext value={{...camera, ...size}}>
        {overlay && createPortal(children, overlay)}
      </CameraContext>
    </div>
  );
}
