import {useNavigation} from '@react-navigation/native';
import type {z} from 'zod';
import {placeSchema} from '../../../contract/places';
import {categorySchema} from '../../../contract/posts';
import {newRequestSchema, type WantedRequest} from '../../../contract/requests';
import type {ScreenProps} from '../../navigation/routes';
import {showToast, Text} from '../../ui';
import {chosen} from '../posts/form/chosen';
import {PostForm} from '../posts/form/PostForm';
import {PostPlaceField} from '../posts/form/PostPlaceField';
import {TitleFields} from '../posts/form/TitleFields';
import {usePostForm} from '../posts/form/usePostForm';
import {PostLoader} from '../posts/PostLoader';
import {CategoryPicker} from './CategoryPicker';
import {useRequest, useStoreRequest} from './queries';

const formSchema = newRequestSchema.omit({lat: true, lng: true}).extend({
  category: chosen(categorySchema),
  place: chosen(placeSchema),
});
type Values = z.input<typeof formSchema>;

const BLANK: Values = {title: '', note: '', category: null, place: null};

function valuesOf(request: WantedRequest): Values {
  const {title, note, category, lat, lng, approx_address: address} = request;
  return {title, note, category, place: {lat, lng, address}};
}

function RequestForm({editing}: {editing?: WantedRequest}) {
  const navigation = useNavigation();
  const store = useStoreRequest();
  const post = usePostForm({
    type: 'request',
    editId: editing?.id,
    schema: formSchema,
    initial: editing ? valuesOf(editing) : BLANK,
    onSaved(request: WantedRequest) {
      store(request);
      showToast(
        editing ? 'Your changes are saved' : 'Your request is on the board',
      );
      navigation.goBack();
    },
  });
  return (
    <PostForm
      post={post}
      title={editing ? 'Edit request' : 'Ask your neighbours'}
      submitLabel={editing ? 'Save changes' : 'Post request'}>
      <Text variant="label">What are you looking for?</Text>
      <TitleFields name="note" titlePlaceholder="A desk, jam jars…" />
      <CategoryPicker />
      <PostPlaceField shown="area" />
    </PostForm>
  );
}

function EditRequest({id}: {id: string}) {
  return (
    <PostLoader query={useRequest(id)} noun="request">
      {request => <RequestForm editing={request} />}
    </PostLoader>
  );
}

export function PostRequestScreen({
  route: {params},
}: ScreenProps<'PostRequest'>) {
  return params ? <EditRequest id={params.editId} /> : <RequestForm />;
}
