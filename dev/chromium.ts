import type {LaunchOptions} from '@playwright/test';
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

const UNWANTED_FEATURES = [
  // Each window would spend a second on an address bar that nobody sees.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's, so it repeats what keeps pages steady and offline.
  'PaintHolding',
  'DestroyProfileOnBrowserClose',
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

/** The browser that `CHROMIUM_PATH` names, or else the first that is installed. */
function findChromium(): string {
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

export function chromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [`--disable-features=${UNWANTED_FEATURES}`],
  };
}
