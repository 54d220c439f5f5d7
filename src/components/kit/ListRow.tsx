import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space, usePalette, useTextScale, type ColorRole } from '@/theme';

import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface ListRowProps extends Pick<ViewProps, 'style' | 'testID'> {
  title: string;
  detail?: string;
  icon?: Glyph;
  /** In place of the icon: an avatar, say. */
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
  tone?: ColorRole;
  busy?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const { title, detail, icon, leading, trailing, tone, busy, onPress, style, testID } = props;
  const { accent } = usePalette();
  // Near double size, a long word needs the whole row.
  const hasRoom = useTextScale() <= 1.6;
  const content = (
    <>
      {hasRoom && (leading ?? (icon && <Icon glyph={icon} tone={tone} />))}
      <Column fill>
        <AppText variant="label" tone={tone}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="small" tone="soft">
            {detail}
          </AppText>
        ) : null}
      </Column>
      {busy ? (
        <ActivityIndicator aria-hidden color={accent} />
      ) : (
        (trailing ?? (onPress && hasRoom && <Icon glyph={ChevronRight} size={20} tone="soft" />))
      )}
    </>
  );
  const shared = { testID, style: [styles.row, style], children: content };
  return onPress ? (
    <Touchable {...shared} aria-busy={busy} onPress={onPress} />
  ) : (
    <View {...shared} />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
});
