import {use, type ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import {
  KeyboardAwareScrollView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACE} from '../styles';
import {ShrinksForKeyboard} from './Screen';

/** Keeps the caret clear of a screen's footer, which rides on the keyboard. */
const FOOTER_CLEARANCE = 100;

/** A screen's padded, scrolling body, which keeps the focused field in view. */
export function ScrollBody({
  contentContainerStyle,
  ...props
}: ComponentProps<typeof KeyboardAwareScrollView>) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACE.lg);
  const keyboardHeight = useKeyboardState(state => state.height);
  const alreadyCleared = use(ShrinksForKeyboard) ? keyboardHeight : 0;
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOOTER_CLEARANCE}
      extraKeyboardSpace={-alreadyCleared}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[
        styles.content,
        {paddingBottom},
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACE.md, padding: SPACE.lg},
});
