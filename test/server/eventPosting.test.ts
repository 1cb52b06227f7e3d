import {describe, expect, it} from 'vitest';
import {eventFields, freshSpot, offset} from '../support/fixtures';
import {serverPerFile} from '../support/serverPerFile';

const {server, signUp, signUpAll, passHours} = await serverPerFile();
const now = () => server.context.clock.now();
const FOOD = {type: 'free_food', food_kind: 'garden', food_confirmed: true};

describe('the rules, on a new event and on an edit', async () => {
  const host = await signUp('Maya');
  const spot = freshSpot();
  const sale = await host.postEvent(spot);

  it.each([
    ['an end before the start', {start: 5, end: 4}, 'ends_at'],
    ['an end at the start', {start: 5, end: 5}, 'ends_at'],
    ['an end in the past', {start: -5, end: -1}, 'ends_at'],
    ['a start over 90 days ahead', {start: 90 * 24 + 1}, 'starts_at'],
    ['a start in year nought', {starts_at: '0000-01-01T00:00:00Z'}, 'ends_at'],
    ['a time with no offset', {ends_at: '2027-10-03T08:00:00'}, 'ends_at'],
    ['an unknown zone', {time_zone: 'Australia/Wrenmoor'}, 'time_zone'],
    ['an offset for a zone', {time_zone: '+10:00'}, 'time_zone'],
    ['a blank address', {address: '  '}, 'address'],
    ['food of no kind', {...FOOD, food_kind: undefined}, 'food_kind'],
    ['cooked food', {...FOOD, food_kind: 'cooked'}, 'food_kind'],
    [
      'unconfirmed food',
      {...FOOD, food_confirmed: undefined},
      'food_confirmed',
    ],
    ['half a point', {lat: undefined}, 'lat'],
  ])('refuses %s', async (_what, fields, field) => {
    const body = eventFields(now(), {...spot, ...fields});
    for (const answer of [
      await host.send('POST', '/events', body),
      await host.send('PATCH', `/events/${sale.id}`, body),
    ]) {
      expect(answer.status).toBe(400);
      expect(Object.keys(answer.body.error.fields)).toEqual([field]);
    }
    expect(await host.get(`/events/${sale.id}`)).toEqual(sale);
  });

  it('takes a time without seconds, and ignores what a host can’t set', async () => {
    const {id, starts_at} = await (await signUp('Isla')).postEvent(spot);
    const minute = starts_at.slice(0, 16);
    const event = await host.postEvent({...spot, id, starts_at: `${minute}Z`});
    const edited = await host.patch(`/events/${event.id}`, {cancelled: true});
    expect(edited.id).not.toBe(id);
    expect(edited).toMatchObject({
      starts_at: `${minute}:00.000Z`,
      status: 'upcoming',
    });
  });

  it('judges one changed field against the others', async () => {
    const food = await host.postEvent({...spot, ...FOOD});
    const path = `/events/${food.id}`;
    for (const change of [
      {starts_at: food.ends_at},
      {food_kind: null},
      {food_confirmed: false},
    ]) {
      expect((await host.send('PATCH', path, change)).status).toBe(400);
    }
    expect(await host.patch(path, {title: 'Lemons'})).toEqual({
      ...food,
      title: 'Lemons',
    });
    expect((await host.patch(path, {type: 'clear_out'})).food_kind).toBeNull();
  });

  it('takes a start in the past, and one 90 days ahead', async () => {
    const begun = await host.postEvent({...spot, start: -2, end: 1});
    const distant = await host.postEvent({...spot, start: 90 * 24});
    expect([begun.status, distant.status]).toEqual(['live', 'upcoming']);
  });
});

it('keeps photos in order, through edits that don’t name them', async () => {
  const host = await signUp('Maya');
  const [first, second] = [await host.uploadPhoto(), await host.uploadPhoto()];
  const photo_ids = [second.id, first.id];
  const {id} = await host.postEvent({...freshSpot(), photo_ids});

  const edit = async changes =>
    (await host.patch(`/events/${id}`, changes)).photos;
  expect(await edit({title: 'Big sale'})).toEqual([second, first]);
  expect(await edit({photo_ids: [first.id]})).toEqual([first]);
});

