import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/i18n';
import { radius, space, useLargeText } from '@/theme';

import type { WeakTopic } from '../../../contract/api/children';
import { SUBJECT_ICONS } from '../app/subjectIcons';
import { AppText, Column, Icon, IconDisc, Row, SectionCard, Touchable } from '../kit';

interface WeakTopicsCardProps {
  topics: WeakTopic[];
  onOpen: (topicId: string) => void;
}

export function WeakTopicsCard({ topics, onOpen }: WeakTopicsCardProps) {
  const { t } = useTranslation();
  const isLarge = useLargeText();
  return (
    <SectionCard testID="weak-topics" icon={Lightbulb} title={t('dashboard.weakTopics')}>
      <AppText variant="caption" tone="soft">
        {t(topics.length > 0 ? 'dashboard.weakOrder' : 'dashboard.noWeakTopics')}
      </AppText>
      <Column style={styles.list}>
        {topics.map(({ topicId, name, subject, correct, answered }) => (
          <Touchable key={topicId} onPress={() => onOpen(topicId)} style={styles.topic}>
            {!isLarge && <IconDisc glyph={SUBJECT_ICONS[subject]} size={36} mood="warm" />}
            <Column fill>
              <AppText variant="small" bold>
                {name}
              </AppText>
              <Row wrap style={{ rowGap: 0 }}>
                <AppText variant="caption">
                  {t('common.rightOf', { correct, total: answered })}
                </AppText>
                <AppText variant="caption" tone="soft">
                  {t(`subjects.${subject}`)}
                </AppText>
              </Row>
            </Column>
            {!isLarge && <Icon glyph={ChevronRight} size={20} tone="soft" />}
          </Touchable>
        ))}
      </Column>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  list: { margin: -space.sm },
  topic: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    padding: space.sm,
    borderRadius: radius.md,
  },
});
