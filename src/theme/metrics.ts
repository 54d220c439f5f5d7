export const space = { xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const radius = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

export const TOUCH_TARGET = 48;
export const COLUMN_WIDTH = 560;

/** Centres a screen's one column on a wide display. */
export const column = { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' } as const;

export const typeScale = {
  hero: { size: 48, line: 56, bold: true },
  display: { size: 32, line: 40, bold: true },
  title: { size: 24, line: 32, bold: true },
  heading: { size: 20, line: 28, bold: true },
  label: { size: 16, line: 22, bold: true },
  body: { size: 16, line: 24, bold: false },
  small: { size: 14, line: 20, bold: false },
  caption: { size: 12, line: 16, bold: false },
} as const;
export type TextVariant = keyof typeof typeScale;

export const settleSpring = { damping: 20, stiffness: 170, mass: 0.8, overshootClamping: true };
