import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n';
import { useDates } from '@/i18n/dates';

import type { AccessState } from '../../../contract/api/access';
import { AccessTag } from '../family/ChildFacts';
import { AppText, Row, SectionCard } from '../kit';

/** The state of access and its expiry. Children follow them. */
export function AccessCard({ access, children }: { access: AccessState; children?: ReactNode }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { status, expiresAt } = access;
  return (
    <SectionCard testID="access" icon={KeyRound} title={t('access.title')}>
      <Row wrap spread>
        <AccessTag status={status} />
        {expiresAt && (
          <AppText variant="small" bold>
            {t(status === 'active' ? 'access.until' : 'access.ended', {
              date: dates.fullDate(expiresAt),
            })}
          </AppText>
        )}
      </Row>
      {status !== 'active' && (
        <AppText variant="small" tone="soft">
          {t('access.free')}
        </AppText>
      )}
      {children}
    </SectionCard>
  );
}
