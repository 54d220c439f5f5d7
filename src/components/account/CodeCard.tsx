import Copy from 'lucide-react-native/icons/copy';

import { useCopy } from '@/hooks/parent/useCopy';
import { useTranslation } from '@/i18n';

import { AppText, Button, Card, Column } from '../kit';

interface CodeCardProps {
  label: string;
  code: string;
  /** The code as it is easiest to read, where that differs from what is copied. */
  shown?: string;
  note?: string;
}

export const groupedId = (loginId: string) => `${loginId.slice(0, 4)} ${loginId.slice(4)}`;

/** An ID or a code, large enough to read out, with a copy button. */
export function CodeCard({ label, code, shown = code, note }: CodeCardProps) {
  const { t } = useTranslation();
  const copy = useCopy();
  const isLong = shown.length > 10;
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="small" tone="soft" centered>
          {label}
        </AppText>
        <AppText
          testID="code"
          variant={isLong ? 'heading' : 'display'}
          centered
          selectable
          style={{ letterSpacing: isLong ? 0 : 3, fontVariant: ['tabular-nums'] }}
        >
          {shown}
        </AppText>
        {note && (
          <AppText variant="small" tone="soft" centered>
            {note}
          </AppText>
        )}
      </Column>
      <Button variant="secondary" icon={Copy} label={t('forms.copy')} onPress={() => copy(code)} />
    </Card>
  );
}
