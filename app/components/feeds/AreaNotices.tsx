import {StyleSheet} from 'react-native';
import {SPACE} from '../../styles';
import {OfflineNotice} from '../../ui';
import {LocationBanner} from '../places/LocationBanner';

/** Says why what follows may not be fresh, or not around the phone. */
export function AreaNotices({offline}: {offline: string}) {
  return (
    <>
      <OfflineNotice consequence={offline} style={styles.notice} />
      <LocationBanner style={styles.notice} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: SPACE.lg, marginTop: SPACE.sm},
});
