import {addHours, addMinutes} from 'date-fns';
import {describe, expect, it} from 'vitest';
import {ask, messagesIn} from '../support/conversations';
import {freshSpot, offset} from '../support/fixtures';
import {serverPerFile} from '../support/serverPerFile';

const {server, signUpAll, passHours} = await serverPerFile();
const address = '18 Quillet St, Wrenmoor';

/** Maya gives away a home item, and Tom and then Leo have asked for it. */
async function scene(fields = {}) {
  const [maya, tom, leo] = await signUpAll('Maya', 'Tom', 'Leo');
  const home = freshSpot();
  const item = await maya.postItem({...home, location_type: 'home', ...fields});
  const withTom = await ask(tom, item, 'Me please');
  const withLeo = await ask(leo, item, 'Me too');
  return {
    maya,
    tom,
    leo,
    home,
    itemPath: `/items/${item.id}`,
    withTom,
    withLeo,
  };
}

const reserve = (giver, thread, pickup_at?) =>
  giver.send('PUT', `${thread.path}/reservation`, {pickup_at});
const noticesIn = async (thread, reader) =>
  (await messagesIn(thread, reader)).slice(1).map(({kind}) => kind);
const pushed = async person => (await person.pushes()).map(({body}) => body);
const inHours = hours => addHours(server.clock.now(), hours).toISOString();

describe('Share address', () => {
  it('shows the home to that one person, until it is withdrawn', async () => {
    const {maya, tom, leo, home, itemPath, withTom} = await scene();
    const live = await tom.listen();
    await maya.post(`${withTom.path}/share-address`, {address});

    expect((await messagesIn(withTom, tom))[1].place).toEqual({
      address,
      ...home,
    });
    expect(await tom.get(itemPath)).toMatchObject({
      ...home,
      approximate: false,
    });
    expect((await leo.get(itemPath)).approximate).toBe(true);
    expect(await pushed(tom)).toEqual(['Shared an address with you']);

    await maya.delete(`${withTom.path}/share-address`);
    expect((await live.next('message.updated')).message.place).toBeNull();
    expect((await tom.get(itemPath)).approximate).toBe(true);
    expect(
      JSON.stringify([
        await messagesIn(withTom, tom),
        await tom.get('/threads'),
      ]),
    ).not.toContain('Quillet');
  });

  it('holds what the giver confirmed, and a correction replaces it', async () => {
    const {maya, tom, home, itemPath, withTom} = await scene();
    const corrected = {address: '20 Quillet St', ...offset(home, 30)};
    await maya.post(`${withTom.path}/share-address`, {address});
    await maya.post(`${withTom.path}/share-address`, corrected);
    await maya.patch(itemPath, offset(home, 3000));

    const [, first, second] = await messagesIn(withTom, tom);
    expect([first.place, second.place]).toEqual([null, corrected]);
    expect((await tom.get(itemPath)).lat).toBe(corrected.lat);
  });

  it('is the giver’s alone, so an asker can’t draw the home out', async () => {
    const {maya, tom, withTom} = await scene();
    const path = `${withTom.path}/share-address`;
    expect((await tom.send('POST', path, {address})).status).toBe(403);
    await maya.post(path, {address});
    expect((await tom.send('DELETE', path)).status).toBe(403);
  });

  it('belongs to whoever answers a request, who must give the pin', async () => {
    const {maya: seeker, tom, home} = await scene();
    const request = await seeker.postRequest(home);
    const thread = await ask(tom, request, 'I have some', 'request');
    const share = (who, body) =>
      who.send('POST', `${thread.path}/share-address`, body);
    const place = {address, ...offset(home, 900)};

    expect((await share(seeker, place)).status).toBe(403);
    expect((await share(tom, {address})).body.error.fields).toHaveProperty(
      'lat',
    );
    expect((await share(tom, place)).body.place).toEqual(place);
  });
});

