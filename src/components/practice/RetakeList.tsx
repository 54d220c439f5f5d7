import { useTranslation } from 'react-i18next';

import type { AttemptStarter } from '@/hooks/attempt/useStartAttempt';
import { useApiQuery } from '@/hooks/useApi';

import { SUBJECT_ICONS } from '../app/subjectIcons';
import { AppText, Card, ListRow } from '../kit';

export function RetakeList({ starter }: { starter: AttemptStarter }) {
  const { t } = useTranslation();
  const rounds = useApiQuery('GET /retakes').data;
  const { pending } = starter;
  if (!rounds?.length) return null;
  return (
    <>
      <AppText variant="label" level={2}>
        {t('practice.retake')}
      </AppText>
      <Card flush testID="retakes">
        {rounds.map(({ attemptId, subject, correct, total, isLocked }) => (
          <ListRow
            key={attemptId}
            icon={SUBJECT_ICONS[subject]}
            title={t(`subjects.${subject}`)}
            detail={isLocked ? t('common.askForAccess') : t('common.rightOf', { correct, total })}
            busy={pending && 'retakeOf' in pending && pending.retakeOf === attemptId}
            onPress={isLocked ? undefined : () => starter.begin({ retakeOf: attemptId })}
          />
        ))}
      </Card>
    </>
  );
}
