import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useReducedMotion} from 'react-native-reanimated';
import {CommentsScreen} from '../components/comments/CommentsScreen';
import {EventDetailScreen} from '../components/events/detail/EventDetailScreen';
import {PostEventScreen} from '../components/events/form/PostEventScreen';
import {SavedFiltersScreen} from '../components/filters/SavedFiltersScreen';
import {AskersScreen} from '../components/inbox/list/AskersScreen';
import {ThreadScreen} from '../components/inbox/thread/ThreadScreen';
import {ItemDetailScreen} from '../components/items/detail/ItemDetailScreen';
import {PostItemScreen} from '../components/items/form/PostItemScreen';
import {HomeLocationScreen} from '../components/places/HomeLocationScreen';
import {AlertSettingsScreen} from '../components/pro/alerts/AlertSettingsScreen';
import {PaywallScreen} from '../components/pro/paywall/PaywallScreen';
import {ProStatusScreen} from '../components/pro/ProStatusScreen';
import {DeleteAccountScreen} from '../components/profile/DeleteAccountScreen';
import {EditProfileScreen} from '../components/profile/EditProfileScreen';
import {MyPostsScreen} from '../components/profile/MyPostsScreen';
import {BlockedPeopleScreen} from '../components/reports/BlockedPeopleScreen';
import {PostRequestScreen} from '../components/wanted/PostRequestScreen';
import {RequestMatchesScreen} from '../components/wanted/RequestMatchesScreen';
import {guardScreen} from './CrashBoundary';
import type {StackRoutes} from './routes';
import {Tabs} from './Tabs';

const {Navigator, Group, Screen} = createNativeStackNavigator<StackRoutes>();

export function Screens() {
  const fades = useReducedMotion();
  return (
    <Navigator
      screenOptions={{
        headerShown: false,
        animation: fades ? 'fade' : 'default',
      }}
      screenLayout={guardScreen}>
      <Screen name="Tabs" component={Tabs} />
      <Screen name="ItemDetail" component={ItemDetailScreen} />
      <Screen name="EventDetail" component={EventDetailScreen} />
      <Screen name="RequestMatches" component={RequestMatchesScreen} />
      <Screen name="MyPosts" component={MyPostsScreen} />
      <Screen name="Comments" component={CommentsScreen} />
      <Screen name="Thread" component={ThreadScreen} />
      <Screen name="Askers" component={AskersScreen} />
      <Screen name="ProStatus" component={ProStatusScreen} />
      <Screen name="AlertSettings" component={AlertSettingsScreen} />
      <Screen name="SavedFilters" component={SavedFiltersScreen} />
      <Screen name="EditProfile" component={EditProfileScreen} />
      <Screen name="HomeLocation" component={HomeLocationScreen} />
      <Screen name="BlockedPeople" component={BlockedPeopleScreen} />
      <Screen name="DeleteAccount" component={DeleteAccountScreen} />

      {/* Not native modals, over which sheets and toasts couldn't show. */}
      <Group screenOptions={{animation: fades ? 'fade' : 'slide_from_bottom'}}>
        <Screen name="PostItem" component={PostItemScreen} />
        <Screen name="PostEvent" component={PostEventScreen} />
        <Screen name="PostRequest" component={PostRequestScreen} />
        <Screen name="Paywall" component={PaywallScreen} />
      </Group>
    </Navigator>
  );
}
