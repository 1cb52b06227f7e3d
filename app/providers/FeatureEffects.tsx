import {useLiveComments} from '../components/comments/useLiveComments';
import {useSendCalendarAdds} from '../components/events/calendarAdds';
import {useLiveEvents} from '../components/events/useLiveEvents';
import {useRememberFilters} from '../components/filters/useRememberFilters';
import {useLiveInbox} from '../components/inbox/useLiveInbox';
import {RehomedSheet} from '../components/items/RehomedSheet';
import {useLiveItems} from '../components/items/useLiveItems';
import {useAlertsFollowPhone} from '../components/pro/alerts/alertRule';
import {useLapseWatch} from '../components/pro/useLapseWatch';
import {usePurchaseSync} from '../components/pro/usePurchaseSync';
import {useLiveRequests} from '../components/wanted/useLiveRequests';

/** What goes on whichever screen is in front. */
export function FeatureEffects() {
  useLiveItems();
  useLiveEvents();
  useLiveRequests();
  useLiveComments();
  useLiveInbox();

  useSendCalendarAdds();
  useRememberFilters();
  usePurchaseSync();
  useLapseWatch();
  useAlertsFollowPhone();
  return <RehomedSheet />;
}
