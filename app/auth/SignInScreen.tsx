import {useMutation} from '@tanstack/react-query';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {authProviderSchema, type AuthProvider} from '../../contract/account';
import {explain} from '../services/api/errors';
import {useAppDispatch} from '../store';
import {SPACE} from '../styles';
import {
  FieldError,
  Icon,
  Inline,
  LegalLinks,
  Logo,
  OfflineNotice,
  Screen,
  Text,
} from '../ui';
import {PinCollage} from './PinCollage';
import {ProviderButton} from './ProviderButton';
import {signIn} from './sessionActions';

export function SignInScreen() {
  const dispatch = useAppDispatch();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACE.sm);
  const {mutate, isPending, variables, error} = useMutation({
    mutationFn: (provider: AuthProvider) => dispatch(signIn(provider)),
    meta: {showsOwnError: true},
  });

  return (
    <Screen plain>
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, {paddingBottom}]}>
        <PinCollage />
        <View style={styles.promise}>
          <Inline gap={SPACE.md} style={styles.brand}>
            <Logo width={52} />
            <Text
              role="heading"
              variant="display"
              allowFontScaling={false}
              style={styles.name}>
              Kerbfind
            </Text>
          </Inline>
          <Text variant="row" centred>
            Good things, free, just around the corner.
          </Text>
          <Inline gap={6}>
            <Icon name="leaf" size={17} color="green" />
            <Text variant="heading" color="green">
              Keep them out of landfill.
            </Text>
          </Inline>
        </View>
        <View style={styles.actions}>
          <OfflineNotice consequence="Signing in needs a connection." />
          <FieldError message={error ? explain(error) : undefined} />
          {authProviderSchema.options.map(provider => (
            <ProviderButton
              key={provider}
              provider={provider}
              disabled={isPending}
              busy={isPending && variables === provider}
              onPress={() => mutate(provider)}
            />
          ))}
          <LegalLinks lead="By continuing you agree to our" />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  promise: {alignItems: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.xl},
  brand: {marginBottom: SPACE.md},
  name: {fontSize: 44, lineHeight: 52, letterSpacing: -1.8},
  actions: {gap: SPACE.md, paddingHorizontal: SPACE.xl, paddingTop: 40},
});
