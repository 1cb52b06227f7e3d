import {useEffect, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import type {AlertRule} from '../../../../contract/pro';
import type {MapHandle} from '../../../services/ports/maps';
import {useServices} from '../../../services/useServices';
import {makeStyles, RADIUS, SHADOW, useAppearance} from '../../../styles';
import {Icon} from '../../../ui';
import {MapDisc} from '../../places/MapDisc';
import {regionAround} from '../../places/regions';

const MARGIN = 1.12;

export function AlertMap({rule}: {rule: AlertRule}) {
  const styles = useStyles();
  const {maps} = useServices();
  const {lat, lng, radius_km, centre} = rule;
  const radiusM = radius_km * 1000;
  const map = useRef<MapHandle>(null);
  const region = useMemo(
    () => regionAround({lat, lng}, radiusM * MARGIN),
    [lat, lng, radiusM],
  );
  useEffect(() => {
    map.current?.moveTo(region, {animated: true});
  }, [region]);

  return (
    <View style={styles.frame}>
      <maps.View
        ref={map}
        initialRegion={region}
        interactive={false}
        appearance={useAppearance()}
        accessibilityLabel="Map of your alert area"
        style={StyleSheet.absoluteFill}>
        <MapDisc
          lat={lat}
          lng={lng}
          radiusM={radiusM}
          fill="areaFill"
          stroke="blue"
        />
      </maps.View>
      <View style={styles.centre}>
        <Icon
          name={centre === 'home' ? 'home' : 'navigate'}
          size={15}
          color="onSolid"
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  frame: {
    height: 190,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  centre: {
    padding: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.knob,
    backgroundColor: colors.blue,
    boxShadow: SHADOW.floating,
  },
}));
