import { CodeCard } from '@/components/account/CodeCard';
import { AppText, Avatar, Button, Card, ErrorNotice, Page, Row } from '@/components/kit';
import { useApiMutation } from '@/hooks/useApi';
import { useTranslation } from '@/i18n';
import { useDates } from '@/i18n/dates';

import type { ParentScreenProps } from '../routes';

const STEPS = ['stepSend', 'stepEnter', 'stepApprove'] as const;

/** A code is made on a tap, never by opening the screen: it cancels the one already sent. */
export function ShareCodeScreen({ route: { params } }: ParentScreenProps<'ShareCode'>) {
  const { t } = useTranslation();
  const dates = useDates();
  const { data: made, error, isPending, mutate } = useApiMutation('POST /children/:id/link-codes');
  const makeCode = () => mutate({ params: { id: params.childId } });
  return (
    <Page
      title={t('links.share')}
      footer={
        <>
          <ErrorNotice error={error} onRetry={makeCode} />
          <Button
            variant={made ? 'plain' : 'primary'}
            label={t(made ? 'links.makeAnother' : 'account.makeCode')}
            busy={isPending}
            onPress={makeCode}
          />
        </>
      }
    >
      {made && (
        <CodeCard
          label={t('links.code')}
          code={made.code}
          note={t('links.validUntil', { time: dates.dayAndTime(made.expiresAt) })}
        />
      )}
      <Card>
        {STEPS.map((step, place) => (
          <Row key={step} gap="gap">
            <Avatar name={String(place + 1)} size={32} />
            <AppText>{t(`links.${step}`)}</AppText>
          </Row>
        ))}
      </Card>
      <AppText variant="small" tone="soft">
        {t('links.codeRules')}
      </AppText>
    </Page>
  );
}
