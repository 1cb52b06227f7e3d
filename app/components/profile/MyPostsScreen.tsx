import {StyleSheet} from 'react-native';
import type {ScreenProps} from '../../navigation/routes';
import {SPACE} from '../../styles';
import {Header, IconButton, OfflineNotice, Screen, Segmented} from '../../ui';
import {MyEvents} from '../events/MyEvents';
import {MyItems} from '../items/MyItems';
import {MyRequests} from '../wanted/MyRequests';

const KINDS = [
  {value: 'item', label: 'Items'},
  {value: 'event', label: 'Events'},
  {value: 'request', label: 'Requests'},
] as const;

const LISTS = {item: MyItems, event: MyEvents, request: MyRequests};

const FORMS = {
  item: 'PostItem',
  event: 'PostEvent',
  request: 'PostRequest',
} as const;

export function MyPostsScreen({route, navigation}: ScreenProps<'MyPosts'>) {
  const kind = route.params?.type ?? 'item';
  const List = LISTS[kind];
  const add = (
    <IconButton
      icon="add"
      label={`New ${kind}`}
      onPress={() => navigation.navigate(FORMS[kind])}
    />
  );
  return (
    <Screen
      header={
        <Header title="My posts" trailing={add}>
          <Segmented
            wide
            label="Kind of post"
            options={KINDS}
            value={kind}
            onChange={type => navigation.setParams({type})}
          />
        </Header>
      }>
      <OfflineNotice
        consequence="Your posts may have changed."
        style={styles.notice}
      />
      <List />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: SPACE.lg, marginTop: SPACE.md},
});
