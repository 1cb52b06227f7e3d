import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE, type Tone} from '../styles';
import {Button} from './Button';
import {useControlLook} from './controlLook';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {useLargeText} from './textSize';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The next step. */
  action?: {label: string; onPress(): void};
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'action',
  action,
}: Props) {
  const {surface, ink} = useControlLook('tinted', tone);
  const large = useLargeText();
  return (
    <View style={styles.state}>
      {!large && (
        <View style={[styles.disc, surface]}>
          <Icon name={icon} size={38} color={ink} />
        </View>
      )}
      <Text role="heading" variant="title" centred>
        {title}
      </Text>
      <Text color="muted" centred>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: 32,
  },
  disc: {padding: SPACE.xl, marginBottom: SPACE.sm, borderRadius: RADIUS.pill},
  action: {marginTop: SPACE.md, paddingHorizontal: 28},
});
