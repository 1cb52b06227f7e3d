import {View} from 'react-native';
import {Marker} from 'react-native-maps';
import type {MapMarkerProps} from '../../ports/maps';
import {toLatLng} from './coordinates';

export function MapMarker(props: MapMarkerProps) {
  const {width, height, anchor, accessibilityLabel, onPress} = props;
  return (
    <Marker
      // The native marker grows with its child but never shrinks, so each size gets its own.
      key={`${width}×${height}`}
      // Larger in front. It must not change in a marker's life, or all the others blink.
      zIndex={Math.round(height)}
      coordinate={toLatLng(props)}
      centerOffset={{x: 0, y: anchor === 'bottom' ? -height / 2 : 0}}
      stopPropagation
      onPress={() => onPress?.()}>
      {/* The marker takes its size from this view, and VoiceOver finds only this view. */}
      <View
        collapsable={false}
        accessible
        accessibilityRole={onPress ? 'button' : 'image'}
        accessibilityLabel={accessibilityLabel}
        onAccessibilityTap={() => onPress?.()}
        style={{width, height}}>
        {props.children}
      </View>
    </Marker>
  );
}
