import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {WantedRequest} from '../../../contract/requests';
import {SPACE} from '../../styles';
import {CATEGORIES, Text, Thumbnail, useLargeText} from '../../ui';

const TILE = 48;

/** Lines what follows a summary up with its words. */
export const WORDS_INDENT = TILE + SPACE.md;

interface Props {
  request: WantedRequest;
  /** Sits beside the title. */
  corner: ReactNode;
  /** Shows all of a long note. */
  whole?: boolean;
  children?: ReactNode;
}

export function RequestSummary({request, corner, whole, children}: Props) {
  const large = useLargeText();
  return (
    <View style={styles.row}>
      <Thumbnail icon={CATEGORIES[request.category].icon} size={TILE} />
      <View style={styles.words}>
        <View style={[styles.row, large && styles.wraps]}>
          <Text
            variant="heading"
            style={[styles.title, large && styles.wholeLine]}>
            {request.title}
          </Text>
          {corner}
        </View>
        {request.note ? (
          <Text color="neutral" numberOfLines={whole ? undefined : 3}>
            {request.note}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md},
  words: {flex: 1, gap: 3},
  title: {flex: 1, minWidth: 0},
  wraps: {flexWrap: 'wrap', rowGap: SPACE.xs},
  wholeLine: {minWidth: '80%'},
});
