import { Text, type TextProps } from 'react-native';

import { maxTextScale, textStyle, usePalette, type ColorRole, type TextVariant } from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: ColorRole;
  bold?: boolean;
  centered?: boolean;
  /** Marks the text as a heading. A screen has one of level 1. */
  level?: 1 | 2 | 3;
}

export function AppText({
  variant = 'body',
  tone = 'ink',
  bold,
  centered,
  level,
  style,
  ...rest
}: AppTextProps) {
  const color = usePalette()[tone];
  return (
    <Text
      maxFontSizeMultiplier={maxTextScale(variant)}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        textStyle(variant, bold),
        { color, flexShrink: 1 },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
