import Check from 'lucide-react-native/icons/check';
import LockOpen from 'lucide-react-native/icons/lock-open';

import { AccessCard } from '@/components/dashboard/AccessCard';
import { Fact } from '@/components/family/Fact';
import { AppText, Avatar, Button, Notice, QueryPage, Row, SectionCard } from '@/components/kit';
import { useBilling } from '@/hooks/parent/useBilling';
import { useDashboard } from '@/hooks/parent/useChildData';
import { useTranslation } from '@/i18n';

import type { ParentScreenProps } from '../routes';

export function AccessScreen({ route: { params } }: ParentScreenProps<'Access'>) {
  const { t } = useTranslation();
  const query = useDashboard(params.childId);
  const { offer, isUnconfirmed, running, run } = useBilling(params.childId);
  const step = (name: 'purchase' | 'restore') => ({
    label: t(`access.${name}`, { days: offer.days }),
    busy: running === name,
    onPress: () => running ?? run(name),
  });
  return (
    <QueryPage
      title={t('access.manage')}
      query={query}
      footer={
        <>
          <Button {...step('purchase')} />
          <Button {...step('restore')} variant="plain" />
        </>
      }
    >
      {({ child, access }) => (
        <>
          <Row gap="gap">
            <Avatar name={child.firstName} size={40} />
            <AppText variant="label">{child.firstName}</AppText>
          </Row>
          {isUnconfirmed && <Notice mood="warm" text={t('access.unconfirmed')} />}
          {offer.isTest && <Notice text={t('access.testNotice')} />}
          <AccessCard access={access}>
            {access.plan && (
              <AppText variant="small" tone="soft">
                {t(`access.${access.plan}`)}
              </AppText>
            )}
          </AccessCard>
          <SectionCard icon={LockOpen} title={t('access.includes')}>
            {(['allSubjects', 'packs', 'boards'] as const).map((benefit) => (
              <Fact key={benefit} icon={Check} tone="right" text={t(`access.${benefit}`)} />
            ))}
          </SectionCard>
        </>
      )}
    </QueryPage>
  );
}
