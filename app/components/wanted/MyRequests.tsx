import {useNavigation} from '@react-navigation/native';
import {EmptyState, PagedList} from '../../ui';
import {OwnRequestCard} from './OwnRequestCard';
import {useOwnRequests} from './queries';
import {SeekerButtons} from './SeekerButtons';

export function MyRequests() {
  const navigation = useNavigation();
  const {query, requests} = useOwnRequests();
  return (
    <PagedList
      query={query}
      rows={requests}
      keyExtractor={request => request.id}
      renderItem={({item: request}) => (
        <OwnRequestCard
          request={request}
          actions={<SeekerButtons key={request.id} request={request} />}
        />
      )}
      empty={
        <EmptyState
          icon="telescope-outline"
          title="No requests yet"
          message="Before you buy it new, ask. A neighbour may have one to spare."
          action={{
            label: 'Ask for something',
            onPress: () => navigation.navigate('PostRequest'),
          }}
        />
      }
    />
  );
}
