import type {RequestStatus, WantedRequest} from '../../../contract/requests';
import {formatAgo} from '../../format/time';
import {dotted} from '../../format/words';
import {useNow} from '../../services/useNow';
import {Badge, CATEGORIES, Text, type BadgeProps} from '../../ui';
import {RequestSummary} from './RequestSummary';

const STATUS_BADGES: Record<RequestStatus, BadgeProps> = {
  open: {label: 'Open', icon: 'telescope', tone: 'blue'},
  fulfilled: {label: 'Fulfilled', icon: 'checkmark-circle', tone: 'green'},
  closed: {label: 'Closed', icon: 'archive'},
};

interface Props {
  request: WantedRequest;
  /** In place of its status. */
  badge?: BadgeProps;
  whole?: boolean;
}

export function OwnRequestSummary({request, badge, whole}: Props) {
  const age = formatAgo(request.created_at, useNow());
  return (
    <RequestSummary
      request={request}
      whole={whole}
      corner={<Badge {...(badge ?? STATUS_BADGES[request.status])} />}>
      <Text variant="detail" color="muted">
        {dotted(CATEGORIES[request.category].label, `posted ${age}`)}
      </Text>
    </RequestSummary>
  );
}
