import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import type {Circle} from '../../../contract/geo';
import {countLoaded} from '../../format/words';
import {SPACE} from '../../styles';
import {Button, EmptyState, PagedList, SectionHeading} from '../../ui';
import {DistanceChip} from '../feeds/DistanceChip';
import {OwnRequestCard} from './OwnRequestCard';
import {useNeighboursRequests, useOwnRequests} from './queries';
import {RequestCard} from './RequestCard';

/** More would push the neighbours' requests off the screen. */
const MOST_OWN = 3;

function OwnRequests() {
  const navigation = useNavigation();
  const {requests} = useOwnRequests('open');
  return (
    <>
      {requests.slice(0, MOST_OWN).map(request => (
        <OwnRequestCard
          key={request.id}
          request={request}
          badge={{label: 'Yours', icon: 'person'}}
        />
      ))}
      {requests.length > MOST_OWN && (
        <Button
          label="See all your requests"
          kind="plain"
          small
          onPress={() => navigation.navigate('MyPosts', {type: 'request'})}
        />
      )}
    </>
  );
}

function NoRequests() {
  const navigation = useNavigation();
  return (
    <>
      <View style={[styles.stack, styles.inset]}>
        <OwnRequests />
      </View>
      <EmptyState
        icon="telescope-outline"
        title="No neighbours are asking yet"
        message="Need something? Someone nearby may have one that’s headed for landfill."
        action={{
          label: 'Ask for something',
          onPress: () => navigation.navigate('PostRequest'),
        }}
      />
      <DistanceChip />
    </>
  );
}

export function Board({circle}: {circle: Circle}) {
  const {query, requests} = useNeighboursRequests(circle);
  return (
    <PagedList
      query={query}
      rows={requests}
      keyExtractor={request => request.id}
      // Keyed, or a recycled card's open menu would report its next request.
      renderItem={({item}) => (
        <RequestCard key={item.id} request={item} origin={circle} />
      )}
      ListHeaderComponent={
        <View style={[styles.stack, styles.header]}>
          <OwnRequests />
          <SectionHeading
            heading="Near you"
            detail={countLoaded(requests, 'request', query)}
          />
        </View>
      }
      {...(!query.hasNextPage && {ListFooterComponent: DistanceChip})}
      empty={<NoRequests />}
    />
  );
}

const styles = StyleSheet.create({
  stack: {gap: SPACE.sm},
  header: {paddingBottom: SPACE.sm},
  inset: {paddingHorizontal: SPACE.lg, paddingTop: SPACE.md},
});
