import {Linking} from 'react-native';
import Share from 'react-native-share';
import {expect, it, vi} from 'vitest';
import {createLinks} from '../../app/services/device/links';

vi.mock('react-native', async () => ({
  Linking: {
    ...(await import('./nativeEvents')).nativeEvents(),
    getInitialURL: vi.fn(async () => null),
  },
}));
vi.mock('react-native-share', () => ({default: {open: vi.fn()}}));

it('tells of the link that launched the app once, then of later ones', async () => {
  Linking.getInitialURL.mockResolvedValue('kerbfind://item/1');
  const links = createLinks();
  await Linking.getInitialURL();

  const listener = vi.fn();
  links.onIncoming(listener)();
  links.onIncoming(listener);
  Linking.emit('url', {url: 'kerbfind://event/2'});
  expect(listener.mock.calls).toEqual([
    ['kerbfind://item/1'],
    ['kerbfind://event/2'],
  ]);
});

it('tells of nothing after an ordinary launch', async () => {
  const listener = vi.fn();
  createLinks().onIncoming(listener);
  await Linking.getInitialURL();
  expect(listener).not.toHaveBeenCalled();
});

it('does not fail when the share sheet is dismissed', async () => {
  Share.open.mockImplementation(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: false, dismissedAction: true};
  });
  const link = {title: 'Teapot', url: 'https://kerbfind.example/share/item/1'};
  await expect(createLinks().share(link)).resolves.toBeUndefined();
  expect(Share.open.mock.lastCall[0]).toMatchObject({url: link.url});
});
