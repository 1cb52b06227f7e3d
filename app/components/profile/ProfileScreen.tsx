import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {formatIn} from '../../../contract/zonedTime';
import {useMe} from '../../auth/me';
import {useServices} from '../../services/useServices';
import {makeStyles, RADIUS, SHADOW, SPACE} from '../../styles';
import {
  Avatar,
  Button,
  Inline,
  Notice,
  OfflineNotice,
  Screen,
  ScrollBody,
  Text,
} from '../../ui';
import {ImpactCard} from './ImpactCard';
import {ProfileMenu} from './ProfileMenu';
import {useImpact} from './useImpact';

export function ProfileScreen() {
  const styles = useStyles();
  const {navigate} = useNavigation();
  const {clock} = useServices();
  const {top} = useSafeAreaInsets();
  const me = useMe();
  const impact = useImpact();

  return (
    <Screen header={<View style={{height: top}} />}>
      <ScrollBody>
        <Inline gap={SPACE.md}>
          <View style={styles.ring}>
            <Avatar person={me} size={68} />
          </View>
          <View style={styles.who}>
            <Text role="heading" variant="display" numberOfLines={2}>
              {me.display_name}
            </Text>
            <Text color="muted">{`Joined ${formatIn(clock.timeZone(), me.created_at, 'MMMM y')}`}</Text>
          </View>
          <Button
            label="Edit"
            aria-label="Edit profile"
            kind="outline"
            small
            onPress={() => navigate('EditProfile')}
          />
        </Inline>
        <OfflineNotice consequence="Changes to your account need a connection." />
        {impact.data && <ImpactCard impact={impact.data} />}
        {impact.isLoading && <View style={styles.skeleton} />}
        {impact.isLoadingError && (
          <Notice
            icon="leaf-outline"
            message="Your impact didn’t load."
            action={{label: 'Retry', onPress: () => impact.refetch()}}
          />
        )}
        <ProfileMenu activePosts={impact.data?.active_post_count} />
      </ScrollBody>
    </Screen>
  );
}

const useStyles = makeStyles(colors => ({
  ring: {
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  },
  who: {flex: 1},
  skeleton: {
    height: 140,
    borderRadius: RADIUS.card,
    backgroundColor: colors.divider,
  },
}));
