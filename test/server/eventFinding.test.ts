import sql from 'sql-template-tag';
import {expect, it} from 'vitest';
import {freshSpot, offset} from '../support/fixtures';
import {serverPerFile} from '../support/serverPerFile';

const {db, signUp, signUpAll, passHours} = await serverPerFile();
const tom = await signUp('Tom');

const idsOf = events => events.map(event => event.id);
const listed = async (query, user = tom) =>
  (await user.get('/events', query)).events;
const mapped = async (query, user = tom) =>
  (await user.get('/events/map', query)).events;

it('goes upcoming, live, ended and off the list as the clock moves', async () => {
  const [host, spot] = [await signUp('Maya'), freshSpot()];
  const {id} = await host.postEvent({...spot, start: 1, end: 3});
  await host.postEvent({...spot, start: 100});
  const statuses = async () => (await listed(spot)).map(event => event.status);

  expect(await statuses()).toEqual(['upcoming', 'upcoming']);
  await passHours(1);
  expect(await statuses()).toEqual(['live', 'upcoming']);
  await passHours(2);
  expect(await statuses()).toEqual(['upcoming', 'ended']);
  expect(idsOf(await mapped(spot))).not.toContain(id);
  await passHours(23.9);
  expect(await statuses()).toEqual(['upcoming', 'ended']);
  await passHours(0.1);
  expect(await statuses()).toEqual(['upcoming']);

  expect((await tom.get(`/events/${id}`)).status).toBe('ended');
  expect(idsOf((await host.get('/me/events')).events)).toContain(id);
});

it('lists by start, within the radius and of the chosen types', async () => {
  const [host, spot] = [await signUp('Maya'), freshSpot()];
  const post = (metres, fields) =>
    host.postEvent({...offset(spot, metres), ...fields});
  const late = await post(100, {start: 9, type: 'moving_sale'});
  const early = await post(4990, {start: 2});
  const far = await post(5010, {start: 5, type: 'clear_out'});

  for (const find of [listed, mapped]) {
    expect(await find(spot)).toMatchObject([
      {id: early.id, distance_m: 4990, mine: false},
      {id: late.id, distance_m: 100, poster: {display_name: 'Maya'}},
    ]);
    const wider = {...spot, radius_km: 10, types: 'moving_sale,clear_out'};
    expect(idsOf(await find(wider))).toEqual([far.id, late.id]);
    await expect(find({...spot, radius_km: 1})).rejects.toThrow('pro_required');
    await expect(find({...spot, types: 'fete'})).rejects.toThrow('400');
  }
});

it('pages without repeats or holes while events end', async () => {
  const spot = freshSpot();
  const posted = await Promise.all(
    Array.from({length: 7}, async () => {
      const host = await signUp('Maya');
      return Promise.all(
        Array.from({length: 10}, (_, start) =>
          host.postEvent({...spot, start, end: start + 1}),
        ),
      );
    }),
  );
  await passHours(5);

  let page = await tom.get('/events', spot);
  const seen = page.events;
  while (page.next_cursor) {
    await passHours(2);
    page = await tom.get('/events', {...spot, cursor: page.next_cursor});
    seen.push(...page.events);
  }
  expect(idsOf(seen).sort()).toEqual(idsOf(posted.flat()).sort());
  await expect(listed({...spot, cursor: 'nonsense'})).rejects.toThrow('400');
});

it('takes a cancelled event off the list and map, and a hidden one off everything', async () => {
  const [host, spot] = [await signUp('Maya'), freshSpot()];
  const live = await tom.follow('events', spot);
  const cancelled = await host.postEvent(spot);
  const hidden = await host.postEvent(spot);
  await live.next('event.created', ({event}) => event.id === hidden.id);

  await host.post(`/events/${cancelled.id}/cancel`);
  expect((await live.next('event.updated')).event.status).toBe('cancelled');
  await db.run(sql`update events set hidden = true where id = ${hidden.id}`);
  expect((await live.next('event.updated')).event).toEqual({
    id: hidden.id,
    status: 'removed',
  });

  expect([await listed(spot), await mapped(spot)]).toEqual([[], []]);
  expect((await tom.get(`/events/${cancelled.id}`)).status).toBe('cancelled');
  expect((await tom.send('GET', `/events/${hidden.id}`)).status).toBe(404);
});

it('tells the host, and those who follow where the event is or was', async () => {
  const [host, here, there] = [await signUp('Maya'), freshSpot(), freshSpot()];
  const own = await host.listen();
  const near = await tom.follow('events', here);
  const far = await tom.follow('events', there);

  const {id} = await host.postEvent({...here, anonymous: true});
  expect((await own.next('event.created')).event.mine).toBe(true);
  expect((await near.next('event.created')).event).toEqual(
    await tom.get(`/events/${id}`),
  );
  await host.patch(`/events/${id}`, there);
  for (const live of [near, far]) {
    const {event} = await live.next('event.updated');
    expect(event).toMatchObject({...there, poster: null, mine: false});
  }
  expect(far.frames.map(frame => frame.type)).not.toContain('event.created');
  expect(JSON.stringify(near.frames)).not.toMatch(
    new RegExp(`Maya|${host.id}`),
  );

  near.send({type: 'events.subscribe', ...here, radius: 2});
  expect((await near.next('error')).code).toBe('pro_required');
});

it('tells whoever has an event on screen, wherever they are', async () => {
  const host = await signUp('Maya');
  const {id} = await host.postEvent(freshSpot());
  const live = await tom.watch({id});

  await host.post(`/events/${id}/comments`, {body: 'Rain is forecast'});
  expect((await live.next('comment.created')).comment.parent_id).toBe(id);
  await host.post(`/events/${id}/cancel`);
  expect((await live.next('event.updated')).event).toMatchObject({
    id,
    status: 'cancelled',
    mine: false,
  });
});

it('hides a blocked host’s named events, but not their anonymous ones', async () => {
  const [host, isla] = await signUpAll('Maya', 'Isla');
  const spot = freshSpot();
  const named = await host.postEvent(spot);
  await isla.post('/blocks', {target_type: 'event', target_id: named.id});
  const live = await isla.follow('events', spot);
  await host.postEvent(spot);
  const {id} = await host.postEvent({...spot, anonymous: true});

  expect((await live.next('event.created')).event.id).toBe(id);
  expect(idsOf(await listed(spot, isla))).toEqual([id]);
  expect(idsOf(await mapped(spot, isla))).toEqual([id]);
  expect((await isla.send('GET', `/events/${named.id}`)).status).toBe(404);
});
