import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { palettes } from '@/theme';

/** The app's icon, as in assets/mark.svg: an O that a tick completes. */
export function BrandMark({ size = 88 }: { size?: number }) {
  const { accent, onAccent } = palettes.light;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={26} fill={accent} />
        <Path
          d="M74 48a26 26 0 1 1-15.5-23.8M37 47l10 10 26-29"
          fill="none"
          stroke={onAccent}
          strokeWidth={7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
