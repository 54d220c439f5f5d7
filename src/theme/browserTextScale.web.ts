/** React Native sizes text in pixels, which would ignore the font size chosen in the browser. */
export const browserTextScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
