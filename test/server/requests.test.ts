import sql from 'sql-template-tag';
import {expect, it} from 'vitest';
import {snapToGrid} from '../../contract/privacyGrid';
import {freshSpot, offset} from '../support/fixtures';
import {serverPerFile} from '../support/serverPerFile';

const {db, signUp, signUpAll, passHours} = await serverPerFile();
const tom = await signUp('Tom');

const idsOf = ({requests}) => requests.map(request => request.id);

it('shows neighbours only the public point, in the radius test too', async () => {
  const priya = await signUp('Priya');
  const centre = snapToGrid(freshSpot());
  const live = await tom.follow('requests', centre);
  const north = await priya.postRequest(offset(centre, 80));
  await priya.postRequest(offset(centre, -80));

  const shown = {...centre, approximate: true, mine: false};
  expect(north).toMatchObject({...offset(centre, 80), approximate: false});
  expect((await live.next('request.created')).request).toMatchObject(shown);
  expect(await tom.get(`/requests/${north.id}`)).toMatchObject(shown);
  const {requests} = await tom.get('/requests', offset(centre, 4990));
  expect(requests).toMatchObject([
    {...shown, distance_m: 4990},
    {...shown, distance_m: 4990},
  ]);
  expect(idsOf(await tom.get('/requests', offset(centre, 5010)))).toEqual([]);
});

it('keeps only open requests on the board, live', async () => {
  const [priya, spot] = [await signUp('Priya'), freshSpot()];
  const live = await tom.follow('requests', spot);
  const endings = [
    ['fulfilled', id => priya.post(`/requests/${id}/fulfilled`)],
    ['closed', id => priya.post(`/requests/${id}/closed`)],
    ['removed', id => priya.delete(`/requests/${id}`)],
    [
      'removed',
      id => db.run(sql`update requests set hidden = true where id = ${id}`),
    ],
  ];
  for (const [status, end] of endings) {
    const {id} = await priya.postRequest(spot);
    await live.next('request.created');
    await end(id);
    expect((await live.next('request.updated')).request).toMatchObject({
      id,
      status,
    });
    const answer = await tom.send('GET', `/requests/${id}`);
    expect(answer.status).toBe(status === 'removed' ? 404 : 200);
  }

  const open = await priya.postRequest(spot);
  expect(idsOf(await tom.get('/requests', spot))).toEqual([open.id]);
  expect(idsOf(await priya.get('/me/requests?status=open'))).toEqual([open.id]);
  const {requests} = await priya.get('/me/requests');
  expect(requests.map(({status}) => status)).toEqual([
    'open',
    'closed',
    'fulfilled',
  ]);
});

it('lets only the seeker change a request, and only while it is open', async () => {
  const priya = await signUp('Priya');
  const request = await priya.postRequest({...freshSpot(), note: 'Any size'});
  const path = `/requests/${request.id}`;
  const statuses = async user => [
    (await user.send('PATCH', path, {note: 'Pine'})).status,
    (await user.send('POST', `${path}/fulfilled`)).status,
    (await user.send('POST', `${path}/closed`)).status,
    (await user.send('DELETE', path)).status,
  ];

  expect(await statuses(tom)).toEqual([403, 403, 403, 403]);
  expect(await priya.patch(path, {title: 'Desk'})).toEqual({
    ...request,
    title: 'Desk',
  });
  const refusal = await priya.send('PATCH', path, {
    title: ' ',
    category: 'cars',
  });
  expect(Object.keys(refusal.body.error.fields)).toEqual(['title', 'category']);

  await priya.post(`${path}/fulfilled`);
  expect(await statuses(priya)).toEqual([409, 200, 409, 204]);
  expect(await statuses(priya)).toEqual([404, 404, 404, 404]);
});

it('pages the board, newest first, while new requests arrive', async () => {
  const spot = freshSpot();
  const posted = [];
  for (const name of ['Priya', 'Noah', 'Isla', 'Leo']) {
    const seeker = await signUp(name);
    for (let count = 0; count < 9; count++) {
      posted.unshift((await seeker.postRequest(spot)).id);
    }
  }
  const first = await tom.get('/requests', spot);
  await tom.postRequest(spot);
  const second = await tom.get('/requests', {
    ...spot,
    cursor: first.next_cursor,
  });

  expect([...idsOf(first), ...idsOf(second)]).toEqual(posted);
  expect(second.next_cursor).toBeNull();
});

it('widens a socket’s circle to the free radius once Pro has lapsed', async () => {
  const [priya, leo] = await signUpAll('Priya', 'Leo');
  const spot = freshSpot();
  const live = await leo.listen();
  await leo.post('/dev/pro', {expires_in_seconds: 3600});
  live.send({type: 'requests.subscribe', ...spot, radius: 1});
  await live.next('requests.subscribed');
  const nextHeard = async () => (await live.next('request.created')).request.id;

  await priya.postRequest(offset(spot, 3000));
  const near = await priya.postRequest(spot);
  expect(await nextHeard()).toBe(near.id);

  await passHours(2);
  const far = await priya.postRequest(offset(spot, 3000));
  expect(await nextHeard()).toBe(far.id);
});