describe('Reserve', () => {
  it('shows to others without saying for whom, and a repeat changes nothing', async () => {
    const {maya, tom, leo, itemPath, withTom, withLeo} = await scene();
    const pickup_at = inHours(5);
    await Promise.all([1, 2].map(() => reserve(maya, withTom, pickup_at)));

    expect((await tom.get(withTom.path)).reservation).toEqual({pickup_at});
    expect(await pushed(tom)).toEqual(['It’s reserved for you']);
    expect(await leo.get(itemPath)).toMatchObject({
      status: 'active',
      reserved: true,
    });
    expect(await leo.get(withLeo.path)).toMatchObject({
      post: {state: 'reserved'},
      reservation: null,
    });
    expect(await pushed(leo)).toEqual([]);
  });

  it('is refused to an asker, on the kerb, and for a time that can’t be kept', async () => {
    const {maya, tom, withTom} = await scene();
    const kerb = await scene({location_type: 'kerb'});
    expect((await reserve(tom, withTom)).status).toBe(403);
    expect((await reserve(kerb.maya, kerb.withTom)).status).toBe(409);
    for (const time of [inHours(-1), inHours(15 * 24), 'Saturday']) {
      const {body} = await reserve(maya, withTom, time);
      expect(body.error.fields).toHaveProperty('pickup_at');
    }
  });

  it.each(['maya', 'tom'])(
    'released by %s tells the others once',
    async who => {
      const people = await scene();
      const {maya, tom, leo, itemPath, withTom, withLeo} = people;
      await reserve(maya, withTom);
      await Promise.all(
        [1, 2].map(() => people[who].delete(`${withTom.path}/reservation`)),
      );

      expect(await noticesIn(withTom, tom)).toEqual(['reserved', 'released']);
      expect(await noticesIn(withLeo, leo)).toEqual(['free_again']);
      expect(await pushed(leo)).toEqual(['It’s free again']);
      expect((await leo.get(itemPath)).reserved).toBe(false);
    },
  );

  it('can’t be released from another asker’s thread', async () => {
    const {maya, leo, itemPath, withTom, withLeo} = await scene();
    await reserve(maya, withTom);
    await leo.delete(`${withLeo.path}/reservation`);
    expect((await leo.get(itemPath)).reserved).toBe(true);
  });

  it('moves from one asker to another, who are each told', async () => {
    const {maya, tom, leo, itemPath, withTom, withLeo} = await scene();
    await reserve(maya, withTom);
    await reserve(maya, withLeo);
    expect(await noticesIn(withTom, tom)).toEqual(['reserved', 'released']);
    expect(await noticesIn(withLeo, leo)).toEqual(['reserved']);
    expect((await tom.get(itemPath)).reserved).toBe(true);
  });

  it('is never left on a taken item, however the steps race', async () => {
    const {maya, tom, leo, itemPath, withTom, withLeo} = await scene();
    const steps = () => [
      reserve(maya, withTom),
      tom.send('DELETE', `${withTom.path}/reservation`),
      reserve(maya, withLeo),
      maya.send('POST', `${withTom.path}/share-address`, {address}),
      leo.send('POST', `${withLeo.path}/messages`, {body: 'Any news?'}),
      tom.send('POST', `${withTom.path}/read`),
    ];
    const answers = await Promise.all([
      ...steps(),
      ...steps(),
      maya.send('POST', `${itemPath}/taken`),
      ...steps(),
    ]);

    expect(
      answers.filter(({status}) => status !== 200 && status !== 409),
    ).toEqual([]);
    expect((await leo.get(itemPath)).reserved).toBe(false);
    expect((await maya.get('/threads')).threads).toMatchObject([
      {reservation: null},
      {reservation: null},
    ]);
  });

  it('ends with Mark taken, of which everyone who asked hears', async () => {
    const {maya, tom, leo, itemPath, withTom} = await scene();
    await reserve(maya, withTom, inHours(2));
    expect((await maya.post(`${itemPath}/taken`)).reserved).toBe(false);
    await passHours(1.5);
    expect(await pushed(leo)).toEqual(['It has been taken']);
    expect((await pushed(tom)).sort()).toEqual([
      'It has been taken',
      'It’s reserved for you',
    ]);
  });

  it.each([
    ['is deleted', ({maya, itemPath}) => maya.delete(itemPath), []],
    ['expires', () => passHours(14 * 24 + 1), []],
    [
      'goes out on the kerb',
      ({maya, itemPath}) => maya.patch(itemPath, {location_type: 'kerb'}),
      ['free_again'],
    ],
  ])('ends when the item %s', async (_name, happen, leoHears) => {
    const people = await scene();
    const {maya, tom, leo, withTom, withLeo} = people;
    await reserve(maya, withTom);
    await happen(people);
    expect(await noticesIn(withTom, tom)).toEqual(['reserved', 'released']);
    expect(await noticesIn(withLeo, leo)).toEqual(leoHears);
  });
});

describe('the pickup reminder', () => {
  const reminders = async person =>
    (await person.pushes()).filter(({title}) => title.startsWith('Pickup in'));

  it('reaches the collector an hour before the latest time, once', async () => {
    const {maya, tom, withTom} = await scene();
    await reserve(maya, withTom, inHours(2));
    await reserve(maya, withTom, inHours(5));
    await passHours(3.9);
    expect(await reminders(tom)).toEqual([]);
    await passHours(0.1);
    await passHours(0.1);
    expect(await reminders(tom)).toMatchObject([
      {data: {type: 'thread', id: withTom.id}},
    ]);
    expect(await reminders(maya)).toEqual([]);
  });

  it('is not sent for a pickup made at short notice', async () => {
    const {maya, tom, withTom} = await scene();
    await reserve(maya, withTom, addMinutes(server.clock.now(), 30));
    await passHours(0.1);
    expect(await reminders(tom)).toEqual([]);
  });
});
