import {StyleSheet, View} from 'react-native';
import {makeStyles, RADIUS} from '../styles';
import {Icon, type IconName} from './Icon';
import {ServerImage} from './ServerImage';

interface Props {
  url?: string | null;
  /** Shows when there is no photo, and beneath one that hasn't loaded. */
  icon: IconName;
  size: number;
  round?: boolean;
}

export function Thumbnail({url, icon, size, round}: Props) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        round && styles.round,
        {width: size, height: size},
      ]}>
      <Icon
        name={icon}
        size={Math.min(40, Math.round(size / 2))}
        color="action"
      />
      {url ? <ServerImage url={url} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    backgroundColor: colors.actionTint,
  },
  round: {borderRadius: RADIUS.pill},
}));
