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

export function isOnScreen({type, id, part}: PushTarget): boolean {
  const route = navigationRef.isReady()
    ? navigationRef.getCurrentRoute()
    : undefined;
  const params: object = route?.params ?? {};
  const screen = part ? 'Comments' : SCREENS[type];
  return route?.name === screen && 'id' in params && params.id === id;
}

function show(target: PushTarget) {
  const {type, id, part} = target;
  if (isOnScreen(target)) {
    return;
  }
  if (part) {
    // So that Back leads to the post.
    show({type, id});
    navigationRef.dispatch(StackActions.push('Comments', {type, id}));
  } else {
    navigationRef.dispatch(StackActions.push(SCREENS[type], {id}));
  }
}

export function openWaitingTarget(): void {
  if (waiting && navigationRef.isReady()) {
    show(waiting);
    waiting = null;
  }
}

/** Opens what a push or a link points at, now or once the user has signed in. */
export function openTarget(target: PushTarget): void {
  waiting = target;
  openWaitingTarget();
}
