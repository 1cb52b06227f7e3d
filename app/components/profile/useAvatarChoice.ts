import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import type {Photo} from '../../../contract/photos';
import {useMe} from '../../auth/me';
import {newIdempotencyKey} from '../../services/api/client';
import {uploadPhoto} from '../../services/api/uploadPhoto';
import type {PhotoSource} from '../../services/ports/photos';
import {useServices} from '../../services/useServices';
import {offerSettings, showMenu, showToast, type MenuAction} from '../../ui';

/** The profile photo being chosen. It is the user's only once the form is saved. */
export function useAvatarChoice() {
  const {photoPicker, photoFiles, links} = useServices();
  const me = useMe();
  const [chosen, setChosen] = useState<Photo | null>();
  const url =
    chosen === undefined ? me.avatar_url : (chosen?.thumb_url ?? null);

  const upload = useMutation({
    async mutationFn(source: PhotoSource) {
      const result = await photoPicker.pick(source, 1);
      if (result.status === 'denied') {
        void offerSettings(links, {
          title: 'Photo access is off',
          message:
            'Allow it in Settings to add a photo, or carry on without one.',
        });
      } else if (result.status === 'unavailable') {
        showToast('That isn’t available on this phone.', 'error');
      } else if (result.status === 'picked' && result.uris[0]) {
        const name = await photoFiles.keep(result.uris[0]);
        await uploadPhoto(photoFiles, name, {
          idempotencyKey: newIdempotencyKey(),
        })
          .then(setChosen)
          .finally(() => photoFiles.remove(name));
      }
    },
  });

  function change() {
    const actions: MenuAction[] = [
      {
        label: 'Take a photo',
        icon: 'camera-outline',
        onPress: () => upload.mutate('camera'),
      },
      {
        label: 'Choose from library',
        icon: 'images-outline',
        onPress: () => upload.mutate('library'),
      },
    ];
    if (url) {
      actions.push({
        label: 'Remove photo',
        icon: 'trash-outline',
        destructive: true,
        onPress: () => setChosen(null),
      });
    }
    showMenu({title: 'Your photo', actions});
  }

  return {
    url,
    photoId: chosen && chosen.id,
    uploading: upload.isPending,
    change,
  };
}
