import {jwtVerify} from 'jose';
import {generateKeyPairSync, randomUUID} from 'node:crypto';
import sql from 'sql-template-tag';
import {afterAll, describe, expect, it} from 'vitest';
import {settleJobs} from '../../dev/server/settle';
import {createApnsSender} from '../../server/adapters/apnsSender';
import {notify} from '../../server/features/push/service';
import {startApnsServer} from '../support/apnsServer';
import {serverPerFile} from '../support/serverPerFile';

const {privateKey, publicKey} = generateKeyPairSync('ec', {
  namedCurve: 'P-256',
});
const senderFor = ({endpoint}) =>
  createApnsSender({
    bundleId: 'app.kerbfind',
    teamId: 'TEAM123456',
    keyId: 'KEY1234567',
    privateKey,
    environment: 'sandbox',
    clock: {now: () => new Date('2030-01-01T00:00:00Z')},
    endpoint,
  });

const apns = await startApnsServer();
const pushSender = senderFor(apns);
afterAll(async () => {
  await pushSender.close();
  await apns.close();
});
const {db, signUp} = await serverPerFile({
  adapters: {pushSender},
  environment: {LOG_LEVEL: 'silent'},
});

const data = {type: 'thread', id: randomUUID()} as const;
const message = {title: 'Mia', body: 'Is it still there? 👍🏽', data};

async function deliver(changes = {}) {
  const token = randomUUID();
  expect(await pushSender.send(token, {...message, ...changes})).toBe('sent');
  return apns.receivedFor(token)[0];
}

describe('the APNs sender', () => {
  it('sends an alert that names its screen, and lasts a day', async () => {
    const {headers, payload} = await deliver();
    expect(headers).toMatchObject({
      ':method': 'POST',
      'apns-topic': 'app.kerbfind',
      'apns-push-type': 'alert',
      'apns-expiration': String(Date.parse('2030-01-02T00:00:00Z') / 1000),
    });
    expect(headers).not.toHaveProperty('apns-collapse-id');
    expect(payload).toEqual({
      ...data,
      aps: {
        alert: {title: message.title, body: message.body},
        sound: 'default',
        'thread-id': data.id,
      },
    });
  });

  it('signs with the team’s key', async () => {
    const {headers} = await deliver();
    const bearer = headers.authorization.replace('bearer ', '');
    const verified = await jwtVerify(bearer, publicKey, {issuer: 'TEAM123456'});
    expect(verified.protectedHeader).toMatchObject({
      alg: 'ES256',
      kid: 'KEY1234567',
    });
  });

  it('makes no sound for a silent push', async () => {
    const {payload} = await deliver({silent: true});
    expect(payload.aps).not.toHaveProperty('sound');
  });

  it('collapses pushes that share an id, however long it is', async () => {
    const headerFor = async collapseId =>
      (await deliver({collapseId})).headers['apns-collapse-id'];
    const long = 'expiring:'.repeat(10);
    expect(await headerFor(long)).toHaveLength(64);
    expect(await headerFor(long)).toBe(await headerFor(long));
    expect(await headerFor(long)).not.toBe(await headerFor(`${long}2`));
  });

  it('rejects with Apple’s reason, and without the token', async () => {
    apns.refuseOnce('secret', 403, 'InvalidProviderToken');
    await expect(pushSender.send('secret', message)).rejects.toThrow(
      /^APNs did not take a push: InvalidProviderToken$/,
    );
  });

  it('rejects when APNs can’t be reached', async () => {
    const stopped = await startApnsServer();
    await stopped.close();
    const stranded = senderFor(stopped);
    await expect(stranded.send('token', message)).rejects.toThrow(
      'APNs did not take a push',
    );
    await stranded.close();
  });
});

describe('pushes through the job queue', () => {
  const statusesOf = user =>
    apns.receivedFor(user.pushToken).map(({status}) => status);

  async function push(user, changes = {}) {
    await notify(db, [user.id], {...message, ...changes});
    await settleJobs(db);
  }

  async function skipThePause() {
    await db.run(sql`
      select from graphile_worker.reschedule_jobs(
        array(select id from graphile_worker.jobs), run_at := now())`);
    await settleJobs(db);
  }

  it.each([
    [503, 'ServiceUnavailable'],
    [400, 'BadDeviceToken'],
  ])('are tried again after %i %s, and arrive once', async (status, reason) => {
    const leo = await signUp('Leo');
    apns.refuseOnce(leo.pushToken, status, reason);
    await push(leo);
    await skipThePause();
    expect(statusesOf(leo)).toEqual([status, 200]);
  });

  it('stop for a dead token, and go on to the user’s other phone', async () => {
    const oldPhone = await signUp('Ava');
    const newPhone = await signUp('Ava', {subject: oldPhone.subject});
    apns.refuseOnce(oldPhone.pushToken, 410, 'Unregistered');
    await push(oldPhone);
    await push(oldPhone);
    await skipThePause();
    expect(statusesOf(oldPhone)).toEqual([410]);
    expect(statusesOf(newPhone)).toEqual([200, 200]);
  });

  it('fit APNs’ 4096 bytes with the longest text', async () => {
    const zoe = await signUp('Zoe');
    await push(zoe, {title: '👨‍👩‍👧‍👦'.repeat(100), body: '"👨‍👩‍👧‍👦'.repeat(500)});
    expect(apns.receivedFor(zoe.pushToken)[0].size).toBeLessThanOrEqual(4096);
  });
});
