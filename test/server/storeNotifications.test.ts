import {
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import {millisecondsInDay as DAY} from 'date-fns/constants';
import fc from 'fast-check';
import {expect, it, onTestFinished, vi} from 'vitest';
import {createSigningChain} from '../../dev/server/store/certificates';
import {createStandInStore} from '../../dev/server/store/standInStore';
import {createAppStore} from '../../server/adapters/appStore';
import {serverPerFile} from '../support/serverPerFile';
import {firstPeriod, nextPeriod} from '../support/storePeriods';

const {server, visitor, signUp} = await serverPerFile({
  environment: {LOG_LEVEL: 'silent'},
});
const bundleId = server.context.settings.APP_BUNDLE_ID;

const NOW = server.clock.now().getTime();
const day = offset => NOW + offset * DAY;
const deliver = signedPayload =>
  visitor.send('POST', '/app-store/notifications', {signedPayload});

function news(type, signedOnDay, period, renewal?) {
  const signedDate = day(signedOnDay);
  return server.store.signNotification(
    type,
    {...period, signedDate},
    {...renewal, signedDate},
  );
}

const refunded = period => ({...period, revocationDate: day(-2)});
const graceUntil = offset => ({gracePeriodExpiresDate: day(offset)});
const NOT_RENEWING = {autoRenewStatus: 0};

// The first period runs from day -35 to day -5, and the second from there to day 25.
const STORIES = [
  {
    name: 'a renewal',
    state: 'renewing',
    until: 25,
    tell: (_first, second) => [news('DID_RENEW', -5, second)],
  },
  {
    name: 'auto-renew turned off',
    state: 'ending',
    until: 25,
    tell: (_first, second) => [
      news('DID_RENEW', -5, second),
      news('DID_CHANGE_RENEWAL_STATUS', -1, second, NOT_RENEWING),
    ],
  },
  {
    name: 'auto-renew turned off between a charge and the start of its period',
    state: 'ending',
    until: 25,
    tell: (_first, second) => [
      news('DID_RENEW', -5.5, second),
      news('DID_CHANGE_RENEWAL_STATUS', -5.25, second, NOT_RENEWING),
    ],
  },
  {
    name: 'an expiry',
    state: 'lapsed',
    until: -5,
    tell: first => [news('EXPIRED', -5, first, NOT_RENEWING)],
  },
  {
    name: 'a grace period',
    state: 'grace',
    until: 11,
    tell: first => [news('DID_FAIL_TO_RENEW', -5, first, graceUntil(11))],
  },
  {
    name: 'a grace period that ran out',
    state: 'lapsed',
    until: -2,
    tell: first => [
      news('DID_FAIL_TO_RENEW', -5, first, graceUntil(-2)),
      news('GRACE_PERIOD_EXPIRED', -2, first, graceUntil(-2)),
    ],
  },
  {
    name: 'a payment recovered in grace',
    state: 'renewing',
    until: 25,
    tell: (first, second) => [
      news('DID_FAIL_TO_RENEW', -5, first, graceUntil(11)),
      news('DID_RENEW', -3, second),
    ],
  },
  {
    name: 'a refund of this period',
    state: 'lapsed',
    until: -5,
    tell: (_first, second) => [
      news('DID_RENEW', -5, second),
      news('REFUND', -2, refunded(second)),
    ],
  },
  {
    name: 'a refund of a payment recovered in grace',
    state: 'lapsed',
    until: -5,
    tell: (first, second) => [
      news('DID_FAIL_TO_RENEW', -5, first, graceUntil(11)),
      news('REFUND', -2, refunded(second), graceUntil(11)),
    ],
  },
  {
    name: 'a refund of the plan that replaced another',
    state: 'lapsed',
    until: -3,
    tell: (_first, second) => [
      news('DID_RENEW', -5, second),
      news('REFUND', -2, refunded(nextPeriod(second, {purchaseDate: day(-3)}))),
    ],
  },
  {
    name: 'a refund of the last period',
    state: 'renewing',
    until: 25,
    tell: (first, second) => [
      news('DID_RENEW', -5, second),
      news('REFUND', -2, refunded(first)),
    ],
  },
  {
    name: 'a refund that was reversed',
    state: 'renewing',
    until: 25,
    tell: (_first, second) => [
      news('REFUND', -2, refunded(second)),
      news('REFUND_REVERSED', -1, second),
    ],
  },
];

// Each story has up to three notifications. This sends each twice.
const anyOrder = fc.shuffledSubarray([0, 0, 1, 1, 2, 2], {minLength: 6});

it.each(STORIES)(
  'ends the same after $name, in any order and repeated',
  ({tell, state, until}) =>
    fc.assert(
      fc.asyncProperty(anyOrder, fc.boolean(), async (order, atOnce) => {
        const maya = await signUp('Maya');
        const first = firstPeriod(maya, day(-35));
        const story = await Promise.all([
          news('SUBSCRIBED', -35, first),
          ...tell(first, nextPeriod(first)),
        ]);
        const answers = [];
        for (const index of order) {
          const answer = deliver(story[index % story.length]);
          answers.push(atOnce ? answer : await answer);
        }

        expect(
          (await Promise.all(answers)).map(answer => answer.status),
        ).toEqual(order.map(() => 204));
        const expires_at = new Date(day(until)).toISOString();
        expect(await maya.get('/me/subscription')).toEqual({
          state,
          plan: 'monthly',
          expires_at,
        });
        expect(await maya.get('/me')).toMatchObject({
          is_pro: until > 0,
          pro_expires_at: expires_at,
        });
      }),
      {numRuns: 4},
    ),
);

it('refuses a notification signed on another chain', async () => {
  const maya = await signUp('Maya');
  const other = await createStandInStore(bundleId, server.clock);
  const answer = await deliver(
    await other.signNotification('SUBSCRIBED', firstPeriod(maya, NOW)),
  );
  expect(answer.status).toBe(400);
  expect((await maya.get('/me')).is_pro).toBe(false);
});

it('takes a notification for an account that has been deleted', async () => {
  const maya = await signUp('Maya');
  await maya.delete('/me');
  expect(
    (await deliver(await news('DID_RENEW', 0, firstPeriod(maya, NOW)))).status,
  ).toBe(204);
});

it('finds nothing to record in Apple’s test notification', async () => {
  const {rootCertificate, sign} = await createSigningChain();
  const app = {bundleId, appAppleId: 42};
  const store = createAppStore({...app, rootCertificate, onlineChecks: false});
  const signed = await sign({
    notificationType: 'TEST',
    data: {...app, environment: 'Production'},
  });
  expect(await store.readNotification(signed)).toBeNull();
});

it('asks for a retry when Apple’s certificate check is down', async () => {
  const verify = vi
    .spyOn(SignedDataVerifier.prototype, 'verifyAndDecodeNotification')
    .mockRejectedValue(
      new VerificationException(
        VerificationStatus.RETRYABLE_VERIFICATION_FAILURE,
      ),
    );
  onTestFinished(() => verify.mockRestore());
  expect((await deliver('any')).status).toBe(503);
});
