import type {WantedRequest} from '../../../contract/requests';
import {useOnline} from '../../services/useOnline';
import {Chip} from '../../ui';
import {useOpenThread} from '../inbox/useOpenThread';

export function OfferButton({request}: {request: WantedRequest}) {
  const {openThread, isOpening} = useOpenThread();
  const online = useOnline();
  return (
    <Chip
      label="I have one"
      aria-label={`I have one: ${request.title}`}
      icon="hand-right"
      kind="tinted"
      disabled={isOpening || !online}
      onPress={() => openThread({type: 'request', id: request.id})}
    />
  );
}
