import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {PostRef, PostType} from '../../contract/posts';

export type TabRoutes = {
  Map: undefined;
  Events: undefined;
  LookingFor: undefined;
  Messages: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  ItemDetail: {id: string; justPosted?: boolean};
  /** `again` copies an ended item; `another` keeps only its place and toggles. */
  PostItem: {mode: 'edit' | 'again' | 'another'; id: string} | undefined;
  EventDetail: {id: string};
  PostEvent: {editId: string} | undefined;
  PostRequest: {editId: string} | undefined;
  RequestMatches: {id: string};
  MyPosts: {type?: PostType} | undefined;

  /** `writing` opens it with the keyboard up. */
  Comments: PostRef<'item' | 'event'> & {writing?: boolean};
  Thread: {id: string};
  /** The people who wrote about one of the user's posts. */
  Askers: PostRef;

  Paywall: undefined;
  ProStatus: undefined;
  AlertSettings: undefined;
  SavedFilters: undefined;

  EditProfile: undefined;
  HomeLocation: undefined;
  BlockedPeople: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
