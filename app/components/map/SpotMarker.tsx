import {isEqual} from 'es-toolkit';
import {memo} from 'react';
import {View} from 'react-native';
import {countOf} from '../../format/words';
import {useServices} from '../../services/useServices';
import {makeStyles, RADIUS, SHADOW, TARGET} from '../../styles';
import {CountBadge, Pin, pinFrame, Text, Thumbnail} from '../../ui';
import {isStack, type MapPin, type Spot} from './spots';

const PHOTO = {usual: 40, selected: 58};

interface Props {
  spot: Spot;
  /** What a cluster counts: "free thing", "event". */
  noun: string;
  selected: boolean;
  onPress(spot: Spot): void;
}

function PhotoMarker({spot, pin, selected, onPress}: Props & {pin: MapPin}) {
  const {Marker} = useServices().maps;
  const styles = useStyles();
  const size = selected ? PHOTO.selected : PHOTO.usual;
  const shape = {size, approximate: Boolean(pin.approximate)};
  const others = spot.count - 1;
  return (
    <Marker
      {...pinFrame(shape)}
      lat={spot.lat}
      lng={spot.lng}
      accessibilityLabel={
        others ? `${pin.title} and ${others} more` : pin.title
      }
      onPress={() => onPress(spot)}>
      <Pin {...shape} selected={selected}>
        <Thumbnail round url={pin.thumb_url} icon={pin.icon} size={size} />
      </Pin>
      {others > 0 && (
        <View style={[styles.tally, shape.approximate && styles.tallyInHalo]}>
          <CountBadge count={spot.count} />
        </View>
      )}
    </Marker>
  );
}

function ClusterMarker({spot, noun, onPress}: Props) {
  const {Marker} = useServices().maps;
  const styles = useStyles();
  const {count} = spot;
  const size = count < 100 ? TARGET : TARGET + 6;
  return (
    <Marker
      lat={spot.lat}
      lng={spot.lng}
      width={size}
      height={size}
      anchor="centre"
      accessibilityLabel={`Group of ${countOf(count, noun)}`}
      onPress={() => onPress(spot)}>
      <View style={[styles.cluster, {width: size, height: size}]}>
        <Text variant="label" color="onSolid" allowFontScaling={false}>
          {count < 1000 ? count : `${Math.floor(count / 1000)}k`}
        </Text>
      </View>
    </Marker>
  );
}

/** Compared by value, so a live change redraws only the marker that it touches. */
export const SpotMarker = memo((props: Props) => {
  const [pin] = props.spot.pins;
  return pin && isStack(props.spot) ? (
    <PhotoMarker {...props} pin={pin} />
  ) : (
    <ClusterMarker {...props} />
  );
}, isEqual);

const useStyles = makeStyles(colors => ({
  tally: {position: 'absolute', top: -4, right: -6},
  tallyInHalo: {top: 8, right: 6},
  cluster: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.knob,
    backgroundColor: colors.action,
    boxShadow: SHADOW.floating,
  },
}));
