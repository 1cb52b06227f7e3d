import type {Page} from '../../../contract/fields';
import {LIMITS} from '../../../contract/limits';
import type {NewSavedFilter, SavedFilter} from '../../../contract/pro';
import type {Call} from '../../context';
import {createOnce} from '../../db/idempotency';
import {notFound, Problem} from '../../problem';
import {requirePro} from '../billing/tierGuard';
import {lockViewer} from '../users/queries';
import {deleteFilter, findFilters, insertFilter, setName} from './queries';

async function getFilter(call: Call, id: string): Promise<SavedFilter> {
  const filter = (await findFilters(call)).find(one => one.id === id);
  if (!filter) {
    throw notFound('saved filter');
  }
  return filter;
}

/** Needs no Pro: a lapsed subscriber sees what is kept for them. */
export async function listFilters(
  call: Call,
): Promise<Page<'saved_filters', SavedFilter>> {
  return {saved_filters: await findFilters(call), next_cursor: null};
}

export async function saveFilter(call: Call, filter: NewSavedFilter) {
  requirePro(call, 'Saving filters');
  const id = await createOnce(call, async (tx, newId) => {
    await lockViewer(tx);
    if ((await findFilters(tx)).length >= LIMITS.savedFilters) {
      throw new Problem(
        'too_many',
        `You can keep up to ${LIMITS.savedFilters} saved filters. Delete one to make room.`,
      );
    }
    await insertFilter(tx, newId, filter);
  });
  return getFilter(call, id);
}

export async function renameFilter(call: Call, id: string, name: string) {
  requirePro(call, 'Renaming a saved filter');
  await setName(call, id, name);
  return getFilter(call, id);
}

/** Needs no Pro either: nobody pays to erase their own data. */
export async function removeFilter(call: Call, id: string) {
  if ((await deleteFilter(call, id)) === 0) {
    throw notFound('saved filter');
  }
}
