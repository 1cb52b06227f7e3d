import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {Fragment} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useAppearance, useColors} from '../styles';
import {guardScreen} from './CrashBoundary';
import {features} from './features';
import {Stack} from './stack';
import {Tabs} from './Tabs';
import {navigationRef, openWaitingTarget} from './targets';

export function Navigation() {
  const base = useAppearance() === 'dark' ? DarkTheme : DefaultTheme;
  const theme = {
    ...base,
    colors: {...base.colors, background: useColors().ground},
  };
  const animation = useReducedMotion() ? 'fade' : 'default';
  const named = Object.entries(features);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{enabled: false}}
      onReady={openWaitingTarget}>
      {named.map(([name, {Effects}]) => Effects && <Effects key={name} />)}
      <Stack.Navigator
        screenOptions={{headerShown: false, animation}}
        screenLayout={guardScreen}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {named.map(([name, {screens}]) => (
          <Fragment key={name}>{screens}</Fragment>
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
