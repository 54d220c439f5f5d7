import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';

import { useApiMutation } from '@/hooks/useApi';
import { useTranslation } from '@/i18n';
import { useDates } from '@/i18n/dates';

import type { Family } from '../../../contract/api/children';
import { AppText, Button, ErrorNotice, SectionCard } from '../kit';

/** The viewer's request to be linked. It says nothing of the child until it is approved. */
export function OwnRequest({ request }: { request: Family['requests'][number] }) {
  const { t } = useTranslation();
  const time = useDates().dayAndTime(request.createdAt);
  const leave = useApiMutation('PATCH /links/:id');
  const isWaiting = request.status === 'pending';
  return (
    <SectionCard
      icon={isWaiting ? Hourglass : CircleX}
      title={t(isWaiting ? 'links.waiting' : 'links.declined')}
    >
      <AppText variant="small" tone="soft">
        {t('links.askedAt', { time })}. {isWaiting && t('links.waitingMessage')}
      </AppText>
      <ErrorNotice error={leave.error} />
      <Button
        variant="secondary"
        label={t(isWaiting ? 'links.withdraw' : 'links.dismiss')}
        busy={leave.isPending}
        onPress={() => leave.mutate({ params: { id: request.id }, body: { action: 'leave' } })}
      />
    </SectionCard>
  );
}
