import {TZDate} from '@date-fns/tz';
import {chromium, type Page} from '@playwright/test';
import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import {nextSaturday} from 'date-fns/nextSaturday';
import {set} from 'date-fns/set';
import sharp from 'sharp';
import {chromiumOptions} from '../dev/chromium';
import {pictureRoute} from '../dev/demo/pictures/route';
import {seedDemo} from '../dev/demo/seed';
import {buildPreview, builtPreviewRoutes} from '../dev/previewPages';
import type {DevServer} from '../dev/server/startDevServer';
import {startThrowawayServer} from '../dev/server/throwawayServer';
import {TOWN_TIME_ZONE} from '../dev/town/plan';
import {runCommand} from '../server/command';
import {signInAsMaya, TOURS} from './screenshotTours';

const BUILD = `${process.cwd()}/.cache/screenshots`;
const SCALE = 1.5;
const WINDOW = {width: 1520, height: 920};
/** A phone in the middle of the window, with its shadow. */
const PHONE = {
  x: (WINDOW.width - 450) / 2,
  y: 0,
  width: 450,
  height: WINDOW.height,
};

async function save(name: string, png: Buffer) {
  const file = `docs/images/${name}.webp`;
  await sharp(png)
    .resize(2000)
    .webp({quality: 82, smartSubsample: true})
    .toFile(file);
  console.log(`Wrote ${file}`);
}

function moveToSaturdayMorning({clock, context}: DevServer) {
  const now = new TZDate(clock.now(), TOWN_TIME_ZONE);
  const morning = set(nextSaturday(now), {hours: 9, minutes: 41, seconds: 0});
  return clock.advance(context.db, differenceInSeconds(morning, now));
}

async function settle(page: Page) {
  await page.mouse.move(0, 0);
  for (const phone of page.mainFrame().childFrames()) {
    await phone.evaluate('window.phone.settle()');
  }
}

async function photograph(page: Page) {
  const phone = page.getByTitle('First phone').contentFrame();
  await signInAsMaya(phone);
  for (const [name, stops] of Object.entries(TOURS)) {
    const shots = [];
    for (const visit of stops) {
      await page.reload();
      await visit(phone);
      await settle(page);
      shots.push(await page.screenshot({clip: PHONE}));
    }
    await save(
      name,
      await sharp(shots, {join: {across: shots.length}})
        .png()
        .toBuffer(),
    );
  }

  await page.getByRole('switch', {name: 'Second phone'}).click();
  await page
    .getByTitle('Second phone')
    .contentFrame()
    .locator('button.map-marker')
    .first()
    .waitFor();
  await page.getByRole('radio', {name: 'Second phone'}).check();
  await page.getByRole('radio', {name: 'Dark'}).check();
  await settle(page);
  await save('preview', await page.screenshot());
}

await runCommand(async () => {
  const browser = await chromium.launch(chromiumOptions());
  await buildPreview(BUILD);
  const server = await startThrowawayServer({
    extraRoutes: [...builtPreviewRoutes(BUILD), pictureRoute],
  });
  try {
    await moveToSaturdayMorning(server);
    await seedDemo(server);
    const page = await browser.newPage({
      viewport: WINDOW,
      deviceScaleFactor: SCALE,
    });
    page.setDefaultTimeout(120_000);
    await page.goto(server.url);
    await photograph(page);
  } finally {
    await browser.close();
    await server.close();
  }
});
