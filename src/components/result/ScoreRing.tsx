import { Text, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { typeface, usePalette } from '@/theme';

import { disc } from '../kit';

export const percentText = (percent: number | null) => (percent === null ? '—' : `${percent}%`);

/** A percentage inside a ring filled that far; a dash where there is none yet. */
export function ScoreRing({ percent, size = 112 }: { percent: number | null; size?: number }) {
  const colors = usePalette();
  const strokeWidth = size / 10;
  const ring = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const length = 2 * Math.PI * ring.r;
  return (
    <View style={disc(size)}>
      <View aria-hidden style={{ position: 'absolute', transform: [{ rotate: '-90deg' }] }}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.tint} />
          {percent ? (
            <Circle
              {...ring}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[(length * percent) / 100, length]}
            />
          ) : null}
        </Svg>
      </View>
      <Text
        testID="percent"
        allowFontScaling={false}
        style={{ color: colors.ink, fontFamily: typeface(true), fontSize: size * 0.23 }}
      >
        {percentText(percent)}
      </Text>
    </View>
  );
}
