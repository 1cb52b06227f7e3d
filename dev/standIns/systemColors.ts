import {useColorScheme} from 'react-native';

const light = {
  scrim: '#00000066',
  sheet: '#F2F2F7',
  row: '#FFFFFF',
  pressed: '#E5E5EA',
  text: '#111114',
  muted: '#636368',
  link: '#0062CC',
};

const dark: typeof light = {
  scrim: '#00000099',
  sheet: '#1C1C1E',
  row: '#2C2C2E',
  pressed: '#3A3A3C',
  text: '#FFFFFF',
  muted: '#AEAEB2',
  link: '#6CB2FF',
};

/** The phone's own colours, so that a stand-in is never mistaken for the app. */
export function useSystemColors() {
  return useColorScheme() === 'dark' ? dark : light;
}
