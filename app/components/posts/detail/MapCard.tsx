import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACE} from '../../../styles';
import {Card} from '../../../ui';
import {MiniMap} from '../../places/MiniMap';

interface Props extends Pick<
  ComponentProps<typeof MiniMap>,
  'point' | 'approximate' | 'tone'
> {
  children: ReactNode;
}

/** Where a post is: a small map, with words beside it. */
export function MapCard({children, ...map}: Props) {
  return (
    <Card style={styles.card}>
      <MiniMap {...map} style={styles.map} />
      <View style={styles.words}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: SPACE.md, padding: SPACE.sm},
  map: {width: 124, minHeight: 88, borderRadius: RADIUS.field},
  words: {flex: 1, justifyContent: 'center', gap: 2},
});
