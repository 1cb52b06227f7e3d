import {useMutation} from '@tanstack/react-query';
import {union, without} from 'es-toolkit';
import {useEffect} from 'react';
import {z} from 'zod';
import {api} from '../../services/api/client';
import {hasCode, retryIfPassing} from '../../services/api/errors';
import {useStored} from '../../services/storage/hooks';
import {useOnline} from '../../services/useOnline';

// The server tells of a change those who have the event in their calendar. The calendar
// works offline, so each add is kept on the phone until the server has heard of it.

const idsSchema = z.array(z.string());
const useUnsent = () => useStored('unsent-calendar-adds', idsSchema);

export function useNoteCalendarAdd(id: string): () => void {
  const [unsent = [], setUnsent] = useUnsent();
  return () => setUnsent(union(unsent, [id]));
}

export function useSendCalendarAdds(): void {
  const [unsent = [], setUnsent] = useUnsent();
  const {mutate} = useMutation({
    mutationFn: (id: string) => api.post(`/events/${id}/calendar`),
    retry: retryIfPassing,
    meta: {showsOwnError: true},
    onSettled(_answer, error, id) {
      if (!error || hasCode(error, 'not_found')) {
        setUnsent(without(unsent, id));
      }
    },
  });
  const next = useOnline() && unsent.at(-1);
  useEffect(() => {
    if (next) {
      mutate(next);
    }
  }, [next, mutate]);
}
