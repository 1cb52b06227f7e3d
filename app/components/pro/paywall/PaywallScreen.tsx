import {useFocusEffect} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useCallback, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Plan} from '../../../../contract/products';
import {useIsPro} from '../../../auth/me';
import type {ScreenProps} from '../../../navigation/routes';
import {useOnline} from '../../../services/useOnline';
import {useServices} from '../../../services/useServices';
import {SPACE} from '../../../styles';
import {
  Button,
  IconButton,
  Inline,
  LegalLinks,
  OfflineNotice,
  Pinned,
  Screen,
  showToast,
  StatusBarHaze,
} from '../../../ui';
import {CheckoutNotice} from './CheckoutNotice';
import {PaywallHero} from './PaywallHero';
import {Pitch} from './Pitch';
import {PlanPicker, PlansSkeleton} from './PlanPicker';
import {renewalTerms} from './plans';
import {useCheckout} from './useCheckout';

export function PaywallScreen({navigation}: ScreenProps<'Paywall'>) {
  const {billing} = useServices();
  const top = useSafeAreaInsets().top + SPACE.xs;
  const online = useOnline();
  const isPro = useIsPro();
  const {outcome, busyWith, purchase, restore} = useCheckout();
  const [plan, setPlan] = useState<Plan>('yearly');
  const {
    data: products = [],
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['storeProducts'],
    queryFn: () => billing.getProducts(),
  });
  const product = products.find(({period}) => period === plan) ?? products[0];
  const blocked = !online || busyWith !== null;

  // However Pro arrives: bought here, restored, or approved by a parent meanwhile.
  useFocusEffect(
    useCallback(() => {
      if (isPro) {
        navigation.goBack();
        showToast('Welcome to Kerbfind Pro');
      }
    }, [isPro, navigation]),
  );

  return (
    <Screen
      plain
      footer={
        <>
          <OfflineNotice consequence="Subscribing needs a connection." />
          {product || isFetching || !online ? (
            <CheckoutNotice outcome={outcome} />
          ) : (
            <CheckoutNotice
              outcome="storeUnreachable"
              action={{label: 'Retry', onPress: () => refetch()}}
            />
          )}
          <Button
            label="Subscribe"
            busy={busyWith === 'purchase'}
            disabled={blocked || !product || outcome === 'unrecorded'}
            onPress={() => product && purchase(product.id)}
          />
          <View style={styles.terms}>
            <LegalLinks lead={product && renewalTerms(product)} />
          </View>
        </>
      }>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <PaywallHero />
        <View style={styles.offer}>
          <Pitch />
          {product ? (
            <PlanPicker
              products={products}
              value={product}
              onChange={({period}) => setPlan(period)}
            />
          ) : (
            isFetching && <PlansSkeleton />
          )}
        </View>
      </ScrollView>
      <StatusBarHaze />
      <Inline spread style={[styles.corners, {top}]}>
        <IconButton
          icon="close"
          label="Close"
          kind="floating"
          onPress={() => navigation.goBack()}
        />
        <Pinned>
          <Button
            label="Restore purchases"
            kind="floating"
            small
            busy={busyWith === 'restore'}
            disabled={blocked}
            onPress={restore}
          />
        </Pinned>
      </Inline>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  offer: {gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md},
  corners: {position: 'absolute', left: SPACE.lg, right: SPACE.lg},
  // The links' targets are taller than their text.
  terms: {marginTop: -SPACE.sm, marginBottom: -SPACE.md},
});
