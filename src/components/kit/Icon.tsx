import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';

import { moods, radius, usePalette, type ColorRole, type Mood } from '@/theme';

/** Import each by path: `import Flame from 'lucide-react-native/icons/flame'`. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  tone?: ColorRole;
  strokeWidth?: number;
}

/** Decoration only: the words beside it carry the meaning. */
export const Icon = memo(function Icon(props: IconProps) {
  const { glyph: Drawing, size = 22, tone = 'accent', strokeWidth = 2 } = props;
  const color = usePalette()[tone];
  return (
    <View aria-hidden>
      <Drawing size={size} color={color} strokeWidth={strokeWidth} />
    </View>
  );
});

interface IconDiscProps {
  glyph: Glyph;
  size?: number;
  mood?: Mood;
}

export function IconDisc({ glyph, size = 44, mood = 'info' }: IconDiscProps) {
  const { ink, ground } = moods[mood];
  const backgroundColor = usePalette()[ground];
  return (
    <View style={[disc(size), { backgroundColor }]}>
      <Icon glyph={glyph} size={Math.round(size / 2)} tone={ink} />
    </View>
  );
}

export const disc = (size: number) =>
  ({
    width: size,
    height: size,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  }) as const;
