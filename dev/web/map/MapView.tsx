import {isEqual} from 'es-toolkit';
import {useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import type {MapHandle, MapViewProps} from '../../../app/services/ports/maps';
import type {Size} from './camera';
import {LiveMap} from './LiveMap';
import {MAP_PALETTES} from './palette';
import {StillMap} from './StillMap';

export function MapView({ref, ...props}: MapViewProps) {
  const {accessibilityLabel, appearance, interactive, style} = props;
  const drawn = useRef<MapHandle>(null);
  const [size, setSize] = useState<Size>();
  const [firstRegion, setFirstRegion] = useState(props.initialRegion);

  useImperativeHandle(
    ref,
    () => ({
      moveTo: (region, options) =>
        drawn.current
          ? drawn.current.moveTo(region, options)
          : setFirstRegion(region),
    }),
    [],
  );

  function measure({nativeEvent: {layout}}: LayoutChangeEvent) {
    const measured = {width: layout.width, height: layout.height};
    // A screen that another covers measures nothing, and keeps its map as it was.
    if (measured.width && measured.height && !isEqual(measured, size)) {
      setSize(measured);
    }
  }

  const Drawing = interactive ? LiveMap : StillMap;
  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      onLayout={measure}
      style={[
        styles.map,
        {backgroundColor: MAP_PALETTES[appearance].land},
        style,
      ]}>
      {size && (
        <Drawing
          {...props}
          ref={drawn}
          initialRegion={firstRegion}
          size={size}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({map: {overflow: 'hidden'}});
