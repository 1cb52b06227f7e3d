import {capitalize} from 'es-toolkit';
import {View} from 'react-native';
import type {Subscription} from '../../../contract/pro';
import {formatIn} from '../../../contract/zonedTime';
import {useServices} from '../../services/useServices';
import {makeStyles, RADIUS, SPACE} from '../../styles';
import {Badge, Inline, Logo, Text, type BadgeProps} from '../../ui';

const STATES: Record<
  Subscription['state'],
  {badge: BadgeProps; explain(day: string): string}
> = {
  renewing: {
    badge: {label: 'Active', icon: 'checkmark-circle', tone: 'green'},
    explain: day =>
      `Renews on ${day}. Thanks for keeping Kerbfind free for your neighbours.`,
  },
  ending: {
    badge: {label: 'Ending', icon: 'time', tone: 'amber'},
    explain: day => `Pro is yours until ${day}, and won’t renew.`,
  },
  grace: {
    badge: {label: 'Payment failed', icon: 'alert-circle', tone: 'amber'},
    explain: day =>
      `Update your payment details in the App Store by ${day} to keep Pro.`,
  },
  lapsed: {
    badge: {label: 'Ended', icon: 'lock-closed'},
    explain: day =>
      `Pro ended on ${day}. Your alert settings and saved filters are kept.`,
  },
  none: {
    badge: {label: 'No subscription', icon: 'lock-closed'},
    explain: () => 'Finding, giving and messaging are always free.',
  },
};

export function SubscriptionCard({subscription}: {subscription: Subscription}) {
  const styles = useStyles();
  const {clock} = useServices();
  const {state, plan, expires_at} = subscription;
  const {badge, explain} = STATES[state];
  const day = expires_at
    ? formatIn(clock.timeZone(), expires_at, 'd MMMM yyyy')
    : '';
  return (
    <Inline gap={SPACE.lg} style={styles.card}>
      <View style={styles.words}>
        <Badge {...badge} solid />
        <Text
          role="heading"
          variant="title">{`${capitalize(plan ?? 'free')} plan`}</Text>
        <Text>{explain(day)}</Text>
      </View>
      <Logo width={64} />
    </Inline>
  );
}

const useStyles = makeStyles(colors => ({
  card: {
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.actionTint,
  },
  words: {flex: 1, alignItems: 'flex-start', gap: 6},
}));
