import {AccessibilityInfo} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {makeStyles, RADIUS, SHADOW, SPACE, TARGET} from '../styles';
import {Icon} from './Icon';
import {Inline} from './Inline';
import {Text} from './Text';

const SHOWN_MS = {success: 3000, error: 6000};

export function showToast(
  message: string,
  type: 'success' | 'error' = 'success',
) {
  Toast.show({type, text1: message, visibilityTime: SHOWN_MS[type]});
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({type, text1, isVisible}: ToastConfigParams<unknown>) {
  const styles = useStyles();
  const failed = type === 'error';
  return isVisible ? (
    <Inline role="status" style={[styles.card, failed && styles.failed]}>
      <Icon
        name={failed ? 'alert-circle' : 'checkmark-circle'}
        color="onSolid"
      />
      <Text variant="label" color="onSolid">
        {text1}
      </Text>
    </Inline>
  ) : null;
}

const config: ToastConfig = {
  success: params => <ToastCard {...params} />,
  error: params => <ToastCard {...params} />,
};

/** Mounted at the root, and in each sheet, which would otherwise cover it. */
export function Toasts() {
  // Below the header, whose buttons must stay within reach.
  const topOffset = useSafeAreaInsets().top + TARGET + SPACE.lg;
  return <Toast config={config} topOffset={topOffset} />;
}

const useStyles = makeStyles(colors => ({
  card: {
    maxWidth: '92%',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
    boxShadow: SHADOW.floating,
    pointerEvents: 'none',
  },
  failed: {backgroundColor: colors.danger},
}));
