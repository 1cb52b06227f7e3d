import {useQuery} from '@tanstack/react-query';
import type {AlertRule} from '../../../../contract/pro';
import {useIsPro} from '../../../auth/me';
import {useOpenPaywall} from '../../../navigation/shortcuts';
import {DEFAULT_FILTERS} from '../../../store/filters';
import {
  EmptyState,
  Header,
  QueryFallback,
  Screen,
  ScrollBody,
  Skeleton,
} from '../../../ui';
import {describeFilters} from '../../filters/labels';
import {NoOrigin} from '../../places/NoOrigin';
import {useOrigin} from '../../places/useOrigin';
import {alertRuleQuery, chosenCategories} from './alertRule';
import {AlertRuleEditor} from './AlertRuleEditor';

function Locked({rule}: {rule: AlertRule | null}) {
  const kept =
    rule &&
    describeFilters({
      ...DEFAULT_FILTERS,
      radius_km: rule.radius_km,
      categories: chosenCategories(rule),
    });
  return (
    <ScrollBody>
      <EmptyState
        icon={kept ? 'lock-closed-outline' : 'notifications-outline'}
        title={kept ? 'Your alerts are paused' : 'Be the first to know'}
        message={
          kept
            ? `${kept}\nKept for when you’re back on Pro.`
            : 'Kerbfind Pro tells you the moment something you’re after is posted near you.'
        }
        action={{label: 'See plans', onPress: useOpenPaywall()}}
      />
    </ScrollBody>
  );
}

function Unlocked({rule}: {rule: AlertRule | null}) {
  const {point, source} = useOrigin();
  const centre = source === 'home' ? 'home' : 'current';
  const start = rule ?? point;
  return start ? (
    <AlertRuleEditor saved={rule} start={{centre, ...start}} />
  ) : (
    <NoOrigin />
  );
}

export function AlertSettingsScreen() {
  const query = useQuery(alertRuleQuery);
  const Body = useIsPro() ? Unlocked : Locked;
  return (
    <Screen plain header={<Header title="Alert settings" />}>
      {query.data === undefined ? (
        <QueryFallback query={query} skeleton={<Skeleton hero cards={2} />} />
      ) : (
        <Body rule={query.data} />
      )}
    </Screen>
  );
}
