import type {ReactNode} from 'react';
import {Pressable, ScrollView, View} from 'react-native';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, RADIUS, SPACE} from '../styles';
import {useModalTurn} from './modalTurn';
import {SheetHeader} from './SheetHeader';
import {Pinned, Unpinned} from './textSize';
import {Toasts} from './toasts';

const SLIDE_MS = 220;

interface Props {
  visible: boolean;
  title: string;
  /** A control beside the title, in place of the Close button. */
  trailing?: ReactNode;
  /** Stays in view beneath the content. */
  footer?: ReactNode;
  /** Takes the whole height, and leaves padding and scrolling to the content. */
  tall?: boolean;
  /** Unmounted while another sheet is up, so keep their state above the sheet. */
  children?: ReactNode;
  onClose(): void;
  /** Once it has left the screen: the time to open the camera or the share sheet. */
  onHidden?(): void;
}

export function Sheet(props: Props) {
  const {visible, title, trailing, footer, tall, children, onClose} = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {shown, endTurn} = useModalTurn(visible);
  const duration = useReducedMotion() ? 1 : SLIDE_MS;
  const clearance = {
    marginTop: insets.top + SPACE.md,
    paddingBottom: Math.max(insets.bottom, SPACE.md),
  };

  return (
    <Modal
      aria-label={title}
      isVisible={shown}
      avoidKeyboard
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      backdropOpacity={1}
      customBackdrop={
        <Pressable
          role="button"
          aria-label="Dismiss"
          style={styles.backdrop}
          onPress={onClose}
        />
      }
      style={styles.modal}
      onBackButtonPress={onClose}
      onDismiss={() => {
        endTurn();
        if (!visible) {
          props.onHidden?.();
        }
      }}>
      <View
        style={[styles.sheet, tall && styles.fill, clearance]}
        onAccessibilityEscape={onClose}>
        <SheetHeader title={title} trailing={trailing} onClose={onClose} />
        {tall ? (
          <View style={styles.fill}>
            <Pinned>{children}</Pinned>
          </View>
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            <Unpinned>{children}</Unpinned>
          </ScrollView>
        )}
        {footer ? (
          <View style={styles.footer}>
            <Pinned>{footer}</Pinned>
          </View>
        ) : null}
      </View>
      {shown && <Toasts />}
    </Modal>
  );
}

const useStyles = makeStyles(colors => ({
  modal: {justifyContent: 'flex-end', margin: 0},
  backdrop: {flex: 1, backgroundColor: colors.scrim},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  fill: {flex: 1},
  content: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  footer: {gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md},
}));
