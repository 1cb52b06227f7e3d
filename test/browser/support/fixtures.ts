import {test as base, expect} from '@playwright/test';
import {pictureRoute} from '../../../dev/demo/pictures/route';
import {builtPreviewRoutes} from '../../../dev/previewPages';
import {startThrowawayServer} from '../../../dev/server/throwawayServer';
import {importTownAddresses} from '../../../dev/town/importAddresses';
import {LOCATIONS} from '../../../dev/town/plan';
import {neighbourhoodOn} from '../../support/neighbourhood';
import {openPhoneOn} from './openPhone';

export {expect};

export const test = base.extend({
  /** A real server and database, shared by the tests that one worker runs. */
  neighbourhood: [
    async ({}, provide) => {
      const server = await startThrowawayServer({
        extraRoutes: [
          ...builtPreviewRoutes(process.env.PREVIEW_BUILD),
          pictureRoute,
        ],
      });
      await provide(neighbourhoodOn(server));
      await server.close();
    },
    {scope: 'worker'},
  ],

  /** Imports the addresses of central Wrenmoor, and gives a point on Ashvane St. */
  town: [
    async ({neighbourhood}, provide) => {
      const {settings} = neighbourhood.server.context;
      await importTownAddresses(settings.DATABASE_URL, 1000);
      await provide(LOCATIONS.ashvaneStreet);
    },
    {scope: 'worker'},
  ],

  /** Opens phones. An error or a warning on any of them fails the test. */
  async openPhone({browser, neighbourhood}, provide, testInfo) {
    const phones = [];
    await provide(async options => {
      const phone = await openPhoneOn(
        browser,
        neighbourhood.server.url,
        options,
      );
      phones.push(phone);
      return phone;
    });

    const complaints = phones.flatMap(phone => phone.complaints.unexpected());
    for (const [index, phone] of phones.entries()) {
      if (testInfo.status !== testInfo.expectedStatus && !phone.isClosed()) {
        await phone.screenshot({
          path: testInfo.outputPath(`phone-${index}.png`),
        });
      }
      await phone.context().close();
    }
    expect(complaints, 'errors and warnings in the console').toEqual([]);
  },
});
