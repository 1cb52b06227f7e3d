import {QueryClient} from '@tanstack/react-query';
import {expect, it} from 'vitest';
import {
  applyLiveChange,
  itemKeys,
  storeItem,
} from '../../app/components/items/queries';
import {patchQuery} from '../../app/services/api/patchQuery';

const lamp = {id: 'lamp', status: 'active'};
const taken = {...lamp, status: 'taken'};
const listOf = item => ({pages: [{items: [item], next_cursor: null}]});

/** The state of a query after `change` is made while it fetches. */
async function overtaken(options, change) {
  const queryClient = new QueryClient();
  const fetching = queryClient.prefetchQuery(options);
  change(queryClient);
  await fetching;
  return queryClient.getQueryState(options.queryKey);
}

it.each([
  ['a frame', applyLiveChange],
  ['the user’s own action', storeItem],
])(
  'keeps an item’s change by %s that a slow answer has missed',
  async (_source, store) => {
    const take = queryClient => store(queryClient, taken);

    const detail = await overtaken(
      {queryKey: itemKeys.detail(lamp.id), queryFn: async () => lamp},
      take,
    );
    const mine = await overtaken(
      {queryKey: itemKeys.mine, queryFn: async () => listOf(lamp)},
      take,
    );

    expect(detail.data).toMatchObject(taken);
    expect(mine.data).toEqual(listOf(taken));
  },
);

it('keeps the refusal of a fetch that a change overtook', async () => {
  const queryKey = ['thread'];
  const error = new Error('Not found');

  const state = await overtaken(
    {queryKey, initialData: 'older', queryFn: () => Promise.reject(error)},
    queryClient => patchQuery(queryClient, queryKey, () => 'newer'),
  );

  expect(state).toMatchObject({data: 'newer', error});
});
