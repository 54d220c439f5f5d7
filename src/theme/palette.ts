const light = {
  page: '#F0F7FF',
  card: '#FFFFFF',
  tint: '#DBEAFE',
  line: '#DCE6F5',
  outline: '#7C8CA5',
  ink: '#1E293B',
  soft: '#475569',
  accent: '#2563EB',
  onAccent: '#FFFFFF',
  link: '#1D4ED8',
  right: '#15803D',
  rightTint: '#ECFDF3',
  wrong: '#B91C1C',
  wrongTint: '#FEF1F1',
  warm: '#9A4A06',
  warmTint: '#FEF3C7',
  scrim: 'rgba(15, 23, 42, 0.55)',
};

export type Palette = typeof light;
export type ColorRole = keyof Palette;

const dark: Palette = {
  page: '#1A1A2E',
  card: '#1B2A4E',
  tint: '#0F3F73',
  line: '#2E4170',
  outline: '#8294B8',
  ink: '#FFFFFF',
  soft: '#CBD5E1',
  accent: '#A5B4FC',
  onAccent: '#1A1A2E',
  link: '#C7D2FE',
  right: '#A3E635',
  rightTint: '#1F3A2B',
  wrong: '#FCA5A5',
  wrongTint: '#4A2336',
  warm: '#FCD34D',
  warmTint: '#443618',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const palettes = { light, dark };

/** A meaning, as a text colour and the ground that it is readable on. */
export const moods = {
  info: { ink: 'link', ground: 'tint' },
  quiet: { ink: 'soft', ground: 'page' },
  right: { ink: 'right', ground: 'rightTint' },
  wrong: { ink: 'wrong', ground: 'wrongTint' },
  warm: { ink: 'warm', ground: 'warmTint' },
} as const satisfies Record<string, { ink: ColorRole; ground: ColorRole }>;
export type Mood = keyof typeof moods;
