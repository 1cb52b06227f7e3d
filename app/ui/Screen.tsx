import {createContext, type ReactNode} from 'react';
import {View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, SPACE} from '../styles';
import {Pinned} from './textSize';

export const ShrinksForKeyboard = createContext(false);

interface Props {
  header?: ReactNode;
  /** A bar that stays above the home bar, and above the keyboard. */
  footer?: ReactNode;
  /** Forms are white; lists of cards sit on the grey ground. */
  plain?: boolean;
  children: ReactNode;
}

export function Screen({header, footer, plain, children}: Props) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACE.md);
  const shrinks = footer !== undefined;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={shrinks}
      // The keyboard covers the home bar, so its inset isn't needed twice.
      keyboardVerticalOffset={SPACE.md - paddingBottom}
      style={[styles.screen, plain && styles.plain]}>
      {header}
      <View style={styles.body}>
        <ShrinksForKeyboard value={shrinks}>{children}</ShrinksForKeyboard>
      </View>
      {footer ? (
        <View style={[styles.footer, {paddingBottom}]}>
          <Pinned>{footer}</Pinned>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.ground},
  plain: {backgroundColor: colors.surface},
  body: {flex: 1},
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
