import {afterEach, beforeEach, expect, it, vi} from 'vitest';
import {LiveClient} from '../../app/services/live/LiveClient';
import {HEARTBEAT_MS, SESSION_ENDED} from '../../contract/live';
import {createScriptedSocket} from './scriptedSocket';

const AUTH = {type: 'auth', token: 'secret'};
const SUBSCRIBE = {type: 'subscribe', lat: 1, lng: 2, radius: 5} as const;

function startClient() {
  const server = createScriptedSocket();
  const calls = {onSessionEnded: vi.fn(), onReconnected: vi.fn()};
  const {openSocket} = server;
  const client = new LiveClient({
    openSocket,
    url: 'ws://x/live',
    token: 'secret',
    ...calls,
  });
  client.start();
  return {client, server, ...calls};
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it('signs in first, and subscribes and refetches after a reconnect', () => {
  const {client, server, onReconnected} = startClient();
  client.keepSending({...SUBSCRIBE, radius: 25})();
  client.keepSending(SUBSCRIBE);
  server.latest().accept();
  expect(onReconnected).not.toHaveBeenCalled();

  server.latest().drop();
  vi.advanceTimersToNextTimer();
  server.latest().accept();
  expect(server.connections.map(({sent}) => sent)).toEqual([
    [AUTH, SUBSCRIBE],
    [AUTH, SUBSCRIBE],
  ]);
  expect(onReconnected).toHaveBeenCalledOnce();
});

it('waits longer after each failure, up to 15 seconds', () => {
  const {server} = startClient();
  for (const ceiling of [500, 1000, 2000, 4000, 8000, 15_000, 15_000]) {
    const droppedAt = Date.now();
    server.latest().drop();
    vi.advanceTimersToNextTimer();
    expect(Date.now() - droppedAt).toBeGreaterThanOrEqual(ceiling / 2);
    expect(Date.now() - droppedAt).toBeLessThanOrEqual(ceiling);
  }
});

it('keeps a link that answers its ping, and replaces one that doesn’t', () => {
  const {server} = startClient();
  const first = server.latest();
  first.accept();
  vi.advanceTimersByTime(HEARTBEAT_MS);
  expect(first.sent.at(-1)).toEqual({type: 'ping'});
  first.emit({type: 'pong'});
  vi.advanceTimersByTime(HEARTBEAT_MS);
  expect(first.closed).toBe(false);

  vi.advanceTimersByTime(11_000);
  expect(first.closed).toBe(true);
  expect(server.connections).toHaveLength(2);
});

it('gives up when the session has ended', () => {
  const {server, onSessionEnded} = startClient();
  server.latest().drop(SESSION_ENDED);
  vi.runAllTimers();
  expect(onSessionEnded).toHaveBeenCalledOnce();
  expect(server.connections).toHaveLength(1);
});

it('hears nothing from a socket that it has stopped', () => {
  const {client, server} = startClient();
  const heard = vi.fn();
  client.onFrame(heard);
  client.stop();
  server.latest().accept();
  server.latest().drop();
  vi.runAllTimers();
  expect(heard).not.toHaveBeenCalled();
  expect(server.connections).toHaveLength(1);
});
