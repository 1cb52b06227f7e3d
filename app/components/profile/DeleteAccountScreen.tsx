import {useMutation} from '@tanstack/react-query';
import {StyleSheet, View} from 'react-native';
import {MANAGE_SUBSCRIPTION_URL} from '../../../contract/products';
import {useMe} from '../../auth/me';
import {deleteAccount} from '../../auth/sessionActions';
import {useOnline} from '../../services/useOnline';
import {useServices} from '../../services/useServices';
import {useAppDispatch} from '../../store';
import {SPACE} from '../../styles';
import {
  Button,
  Card,
  confirm,
  Header,
  Inline,
  OfflineNotice,
  Screen,
  ScrollBody,
  showToast,
  Text,
  Thumbnail,
} from '../../ui';

const CONSEQUENCES = [
  {
    icon: 'trash-outline',
    title: 'What goes',
    detail:
      'Your items, events, requests and photos, your name and home location, any address you shared, your alerts and your saved filters.',
  },
  {
    icon: 'chatbubbles-outline',
    title: 'What stays',
    detail:
      'Neighbours can still read the messages and comments you wrote, from “Deleted user”.',
  },
  {
    icon: 'card-outline',
    title: 'If you subscribe to Pro',
    detail:
      'Deleting your account doesn’t stop the billing. Cancel your subscription in the App Store.',
  },
] as const;

export function DeleteAccountScreen() {
  const dispatch = useAppDispatch();
  const {links} = useServices();
  const {auth_provider} = useMe();
  const online = useOnline();
  const deletion = useMutation({
    mutationFn: () => dispatch(deleteAccount(auth_provider)),
    onSuccess: () => showToast('Your account has been deleted'),
  });

  function askToDelete() {
    confirm({
      title: 'Delete your account?',
      message:
        'This can’t be undone. A subscription goes on until you cancel it in the App Store.',
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      destructive: true,
      onConfirm: () => deletion.mutate(),
    });
  }

  return (
    <Screen
      header={<Header title="Delete account" />}
      footer={
        <>
          <OfflineNotice consequence="Deleting your account needs a connection." />
          <Button
            label="Delete my account"
            tone="danger"
            busy={deletion.isPending}
            disabled={!online}
            onPress={askToDelete}
          />
        </>
      }>
      <ScrollBody>
        {CONSEQUENCES.map(({icon, title, detail}) => (
          <Card key={title}>
            <Inline gap={SPACE.md} style={styles.consequence}>
              <Thumbnail icon={icon} size={44} />
              <View style={styles.words}>
                <Text variant="heading">{title}</Text>
                <Text color="muted">{detail}</Text>
              </View>
            </Inline>
          </Card>
        ))}
        <Button
          label="Manage subscription"
          kind="outline"
          onPress={() => links.open(MANAGE_SUBSCRIPTION_URL)}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  consequence: {alignItems: 'flex-start'},
  words: {flex: 1, gap: 2},
});
