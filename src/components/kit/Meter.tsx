import { View } from 'react-native';

import { radius, usePalette, type ColorRole } from '@/theme';

import { MeterFill } from './MeterFill';

interface MeterProps {
  /** From 0 to 1. */
  share: number;
  tone?: ColorRole;
  height?: number;
}

/** A slim bar. Screen readers skip it, so write its value beside it. */
export function Meter({ share, tone = 'accent', height = 8 }: MeterProps) {
  const colors = usePalette();
  const bar = { height, borderRadius: radius.full };
  return (
    <View aria-hidden style={[bar, { backgroundColor: colors.tint, overflow: 'hidden' }]}>
      <MeterFill percent={share * 100} style={{ ...bar, backgroundColor: colors[tone] }} />
    </View>
  );
}
