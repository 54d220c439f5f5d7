import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';

import { AppText, Chips, LockedState, QueryPage } from '@/components/kit';
import { RetakeList } from '@/components/practice/RetakeList';
import { StartFailure } from '@/components/practice/StartFailure';
import { TopicPicker } from '@/components/practice/TopicPicker';
import { useStartAttempt } from '@/hooks/attempt/useStartAttempt';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/i18n';

import { FREE_SUBJECT } from '../../../contract/curriculum';
import { destinationsFrom, type PupilScreenProps } from './routes';

export function PracticeScreen({ navigation }: PupilScreenProps<'Practice'>) {
  const { t } = useTranslation();
  const query = useToday();
  const starter = useStartAttempt(destinationsFrom(navigation));
  const [subject, setSubject] = useState(FREE_SUBJECT);
  return (
    <QueryPage title={t('practice.title')} query={query}>
      {({ subjects, term }) => (
        <>
          <AppText variant="small" tone="soft">
            {t('practice.intro')}
          </AppText>
          <RetakeList starter={starter} />
          <AppText variant="label" level={2}>
            {t('practice.subject')}
          </AppText>
          <Chips
            label={t('practice.subject')}
            choices={subjects.map((tile) => ({
              value: tile.subject,
              label: t(`subjects.${tile.subject}`),
              icon: tile.isLocked ? Lock : undefined,
            }))}
            value={subject}
            onChange={setSubject}
          />
          {subjects.some((tile) => tile.subject === subject && tile.isLocked) ? (
            <LockedState message={t('practice.locked')} />
          ) : (
            <TopicPicker subject={subject} currentTerm={term} starter={starter} />
          )}
          <StartFailure starter={starter} />
        </>
      )}
    </QueryPage>
  );
}
