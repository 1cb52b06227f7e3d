import {StyleSheet, View} from 'react-native';
import {makeStyles, RADIUS, SHADOW, SPACE} from '../../styles';
import {
  Icon,
  PINNED_GROWTH,
  ServerImage,
  showMenu,
  Text,
  Touchable,
  type MenuAction,
} from '../../ui';
import type {DraftPhoto} from './draftPhoto';
import {UploadingPhoto, type UploadState} from './UploadingPhoto';

/** Four fit across the narrowest iPhone. */
export const TILE_SIZE = 79;

interface Props {
  photo: DraftPhoto;
  index: number;
  state: UploadState;
  onRetry(): void;
  onMakeCover(): void;
  onRemove(): void;
}

export function PhotoTile({
  photo,
  index,
  state,
  onRetry,
  onMakeCover,
  onRemove,
}: Props) {
  const styles = useStyles();
  const title = `Photo ${index + 1}`;
  const isCover = index === 0;

  function offerActions() {
    const actions: MenuAction[] = [];
    if (state === 'failed') {
      actions.push({label: 'Try again', icon: 'refresh', onPress: onRetry});
    }
    if (!isCover) {
      actions.push({
        label: 'Make it the cover',
        icon: 'star-outline',
        onPress: onMakeCover,
      });
    }
    actions.push({
      label: 'Remove',
      icon: 'trash-outline',
      destructive: true,
      onPress: onRemove,
    });
    showMenu({title, actions});
  }

  return (
    <View>
      <Touchable
        aria-label={`${title}, ${isCover ? 'the cover, ' : ''}${state}`}
        style={styles.tile}
        onPress={offerActions}>
        {'file' in photo ? (
          <UploadingPhoto file={photo.file} state={state} />
        ) : (
          <ServerImage url={photo.thumb_url} style={StyleSheet.absoluteFill} />
        )}
        {isCover && (
          <Text
            variant="tag"
            color="onSolid"
            maxFontSizeMultiplier={PINNED_GROWTH}
            style={styles.cover}>
            Cover
          </Text>
        )}
      </Touchable>
      <Touchable
        aria-label={`Remove photo ${index + 1}`}
        style={styles.remove}
        onPress={onRemove}>
        <View style={styles.cross}>
          <Icon name="close" size={15} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    backgroundColor: colors.neutralTint,
  },
  cover: {
    position: 'absolute',
    left: SPACE.xs,
    bottom: SPACE.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: RADIUS.tag,
    backgroundColor: colors.text,
  },
  // It overhangs the corner, which leaves the middle of the photo to the tile.
  remove: {
    position: 'absolute',
    top: -SPACE.sm,
    right: -SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cross: {
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  },
}));
