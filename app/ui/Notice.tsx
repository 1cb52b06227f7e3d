import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {useOnline} from '../services/useOnline';
import {RADIUS, SPACE, type Tone} from '../styles';
import {Button} from './Button';
import {useControlLook} from './controlLook';
import {Icon, type IconName} from './Icon';
import {Inline} from './Inline';
import {Text} from './Text';
import {useLargeText} from './textSize';

interface Props {
  message: string;
  icon: IconName;
  tone?: Tone;
  action?: {label: string; onPress(): void};
  style?: StyleProp<ViewStyle>;
}

/** A tinted line that explains a state, with the way out of it if there is one. */
export function Notice({message, icon, tone = 'amber', action, style}: Props) {
  const {surface, ink} = useControlLook('tinted', tone);
  const large = useLargeText();
  return (
    <Inline role="status" wrap={large} style={[styles.notice, surface, style]}>
      <Icon name={icon} size={18} color={ink} />
      <Text
        variant="detail"
        color={ink}
        style={[styles.message, large && styles.wholeLine]}>
        {message}
      </Text>
      {action && <Button {...action} kind="plain" tone={tone} small />}
    </Inline>
  );
}

/** Shows only while offline. `consequence` says what that means on this screen. */
export function OfflineNotice(props: {
  consequence: string;
  style?: StyleProp<ViewStyle>;
}) {
  return useOnline() ? null : (
    <Notice
      icon="cloud-offline-outline"
      message={`You’re offline. ${props.consequence}`}
      style={props.style}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.field,
  },
  message: {flex: 1, paddingVertical: 10},
  wholeLine: {minWidth: '80%'},
});
