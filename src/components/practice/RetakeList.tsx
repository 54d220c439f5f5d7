import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';

import type { AttemptStarter } from '@/hooks/attempt/useStartAttempt';
import { useApiQuery } from '@/hooks/useApi';
import { useTranslation } from '@/i18n';

import { SUBJECT_ICONS } from '../app/subjectIcons';
import { Card, Column, ListRow, Sheet } from '../kit';

/** Offers yesterday's rounds, if there were any. */
export function RetakeList({ starter }: { starter: AttemptStarter }) {
  const { t } = useTranslation();
  const rounds = useApiQuery('GET /retakes').data;
  const [isOpen, setOpen] = useState(false);
  if (!rounds?.length) return null;

  function retake(retakeOf: string) {
    setOpen(false);
    starter.begin({ retakeOf });
  }

  return (
    <Card flush testID="retakes">
      <ListRow
        icon={RotateCcw}
        title={t('practice.retake')}
        busy={starter.pending && 'retakeOf' in starter.pending}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t('practice.retake')} onClose={() => setOpen(false)}>
        <Column>
          {rounds.map(({ attemptId, subject, correct, total, isLocked }) => (
            <ListRow
              key={attemptId}
              icon={SUBJECT_ICONS[subject]}
              title={t(`subjects.${subject}`)}
              detail={isLocked ? t('common.askForAccess') : t('common.rightOf', { correct, total })}
              onPress={isLocked ? undefined : () => retake(attemptId)}
            />
          ))}
        </Column>
      </Sheet>
    </Card>
  );
}
