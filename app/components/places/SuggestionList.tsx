import type {ReactNode} from 'react';
import {ActivityIndicator, ScrollView} from 'react-native';
import type {Point} from '../../../contract/geo';
import type {Suggestion} from '../../../contract/places';
import {formatDistance} from '../../format/distance';
import {explain} from '../../services/api/errors';
import {makeStyles, SPACE, useColors} from '../../styles';
import {ListRow, Notice, OfflineNotice, Text, type IconName} from '../../ui';
import {useSuggestions} from './queries';

const ICONS: Record<Suggestion['kind'], IconName> = {
  address: 'location-outline',
  street: 'trail-sign-outline',
  suburb: 'map-outline',
};

interface Props {
  text: string;
  near: Point | null;
  /** A way on when the search can't help. */
  lastRow?: ReactNode;
  onPick(suggestion: Suggestion): void;
}

export function SuggestionList({text, near, lastRow, onPick}: Props) {
  const styles = useStyles();
  const colors = useColors();
  const query = useSuggestions(text, near);
  // The last text's suggestions stay while the next load, unless that stalls.
  const stalled = query.isPaused || query.failureCount > 0;
  const places =
    stalled && query.isPlaceholderData ? undefined : query.data?.places;

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}>
      <OfflineNotice consequence="Search needs a connection." />
      {query.isError && !query.isFetching && (
        <Notice
          icon="alert-circle-outline"
          tone="danger"
          message={explain(query.error)}
          action={{label: 'Retry', onPress: () => query.refetch()}}
        />
      )}
      {!places && query.isFetching && (
        <ActivityIndicator
          aria-label="Searching"
          color={colors.muted}
          style={styles.note}
        />
      )}
      {places?.length === 0 && (
        <Text role="status" color="muted" style={[styles.note, styles.ruled]}>
          No match. Try just the street, or a suburb close by.
        </Text>
      )}
      {places?.map(place => (
        <ListRow
          key={`${place.address}, ${place.area}`}
          icon={ICONS[place.kind]}
          label={place.name}
          hint={place.area}
          trailing={
            place.distance_m === null ? null : formatDistance(place.distance_m)
          }
          style={styles.ruled}
          onPress={() => onPick(place)}
        />
      ))}
      {lastRow}
      <Text variant="detail" color="muted" centred style={styles.note}>
        From GeoNames (CC BY 4.0) and OpenAddresses
      </Text>
    </ScrollView>
  );
}

const useStyles = makeStyles(colors => ({
  list: {paddingHorizontal: SPACE.lg},
  ruled: {borderBottomWidth: 1, borderBottomColor: colors.divider},
  note: {paddingVertical: SPACE.lg},
}));
