import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {StackRoutes} from './routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

export const Stack = createNativeStackNavigator<StackRoutes>();

/** For forms. A native modal would stop sheets and toasts from showing over it. */
export const RISES = {animation: 'slide_from_bottom'} as const;
