import {useNavigation} from '@react-navigation/native';
import {useIsPro, useMe} from '../../auth/me';
import {useServices} from '../../services/useServices';
import {Badge, confirm, ListRow, ProBadge, RowGroup, Text} from '../../ui';
import {useSignOut} from './useSignOut';

const PAGES = [
  {label: 'Terms of Use', icon: 'document-text-outline', path: '/terms'},
  {label: 'Privacy Policy', icon: 'shield-checkmark-outline', path: '/privacy'},
  {label: 'Contact us', icon: 'mail-outline', path: '/contact'},
] as const;

export function ProfileMenu({activePosts}: {activePosts?: number}) {
  const {navigate} = useNavigation();
  const {links, serverUrl} = useServices();
  const me = useMe();
  const isPro = useIsPro();
  const signOut = useSignOut();
  // After a failed payment the store may still charge, so Manage subscription stays in reach.
  const hasSubscribed = me.pro_expires_at !== null;
  const lock = isPro ? null : <ProBadge />;

  function askToSignOut() {
    confirm({
      title: 'Sign out?',
      message: 'Your posts and messages stay. Drafts on this phone are erased.',
      confirmLabel: 'Sign out',
      onConfirm: () => signOut.mutate(),
    });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          label="My posts"
          icon="albums-outline"
          trailing={activePosts ? `${activePosts} active` : null}
          chevron
          onPress={() => navigate('MyPosts')}
        />
        <ListRow
          label="Home location"
          icon="home-outline"
          trailing={me.home_lat === null ? 'Not set' : me.home_suburb || 'Set'}
          chevron
          onPress={() => navigate('HomeLocation')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          label="Alert settings"
          icon="notifications-outline"
          trailing={lock}
          chevron
          onPress={() => navigate('AlertSettings')}
        />
        <ListRow
          label="Saved filters"
          icon="heart-outline"
          trailing={lock}
          chevron
          onPress={() => navigate('SavedFilters')}
        />
        <ListRow
          label="Kerbfind Pro"
          icon="sparkles-outline"
          trailing={
            isPro ? (
              <Badge label="Active" icon="checkmark-circle" tone="green" />
            ) : (
              <Text variant="label" color="action">
                {hasSubscribed ? 'Ended' : 'See plans'}
              </Text>
            )
          }
          chevron
          onPress={() => navigate(hasSubscribed ? 'ProStatus' : 'Paywall')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          label="Blocked people"
          icon="ban-outline"
          chevron
          onPress={() => navigate('BlockedPeople')}
        />
        <ListRow
          label="Sign out"
          icon="log-out-outline"
          disabled={signOut.isPending}
          onPress={askToSignOut}
        />
        <ListRow
          label="Delete account"
          icon="trash-outline"
          destructive
          onPress={() => navigate('DeleteAccount')}
        />
      </RowGroup>
      <RowGroup>
        {PAGES.map(({path, ...row}) => (
          <ListRow
            key={path}
            {...row}
            role="link"
            chevron
            onPress={() => links.open(serverUrl + path)}
          />
        ))}
      </RowGroup>
    </>
  );
}
