import {StyleSheet} from 'react-native';
import type {ScreenProps} from '../../navigation/routes';
import {SPACE} from '../../styles';
import {Header, OfflineNotice, Screen, Segmented} from '../../ui';
import {MyEvents} from '../events/MyEvents';
import {MyItems} from '../items/MyItems';
import {MyRequests} from '../wanted/MyRequests';

const KINDS = [
  {value: 'item', label: 'Items'},
  {value: 'event', label: 'Events'},
  {value: 'request', label: 'Requests'},
] as const;

const LISTS = {item: MyItems, event: MyEvents, request: MyRequests};

export function MyPostsScreen({route, navigation}: ScreenProps<'MyPosts'>) {
  const kind = route.params?.type ?? 'item';
  const List = LISTS[kind];
  return (
    <Screen
      header={
        <Header title="My posts">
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
