import {useMe} from '../../auth/me';
import type {ScreenProps} from '../../navigation/routes';
import {Header} from '../../ui';
import {ProfileForm} from './ProfileForm';

export function EditProfileScreen({navigation}: ScreenProps<'EditProfile'>) {
  return (
    <ProfileForm
      header={<Header title="Edit profile" />}
      initialName={useMe().display_name}
      submitLabel="Save"
      onSaved={() => navigation.goBack()}
    />
  );
}
