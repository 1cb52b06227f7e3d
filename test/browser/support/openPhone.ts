import {LOCATIONS, TOWN_TIME_ZONE} from '../../../dev/town/plan';
import {collectComplaints} from './complaints';
import {controlsOf, fixAt} from './phoneControls';

const SIZES = {
  regular: {width: 390, height: 844},
  small: {width: 375, height: 667},
};

const ALL_GRANTED = {
  location: 'granted',
  photos: 'granted',
  calendar: 'granted',
  notifications: 'granted',
};

/** Starts the app on a stand-in phone of its own, signed in if `user` is given. */
export async function openPhoneOn(browser, serverUrl, options = {}) {
  const {
    user,
    at = LOCATIONS.ashvaneStreet,
    timeZone = TOWN_TIME_ZONE,
    size = 'regular',
    colorScheme = 'light',
    permissions,
    ...rest
  } = options;
  const state = {
    showsBanners: false,
    fix: fixAt(at),
    timeZone,
    permissions: {...ALL_GRANTED, ...permissions},
    ...(user && {sessionToken: user.token, pushToken: user.pushToken}),
    ...rest,
  };
  const context = await browser.newContext({
    viewport: SIZES[size],
    colorScheme,
    locale: 'en-AU',
    timezoneId: timeZone,
  });
  await context.addInitScript(saved => {
    if (window.location.pathname.endsWith('/phone.html')) {
      window.localStorage['phone:first'] ??= saved;
    }
  }, JSON.stringify({state}));
  context.setDefaultTimeout(20_000);
  const complaints = collectComplaints(context);
  const page = await context.newPage();

  async function start() {
    await page.goto(`${serverUrl}/preview/phone.html`, {timeout: 90_000});
    await page
      .waitForFunction(() => window.phone)
      .catch(cause => {
        const reasons = complaints.unexpected().join('\n');
        throw new Error(`The phone didn’t start.\n${reasons}`, {cause});
      });
  }

  await start();
  return Object.assign(page, controlsOf(page, start), {complaints});
}
