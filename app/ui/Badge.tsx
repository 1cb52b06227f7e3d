import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE, type Tone} from '../styles';
import {useControlLook} from './controlLook';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

export interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  solid?: boolean;
}

export function Badge({label, icon, tone = 'neutral', solid}: BadgeProps) {
  const {surface, ink} = useControlLook(solid ? 'solid' : 'tinted', tone);
  return (
    <View style={[styles.badge, surface]}>
      {icon && <Icon name={icon} size={13} color={ink} grows />}
      <Text variant="tag" color={ink}>
        {label}
      </Text>
    </View>
  );
}

export function ProBadge() {
  return <Badge label="Pro" icon="lock-closed" tone="action" />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.tag,
  },
});
