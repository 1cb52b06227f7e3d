import {useImperativeHandle, useRef, type ReactNode, type Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {createProvidedValue} from '../../../services/providedValue';

const [FormScrollProvider, useFormScroll] = createProvidedValue<
  (top: number) => void
>('the form’s scrolling');

export {FormScrollProvider};

interface Props {
  /** A controller's `field.ref`. */
  ref: Ref<{focus(): void}>;
  children: ReactNode;
}

/**
 * Wraps a field that has no text box, directly inside a `PostForm`. The form
 * "focuses" its first wrong field, and this answers by scrolling into view.
 */
export function FieldAnchor({ref, children}: Props) {
  const scrollTo = useFormScroll();
  const top = useRef(0);
  useImperativeHandle(ref, () => ({focus: () => scrollTo(top.current)}));
  return (
    <View
      style={styles.field}
      onLayout={event => (top.current = event.nativeEvent.layout.y)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
});
