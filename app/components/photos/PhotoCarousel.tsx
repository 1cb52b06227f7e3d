import {useRef, useState} from 'react';
import {StyleSheet, View, type LayoutRectangle} from 'react-native';
import {Carousel, type CarouselRef} from 'react-native-reanimated-carousel';
import type {Photo} from '../../../contract/photos';
import {makeStyles, RADIUS, SPACE} from '../../styles';
import {ServerImage, Touchable} from '../../ui';

/** A drag must go this far sideways to turn the page, so that the screen still scrolls. */
const SWIPE_SLOP = 10;

interface Props {
  photos: Photo[];
  fit: 'cover' | 'contain';
  firstIndex?: number;
  /** The height of what overlaps its foot, for the dots to clear. */
  bottomInset?: number;
  onPress?(index: number): void;
}

/** Fills its parent. */
export function PhotoCarousel({
  photos,
  fit,
  firstIndex = 0,
  bottomInset = 0,
  onPress,
}: Props) {
  const styles = useStyles();
  const carousel = useRef<CarouselRef>(null);
  const swiping = useRef(false);
  const [frame, setFrame] = useState<LayoutRectangle>();
  const [current, setCurrent] = useState(firstIndex);

  function renderPhoto({item, index}: {item: Photo; index: number}) {
    const label = `Photo ${index + 1} of ${photos.length}`;
    // The square thumbnail is already on the phone, and stands in until the photo arrives.
    const picture = (
      <View style={styles.fill}>
        {fit === 'cover' && (
          <ServerImage url={item.thumb_url} style={StyleSheet.absoluteFill} />
        )}
        <ServerImage
          contentFit={fit}
          style={StyleSheet.absoluteFill}
          url={item.url}
          accessible
          accessibilityLabel={label}
        />
      </View>
    );
    return onPress ? (
      <Touchable
        aria-label={`Enlarge photo ${index + 1}`}
        style={styles.fill}
        onPress={() => swiping.current || onPress(index)}>
        {picture}
      </Touchable>
    ) : (
      picture
    );
  }

  return (
    <View
      style={styles.fill}
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setFrame(layout)
      }>
      {frame && (
        <Carousel
          ref={carousel}
          data={photos}
          defaultIndex={firstIndex}
          loop={false}
          scrollEnabled={photos.length > 1}
          style={{width: frame.width, height: frame.height}}
          keyExtractor={photo => photo.id}
          renderItem={renderPhoto}
          onConfigurePanGesture={pan =>
            pan.activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
          }
          onScrollStart={() => (swiping.current = true)}
          onSnapToItem={index => {
            swiping.current = false;
            setCurrent(index);
          }}
        />
      )}
      {photos.length > 1 && (
        <Touchable
          aria-label={`Next photo. Showing ${current + 1} of ${photos.length}`}
          style={[styles.pager, {bottom: bottomInset}]}
          onPress={() =>
            carousel.current?.scrollTo({
              index: (current + 1) % photos.length,
              animated: true,
            })
          }>
          <View style={styles.dots}>
            {photos.map((photo, index) => (
              <View
                key={photo.id}
                style={[styles.dot, index === current && styles.currentDot]}
              />
            ))}
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  fill: {flex: 1},
  pager: {position: 'absolute', alignSelf: 'center', justifyContent: 'center'},
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.scrim,
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: RADIUS.pill,
    opacity: 0.6,
    backgroundColor: colors.knob,
  },
  currentDot: {width: 14, opacity: 1},
}));
