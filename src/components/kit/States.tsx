import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useErrorText } from '@/hooks/useErrorText';
import { useTranslation } from '@/i18n';
import { isAccessRefusal, isUnreachable } from '@/services/api/ApiError';
import { space, usePalette, type Mood } from '@/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconDisc, type Glyph } from './Icon';
import { Notice } from './Notice';
import { Column } from './Stack';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  mood?: Mood;
  /** What to do next: a button or two. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, mood, children }: EmptyStateProps) {
  return (
    <Column gap="md" style={styles.state}>
      <Column gap="sm" centered>
        <IconDisc glyph={icon} size={72} mood={mood} />
        <AppText variant="heading" level={2} centered style={styles.title}>
          {title}
        </AppText>
        {message ? (
          <AppText tone="soft" centered>
            {message}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  const { accent } = usePalette();
  return (
    <Column style={styles.state}>
      <ActivityIndicator size="large" color={accent} aria-label={t('common.loading')} />
    </Column>
  );
}

export function LockedState({ message }: { message?: string }) {
  const { t } = useTranslation();
  return <EmptyState icon={Lock} title={t('common.askForAccess')} message={message} />;
}

interface FailureProps {
  error: unknown;
  onRetry: () => void;
}

/** Fills a screen that has nothing else to show. */
export function ErrorState({ error, onRetry }: FailureProps) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (isAccessRefusal(error)) return <LockedState />;
  const isOffline = isUnreachable(error);
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      mood={isOffline ? 'warm' : 'wrong'}
      title={t(isOffline ? 'common.offline' : 'common.couldNotLoad')}
      message={errorText(error)}
    >
      <Button icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

/** A failed action, shown in place. Retry is offered where trying again can help. */
export function ErrorNotice({ error, onRetry }: Partial<FailureProps>) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (!error) return null;
  return (
    <Notice mood="wrong" text={errorText(error)}>
      {onRetry && isUnreachable(error) && (
        <Button variant="plain" icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', padding: space.md },
  title: { marginTop: space.sm },
});
