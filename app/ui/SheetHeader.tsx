import {useMemo, type ReactNode} from 'react';
import {PanResponder, View} from 'react-native';
import {makeStyles, RADIUS, SPACE} from '../styles';
import {IconButton} from './IconButton';
import {Inline} from './Inline';
import {Text} from './Text';
import {PINNED_GROWTH} from './textSize';

const DRAG_STARTS_AT = 8;
const DRAG_CLOSES_AT = 40;

interface Props {
  title: string;
  trailing?: ReactNode;
  onClose(): void;
}

/** Dragging it down closes the sheet. The content keeps its own drags for scrolling. */
export function SheetHeader({title, trailing, onClose}: Props) {
  const styles = useStyles();
  const {panHandlers} = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onMoveShouldSetPanResponder: (_event, {dy}) => dy > DRAG_STARTS_AT,
        onPanResponderRelease: (_event, {dy}) =>
          dy > DRAG_CLOSES_AT && onClose(),
      }),
    [onClose],
  );
  return (
    <View {...panHandlers} style={styles.header}>
      <View style={styles.grabber} />
      <Inline spread>
        <Text
          role="heading"
          variant="title"
          numberOfLines={3}
          maxFontSizeMultiplier={PINNED_GROWTH}>
          {title}
        </Text>
        {trailing ?? (
          <IconButton
            icon="close"
            iconColor="muted"
            label="Close"
            style={styles.close}
            onPress={onClose}
          />
        )}
      </Inline>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  header: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
    gap: 2,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.track,
  },
  close: {marginRight: -SPACE.sm},
}));
