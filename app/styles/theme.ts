import {mapValues} from 'es-toolkit';
import {StyleSheet, useColorScheme} from 'react-native';
import {PALETTES, type Colors} from './colors';

export function useAppearance(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return PALETTES[useAppearance()];
}

/** Builds a style sheet for each appearance, and gives the hook that picks one. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (colors: Colors) => Styles,
): () => Styles {
  const sheets = mapValues(PALETTES, colors =>
    StyleSheet.create(describe(colors)),
  );
  return function useStyles() {
    return sheets[useAppearance()];
  };
}
