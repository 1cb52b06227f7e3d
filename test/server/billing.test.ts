import {millisecondsInDay as DAY} from 'date-fns/constants';
import {decodeJwt, UnsecuredJWT} from 'jose';
import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {PRO_PRODUCT_IDS} from '../../contract/products';
import {createSigningChain} from '../../dev/server/store/certificates';
import {serverPerFile} from '../support/serverPerFile';
import {firstPeriod, nextPeriod} from '../support/storePeriods';

const {server, signUp, signUpAll, passHours} = await serverPerFile();
const {signTransaction} = server.store;

const now = () => server.clock.now().getTime();
const handOver = (user, signed) =>
  user.send('POST', '/me/subscription', {signed_transaction: signed});
const present = async (user, period) =>
  handOver(user, await signTransaction(period));
const hasPro = async user => (await user.get('/me')).is_pro;

describe('a purchase', () => {
  it.each(['Production', 'Sandbox'])(
    'in %s gives Pro until it expires',
    async environment => {
      const maya = await signUp('Maya');
      const live = await maya.listen();
      const period = firstPeriod(maya, now(), {
        environment,
        productId: PRO_PRODUCT_IDS.yearly,
        appAccountToken: maya.id.toUpperCase(),
      });
      const expires_at = new Date(period.expiresDate).toISOString();
      expect((await maya.get('/me/subscription')).state).toBe('none');

      expect((await present(maya, period)).body).toEqual({
        state: 'renewing',
        plan: 'yearly',
        expires_at,
      });
      await live.next('me.updated');
      expect(await maya.get('/me')).toMatchObject({
        is_pro: true,
        pro_expires_at: expires_at,
      });

      await passHours(30 * 24);
      expect(await hasPro(maya)).toBe(false);
      expect((await maya.get('/me/subscription')).state).toBe('lapsed');
    },
  );

  const claimsOf = async period => decodeJwt(await signTransaction(period));
  const FAULTS = {
    'signed on another chain': async period =>
      (await createSigningChain()).sign(await claimsOf(period)),
    unsigned: async period => new UnsecuredJWT(await claimsOf(period)).encode(),
    'changed after signing': async period => {
      const [header, , signature] = (await signTransaction(period)).split('.');
      const longer = await signTransaction({
        ...period,
        expiresDate: now() + 999 * DAY,
      });
      return [header, longer.split('.')[1], signature].join('.');
    },
    'from Xcode’s test store': period =>
      signTransaction({...period, environment: 'Xcode'}),
    'for another app': period =>
      signTransaction({...period, bundleId: 'com.example.other'}),
    'for another product': period =>
      signTransaction({...period, productId: 'app.kerbfind.tip'}),
    'no transaction at all': () => 'hello',
  };

  it.each(Object.keys(FAULTS))('is refused when it is %s', async fault => {
    const maya = await signUp('Maya');
    const answer = await handOver(
      maya,
      await FAULTS[fault](firstPeriod(maya, now())),
    );
    expect(answer.status).toBe(400);
    expect(await hasPro(maya)).toBe(false);
  });

  it('gives no Pro once it has expired', async () => {
    const maya = await signUp('Maya');
    const answer = await present(maya, firstPeriod(maya, now() - 31 * DAY));
    expect(answer.body.state).toBe('lapsed');
    expect(await hasPro(maya)).toBe(false);
  });

  it('gives no Pro once refunded, even to a new account that kept the receipt', async () => {
    const maya = await signUp('Maya');
    const period = firstPeriod(maya, now() - DAY);
    await present(maya, period);
    await present(maya, {...period, revocationDate: now(), signedDate: now()});
    await present(maya, period);
    expect(await hasPro(maya)).toBe(false);

    await maya.delete('/me');
    const again = await signUp('Maya');
    expect((await present(again, period)).body.state).toBe('none');
    expect(await hasPro(again)).toBe(false);
  });

  it('is the only way to Pro', async () => {
    const maya = await signUp('Maya');
    await maya.patch('/me', {
      is_pro: true,
      pro_expires_at: '2099-01-01T00:00:00Z',
    });
    expect(await hasPro(maya)).toBe(false);
  });
});

describe('one subscription serves one account', () => {
  it('is refused to anyone but its buyer, whoever hands it over first', async () => {
    const [maya, tom] = await signUpAll('Maya', 'Tom');
    const answer = await present(tom, firstPeriod(maya, now()));
    expect([answer.status, answer.body.error.code]).toEqual([
      409,
      'subscription_in_use',
    ]);
    expect([await hasPro(maya), await hasPro(tom)]).toEqual([true, false]);
  });

  it('goes to the first to restore it once its buyer is deleted, and renews there', async () => {
    const maya = await signUp('Maya');
    const period = firstPeriod(maya, now());
    await present(maya, period);
    await maya.delete('/me');

    const heirs = await signUpAll('A', 'B', 'C');
    const answers = await Promise.all(heirs.map(heir => present(heir, period)));
    const statuses = answers.map(answer => answer.status);
    expect(statuses.toSorted()).toEqual([200, 409, 409]);

    const renewed = nextPeriod(period);
    expect((await present(heirs[statuses.indexOf(409)], renewed)).status).toBe(
      409,
    );
    expect((await heirs[statuses.indexOf(200)].get('/me')).pro_expires_at).toBe(
      new Date(renewed.expiresDate).toISOString(),
    );
  });

  it('moves to the account that pays for it next, and an old receipt can’t take it back', async () => {
    const [maya, tom] = await signUpAll('Maya', 'Tom');
    const hers = firstPeriod(maya, now());
    await present(maya, hers);
    await present(tom, nextPeriod(hers, {appAccountToken: tom.id}));
    expect((await present(maya, hers)).status).toBe(409);
    expect([await hasPro(maya), await hasPro(tom)]).toEqual([false, true]);
  });
});

it('restores from the stand-in store after the account is made again', async () => {
  const subject = randomUUID();
  const maya = await signUp('Maya', {subject});
  await maya.post('/dev/store/purchase', {product_id: PRO_PRODUCT_IDS.yearly});
  expect(await hasPro(maya)).toBe(false);
  await maya.delete('/me');

  const again = await signUp('Maya', {subject});
  const {transaction} = await again.get('/dev/store/entitlement');
  expect((await handOver(again, transaction.signed)).body).toMatchObject({
    state: 'renewing',
    plan: 'yearly',
  });
});
