import ChartColumn from 'lucide-react-native/icons/chart-column';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/i18n';
import { radius, space, TOUCH_TARGET, useLargeText } from '@/theme';

import { AppText, Avatar, Column, Icon, Row, Touchable, type Glyph } from '../kit';
import { StreakLine } from './StreakLine';

interface GreetingProps {
  name: string;
  /** Missing until the day has loaded. */
  streak: number | undefined;
  onProgress: () => void;
  onSettings: () => void;
}

export function Greeting({ name, streak, onProgress, onSettings }: GreetingProps) {
  const { t } = useTranslation();
  return (
    <Column gap="xs" style={styles.greeting}>
      <Row spread>
        <Shortcut glyph={ChartColumn} label={t('progress.title')} onPress={onProgress} />
        <Avatar name={name} size={64} />
        <Shortcut glyph={Settings} label={t('common.settings')} onPress={onSettings} />
      </Row>
      <AppText variant={name.length > 10 ? 'title' : 'display'} level={1} centered>
        {t('entry.hello', { name })}
      </AppText>
      <Column centered>{streak !== undefined && <StreakLine days={streak} />}</Column>
    </Column>
  );
}

function Shortcut({ glyph, label, onPress }: { glyph: Glyph; label: string; onPress: () => void }) {
  const isLarge = useLargeText();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.shortcut}>
      <Icon glyph={glyph} size={isLarge ? 32 : 24} tone="soft" />
      {!isLarge && (
        <AppText variant="caption" tone="soft" centered>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  greeting: { paddingTop: space.gap, paddingBottom: space.xs },
  shortcut: {
    flex: 1,
    maxWidth: 120,
    minHeight: TOUCH_TARGET + space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.md,
  },
});
