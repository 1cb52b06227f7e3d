import {range} from 'es-toolkit';
import sql from 'sql-template-tag';
import {describe, expect, it} from 'vitest';
import {SWEEP_BATCH} from '../../server/features/items/expiryQueries';
import {freshSpot} from '../support/fixtures';
import {serverPerFile} from '../support/serverPerFile';

const {db, signUp, passHours} = await serverPerFile();
const finders = await Promise.all(range(5).map(n => signUp(`Finder ${n}`)));
const [tom, leo, isla] = finders;
const spot = freshSpot();

async function posted(fields?) {
  const maya = await signUp('Maya');
  const item = await maya.postItem({...spot, ...fields});
  return {maya, item, path: `/items/${item.id}`};
}

const statuses = answers => answers.map(answer => answer.status).sort();

describe('Gone and Still there', () => {
  it('ends a kerb item at the third of simultaneous reports, and tells the owner once', async () => {
    const {maya, item, path} = await posted();
    const answers = await Promise.all(
      finders.map(finder => finder.send('POST', `${path}/gone`)),
    );

    expect(statuses(answers)).toEqual([200, 200, 200, 409, 409]);
    expect(await tom.get(path)).toMatchObject({
      status: 'expired',
      gone_reports: 3,
    });
    expect(await maya.pushes()).toMatchObject([
      {title: 'Neighbours say it’s gone', data: {type: 'item', id: item.id}},
    ]);
  });

  it('counts neither a repeat nor the owner', async () => {
    const {maya, path} = await posted();
    for (const reporter of [tom, tom, leo, maya]) {
      await reporter.post(`${path}/gone`);
    }
    expect(await tom.get(path)).toMatchObject({
      status: 'active',
      gone_reports: 2,
      reported_gone: true,
    });
    expect((await isla.get(path)).reported_gone).toBe(false);
  });

  it('needs all three within 24 hours, and a repeat renews a report', async () => {
    const {path} = await posted();
    await tom.post(`${path}/gone`);
    await passHours(20);
    await leo.post(`${path}/gone`);
    await passHours(5);
    expect((await isla.post(`${path}/gone`)).status).toBe('active');
    expect((await tom.post(`${path}/gone`)).status).toBe('expired');
  });

  it('starts again from none after Still there', async () => {
    const {path} = await posted();
    await tom.post(`${path}/gone`);
    await leo.post(`${path}/gone`);
    expect(await tom.post(`${path}/still-there`)).toMatchObject({
      gone_reports: 0,
      reported_gone: false,
      still_there_at: expect.any(String),
    });
    expect(await isla.post(`${path}/gone`)).toMatchObject({
      status: 'active',
      gone_reports: 1,
    });
  });

  it('only shows the reports on a home item', async () => {
    const {maya, path} = await posted({location_type: 'home'});
    await Promise.all(finders.map(finder => finder.post(`${path}/gone`)));
    expect(await maya.get(path)).toMatchObject({
      status: 'active',
      gone_reports: 5,
    });
    expect(await maya.pushes()).toEqual([]);
  });
});

describe('the end of an item', () => {
  it.each([
    ['kerb', 72],
    ['home', 14 * 24],
  ])(
    'extends a %s item once by %i hours, when asked twice at once',
    async (location_type, hours) => {
      const {maya, item, path} = await posted({location_type});
      const answers = await Promise.all(
        range(2).map(() => maya.send('POST', `${path}/extend`)),
      );
      expect(statuses(answers)).toEqual([200, 409]);
      const {expires_at} = await maya.get(path);
      expect(Date.parse(expires_at) - Date.parse(item.expires_at)).toBe(
        hours * 3_600_000,
      );
    },
  );

  it.each([
    ['taken', (maya, id) => maya.post(`/items/${id}/taken`)],
    // No sweep has stored this one's status.
    [
      'expired',
      (_maya, id) =>
        db.run(sql`update items set expires_at = created_at where id = ${id}`),
    ],
  ])('still opens once %s, but takes no more changes', async (status, end) => {
    const {maya, item, path} = await posted();
    await end(maya, item.id);

    expect(await tom.get(path)).toMatchObject({status});
    expect((await maya.get('/me/items')).items).toMatchObject([{status}]);
    const answers = await Promise.all([
      tom.send('POST', `${path}/gone`),
      tom.send('POST', `${path}/still-there`),
      maya.send('POST', `${path}/extend`),
      maya.send('POST', `${path}/taken`),
      maya.send('PATCH', path, {location_type: 'home'}),
    ]);
    expect(statuses(answers)).toEqual(Array(5).fill(409));
  });

  it('stores every expiry that fell due, in one sweep', async () => {
    const {maya, item} = await posted();
    const copied = sql`
      owner_id, title, description, search_words, category, condition, location_type, lat, lng,
      address, public_lat, public_lng, approx_address, anonymous, allow_messages, created_at, expires_at`;
    await db.run(sql`
      insert into items (id, ${copied}) select gen_random_uuid(), ${copied}
      from items, generate_series(1, ${SWEEP_BATCH}) where id = ${item.id}`);
    await passHours(73);
    expect(
      await db.rows(
        sql`select status, count(*)::int from items where owner_id = ${maya.id} group by 1`,
      ),
    ).toEqual([{status: 'expired', count: SWEEP_BATCH + 1}]);
    expect(await maya.pushes()).toEqual([]);
  });
});

describe('the reminder', () => {
  it.each([
    ['kerb', 72 - 6],
    ['home', 13 * 24],
  ])(
    'comes once, silently, when a %s item is %i hours old',
    async (location_type, hours) => {
      const {maya, item} = await posted({location_type});
      await passHours(hours - 0.5);
      expect(await maya.pushes()).toEqual([]);
      await passHours(1);
      await passHours(1);
      expect(await maya.pushes()).toMatchObject([
        {
          title: '“Timber dining chair” expires soon',
          silent: true,
          data: {type: 'item', id: item.id},
        },
      ]);
    },
  );

  it('is one for several items, and leaves out those that are taken', async () => {
    const {maya, path} = await posted();
    await maya.postItem(spot);
    await maya.postItem(spot);
    await maya.post(`${path}/taken`);
    await passHours(2);
    await maya.postItem(spot);
    await passHours(65);
    await passHours(2);
    expect(await maya.pushes()).toMatchObject([
      {title: '2 of your items expire soon', collapseId: 'ending-soon'},
      {
        title: '3 of your items expire soon',
        collapseId: 'ending-soon',
        data: {type: 'my_items'},
      },
    ]);
  });
});
