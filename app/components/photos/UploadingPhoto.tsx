import {useQuery} from '@tanstack/react-query';
import {Image} from 'expo-image';
import {useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../services/useServices';
import {makeStyles, RADIUS, SPACE} from '../../styles';
import {Icon} from '../../ui';
import {uploadProgress} from './usePhotoUploads';

export type UploadState = 'uploading' | 'waiting' | 'failed' | 'uploaded';

/** Enough of the bar to show that it has begun. */
const LEAST_PERCENT = 8;

function ProgressBar({file}: {file: string}) {
  const styles = useStyles();
  const sent = useSyncExternalStore(
    uploadProgress.subscribe,
    () => uploadProgress.get()[file] ?? 0,
  );
  const width = `${Math.max(LEAST_PERCENT, sent * 100)}%` as const;
  return (
    <View style={styles.track}>
      <View style={[styles.bar, {width}]} />
    </View>
  );
}

/** The phone's own copy of a photo, veiled until the server has it. */
export function UploadingPhoto({
  file,
  state,
}: {
  file: string;
  state: UploadState;
}) {
  const styles = useStyles();
  const {photoFiles} = useServices();
  const {data: uri} = useQuery({
    queryKey: ['photo-file', file],
    queryFn: () => photoFiles.uriOf(file),
    staleTime: 'static',
    networkMode: 'always',
  });
  return (
    <>
      {uri ? (
        <Image
          accessibilityLabel=""
          draggable={false}
          source={{uri}}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {state !== 'uploaded' && (
        <View style={[StyleSheet.absoluteFill, styles.veil]}>
          {state === 'uploading' ? (
            <ProgressBar file={file} />
          ) : (
            <Icon
              name={state === 'failed' ? 'alert-circle' : 'cloud-offline'}
              size={28}
              color="knob"
            />
          )}
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(colors => ({
  veil: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.md,
    backgroundColor: colors.scrim,
  },
  track: {
    alignSelf: 'stretch',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.scrim,
  },
  bar: {height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.knob},
}));
