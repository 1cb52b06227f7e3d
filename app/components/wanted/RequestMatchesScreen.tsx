import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {MATCH_RADIUS_KM, type WantedRequest} from '../../../contract/requests';
import {countLoaded} from '../../format/words';
import type {ScreenProps} from '../../navigation/routes';
import {SPACE} from '../../styles';
import {
  Card,
  EmptyState,
  Header,
  IconButton,
  OfflineNotice,
  PagedList,
  Screen,
  SectionHeading,
} from '../../ui';
import {ItemCard} from '../items/ItemCard';
import {PostLoader} from '../posts/PostLoader';
import {OwnRequestSummary} from './OwnRequestSummary';
import {useMatches, useRequest} from './queries';
import {SeekerButtons} from './SeekerButtons';

const WITHOUT_MATCHES = {
  open: {
    icon: 'telescope-outline',
    title: 'No matches yet',
    message: `When a neighbour within ${MATCH_RADIUS_KM} km posts something like this, it will show here.`,
  },
  fulfilled: {
    icon: 'leaf-outline',
    tone: 'green',
    title: 'You found one',
    message: 'That’s one less thing bought new, and one less in landfill.',
  },
  closed: {
    icon: 'archive-outline',
    tone: 'neutral',
    title: 'This request is closed',
    message: 'Neighbours no longer see it on the board.',
  },
} as const;

function RequestMatches({request}: {request: WantedRequest}) {
  const navigation = useNavigation();
  const {query, items} = useMatches(request);
  const summary = (
    <Card>
      <OwnRequestSummary request={request} whole />
    </Card>
  );
  const replies = (
    <IconButton
      icon="chatbubbles-outline"
      label="Replies"
      onPress={() =>
        navigation.navigate('Askers', {type: 'request', id: request.id})
      }
    />
  );
  return (
    <Screen
      header={<Header title="Your request" trailing={replies} />}
      footer={
        <>
          <OfflineNotice consequence="Matches may have changed." />
          <SeekerButtons
            request={request}
            onDeleted={() => navigation.isFocused() && navigation.goBack()}
          />
        </>
      }>
      <PagedList
        query={query}
        rows={items}
        keyExtractor={item => item.id}
        renderItem={({item}) => <ItemCard item={item} />}
        ListHeaderComponent={
          <View style={styles.header}>
            {summary}
            <SectionHeading
              heading={countLoaded(items, 'match', query)}
              detail={`within ${MATCH_RADIUS_KM} km`}
            />
          </View>
        }
        empty={
          <>
            <View style={styles.inset}>{summary}</View>
            <EmptyState {...WITHOUT_MATCHES[request.status]} />
          </>
        }
      />
    </Screen>
  );
}

export function RequestMatchesScreen({route}: ScreenProps<'RequestMatches'>) {
  return (
    <PostLoader query={useRequest(route.params.id)} noun="request">
      {request => <RequestMatches request={request} />}
    </PostLoader>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACE.sm, paddingBottom: SPACE.sm},
  inset: {paddingHorizontal: SPACE.lg, paddingTop: SPACE.md},
});
