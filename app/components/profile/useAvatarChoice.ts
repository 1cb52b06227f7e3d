import {useState} from 'react';
import type {Photo} from '../../../contract/photos';
import {useMe} from '../../auth/me';
import {newIdempotencyKey} from '../../services/api/client';
import {uploadPhoto} from '../../services/api/uploadPhoto';
import {useServices} from '../../services/useServices';
import {offerSettings, showMenu, type MenuAction} from '../../ui';
import {usePickPhotos} from '../photos/usePickPhotos';

/** The profile photo being chosen. It is the user's only once the form is saved. */
export function useAvatarChoice() {
  const {photoFiles, links} = useServices();
  const me = useMe();
  const [chosen, setChosen] = useState<Photo | null>();
  const url =
    chosen === undefined ? me.avatar_url : (chosen?.thumb_url ?? null);

  const {sources, picking} = usePickPhotos({
    limit: 1,
    onPicked: ([file]) =>
      file &&
      uploadPhoto(photoFiles, file, {idempotencyKey: newIdempotencyKey()})
        .then(setChosen)
        .finally(() => photoFiles.remove(file)),
    onDenied: () =>
      offerSettings(links, {
        title: 'Photo access is off',
        message:
          'Allow it in Settings to add a photo, or carry on without one.',
      }),
  });
  const remove: MenuAction = {
    label: 'Remove photo',
    icon: 'trash-outline',
    destructive: true,
    onPress: () => setChosen(null),
  };

  return {
    url,
    photoId: chosen && chosen.id,
    uploading: picking,
    change: () =>
      showMenu({
        title: 'Your photo',
        actions: url ? [...sources, remove] : sources,
      }),
  };
}
