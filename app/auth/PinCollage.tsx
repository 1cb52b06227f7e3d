import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Picture,
  Pin,
  pinFrame,
  SCENE,
  StreetScene,
  type PictureName,
} from '../ui';

const PINS: {
  name: PictureName;
  x: number;
  y: number;
  size: number;
  atHome?: boolean;
}[] = [
  {name: 'books', x: 198, y: 104, size: 48},
  {name: 'plant', x: 75, y: 138, size: 66},
  {name: 'sofa', x: 310, y: 150, size: 66, atHome: true},
  {name: 'chair', x: 195, y: 226, size: 100},
  {name: 'teddy', x: 66, y: 272, size: 54, atHome: true},
  {name: 'guitar', x: 320, y: 290, size: 58},
  {name: 'lemon', x: 138, y: 360, size: 46},
  {name: 'bike', x: 245, y: 364, size: 52},
];

/** Introduces the pins that people will meet on the map. It shrinks to fit a small phone. */
export function PinCollage() {
  const [height, setHeight] = useState<number>(SCENE.height);
  const scale = Math.min(1.1, height / SCENE.height);
  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <StreetScene />
      <View style={[styles.pins, {transform: [{scale}]}]}>
        {PINS.map(({name, x, y, size, atHome = false}) => {
          const frame = pinFrame({size, approximate: atHome});
          return (
            <View
              key={name}
              style={[
                styles.pin,
                {left: x - frame.width / 2, top: y - frame.height / 2},
              ]}>
              <Pin size={size} approximate={atHome}>
                <Picture name={name} size={size} />
              </Pin>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    minHeight: 240,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  pins: {position: 'absolute', ...SCENE},
  pin: {position: 'absolute'},
});
