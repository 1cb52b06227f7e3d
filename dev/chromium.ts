import which from 'which';
import {StartupError} from '../server/settings';

const USUAL_PLACES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** The browser that `CHROMIUM_PATH` names, or else the first that is installed. */
export function findChromium(): string {
  const {CHROMIUM_PATH} = process.env;
  for (const place of CHROMIUM_PATH ? [CHROMIUM_PATH] : USUAL_PLACES) {
    const found = which.sync(place, {nothrow: true});
    if (found) {
      return found;
    }
  }
  throw new StartupError(
    'Neither Chromium nor Chrome was found. Install one, or name it with: export CHROMIUM_PATH=/path/to/chrome',
  );
}
