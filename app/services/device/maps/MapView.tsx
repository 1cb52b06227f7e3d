import {StyleSheet, View} from 'react-native';
import NativeMap from 'react-native-maps';
import type {MapViewProps} from '../../ports/maps';
import {fromLatLng, fromRegion, toRegion} from './coordinates';
import {useMapHandle} from './useMapHandle';
import {YandexCredit, YandexTiles} from './Yandex';

const MARGIN = 8;
const APPLE_LOGO_WIDTH = 56;

export function MapView(props: MapViewProps & {yandexKey?: string}) {
  const {interactive, yandexKey, bottomInset = 0} = props;
  const {map, onMapReady} = useMapHandle(props.ref);
  // mapPadding would lift Apple's credits too, but it also moves the map's centre.
  const corner = {top: 0, right: 0, left: MARGIN, bottom: bottomInset + MARGIN};

  return (
    <View
      accessible={!interactive}
      accessibilityRole={interactive ? undefined : 'image'}
      accessibilityLabel={props.accessibilityLabel}
      style={[props.style, !interactive && styles.picture]}>
      <NativeMap
        ref={map}
        style={StyleSheet.absoluteFill}
        initialRegion={toRegion(props.initialRegion)}
        userInterfaceStyle={props.appearance}
        rotateEnabled={false}
        pitchEnabled={false}
        showsPointsOfInterests={false}
        appleLogoInsets={corner}
        legalLabelInsets={{...corner, left: MARGIN + APPLE_LOGO_WIDTH}}
        onMapReady={onMapReady}
        onRegionChangeComplete={region =>
          props.onRegionChange?.(fromRegion(region))
        }
        onPress={({nativeEvent}) =>
          props.onPress?.(fromLatLng(nativeEvent.coordinate))
        }>
        {yandexKey ? <YandexTiles apiKey={yandexKey} /> : null}
        {props.children}
      </NativeMap>
      {yandexKey ? <YandexCredit bottom={bottomInset} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {pointerEvents: 'none'},
});
