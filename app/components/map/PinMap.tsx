import {
  Fragment,
  useCallback,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {Keyboard, StyleSheet, useWindowDimensions} from 'react-native';
import {boundsToQuery, contains, type Bounds} from '../../../contract/bounds';
import {distanceMetres, type Point} from '../../../contract/geo';
import {useServices} from '../../services/useServices';
import {useAppearance} from '../../styles';
import {Chip, IconButton} from '../../ui';
import {MapDisc} from '../places/MapDisc';
import {boundsAt, cornerDistanceM} from '../places/regions';
import {HereMarker} from './HereMarker';
import {HomeAreas} from './HomeAreas';
import {MapOverlay} from './MapOverlay';
import {SpotMarker} from './SpotMarker';
import {toSpot, type Spot} from './spots';
import {spotsInView} from './spotsInView';
import {useCamera, type Scene} from './useCamera';

/** "Search this area" shows once the map's middle is this share of the radius away. */
const WELL_AWAY = 0.6;

export interface PinMapHandle {
  /** Goes to a pin and opens its card. */
  show(point: Point): void;
}

interface Props extends Scene {
  ref?: Ref<PinMapHandle>;
  /** What a pin is: "free thing", "event". */
  noun: string;
  notices?: ReactNode;
  /** A button under the one that locates. */
  action?: ReactNode;
  /** Shows at the foot while no spot is open. */
  note?: ReactNode;
  renderSpot(spot: Spot): ReactNode;
  onSpotPress?(spot: Spot): void;
}

/** The map fills its parent. Its controls take the room that is left, below any header. */
export function PinMap({ref, noun, renderSpot, onSpotPress, ...props}: Props) {
  const {area, circle, points} = props;
  const {maps} = useServices();
  const {width} = useWindowDimensions();
  const {map, initialRegion, region, goTo, approach} = useCamera(props);
  const [selection, setSelection] = useState<Bounds>();
  const [cardHeight, setCardHeight] = useState(0);

  const spots = useMemo(
    () => spotsInView(points, region, width),
    [points, region, width],
  );
  const isSelected = (point: Point) =>
    !!selection && contains(selection, point);
  const openSpot = toSpot(points.filter(isSelected));
  const radiusM = circle.radius_km * 1000;
  const offCentreM = distanceMetres(circle, region);
  // Deep inside the circle, its tint would only dull the map.
  const seesEdge = offCentreM + cornerDistanceM(region) > radiusM;

  const open = useCallback(
    (spot: Spot) => {
      Keyboard.dismiss();
      onSpotPress?.(spot);
      setSelection(approach(spot) === 'parted' ? undefined : spot.bounds);
    },
    [approach, onSpotPress],
  );

  useImperativeHandle(ref, () => ({
    show(point) {
      setSelection(boundsAt(point));
      goTo(point);
    },
  }));

  return (
    <>
      <maps.View
        ref={map}
        interactive
        appearance={useAppearance()}
        accessibilityLabel={`Map of ${noun}s nearby`}
        initialRegion={initialRegion}
        bottomInset={cardHeight}
        style={StyleSheet.absoluteFill}
        onRegionChange={area.setRegion}
        onPress={() => {
          Keyboard.dismiss();
          setSelection(undefined);
        }}>
        {seesEdge && (
          <MapDisc
            lat={circle.lat}
            lng={circle.lng}
            radiusM={radiusM}
            fill="rangeFill"
            stroke="rangeStroke"
          />
        )}
        <HomeAreas spots={spots} region={region} />
        {area.here && <HereMarker {...area.here} />}
        {spots.map(spot => (
          <SpotMarker
            key={spot.id}
            spot={spot}
            noun={noun}
            selected={isSelected(spot)}
            onPress={open}
          />
        ))}
      </maps.View>
      <MapOverlay
        notices={
          <>
            {props.notices}
            {offCentreM > radiusM * WELL_AWAY && (
              <Chip
                label="Search this area"
                icon="refresh"
                kind="floating"
                style={styles.centred}
                onPress={area.searchMapCentre}
              />
            )}
          </>
        }
        buttons={
          <>
            <IconButton
              label="Show my location"
              icon="locate"
              iconColor="blue"
              kind="floating"
              onPress={() => area.returnToUser(goTo)}
            />
            {props.action}
          </>
        }
        card={
          selection && openSpot ? (
            <Fragment key={boundsToQuery(selection)}>
              {renderSpot({...openSpot, bounds: selection})}
            </Fragment>
          ) : (
            props.note
          )
        }
        onCardHeight={setCardHeight}
      />
    </>
  );
}

const styles = StyleSheet.create({
  centred: {alignSelf: 'center'},
});
