import {useMutation, useQuery} from '@tanstack/react-query';
import {useRef} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {distanceMetres, type Point} from '../../../contract/geo';
import {useServices} from '../../services/useServices';
import {SHADOW, SPACE, useAppearance} from '../../styles';
import {Button, Notice} from '../../ui';
import {CentrePin, type PinTone} from './CentrePin';
import {doubtAbout, JITTER_M, useFixQuery} from './deviceLocation';
import {useOrigin} from './useOrigin';
import type {PickerPin} from './usePin';

function Guidance({point}: {point: Point | null}) {
  const {data} = useQuery(useFixQuery());
  const fix = data?.status === 'found' && data.fix;
  const doubt =
    fix && point && distanceMetres(fix, point) <= JITTER_M && doubtAbout(fix);
  const step = point
    ? 'Move the map to put the pin on the spot.'
    : 'Search, or zoom in to place the pin.';
  return (
    <Notice
      icon={doubt ? 'warning-outline' : 'move'}
      tone={doubt ? 'amber' : 'neutral'}
      message={doubt ? `${doubt} ${step}` : step}
      style={styles.guidance}
    />
  );
}

/** A map that moves beneath a fixed pin. */
export function PickerMap({pin, tone}: {pin: PickerPin; tone: PinTone}) {
  const {maps, links} = useServices();
  const {status, refresh} = useOrigin();
  const denied = status === 'denied';
  const shown = useRef(pin.initialRegion);
  const locating = useMutation({
    mutationFn: refresh,
    onSuccess: here => here && pin.jumpTo({...here, address: ''}),
  });

  function centreOn(point: Point) {
    // A tap that puts the keyboard away mustn't also move the pin.
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else {
      pin.map.current?.moveTo({...shown.current, ...point}, {animated: true});
    }
  }

  return (
    <View style={styles.frame}>
      <maps.View
        ref={pin.map}
        initialRegion={pin.initialRegion}
        interactive
        appearance={useAppearance()}
        accessibilityLabel="Map with the pin at its centre"
        style={StyleSheet.absoluteFill}
        onPress={centreOn}
        onRegionChange={region => {
          shown.current = region;
          pin.followMap(region);
        }}
      />
      {pin.point && <CentrePin tone={tone} width={40} />}
      <Guidance point={pin.point} />
      <Button
        label={denied ? 'Turn on location' : 'Use my location'}
        icon="locate"
        kind="floating"
        small
        busy={locating.isPending}
        style={styles.locate}
        onPress={() => (denied ? links.openSettings() : locating.mutate())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  guidance: {
    marginHorizontal: SPACE.lg,
    marginTop: SPACE.md,
    boxShadow: SHADOW.floating,
    pointerEvents: 'none',
  },
  locate: {position: 'absolute', right: SPACE.lg, bottom: SPACE.xl},
});
