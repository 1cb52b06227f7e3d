import {useAppSelector} from '../../store';
import {Button, TabHeader, Text} from '../../ui';
import {ProfileForm} from './ProfileForm';
import {useSignOut} from './useSignOut';

export function ProfileSetupScreen() {
  const suggestedName = useAppSelector(state => state.session.suggestedName);
  const signOut = useSignOut();
  return (
    <ProfileForm
      initialName={suggestedName ?? ''}
      submitLabel="Continue"
      header={
        <TabHeader
          title="Hello, neighbour"
          trailing={
            <Button
              label="Sign out"
              kind="plain"
              small
              onPress={() => signOut.mutate()}
            />
          }>
          <Text color="muted">What should people call you?</Text>
        </TabHeader>
      }
    />
  );
}
