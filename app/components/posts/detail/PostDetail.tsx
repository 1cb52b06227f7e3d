import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Photo} from '../../../../contract/photos';
import type {SharedPost} from '../../../../contract/sharing';
import {SPACE, TARGET, useColors, type Tone} from '../../../styles';
import {
  Icon,
  Screen,
  ScrollBody,
  type IconName,
  type MenuAction,
} from '../../../ui';
import {PhotoGallery} from '../../photos/PhotoGallery';
import {PostDetailBar} from './PostDetailBar';

/** Below the status bar. */
const HERO_HEIGHT = {photos: 250, icon: 150};
/** How far the first card reaches over the photo. */
const OVERLAP = 22;

interface Props {
  post: SharedPost;
  title: string;
  photos: Photo[];
  /** Drawn where there is no photo. */
  fallback: {icon: IconName; tone: Tone};
  menu: MenuAction[];
  footer?: ReactNode;
  /** Cards. */
  children: ReactNode;
}

/** The screen of an item or an event: its photos, then its cards. */
export function PostDetail({
  photos,
  fallback,
  footer,
  children,
  ...bar
}: Props) {
  const backgroundColor = useColors()[`${fallback.tone}Tint`];
  const {top} = useSafeAreaInsets();
  const [pastHero, setPastHero] = useState(false);
  const height = HERO_HEIGHT[photos.length > 0 ? 'photos' : 'icon'];
  const heroEndsAt = height - OVERLAP - TARGET - SPACE.md;

  return (
    <Screen footer={footer}>
      <PostDetailBar {...bar} solid={pastHero} />
      <ScrollBody
        contentContainerStyle={styles.cards}
        scrollEventThrottle={32}
        onScroll={event =>
          setPastHero(event.nativeEvent.contentOffset.y > heroEndsAt)
        }>
        <View style={[styles.hero, {height: top + height, backgroundColor}]}>
          {photos.length > 0 ? (
            // An edit of the photos starts again from the cover.
            <PhotoGallery
              key={photos.map(photo => photo.id).join()}
              photos={photos}
              bottomInset={OVERLAP}
            />
          ) : (
            <View style={[styles.icon, {paddingTop: top}]}>
              <Icon name={fallback.icon} size={64} color={fallback.tone} />
            </View>
          )}
        </View>
        {children}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: {gap: SPACE.sm, paddingTop: 0},
  hero: {marginHorizontal: -SPACE.lg, marginBottom: -OVERLAP - SPACE.sm},
  icon: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: OVERLAP,
  },
});
