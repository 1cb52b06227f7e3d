import {CommentEffects} from '../components/comments/CommentEffects';
import {EventEffects} from '../components/events/EventEffects';
import {useRememberFilters} from '../components/filters/useRememberFilters';
import {InboxEffects} from '../components/inbox/InboxEffects';
import {ItemEffects} from '../components/items/ItemEffects';
import {useAlertsFollowPhone} from '../components/pro/alerts/alertRule';
import {useLapseWatch} from '../components/pro/useLapseWatch';
import {usePurchaseSync} from '../components/pro/usePurchaseSync';
import {WantedEffects} from '../components/wanted/WantedEffects';

/** What goes on whichever screen is in front. It draws nothing. */
export function FeatureEffects() {
  useRememberFilters();
  usePurchaseSync();
  useLapseWatch();
  useAlertsFollowPhone();
  return (
    <>
      <ItemEffects />
      <EventEffects />
      <WantedEffects />
      <CommentEffects />
      <InboxEffects />
    </>
  );
}
