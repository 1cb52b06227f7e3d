import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {View} from 'react-native';
import type {AlertRule} from '../../../../contract/pro';
import {Text} from '../../../ui';
import {Choice, ChoiceGroup} from '../../filters/ChoiceGroup';
import {useHome, useOrigin} from '../../places/useOrigin';

const MEANINGS = {
  current:
    'Where you last opened Kerbfind. You’re never tracked in the background.',
  home: 'Your home location, wherever you are. Only you see it.',
};

interface Props {
  value: AlertRule['centre'];
  onChange(changes: Pick<AlertRule, 'centre' | 'lat' | 'lng'>): void;
}

export function CentreChoice({value, onChange}: Props) {
  const {navigate} = useNavigation();
  const {refresh} = useOrigin();
  const home = useHome();
  const awaitingHome = useRef(false);

  async function chooseCurrent() {
    const here = await refresh();
    if (here) {
      onChange({centre: 'current', ...here});
    }
  }

  function chooseHome() {
    awaitingHome.current = !home;
    if (home) {
      onChange({centre: 'home', ...home});
    } else {
      navigate('HomeLocation');
    }
  }

  // Whoever left to set a home has already chosen it.
  const finishChoice = useEffectEvent(chooseHome);
  useEffect(() => {
    if (home && awaitingHome.current) {
      finishChoice();
    }
  }, [home]);

  return (
    <View>
      <ChoiceGroup title="Around" single>
        <Choice
          label="Current location"
          icon="navigate-outline"
          selected={value === 'current'}
          onPress={chooseCurrent}
        />
        <Choice
          label="Home location"
          icon="home-outline"
          selected={value === 'home'}
          onPress={chooseHome}
        />
      </ChoiceGroup>
      <Text variant="detail" color="muted">
        {MEANINGS[value]}
      </Text>
    </View>
  );
}
