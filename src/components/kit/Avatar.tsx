import { Text, View } from 'react-native';

import { typeface, usePalette } from '@/theme';

import { disc } from './Icon';

/** The first letter of a name, as typed: changing its case would turn an Azerbaijani i into I. */
export function Avatar({ name, size = 48 }: { name: string; size?: number }) {
  const colors = usePalette();
  return (
    <View aria-hidden style={[disc(size), { backgroundColor: colors.tint }]}>
      <Text
        allowFontScaling={false}
        style={{ color: colors.link, fontFamily: typeface(true), fontSize: size * 0.44 }}
      >
        {Array.from(name)[0]}
      </Text>
    </View>
  );
}
