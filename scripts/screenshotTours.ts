import type {FrameLocator} from '@playwright/test';

/** Takes a phone from the map to a screen that is worth a picture. */
type Stop = (phone: FrameLocator) => Promise<void>;

const tap = (phone: FrameLocator, name: string | RegExp) =>
  phone.getByRole('button', {name}).last().click();

const choose = (phone: FrameLocator, name: string | RegExp) =>
  phone.getByRole('radio', {name}).click();

const see = (phone: FrameLocator, text: string) =>
  phone.getByText(text).filter({visible: true}).first().waitFor();

const tab =
  (name: string, text: string): Stop =>
  async phone => {
    await phone.getByRole('tab', {name}).click();
    await see(phone, text);
  };

export const signInAsMaya: Stop = async phone => {
  await tap(phone, 'Continue with Apple');
  await tap(phone, /^Maya/);
  await see(phone, 'Profile');
};

/** The README's pictures, each a row of screens. */
export const TOURS: Record<string, Stop[]> = {
  finding: [
    async phone => {
      await tap(phone, 'Timber dining chair');
      await see(phone, 'Still there');
    },
    async phone => {
      await choose(phone, 'List');
      await choose(phone, 'Newest');
      await see(phone, 'Pink hibiscus');
    },
    async phone => {
      await phone.getByLabel('Search free things').fill('blue sofa');
      await choose(phone, 'List');
      await tap(phone, 'Blue sofa and floor lamp');
      await see(phone, 'the legs come off');
    },
    async phone => {
      await tap(phone, 'Post an item');
      await tap(phone, /library/i);
      await tap(phone, 'Wicker basket');
      await tap(phone, 'Wicker, close up');
      await tap(phone, 'Add 2');
      await phone.getByLabel('Title').fill('Wicker picnic basket');
      await choose(phone, 'Homewares');
      await choose(phone, 'Good');
      await choose(phone, 'On the kerb');
      await see(phone, 'Ashvane St');
    },
  ],
  neighbours: [
    tab('Events', 'Three-family garage sale'),
    tab('Looking For', 'Small study desk'),
    tab('Profile', 'things rehomed'),
    async phone => {
      await tab('Messages', 'Red commuter bike')(phone);
      await tap(phone, /Tom/);
      await see(phone, 'pump up the tyres');
    },
  ],
};
