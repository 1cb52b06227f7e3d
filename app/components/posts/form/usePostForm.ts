import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import type {DefaultValues, FieldValues, UseFormReturn} from 'react-hook-form';
import {Keyboard} from 'react-native';
import type {z} from 'zod';
import type {PostType} from '../../../../contract/posts';
import {useAskForPush} from '../../../notifications/registration';
import {explain} from '../../../services/api/errors';
import {showToast} from '../../../ui';
import {faultsIn} from './faultsIn';
import {useDraftedForm, type Restored} from './useDraftedForm';
import {useSending} from './useSending';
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
  restored?: Restored;
  sending: boolean;
  retrying: boolean;
  /** Why the last try failed, unless that is shown beside a field. */
  failure: string | null;
  startOver(): void;
  submit(): void;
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
  // An edit that its post's end cut short is thus what Post again opens with.
  const draftName = `draft/${type}/${editId ?? copyOfId ?? 'new'}`;
  const {form, draft, restored, startOver, finish} = useDraftedForm(
    draftName,
    schema,
    initial,
  );
  const {send, retrying} = useSendPost<Saved>(type, editId, draft);

  const {follow, reset, isPending, error} = useSending(draftName, {
    onSaved,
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
      follow(send(fields));
    }),
  };
}
