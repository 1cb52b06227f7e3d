import {ActivityIndicator} from 'react-native';
import {LIMITS} from '../../../contract/limits';
import {makeStyles, RADIUS, SPACE, useColors} from '../../styles';
import {
  Icon,
  Pinned,
  showMenu,
  Text,
  Touchable,
  type MenuAction,
} from '../../ui';
import {TILE_SIZE} from './PhotoTile';

interface TileProps extends MenuAction {
  busy: boolean;
  'aria-label'?: string;
}

function Tile({label, hint, icon, busy, ...touch}: TileProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable {...touch} disabled={busy} style={styles.tile}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.action} />
      ) : (
        icon && <Icon name={icon} size={24} color="action" />
      )}
      <Pinned>
        <Text variant="label" color="action" centred>
          {label}
        </Text>
        {hint ? (
          <Text variant="detail" color="muted">
            {hint}
          </Text>
        ) : null}
      </Pinned>
    </Touchable>
  );
}

interface Props {
  count: number;
  busy: boolean;
  sources: MenuAction[];
}

/** Fills what is left of the row of photos. The first photo is one tap away. */
export function AddPhotos({count, busy, sources}: Props) {
  if (count === 0) {
    return sources.map(source => (
      <Tile key={source.label} {...source} busy={busy} />
    ));
  }
  const lastInRow = count === 3;
  const tally = `${count} of ${LIMITS.photosPerPost}`;
  return (
    <Tile
      aria-label={`Add photos, ${tally}`}
      label={lastInRow ? 'Add' : 'Add photos'}
      hint={tally}
      icon="camera-outline"
      busy={busy}
      onPress={() => showMenu({title: 'Add photos', actions: sources})}
    />
  );
}

const useStyles = makeStyles(colors => ({
  tile: {
    flexGrow: 1,
    flexBasis: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignSelf: 'stretch',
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
