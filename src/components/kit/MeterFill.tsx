import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { settleSpring } from '@/theme';

export interface MeterFillProps {
  percent: number;
  style: ViewStyle;
}

export function MeterFill({ percent, style }: MeterFillProps) {
  const shown = useDerivedValue(() => withSpring(percent, settleSpring));
  const width = useAnimatedStyle(() => ({ width: `${shown.get()}%` }));
  return <Animated.View style={[style, width]} />;
}
