import type {AppFeature} from '../../navigation/feature';
import {Stack} from '../../navigation/stack';
import {BlockedPeopleScreen} from '../reports/BlockedPeopleScreen';
import {DeleteAccountScreen} from './DeleteAccountScreen';
import {EditProfileScreen} from './EditProfileScreen';
import {ProfileScreen} from './ProfileScreen';

export const profile: AppFeature = {
  Tab: ProfileScreen,
  screens: (
    <Stack.Group>
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Group>
  ),
};
