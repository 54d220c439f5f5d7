import UserPlus from 'lucide-react-native/icons/user-plus';

import { useApiMutation } from '@/hooks/useApi';
import { useTranslation } from '@/i18n';
import { useDates } from '@/i18n/dates';

import type { LinkedParent } from '../../../contract/api/links';
import { AppText, Button, Column, ErrorNotice, Row, SectionCard } from '../kit';

/** Shows the creator who asks to be linked, and takes the decision. */
export function LinkRequest({ link: { id, name, email, createdAt } }: { link: LinkedParent }) {
  const { t } = useTranslation();
  const time = useDates().dayAndTime(createdAt);
  const decision = useApiMutation('PATCH /links/:id');
  const choice = (action: 'approve' | 'decline') => ({
    label: t(`links.${action}`),
    spokenLabel: `${t(`links.${action}`)}: ${name}`,
    style: { flexGrow: 1 },
    busy: decision.isPending && decision.variables.body.action === action,
    onPress: () => decision.mutate({ params: { id }, body: { action } }),
  });
  return (
    <SectionCard testID="link-request" icon={UserPlus} title={t('links.asks')}>
      <Column>
        <AppText variant="heading">{name}</AppText>
        <AppText>{email}</AppText>
        <AppText variant="small" tone="soft">
          {t('links.askedAt', { time })}
        </AppText>
      </Column>
      <ErrorNotice error={decision.error} />
      <Row wrap>
        <Button {...choice('decline')} variant="secondary" />
        <Button {...choice('approve')} />
      </Row>
    </SectionCard>
  );
}
