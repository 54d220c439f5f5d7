import { Appearance, StyleSheet, useWindowDimensions } from 'react-native';
import { create } from 'zustand';

import { browserTextScale } from './browserTextScale';
import { typeScale, type TextVariant } from './metrics';
import { palettes, type Palette } from './palette';
import { typeface } from './typeface';

export * from './metrics';
export * from './palette';
export * from './typeface';

// Not useColorScheme, which reads the browser's setting at every render: a read just after a change
// keeps Chromium from announcing it, and half of the screen stays in the old colours.
const useIsDark = create(() => Appearance.getColorScheme() === 'dark');
Appearance.addChangeListener(({ colorScheme }) => useIsDark.setState(colorScheme === 'dark'));

export const useScheme = () => (useIsDark() ? 'dark' : 'light');

export const usePalette = (): Palette => palettes[useScheme()];

/** Makes a hook that returns the style sheet for the device's light or dark setting. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (colors: Palette) => Styles,
) {
  const sheets = {
    light: StyleSheet.create(make(palettes.light)),
    dark: StyleSheet.create(make(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

/** How much larger than standard the user has set text. */
export const useTextScale = () => useWindowDimensions().fontScale * browserTextScale;

/** Whether text is so large that things set side by side should be stacked. */
export const useLargeText = () => useTextScale() > 1.3;

/** Headings are large already, so they grow less: at double size one word would fill the screen. */
export const maxTextScale = (variant: TextVariant) =>
  Math.max(1.2, Math.min(2, 36 / typeScale[variant].size));

export function textStyle(variant: TextVariant, bold: boolean = typeScale[variant].bold) {
  const { size, line } = typeScale[variant];
  const scale = Math.min(browserTextScale, maxTextScale(variant));
  return { fontFamily: typeface(bold), fontSize: size * scale, lineHeight: line * scale };
}
