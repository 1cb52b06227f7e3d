import {ActivityIndicator} from 'react-native';
import {LIMITS} from '../../../contract/limits';
import {makeStyles, RADIUS, SPACE, useColors} from '../../styles';
import {Icon, Text, Touchable} from '../../ui';
import {TILE_SIZE} from './PhotoTile';

interface Props {
  count: number;
  busy: boolean;
  onPress(): void;
}

/** Fills what is left of the row of photos. */
export function AddPhotosTile({count, busy, onPress}: Props) {
  const styles = useStyles();
  const colors = useColors();
  const lastInRow = count === 3;
  const tally = `${count} of ${LIMITS.photosPerPost}`;
  return (
    <Touchable
      aria-label={`Add photos, ${tally}`}
      disabled={busy}
      style={styles.tile}
      onPress={onPress}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.action} />
      ) : (
        <Icon name="camera-outline" size={24} color="action" />
      )}
      <Text variant="label" color="action" centred>
        {lastInRow ? 'Add' : 'Add photos'}
      </Text>
      <Text variant="detail" color="muted">
        {tally}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  tile: {
    flexGrow: 1,
    flexBasis: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.coral,
    backgroundColor: colors.actionTint,
  },
}));
