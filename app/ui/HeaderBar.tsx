import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, SPACE} from '../styles';
import {Pinned} from './textSize';

/** The white band at the top of a screen, clear of the status bar. */
export function HeaderBar({children}: {children: ReactNode}) {
  const paddingTop = useSafeAreaInsets().top + SPACE.xs;
  return (
    <View style={[useStyles().bar, {paddingTop}]}>
      <Pinned>{children}</Pinned>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
