import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../styles';
import {Pinned} from '../../ui';

interface Props {
  notices: ReactNode;
  buttons: ReactNode;
  card: ReactNode;
  onCardHeight(height: number): void;
}

/** Lays controls over a map, and lets touches between them through to it. */
export function MapOverlay({notices, buttons, card, onCardHeight}: Props) {
  return (
    <Pinned>
      <View style={[styles.clear, styles.fill]}>
        <View style={[styles.clear, styles.notices]}>{notices}</View>
        <View style={[styles.clear, styles.buttons]}>{buttons}</View>
        <View
          style={[styles.clear, styles.card]}
          onLayout={event => onCardHeight(event.nativeEvent.layout.height)}>
          {card}
        </View>
      </View>
    </Pinned>
  );
}

const styles = StyleSheet.create({
  clear: {pointerEvents: 'box-none'},
  fill: {flex: 1},
  notices: {
    flex: 1,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
  },
  buttons: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    gap: SPACE.md,
    paddingRight: SPACE.lg,
  },
  card: {minHeight: SPACE.lg},
});
