import {StyleSheet, View} from 'react-native';
import {splitGraphemes} from 'unicode-segmenter/grapheme';
import {hasLeft, type Person} from '../../contract/posts';
import {RADIUS} from '../styles';
import {useControlLook} from './controlLook';
import {Icon} from './Icon';
import {ServerImage} from './ServerImage';
import {Text} from './Text';

/** A photo or an initial. Someone anonymous or deleted has neither, only a neutral mark. */
export function Avatar({
  person,
  size = 36,
}: {
  person: Person | null;
  size?: number;
}) {
  const named = hasLeft(person) ? null : person;
  const {surface, ink} = useControlLook('tinted', named ? 'action' : 'neutral');
  const [initial] = splitGraphemes(named?.display_name ?? '');
  const fontSize = Math.round(size * 0.44);
  return (
    <View
      aria-hidden
      style={[styles.frame, surface, {width: size, height: size}]}>
      {initial ? (
        <Text
          strong
          color={ink}
          allowFontScaling={false}
          style={{fontSize, lineHeight: size}}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon
          name={person ? 'person' : 'eye-off-outline'}
          size={fontSize}
          color={ink}
        />
      )}
      {person?.avatar_url ? (
        <ServerImage url={person.avatar_url} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
  },
});
