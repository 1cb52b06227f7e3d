import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';
import {displayNameSchema} from '../../../contract/account';
import {TEXT_LIMITS} from '../../../contract/limits';
import {useChangeProfile} from '../../auth/me';
import {useOnline} from '../../services/useOnline';
import {SPACE} from '../../styles';
import {
  Avatar,
  Button,
  OfflineNotice,
  Screen,
  ScrollBody,
  Text,
  TextField,
} from '../../ui';
import {useAvatarChoice} from './useAvatarChoice';

const formSchema = z.object({display_name: displayNameSchema});

interface Props {
  header: ReactNode;
  initialName: string;
  submitLabel: string;
  /** Mounted while there are changes that leaving would lose. */
  whileUnsaved?: ReactNode;
  onSaved?(): void;
}

/** The name and photo, for Profile setup and Edit profile. */
export function ProfileForm({
  header,
  initialName,
  submitLabel,
  whileUnsaved,
  onSaved,
}: Props) {
  const online = useOnline();
  const avatar = useAvatarChoice();
  const save = useChangeProfile();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {display_name: initialName},
  });
  const {field, fieldState} = useController({control, name: 'display_name'});
  const submit = handleSubmit(({display_name}) =>
    save.mutate(
      {display_name, avatar_photo_id: avatar.photoId},
      {onSuccess: onSaved},
    ),
  );
  const changed = fieldState.isDirty || avatar.photoId !== undefined;

  return (
    <Screen
      plain
      header={header}
      footer={
        <>
          <OfflineNotice consequence="You can save when you’re back online." />
          <Button
            label={submitLabel}
            busy={save.isPending}
            disabled={!online || avatar.uploading}
            onPress={() => submit()}
          />
        </>
      }>
      {changed && (save.isIdle || save.isError) && whileUnsaved}
      <ScrollBody>
        <View style={styles.photo}>
          <Avatar
            size={112}
            person={{display_name: field.value.trim(), avatar_url: avatar.url}}
          />
          <Button
            label={avatar.url ? 'Change photo' : 'Add a photo (optional)'}
            icon="camera-outline"
            kind="plain"
            small
            busy={avatar.uploading}
            onPress={avatar.change}
          />
        </View>
        <TextField
          ref={field.ref}
          label="Display name"
          placeholder="Your first name"
          autoComplete="given-name"
          autoCapitalize="words"
          enterKeyHint="done"
          limit={TEXT_LIMITS.displayName}
          value={field.value}
          error={fieldState.error?.message}
          onChangeText={field.onChange}
        />
        <Text variant="detail" color="muted">
          Neighbours see this on your posts, comments and messages. You can post
          any item or event anonymously.
        </Text>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: {alignItems: 'center', gap: SPACE.xs, paddingTop: SPACE.md},
});
