import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sharePath, type SharedPost} from '../../../../contract/sharing';
import {useServices} from '../../../services/useServices';
import {makeStyles, SPACE} from '../../../styles';
import {
  IconButton,
  Inline,
  PINNED_GROWTH,
  showMenu,
  StatusBarHaze,
  Text,
  type MenuAction,
} from '../../../ui';

interface Props {
  post: SharedPost;
  title: string;
  menu: MenuAction[];
  /** The photo has scrolled away, so the bar needs a ground of its own. */
  solid: boolean;
}

/** Back, Share and More, over a post's photo. */
export function PostDetailBar({post, title, menu, solid}: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {links, serverUrl} = useServices();
  const paddingTop = useSafeAreaInsets().top + SPACE.xs;
  const fade = useAnimatedStyle(() => ({
    opacity: withTiming(solid ? 1 : 0, {duration: 150}),
  }));
  const share = useMutation({
    mutationFn: () => links.share({title, url: serverUrl + sharePath(post)}),
  });
  const look = {kind: solid ? 'plain' : 'floating'} as const;

  return (
    <Inline style={[styles.bar, {paddingTop}]}>
      <StatusBarHaze />
      <Animated.View style={[StyleSheet.absoluteFill, styles.ground, fade]} />
      <IconButton
        {...look}
        icon="chevron-back"
        label="Back"
        onPress={() => navigation.goBack()}
      />
      <Text
        aria-hidden
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={PINNED_GROWTH}
        style={styles.title}>
        {solid && title}
      </Text>
      <IconButton
        {...look}
        icon="share-outline"
        label="Share"
        onPress={() => share.mutate()}
      />
      {menu.length > 0 && (
        <IconButton
          {...look}
          icon="ellipsis-horizontal"
          label="More"
          onPress={() => showMenu({title, actions: menu})}
        />
      )}
    </Inline>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.sm,
    pointerEvents: 'box-none',
  },
  ground: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  title: {flex: 1},
}));
