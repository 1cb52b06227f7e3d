import {expect} from '@playwright/test';
import {expectAccessible} from './accessibility';

/** `point` may carry its own `accuracyM` and `ageMs`. Null is no signal. */
export function fixAt(point) {
  const {lat, lng, accuracyM = 8, ageMs = 0} = point ?? {};
  return point && {lat, lng, accuracyM, ageMs};
}

/** What a person can do to a phone from outside the app, and read off it. */
export function controlsOf(page, start) {
  const read = name =>
    page.evaluate(key => window.phone.store.getState()[key], name);
  const change = changes =>
    page.evaluate(state => window.phone.store.setState(state), changes);
  const systemSheet = page.locator('.system').getByRole('dialog');
  const choose = label =>
    systemSheet
      .getByRole('button')
      .filter({has: page.getByText(label, {exact: true})})
      .click();

  async function restart(launch = null) {
    await change({launch});
    await start();
  }

  async function notificationSaying(text) {
    const find = async () =>
      (await read('notifications')).findLast(({title, body}) =>
        `${title}\n${body}`.includes(text),
      );
    await expect.poll(find, `a notification says “${text}”`).toBeDefined();
    return find();
  }

  const settle = () => page.evaluate(() => window.phone.settle());

  return {
    systemSheet,
    choose,
    restart,
    settle,
    setAirplaneMode: airplaneMode => change({airplaneMode}),
    setStoreReachable: storeReachable => change({storeReachable}),
    setPermission: async (name, value) =>
      change({permissions: {...(await read('permissions')), [name]: value}}),
    moveTo: point => change({fix: fixAt(point)}),
    setInFront: inFront =>
      page.evaluate(value => window.phone.setInFront(value), inFront),
    syncClock: () => page.evaluate(() => window.phone.services.clock.sync()),
    approvePurchase: () =>
      page.evaluate(() => window.phone.services.billing.approvePending()),
    openLink: url =>
      page.evaluate(link => window.phone.services.links.receive(link), url),

    async tapNotification(text, {coldStart = false} = {}) {
      const message = await notificationSaying(text);
      await (coldStart
        ? restart({target: message.data})
        : page.evaluate(one => window.phone.notifications.tap(one), message));
    },

    /** Answers the open photo picker with so many ready pictures, or with buffers or paths. */
    async pickPhotos(photos) {
      if (Array.isArray(photos)) {
        const files = photos.map(photo =>
          Buffer.isBuffer(photo)
            ? {name: 'photo.jpg', mimeType: 'image/jpeg', buffer: photo}
            : photo,
        );
        await systemSheet.locator('input').setInputFiles(files);
        return;
      }
      for (let index = 0; index < photos; index += 1) {
        await systemSheet.getByRole('img').nth(index).click();
      }
      if (await systemSheet.isVisible()) {
        await choose(`Add ${photos}`);
      }
    },

    notifications: () => read('notifications'),
    calendarEntries: () => read('calendar'),
    openedUrls: () => read('openedUrls'),
    shares: () => read('shares'),
    /** All that the app keeps on the phone. */
    stored: () =>
      page.evaluate(async () => {
        const {storage, tokenStore} = window.phone.services;
        const entries = (await storage.getAllKeys()).map(async key => [
          key,
          await storage.getItem(key),
        ]);
        const photos = await caches.open('phone:first:photos');
        return {
          token: await tokenStore.read(),
          storage: Object.fromEntries(await Promise.all(entries)),
          photoCount: (await photos.keys()).length,
        };
      }),

    async expectAccessible(options?) {
      await settle();
      await expectAccessible(page, options);
    },
  };
}
