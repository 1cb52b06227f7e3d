import {useNavigation} from '@react-navigation/native';
import type {LocalEvent} from '../../../../contract/events';
import type {ScreenProps} from '../../../navigation/routes';
import {useNow} from '../../../services/useNow';
import {Notice, OfflineNotice, type MenuAction} from '../../../ui';
import {CommentsCard} from '../../comments/CommentsCard';
import {PostDetail} from '../../posts/detail/PostDetail';
import {PostLoader} from '../../posts/PostLoader';
import {useSafetyActions} from '../../reports/useSafetyActions';
import {isStillOn, statusAt} from '../eventTimes';
import {HostButtons} from '../HostButtons';
import {EVENT_LOOKS} from '../labels';
import {useEvent} from '../queries';
import {EventFacts} from './EventFacts';
import {EventPlace} from './EventPlace';
import {VisitorButtons} from './VisitorButtons';

function Footer({event}: {event: LocalEvent}) {
  switch (statusAt(event, useNow())) {
    case 'cancelled':
      return (
        <Notice
          icon="close-circle"
          tone="danger"
          message={`${event.mine ? 'You' : 'The host'} cancelled this event.`}
        />
      );
    case 'ended':
      return (
        <Notice icon="moon" tone="neutral" message="This event has ended." />
      );
    default:
      return (
        <>
          <OfflineNotice consequence="This event may have changed." />
          {event.mine && <HostButtons event={event} />}
          <VisitorButtons event={event} />
        </>
      );
  }
}

function EventDetail({event}: {event: LocalEvent}) {
  const navigation = useNavigation();
  const stillOn = isStillOn(event, useNow());
  const post = {type: 'event', id: event.id} as const;
  const safetyActions = useSafetyActions({
    target_type: 'event',
    target_id: event.id,
    author: event.poster,
    onBlocked: () => navigation.goBack(),
  });
  const messages: MenuAction = {
    label: 'Messages about this event',
    icon: 'chatbubbles-outline',
    onPress: () => navigation.navigate('Askers', post),
  };
  return (
    <PostDetail
      post={post}
      title={event.title}
      photos={event.photos}
      fallback={EVENT_LOOKS[event.type]}
      menu={event.mine ? [messages] : safetyActions}
      footer={<Footer event={event} />}>
      <EventFacts event={event} />
      <EventPlace event={event} />
      <CommentsCard post={post} open={stillOn} mine={event.mine} />
    </PostDetail>
  );
}

export function EventDetailScreen({route}: ScreenProps<'EventDetail'>) {
  return (
    <PostLoader query={useEvent(route.params.id)} noun="event">
      {event => <EventDetail event={event} />}
    </PostLoader>
  );
}
