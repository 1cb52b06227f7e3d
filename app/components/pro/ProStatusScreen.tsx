import {MANAGE_SUBSCRIPTION_URL} from '../../../contract/products';
import type {ScreenProps} from '../../navigation/routes';
import {useGoToMap} from '../../navigation/shortcuts';
import {useServices} from '../../services/useServices';
import {
  Button,
  Header,
  Icon,
  LegalLinks,
  ListRow,
  OfflineNotice,
  QueryFallback,
  RowGroup,
  Screen,
  ScrollBody,
} from '../../ui';
import {BENEFITS} from './benefits';
import {CheckoutNotice} from './paywall/CheckoutNotice';
import {useCheckout} from './paywall/useCheckout';
import {givesPro, useSubscription} from './subscription';
import {SubscriptionCard} from './SubscriptionCard';

export function ProStatusScreen({navigation}: ScreenProps<'ProStatus'>) {
  const {links} = useServices();
  const query = useSubscription();
  const checkout = useCheckout();
  const goToMap = useGoToMap();

  return (
    <Screen header={<Header title="Kerbfind Pro" />}>
      {query.data ? (
        <ScrollBody>
          <OfflineNotice consequence="This may be out of date." />
          <SubscriptionCard subscription={query.data} />
          {!givesPro(query.data) && (
            <Button
              label="See plans"
              onPress={() => navigation.navigate('Paywall')}
            />
          )}
          <RowGroup>
            <ListRow
              {...BENEFITS.alerts}
              chevron
              onPress={() => navigation.navigate('AlertSettings')}
            />
            <ListRow {...BENEFITS.filters} chevron onPress={goToMap} />
            <ListRow
              {...BENEFITS.saved}
              chevron
              onPress={() => navigation.navigate('SavedFilters')}
            />
          </RowGroup>
          <RowGroup>
            <ListRow
              role="link"
              label="Manage subscription"
              hint="Change plan or cancel in the App Store"
              icon="card-outline"
              trailing={<Icon name="open-outline" size={17} color="muted" />}
              onPress={() => links.open(MANAGE_SUBSCRIPTION_URL)}
            />
            <ListRow
              label="Restore purchases"
              icon="refresh-outline"
              trailing={checkout.busyWith && 'Checking…'}
              disabled={Boolean(checkout.busyWith)}
              onPress={checkout.restore}
            />
          </RowGroup>
          <CheckoutNotice outcome={checkout.outcome} />
          <LegalLinks />
        </ScrollBody>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
