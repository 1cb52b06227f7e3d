import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {FeatureEffects} from '../providers/FeatureEffects';
import {useAppearance, useColors} from '../styles';
import {Screens} from './Screens';
import {navigationRef, openWaitingTarget} from './targets';

export function Navigation() {
  const base = useAppearance() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = {...base.colors, background: useColors().ground};
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{...base, colors}}
      documentTitle={{enabled: false}}
      onReady={openWaitingTarget}>
      <FeatureEffects />
      <Screens />
    </NavigationContainer>
  );
}
