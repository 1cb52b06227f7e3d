import type {ComponentProps} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {makeStyles, RADIUS} from '../styles';
import {Thumbnail} from './Thumbnail';

interface Props extends Omit<ComponentProps<typeof Thumbnail>, 'round'> {
  style?: StyleProp<ViewStyle>;
}

/** A round thumbnail whose ring parts it from whatever it overlaps. */
export function RingedThumbnail({style, ...thumbnail}: Props) {
  return (
    <View style={[useStyles().ring, style]}>
      <Thumbnail round {...thumbnail} />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  ring: {
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
