import { useEffect, useState } from 'react';
import { Animated, type ViewStyle } from 'react-native';

import { settleSpring } from '@/theme';

export interface MeterFillProps {
  percent: number;
  style: ViewStyle;
}

const AS_WIDTH = { inputRange: [0, 100], outputRange: ['0%', '100%'] };

export function MeterFill({ percent, style }: MeterFillProps) {
  const [shown] = useState(() => new Animated.Value(percent));
  const [width] = useState(() => shown.interpolate(AS_WIDTH));
  useEffect(() => {
    // The native driver cannot move a width.
    Animated.spring(shown, { ...settleSpring, toValue: percent, useNativeDriver: false }).start();
  }, [shown, percent]);
  return <Animated.View style={[style, { width }]} />;
}
