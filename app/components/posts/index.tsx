import type {AppFeature} from '../../navigation/feature';
import {Stack} from '../../navigation/stack';
import {MyPostsScreen} from './MyPostsScreen';

export const posts: AppFeature = {
  screens: <Stack.Screen name="MyPosts" component={MyPostsScreen} />,
};
