import {countBy} from 'es-toolkit';
import fc from 'fast-check';
import sql, {raw} from 'sql-template-tag';
import {expect, it} from 'vitest';
import {patchList, rowsOf} from '../../app/components/nearby/patchList';
import {patchMap} from '../../app/components/nearby/patchMap';
import {MapGrid} from '../../contract/mapGrid';
import {MOST_MARKERS} from '../../contract/markers';
import {freshSpot} from '../support/fixtures';
import {travel} from '../support/globe';
import {insertItems} from '../support/itemRows';
import {serverPerFile} from '../support/serverPerFile';

const {server, db, signUpAll} = await serverPerFile();
const [maya, leo] = await signUpAll('Maya', 'Leo');

const update =
  change =>
  ({some}) =>
    db.run(sql`update items set ${raw(change)} where id = any(${some})`);

const STEPS = {
  post: ({post}) => post(40),
  take: update(`status = 'taken'`),
  hide: update('hidden = not hidden'),
  rename: update(`search_words = 'sofa'`),
  move: update('lat = lat + 0.02, public_lat = public_lat + 0.02'),
  extend: update(`expires_at = expires_at + interval '9 hours'`),
  erase: ({some}) => db.run(sql`delete from items where id = any(${some})`),
  wait: () => server.clock.advance(db, 4 * 3600),
};

function countsByCell({pins, clusters, level}) {
  const grid = new MapGrid(level);
  const cells = clusters.flatMap(({cell, count}) => Array(count).fill(cell));
  return countBy([...cells, ...pins.map(pin => grid.cellAt(pin))], String);
}

it('lets the app patch any earlier map and list into the latest, from frames alone', async () => {
  const script = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(6)),
    {minLength: 8, maxLength: 8},
  );
  const sizes = fc.constantFrom(20, 160, 300);
  await fc.assert(
    fc.asyncProperty(sizes, script, fc.nat(3), async (size, steps, askAt) => {
      const spot = freshSpot();
      const query = {...spot, q: 'chair'};
      const live = await leo.listen(spot, {q: 'chair'});
      const ids = [];
      async function post(count) {
        const now = server.clock.now();
        const rows = Array.from({length: count}, (_row, n) => ({
          owner_id: maya.id,
          ...travel(spot, n * 137.5, (((ids.length + n) * 617) % 5501) + 0.5),
          expires_at: new Date(+now + ((n % 60) + 0.5) * 3600_000),
        }));
        ids.push(...(await insertItems(db, now, rows)));
      }
      await post(size);

      let earlier;
      for (const [index, [step, seventh]] of steps.entries()) {
        if (index === askAt) {
          // Not awaited, so these race the changes that follow.
          earlier = ['/items/map', '/items'].map(path => leo.get(path, query));
        }
        await STEPS[step]({
          post,
          some: ids.filter((_id, n) => n % 7 === seventh),
        });
      }
      const [map, page] = await Promise.all(earlier);
      await server.sweepNow();
      await post(1);
      await db.run(
        sql`update items set owner_id = ${leo.id} where id = ${ids.at(-1)}`,
      );
      await live.next('item.updated', ({item}) => item.id === ids.at(-1));
      const frames = live.frames.filter(frame => frame.item);
      live.socket.close();

      const patched = patchMap(map, frames);
      const latest = await leo.get('/items/map', query);
      expect(patched.total).toBe(latest.total);
      expect(countsByCell(patched)).toEqual(countsByCell(latest));
      expect(patched.pins.length + patched.clusters.length).toBeLessThanOrEqual(
        MOST_MARKERS,
      );

      const order = {sort: 'nearest', from: spot};
      const rows = rowsOf(
        patchList({pages: [page]}, frames, order).pages,
        order,
      );
      const all = (await leo.getAll('/items', query)).map(item => item.id);
      expect(rows.map(item => item.id)).toEqual(
        page.next_cursor ? all.slice(0, rows.length) : all,
      );
    }),
    {numRuns: 12, endOnFailure: true},
  );
});
