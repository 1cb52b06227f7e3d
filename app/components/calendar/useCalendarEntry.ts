import {useMutation} from '@tanstack/react-query';
import {z} from 'zod';
import type {CalendarEntry} from '../../services/ports/calendar';
import {useStored, useUserStore} from '../../services/storage/hooks';
import {useServices} from '../../services/useServices';
import {offerSettings, showToast} from '../../ui';

const versionSchema = z.string();

/**
 * Adds something to the phone's calendar once, and once more each time its time or
 * place changes. The calendar can't be read back, so the app remembers what it added.
 */
export function useCalendarEntry(
  id: string,
  entry: CalendarEntry,
  onAdded?: () => void,
) {
  const {calendar, links} = useServices();
  const store = useUserStore();
  const key = `calendar/${id}`;
  const [addedVersion, setAddedVersion] = useStored(key, versionSchema);
  const version = JSON.stringify([
    entry.startsAt,
    entry.endsAt,
    entry.location,
  ]);

  const {mutate, isPending} = useMutation({
    // A second tap waits for the first, and then finds it done.
    scope: {id: key},
    async mutationFn() {
      const earlier = store.read(key, versionSchema);
      if (earlier === version) {
        showToast('It’s already in your calendar');
      } else if ((await calendar.add(entry)) === 'added') {
        setAddedVersion(version);
        showToast(
          earlier
            ? 'Added again. Delete the old entry in Calendar.'
            : 'It’s in your calendar',
        );
        onAdded?.();
      } else {
        void offerSettings(links, {
          title: 'Calendar access is off',
          message:
            'Allow Kerbfind to add events in Settings, then try again. It never reads your calendar.',
        });
      }
    },
  });

  return {
    added: addedVersion === version,
    adding: isPending,
    add: () => mutate(),
  };
}
