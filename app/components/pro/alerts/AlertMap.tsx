import {StyleSheet, View} from 'react-native';
import type {AlertRule} from '../../../../contract/pro';
import {useServices} from '../../../services/useServices';
import {makeStyles, RADIUS, SHADOW, useAppearance} from '../../../styles';
import {Icon} from '../../../ui';
import {regionAround} from '../../map/regions';
import {RadiusCircle} from '../../map/Whereabouts';

const MARGIN = 1.12;

export function AlertMap({rule}: {rule: AlertRule}) {
  const styles = useStyles();
  const {maps} = useServices();
  const {lat, lng, radius_km, centre} = rule;
  return (
    <View style={styles.frame}>
      <maps.View
        key={[lat, lng, radius_km].join()}
        initialRegion={regionAround(rule, radius_km * 1000 * MARGIN)}
        interactive={false}
        appearance={useAppearance()}
        accessibilityLabel="Map of your alert area"
        style={StyleSheet.absoluteFill}>
        <RadiusCircle lat={lat} lng={lng} radius_km={radius_km} />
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
