import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import type {Message} from '../../../../contract/messages';
import type {Place} from '../../../../contract/places';
import {nameOf} from '../../../../contract/posts';
import type {Thread} from '../../../../contract/threads';
import {api} from '../../../services/api/client';
import {Chip} from '../../../ui';
import {itemQuery} from '../../items/queries';
import {PlacePicker} from '../../places/PlacePicker';
import {useHome} from '../../places/useOrigin';
import {storeSentMessage} from '../cache';

/** Where the item is, or else the giver's home location. */
function useLikelyPlace({parent_type, parent_id}: Thread) {
  const home = useHome();
  const {data: item, isLoading} = useQuery({
    ...itemQuery(parent_id),
    enabled: parent_type === 'item',
  });
  const point = item ?? home;
  const place = point && {
    lat: point.lat,
    lng: point.lng,
    address: item?.address ?? '',
  };
  return {place, isLoading};
}

/** The giver confirms or corrects the address and its pin before anything is sent. */
export function ShareAddress({
  thread,
  offered,
}: {
  thread: Thread;
  offered: boolean;
}) {
  const queryClient = useQueryClient();
  const [picking, setPicking] = useState(false);
  const {place, isLoading} = useLikelyPlace(thread);
  const {mutateAsync: share} = useMutation({
    mutationFn: (picked: Place) =>
      api.post<Message>(`/threads/${thread.id}/share-address`, picked),
    meta: {showsOwnError: true},
    onSuccess: message => storeSentMessage(queryClient, message),
  });
  return (
    <>
      {offered && (
        <Chip
          label="Share address"
          icon="location"
          kind="tinted"
          tone="blue"
          disabled={isLoading}
          onPress={() => setPicking(true)}
        />
      )}
      <PlacePicker
        visible={picking}
        title="Share address"
        initial={place}
        note={`Only ${nameOf(thread.person)} will see this address and pin. You can withdraw them later.`}
        confirmLabel="Share this address"
        addressRequired
        onPick={share}
        onClose={() => setPicking(false)}
      />
    </>
  );
}
