import {zodResolver} from '@hookform/resolvers/zod';
import {cloneDeep} from 'es-toolkit';
import {useEffect, useState} from 'react';
import {useForm, type DefaultValues, type FieldValues} from 'react-hook-form';
import type {z} from 'zod';
import {useUserStore} from '../../../services/storage/hooks';
import {usePhotoUploads} from '../../photos/usePhotoUploads';
import {PostDraft} from './PostDraft';

/** How far the draft that a form opened with had got. */
export type Restored = 'unsent' | 'tried';

/** A form that saves itself as it is filled in, and opens as it was left. */
export function useDraftedForm<Values extends FieldValues, Output>(
  name: string,
  schema: z.ZodType<Output, Values>,
  initialValues: DefaultValues<Values>,
) {
  const store = useUserStore();
  const {discard} = usePhotoUploads();
  const [initial] = useState(initialValues);
  const [draft] = useState(() => new PostDraft(store, name, initial));
  const [restored, setRestored] = useState<Restored | undefined>(
    draft.restored && (draft.tried ? 'tried' : 'unsent'),
  );
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: {...initial, ...draft.restored},
  });

  useEffect(
    () =>
      form.subscribe({
        formState: {values: true},
        callback: ({values}) => draft.save(cloneDeep(values)),
      }),
    [form, draft],
  );

  const discardPhotos = () => discard(form.getValues().photos ?? []);

  return {
    form,
    draft,
    restored,
    startOver() {
      discardPhotos();
      draft.forgetTries();
      form.reset(initial);
      setRestored(undefined);
    },
    finish() {
      discardPhotos();
      draft.finish();
    },
  };
}
