import type {UseQueryResult} from '@tanstack/react-query';
import {ActivityIndicator} from 'react-native';
import {useDebounce} from 'use-debounce';
import {explain} from '../../services/api/errors';
import {useOnline} from '../../services/useOnline';
import {makeStyles, RADIUS, SHADOW, SPACE, useColors} from '../../styles';
import {Inline, Notice, OfflineNotice, Text} from '../../ui';

/** A quicker answer would only make the spinner flicker. */
const SLOW_MS = 300;

interface Props {
  query: Pick<UseQueryResult, 'error' | 'isPending' | 'isFetching'> & {
    refetch(): unknown;
  };
}

/** Says when a map's pins are not the latest: offline, failed or still loading. */
export function MapStatus({query}: Props) {
  const styles = useStyles();
  const colors = useColors();
  const isWaiting = query.isPending || (!!query.error && query.isFetching);
  const [isSlow] = useDebounce(isWaiting, SLOW_MS);

  if (!useOnline()) {
    return (
      <OfflineNotice
        consequence="These pins may be out of date."
        style={styles.floating}
      />
    );
  }
  if (query.error && !isWaiting) {
    return (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        message={explain(query.error)}
        action={{label: 'Retry', onPress: () => query.refetch()}}
        style={styles.floating}
      />
    );
  }
  return isWaiting && isSlow ? (
    <Inline role="status" style={[styles.loading, styles.floating]}>
      <ActivityIndicator aria-hidden color={colors.action} />
      <Text variant="label">Looking nearby…</Text>
    </Inline>
  ) : null;
}

const useStyles = makeStyles(colors => ({
  floating: {boxShadow: SHADOW.floating},
  loading: {
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
