import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {EventsScreen} from '../components/events/EventsScreen';
import {InboxScreen} from '../components/inbox/list/InboxScreen';
import {NearbyScreen} from '../components/nearby/NearbyScreen';
import {ProfileScreen} from '../components/profile/ProfileScreen';
import {LookingForScreen} from '../components/wanted/LookingForScreen';
import {guardScreen} from './CrashBoundary';
import type {TabRoutes} from './routes';
import {TabBar} from './TabBar';

const {Navigator, Screen} = createBottomTabNavigator<TabRoutes>();
const drawTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  return (
    <Navigator
      tabBar={drawTabBar}
      screenOptions={{headerShown: false}}
      screenLayout={guardScreen}>
      <Screen name="Map" component={NearbyScreen} />
      <Screen name="Events" component={EventsScreen} />
      <Screen name="LookingFor" component={LookingForScreen} />
      <Screen name="Messages" component={InboxScreen} />
      <Screen name="Profile" component={ProfileScreen} />
    </Navigator>
  );
}
