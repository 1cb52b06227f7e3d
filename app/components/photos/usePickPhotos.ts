import {useMutation} from '@tanstack/react-query';
import type {PhotoSource} from '../../services/ports/photos';
import {useServices} from '../../services/useServices';
import {showToast, type MenuAction} from '../../ui';

interface Options {
  limit: number;
  /** Gets the names of the app's own copies. */
  onPicked(files: string[]): unknown;
  onDenied(): void;
}

/** The camera and the library, as the actions of a menu. */
export function usePickPhotos({limit, onPicked, onDenied}: Options) {
  const {photoPicker, photoFiles} = useServices();

  const {mutate, isPending} = useMutation({
    async mutationFn(source: PhotoSource) {
      const result = await photoPicker.pick(source, limit);
      if (result.status === 'picked') {
        await onPicked(
          await Promise.all(result.uris.map(uri => photoFiles.keep(uri))),
        );
      } else if (result.status === 'denied') {
        onDenied();
      } else if (result.status === 'unavailable') {
        showToast(`The ${source} isn’t available just now.`, 'error');
      }
    },
  });

  const sources: MenuAction[] = [
    {
      label: 'Take a photo',
      icon: 'camera-outline',
      onPress: () => mutate('camera'),
    },
    {
      label: 'Choose from library',
      icon: 'images-outline',
      onPress: () => mutate('library'),
    },
  ];
  return {sources, picking: isPending};
}
