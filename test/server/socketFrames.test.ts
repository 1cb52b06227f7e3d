import {EventEmitter} from 'node:events';
import {expect, it, onTestFinished, vi} from 'vitest';
import {readFrames} from '../../server/realtime/frames';

it('asks a socket that is slow to sign in to try again, and signs nobody out', () => {
  vi.useFakeTimers();
  onTestFinished(() => {
    vi.useRealTimers();
  });
  const socket = Object.assign(new EventEmitter(), {close: vi.fn()});
  readFrames(socket, {}, {}, new Map());
  vi.runAllTimers();
  expect(socket.close.mock.calls).toEqual([[1013]]);
});
