import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useMe} from '../../auth/me';
import type {ScreenProps} from '../../navigation/routes';
import {confirm, Header} from '../../ui';
import {ProfileForm} from './ProfileForm';

function AskBeforeLeaving() {
  const navigation = useNavigation();
  usePreventRemove(true, ({data}) => {
    confirm({
      title: 'Discard your changes?',
      message: 'Your name and photo will stay as they were.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
      onConfirm: () => navigation.dispatch(data.action),
    });
  });
  return null;
}

export function EditProfileScreen({navigation}: ScreenProps<'EditProfile'>) {
  return (
    <ProfileForm
      header={<Header title="Edit profile" />}
      initialName={useMe().display_name}
      submitLabel="Save"
      whileUnsaved={<AskBeforeLeaving />}
      onSaved={() => navigation.goBack()}
    />
  );
}
