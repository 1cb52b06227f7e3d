import type {Links} from '../../../app/services/ports/links';
import {createChannel} from '../../standIns/channel';
import type {Sheets} from '../../standIns/sheets';
import {SETTINGS_URL} from './describeOpenedUrl';
import type {PhoneStore} from './state';

interface StandInLinks extends Links {
  /** Acts as a tap on a link to Kerbfind in another app. */
  receive(url: string): void;
}

/** Notes what the app opens, since there is no other app here to open it. */
export function createLinks(store: PhoneStore, sheets: Sheets): StandInLinks {
  const incoming = createChannel<string>({holds: true});

  async function open(url: string) {
    store.setState(({openedUrls}) => ({openedUrls: [...openedUrls, url]}));
  }

  return {
    open,
    openSettings: () => open(SETTINGS_URL),
    async share(link) {
      store.setState(({shares}) => ({shares: [...shares, link]}));
      const action = await sheets.choose<() => unknown>(
        {title: 'Share', message: `${link.title}\n${link.url}`},
        [
          {
            label: 'Copy link',
            value: () => navigator.clipboard.writeText(link.url),
          },
          {label: 'Open in a new tab', value: () => window.open(link.url)},
        ],
      );
      await action?.();
    },
    onIncoming: incoming.subscribe,
    receive: incoming.emit,
  };
}
