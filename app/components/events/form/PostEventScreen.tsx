import {useNavigation} from '@react-navigation/native';
import {useWatch} from 'react-hook-form';
import type {LocalEvent} from '../../../../contract/events';
import type {ScreenProps} from '../../../navigation/routes';
import {useServices} from '../../../services/useServices';
import {Notice, showToast} from '../../../ui';
import {PhotoField} from '../../posts/form/PhotoField';
import {PosterToggles} from '../../posts/form/PosterToggles';
import {PostForm} from '../../posts/form/PostForm';
import {PostPlaceField} from '../../posts/form/PostPlaceField';
import {TitleFields} from '../../posts/form/TitleFields';
import {usePostForm} from '../../posts/form/usePostForm';
import {PostLoader} from '../../posts/PostLoader';
import {useEvent, useStoreEvent} from '../queries';
import {blankEvent, eventFormSchema, valuesOf} from './eventValues';
import {FoodFields} from './FoodFields';
import {TypeField} from './TypeField';
import {WhenFields} from './WhenFields';

type Props = ScreenProps<'PostEvent'>;

function EventForm({editing}: {editing?: LocalEvent}) {
  const navigation = useNavigation<Props['navigation']>();
  const {clock} = useServices();
  const store = useStoreEvent();
  const post = usePostForm({
    type: 'event',
    editId: editing?.id,
    schema: eventFormSchema(clock),
    initial: editing ? valuesOf(editing) : blankEvent(clock),
    onSaved(event: LocalEvent) {
      store(event);
      showToast(editing ? 'Your changes are saved' : 'Your event is posted');
      if (editing) {
        navigation.goBack();
      } else {
        navigation.replace('EventDetail', {id: event.id});
      }
    },
  });
  const isFood =
    useWatch({control: post.form.control, name: 'type'}) === 'free_food';

  return (
    <PostForm
      post={post}
      title={editing ? 'Edit event' : 'Create event'}
      submitLabel={editing ? 'Save changes' : 'Post event'}>
      {editing && (
        <Notice
          icon="notifications-outline"
          tone="blue"
          message="If the time or place changes, we’ll tell everyone who commented or added it to their calendar."
        />
      )}
      <TypeField />
      {isFood && <FoodFields />}
      <TitleFields titlePlaceholder="Give it a name" />
      <WhenFields />
      <PostPlaceField shown="exact" addressRequired />
      <Notice
        icon="earth-outline"
        tone="blue"
        message="An event’s address is public."
      />
      <PhotoField />
      <PosterToggles wasAnonymous={editing?.anonymous} />
    </PostForm>
  );
}

function EditEvent({id}: {id: string}) {
  return (
    <PostLoader query={useEvent(id)} noun="event">
      {event => <EventForm editing={event} />}
    </PostLoader>
  );
}

export function PostEventScreen({route: {params}}: Props) {
  return params ? <EditEvent id={params.editId} /> : <EventForm />;
}