it('posts once for a repeated key, and shares the daily limit with other posts', async () => {
  const host = await signUp('Maya');
  const spot = freshSpot();
  const body = eventFields(now(), spot);
  const post = () => host.post('/events', body, {'Idempotency-Key': 'once'});
  const [first, repeat] = await Promise.all([post(), post()]);
  expect(repeat.id).toBe(first.id);

  await host.postItem(spot);
  await host.delete(`/requests/${(await host.postRequest(spot)).id}`);
  const answers = await Promise.all(
    Array.from({length: 12}, () => host.send('POST', '/events', body)),
  );
  expect(answers.filter(answer => answer.status === 200)).toHaveLength(7);
  await expect(host.postRequest(spot)).rejects.toThrow('429');
});

it('lets only the host edit or cancel, and only while it is on', async () => {
  const [host, tom] = await signUpAll('Maya', 'Tom');
  const cancelled = await host.postEvent(freshSpot());
  const ended = await host.postEvent({...freshSpot(), start: 0, end: 1});
  const tryBoth = async (user, {id}) => [
    (await user.send('PATCH', `/events/${id}`, {title: 'Changed'})).status,
    (await user.send('POST', `/events/${id}/cancel`)).status,
  ];

  expect(await tryBoth(tom, cancelled)).toEqual([403, 403]);
  await host.post(`/events/${cancelled.id}/cancel`);
  await passHours(1);
  expect(await tryBoth(host, cancelled)).toEqual([409, 200]);
  expect(await tryBoth(host, ended)).toEqual([409, 409]);
});

describe('notices', () => {
  async function followedEvent(fields?) {
    const [host, talker, planner] = await signUpAll('Maya', 'Tom', 'Isla');
    const event = await host.postEvent({...freshSpot(), ...fields});
    const path = `/events/${event.id}`;
    for (const body of ['Any tools?', 'Or books?', 'Or plants?']) {
      await talker.post(`${path}/comments`, {body});
    }
    for (const user of [host, talker, planner, planner]) {
      await user.post(`${path}/calendar`);
    }
    return {event, path, host, talker, planner};
  }
  const titlesSentTo = async user =>
    (await user.pushes()).map(push => push.title);

  it('tells someone who commented three times of a cancellation once', async () => {
    const {event, path, host, talker, planner} = await followedEvent({
      anonymous: true,
    });
    await Promise.all([1, 2, 3].map(() => host.post(`${path}/cancel`)));

    const title = `Cancelled: ${event.title}`;
    for (const follower of [talker, planner]) {
      const pushes = await follower.pushes();
      expect(pushes).toMatchObject([
        {title, data: {type: 'event', id: event.id}},
      ]);
      expect(JSON.stringify(pushes)).not.toContain(host.name);
    }
    expect(await titlesSentTo(host)).not.toContain(title);
  });

  it('tells of a new time or place, and of nothing else', async () => {
    const {event, path, host, planner} = await followedEvent({title: 'Sale'});
    const {lat, lng, address, starts_at, ends_at} = event;
    await host.patch(path, {lat, lng, address, starts_at, description: 'Toys'});
    await host.patch(path, eventFields(now(), {title: 'Sale', start: 2}));
    await host.patch(path, offset(event, 300));
    await host.patch(path, {ends_at, address: '6 Fernlock Ave'});

    expect((await titlesSentTo(planner)).sort()).toEqual([
      'New place: Sale',
      'New time and place: Sale',
      'New time: Sale',
    ]);
  });

  it('tells nobody who has blocked the host', async () => {
    const {event, path, host, talker, planner} = await followedEvent();
    await planner.post('/blocks', {target_type: 'event', target_id: event.id});
    await host.post(`${path}/cancel`);

    expect(await talker.pushes()).toHaveLength(1);
    expect(await planner.pushes()).toEqual([]);
  });
});
