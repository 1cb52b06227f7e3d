import {View} from 'react-native';
import {makeStyles} from '../styles';
import {Logo} from '../ui';

/** Carries on from the launch screen while the session is read. */
export function Splash() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening Kerbfind"
      style={useStyles().splash}>
      <Logo width={80} />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
}));
