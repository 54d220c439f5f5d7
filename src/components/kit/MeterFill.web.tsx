import { View } from 'react-native';

import type { MeterFillProps } from './MeterFill';

/** A CSS transition: in a browser, Animated would render again at every frame. */
export function MeterFill({ percent, style }: MeterFillProps) {
  const width = { width: `${percent}%`, transition: 'width 200ms ease-out' } as const;
  return <View style={[style, width]} />;
}
