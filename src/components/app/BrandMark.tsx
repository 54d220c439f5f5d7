import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { palettes } from '@/theme';

/** The app's icon, as in assets/mark.svg: an O under a root sign. */
export function BrandMark({ size = 88 }: { size?: number }) {
  const { accent, onAccent } = palettes.light;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={26} fill={accent} />
        <Path
          d="M18 53l8-4 11 22 13-44h28M66 45a11 11 0 1 0 .01 0"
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
