import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {
  DefaultValues,
  FieldValues,
  Path,
  UseFormReturn,
} from 'react-hook-form';
import {Keyboard} from 'react-native';
import type {z} from 'zod';
import type {PostType} from '../../../contract/posts';
import {useAskForPush} from '../../notifications/registration';
import {ApiError, explain} from '../../services/api/errors';
import {showToast} from '../../ui';
import {useDraftedForm} from './useDraftedForm';
import {useSendPost, type PostFields} from './useSendPost';

interface Options<Values, Output, Saved> {
  type: PostType;
  /** Makes it an edit of that post. */
  editId?: string;
  /** The post that it starts as a copy of, whose draft is kept apart from a new one's. */
  copyOfId?: string;
  schema: z.ZodType<Output, Values>;
  /** JSON, as it is stored in the draft. Only the first render's counts. */
  initial: NoInfer<DefaultValues<Values>>;
  /** Not called if the screen has been left. */
  onSaved(post: Saved): void;
}

export interface PostFormState<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  restored: boolean;
  sending: boolean;
  retrying: boolean;
  /** Why the last try failed, unless that is shown beside a field. */
  failure: string | null;
  startOver(): void;
  submit(): void;
}

/** Where the form's name for a field isn't the server's. */
const FORM_NAMES: Record<string, string> = {
  lat: 'place',
  lng: 'place',
  address: 'place',
  photo_ids: 'photos',
};

function faultsIn<Values extends FieldValues>(values: Values, error: unknown) {
  const isField = (name: string): name is Path<Values> => name in values;
  const fields = error instanceof ApiError ? error.fields : {};
  return Object.entries(fields).flatMap(([serverName, message]) => {
    const name = FORM_NAMES[serverName] ?? serverName;
    return isField(name) ? [{name, message}] : [];
  });
}

/** The workings of the form for an item, an event or a request. `PostForm` draws it. */
export function usePostForm<
  Values extends FieldValues,
  Output extends PostFields,
  Saved extends {id: string},
>(options: Options<Values, Output, Saved>): PostFormState<Values, Output> {
  const {type, editId, copyOfId, schema, initial, onSaved} = options;
  const navigation = useNavigation();
  const askForPush = useAskForPush();
  const draftName = editId
    ? `draft/${type}/edit/${editId}`
    : `draft/${type}/${copyOfId ?? 'new'}`;
  const {form, draft, restored, startOver, finish} = useDraftedForm(
    draftName,
    schema,
    initial,
  );
  const {send, retrying} = useSendPost<Saved>(type, editId, draft);

  const {mutate, reset, isPending, error} = useMutation({
    mutationFn: send,
    meta: {showsOwnError: true},
    onSuccess() {
      finish();
      void askForPush();
      if (!navigation.isFocused()) {
        showToast(`Your ${type} is ${editId ? 'saved' : 'posted'}`);
      }
    },
    onError(failure) {
      for (const {name, message} of faultsIn(form.getValues(), failure)) {
        form.setError(name, {message}, {shouldFocus: true});
      }
      if (!navigation.isFocused()) {
        showToast(`Your ${type} wasn’t sent. Your draft is kept.`, 'error');
      }
    },
  });

  // A change may have mended what was refused.
  useEffect(() => {
    if (error) {
      return form.subscribe({formState: {values: true}, callback: reset});
    }
  }, [error, form, reset]);

  return {
    form,
    restored,
    sending: isPending,
    retrying,
    failure:
      error && faultsIn(form.getValues(), error).length === 0
        ? explain(error)
        : null,
    startOver,
    submit: form.handleSubmit(fields => {
      Keyboard.dismiss();
      mutate(fields, {onSuccess: saved => onSaved(saved)});
    }),
  };
}
