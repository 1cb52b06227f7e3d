import {Linking} from 'react-native';
import Share from 'react-native-share';
import type {Links} from '../ports/links';
import {createMailbox} from './mailbox';

export function createLinks(): Links {
  const incoming = createMailbox<string>();
  Linking.addEventListener('url', ({url}) => incoming.deliver(url));
  void Linking.getInitialURL().then(url => url && incoming.deliver(url));

  return {
    open: url => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
    async share({title, url}) {
      await Share.open({url, subject: title, failOnCancel: false});
    },
    onIncoming: incoming.subscribe,
  };
}
