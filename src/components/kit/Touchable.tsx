import type { Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { usePalette } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  ref?: Ref<View>;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Replaces the tinted ground that shows a press. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** Everything that can be tapped: a button unless given another role, and it shows the press. */
export function Touchable({ role = 'button', style, pressedStyle, ...rest }: TouchableProps) {
  const { tint } = usePalette();
  // In a browser only buttons answer the space bar by themselves.
  const keyboard = role !== 'button' && {
    onKeyDown(event: { key?: string; preventDefault(): void }) {
      if (event.key !== ' ' || rest.disabled) return;
      event.preventDefault();
      rest.onPress();
    },
  };
  return (
    <Pressable
      role={role}
      {...keyboard}
      {...rest}
      style={({ pressed }) => [style, pressed && (pressedStyle ?? { backgroundColor: tint })]}
    />
  );
}
