import {Linking, Pressable, StyleSheet, Text} from 'react-native';
import {UrlTile} from 'react-native-maps';
import {YANDEX_COLORS} from '../../../styles/artwork';

// Yandex's default projection is elliptical, and would put the streets 20 km from the pins.
const TILES =
  'https://tiles.api-maps.yandex.ru/v1/tiles/?lang=en_US&l=map&projection=web_mercator&scale=2&x={x}&y={y}&z={z}';
const MAPS_SITE = 'https://yandex.com/maps/';

/** It has no `tileCachePath`, which would keep a 403 or 429 answer as the tile. */
export function YandexTiles({apiKey}: {apiKey: string}) {
  return (
    <UrlTile
      urlTemplate={`${TILES}&apikey=${encodeURIComponent(apiKey)}`}
      tileSize={512}
      maximumZ={20}
      shouldReplaceMapContent
    />
  );
}

export function YandexCredit({bottom}: {bottom: number}) {
  return (
    <Pressable
      accessibilityRole="link"
      accessibilityLabel="Map by Yandex"
      onPress={() => Linking.openURL(MAPS_SITE)}
      style={({pressed}) => [
        styles.credit,
        {bottom},
        pressed && styles.pressed,
      ]}>
      <Text allowFontScaling={false} style={styles.name}>
        <Text style={styles.initial}>Y</Text>andex
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    left: 8,
    minHeight: 44,
    justifyContent: 'center',
  },
  pressed: {opacity: 0.5},
  name: {color: YANDEX_COLORS.black, fontSize: 15, fontWeight: '600'},
  initial: {color: YANDEX_COLORS.red},
});
