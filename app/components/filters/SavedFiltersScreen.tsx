import {useQuery} from '@tanstack/react-query';
import {LIMITS} from '../../../contract/limits';
import type {SavedFilter} from '../../../contract/pro';
import {useIsPro} from '../../auth/me';
import {useGoToMap, useOpenPaywall} from '../../navigation/shortcuts';
import {
  EmptyState,
  Header,
  Notice,
  OfflineNotice,
  QueryFallback,
  Screen,
  ScrollBody,
  Text,
} from '../../ui';
import {SavedFilterCard} from './SavedFilterCard';
import {savedFiltersQuery} from './savedFilters';

function SavedFilters({saved}: {saved: SavedFilter[]}) {
  const isPro = useIsPro();
  const seePlans = {label: 'See plans', onPress: useOpenPaywall()};
  const goToMap = {label: 'Go to the map', onPress: useGoToMap()};

  if (saved.length === 0) {
    return (
      <EmptyState
        icon="heart-outline"
        title="No saved filters yet"
        message={
          isPro
            ? 'Open Filters on the map, choose what you’re after, and tap Save filter.'
            : 'With Kerbfind Pro, the searches you come back to are one tap away.'
        }
        action={isPro ? goToMap : seePlans}
      />
    );
  }
  return (
    <>
      <OfflineNotice consequence="Renaming and deleting need a connection." />
      {!isPro && (
        <Notice
          icon="lock-closed"
          tone="action"
          message="Your filters are kept, and unlock again with Pro."
          action={seePlans}
        />
      )}
      {saved.map(filter => (
        <SavedFilterCard key={filter.id} filter={filter} />
      ))}
      <Text variant="detail" color="muted" centred>
        {`${saved.length} of ${LIMITS.savedFilters} saved`}
      </Text>
    </>
  );
}

export function SavedFiltersScreen() {
  const query = useQuery(savedFiltersQuery);
  return (
    <Screen header={<Header title="Saved filters" />}>
      {query.data ? (
        <ScrollBody>
          <SavedFilters saved={query.data} />
        </ScrollBody>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
