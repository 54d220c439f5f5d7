import ChartBar from 'lucide-react-native/icons/chart-bar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';

import { useTranslation } from '@/i18n';

import type { AttemptResult } from '../../../contract/api/attempts';
import { Button, SectionCard } from '../kit';
import { BarRow } from './BarRow';

/** A round can touch twenty topics, which would push the questions out of sight. */
const FIRST_SHOWN = 5;

export function TopicBreakdown({ topics }: Pick<AttemptResult, 'topics'>) {
  const { t } = useTranslation();
  const [isExpanded, setExpanded] = useState(false);
  const canFold = topics.length > FIRST_SHOWN + 1;
  const mostMistakesFirst = [...topics].sort((a, b) => b.total - b.correct - (a.total - a.correct));
  return (
    <SectionCard icon={ChartBar} title={t('result.byTopic')}>
      {mostMistakesFirst.slice(0, canFold && !isExpanded ? FIRST_SHOWN : undefined).map((topic) => (
        <BarRow
          key={topic.topicId}
          name={topic.name}
          value={`${topic.correct}/${topic.total}`}
          share={topic.correct / topic.total}
        />
      ))}
      {canFold && (
        <Button
          variant="plain"
          label={
            isExpanded ? t('result.fewerTopics') : t('result.allTopics', { number: topics.length })
          }
          trailingIcon={isExpanded ? ChevronUp : ChevronDown}
          onPress={() => setExpanded(!isExpanded)}
        />
      )}
    </SectionCard>
  );
}
