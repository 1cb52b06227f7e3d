import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';
import bike from '../assets/bike.webp';
import books from '../assets/books.webp';
import chair from '../assets/chair.webp';
import globe from '../assets/globe.webp';
import guitar from '../assets/guitar.webp';
import lemon from '../assets/lemon.webp';
import plant from '../assets/plant.webp';
import sofa from '../assets/sofa.webp';
import teddy from '../assets/teddy.webp';
import {PASTELS} from '../styles/artwork';

const PICTURES = {
  bike: [bike, PASTELS.aqua],
  books: [books, PASTELS.lilac],
  chair: [chair, PASTELS.peach],
  globe: [globe, PASTELS.sage],
  guitar: [guitar, PASTELS.butter],
  lemon: [lemon, PASTELS.mint],
  plant: [plant, PASTELS.mint],
  sofa: [sofa, PASTELS.peach],
  teddy: [teddy, PASTELS.sky],
} as const;

export type PictureName = keyof typeof PICTURES;

/** One of the app's own drawings, on a soft round ground. */
export function Picture({name, size}: {name: PictureName; size: number}) {
  const [source, backgroundColor] = PICTURES[name];
  return (
    <View
      style={[
        styles.ground,
        {width: size, height: size, borderRadius: size / 2, backgroundColor},
      ]}>
      <Image
        accessibilityLabel=""
        draggable={false}
        source={source}
        style={styles.drawing}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {alignItems: 'center', justifyContent: 'center'},
  drawing: {width: '66%', height: '66%'},
});
