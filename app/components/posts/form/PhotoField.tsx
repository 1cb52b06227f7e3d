import {useState} from 'react';
import {useController, useFormContext} from 'react-hook-form';
import {LIMITS} from '../../../../contract/limits';
import {useServices} from '../../../services/useServices';
import {FieldError, Inline, Notice} from '../../../ui';
import {AddPhotos} from '../../photos/AddPhotos';
import {keyOf, type DraftPhoto} from '../../photos/draftPhoto';
import {PhotoTile} from '../../photos/PhotoTile';
import {usePhotoUploads} from '../../photos/usePhotoUploads';
import {usePickPhotos} from '../../photos/usePickPhotos';
import {useUploadStates} from '../../photos/useUploadStates';
import {FieldAnchor} from './FieldAnchor';

/** The `photos` of the form around it. They upload while the rest is filled in. */
export function PhotoField({onDenied}: {onDenied?(): void}) {
  const {links} = useServices();
  const {control, getValues} = useFormContext<{photos: DraftPhoto[]}>();
  const {field, fieldState} = useController({control, name: 'photos'});
  const {discard} = usePhotoUploads();
  const uploads = useUploadStates(field.value);
  const [denied, setDenied] = useState(false);
  const room = LIMITS.photosPerPost - uploads.length;

  const {sources, picking} = usePickPhotos({
    limit: room,
    onPicked(files) {
      setDenied(false);
      field.onChange([...getValues('photos'), ...files.map(file => ({file}))]);
    },
    onDenied() {
      setDenied(true);
      onDenied?.();
    },
  });

  const allBut = (photo: DraftPhoto) =>
    getValues('photos').filter(other => keyOf(other) !== keyOf(photo));

  return (
    <FieldAnchor ref={field.ref}>
      <Inline wrap>
        {uploads.map(({photo, state, retry}, index) => (
          <PhotoTile
            key={keyOf(photo)}
            photo={photo}
            index={index}
            state={state}
            onRetry={retry}
            onMakeCover={() => field.onChange([photo, ...allBut(photo)])}
            onRemove={() => {
              field.onChange(allBut(photo));
              discard([photo]);
            }}
          />
        ))}
        {room > 0 && (
          <AddPhotos count={uploads.length} busy={picking} sources={sources} />
        )}
      </Inline>
      {uploads.map(({photo, reason}, index) => (
        <FieldError
          key={keyOf(photo)}
          message={reason && `Photo ${index + 1}: ${reason}`}
        />
      ))}
      <FieldError message={fieldState.error?.message} />
      {denied && (
        <Notice
          icon="camera-outline"
          message="Photo access is off. You can still post without photos."
          action={{label: 'Open Settings', onPress: () => links.openSettings()}}
        />
      )}
    </FieldAnchor>
  );
}
