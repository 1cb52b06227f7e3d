import type {Connectivity} from '../../../app/services/ports/connectivity';
import type {OpenSocket} from '../../../app/services/ports/socket';
import {openWebSocket} from '../../../app/services/webSocket';
import type {PhoneStore} from './state';

const ABNORMAL_CLOSURE = 1006;

const isOffline = (store: PhoneStore) => store.getState().airplaneMode;

const onTakeOff = (store: PhoneStore, listener: () => void) =>
  store.subscribe(({airplaneMode}) => airplaneMode && listener());

export function createConnectivity(store: PhoneStore): Connectivity {
  return {
    onChange(listener) {
      listener(!isOffline(store));
      return store.subscribe(({airplaneMode}, before) => {
        if (airplaneMode !== before.airplaneMode) {
          listener(!airplaneMode);
        }
      });
    },
  };
}

/** Makes this page's calls and uploads fail in airplane mode, those under way too. */
export function cutRequestsInAirplaneMode(store: PhoneStore): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    override send(body?: XMLHttpRequestBodyInit | null) {
      const fail = () => {
        this.dispatchEvent(new ProgressEvent('error'));
        this.abort();
      };
      if (isOffline(store)) {
        setTimeout(fail);
        return;
      }
      this.addEventListener('loadend', onTakeOff(store, fail));
      super.send(body);
    }
  };
}

/** Real sockets, which airplane mode drops and refuses. */
export function createSocketOpener(store: PhoneStore): OpenSocket {
  return (url, listeners) => {
    if (isOffline(store)) {
      setTimeout(() => listeners.onClose(ABNORMAL_CLOSURE));
      return {send() {}, close() {}};
    }
    const stopWatching = onTakeOff(store, () => socket.close());
    const socket = openWebSocket(url, {
      ...listeners,
      onClose(code) {
        stopWatching();
        listeners.onClose(isOffline(store) ? ABNORMAL_CLOSURE : code);
      },
    });
    return socket;
  };
}
