import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { moods, radius, space, usePalette, type Mood } from '@/theme';

import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { Row } from './Stack';

interface NoteProps {
  text: string;
  mood?: Mood;
  icon?: Glyph;
  testID?: string;
}

/** A message in the page's flow, which screen readers announce. Children follow the text. */
export function Notice({
  text,
  mood = 'info',
  icon = mood === 'wrong' ? CircleAlert : Info,
  children,
  testID,
}: NoteProps & { children?: ReactNode }) {
  const { ink, ground } = moods[mood];
  const backgroundColor = usePalette()[ground];
  useAnnouncement(text);
  return (
    <View testID={testID} style={[styles.notice, { backgroundColor }]}>
      <Row role={mood === 'wrong' ? 'alert' : 'status'}>
        <Icon glyph={icon} size={20} tone={ink} />
        <AppText variant="small" tone={ink} style={styles.text}>
          {text}
        </AppText>
      </Row>
      {children}
    </View>
  );
}

/** A state in a word or two. */
export function Tag({ text, mood = 'info', icon, testID }: NoteProps) {
  const { ink, ground } = moods[mood];
  const backgroundColor = usePalette()[ground];
  return (
    <Row gap="xs" testID={testID} style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon glyph={icon} size={16} tone={ink} strokeWidth={2.5} />}
      <AppText variant="small" bold tone={ink}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.md, padding: space.gap, gap: space.sm },
  text: { flex: 1 },
  tag: {
    maxWidth: '100%',
    borderRadius: radius.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});
