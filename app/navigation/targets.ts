import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import type {PushTarget} from '../../contract/push';
import type {StackRoutes} from './routes';

const SCREENS = {
  item: 'ItemDetail',
  event: 'EventDetail',
  thread: 'Thread',
  my_items: 'MyPosts',
} as const;

export const navigationRef = createNavigationContainerRef<StackRoutes>();

let waiting: PushTarget | null = null;

export function isOnScreen({type, id}: PushTarget): boolean {
  const route = navigationRef.isReady()
    ? navigationRef.getCurrentRoute()
    : undefined;
  const params: object = route?.params ?? {};
  return route?.name === SCREENS[type] && 'id' in params && params.id === id;
}

export function openWaitingTarget(): void {
  if (waiting && navigationRef.isReady()) {
    if (!isOnScreen(waiting)) {
      navigationRef.dispatch(
        StackActions.push(SCREENS[waiting.type], {id: waiting.id}),
      );
    }
    waiting = null;
  }
}

/** Opens what a push or a link points at, now or once the user has signed in. */
export function openTarget(target: PushTarget): void {
  waiting = target;
  openWaitingTarget();
}
