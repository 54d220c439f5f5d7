import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { useLargeText } from '@/theme';

import type { Family } from '../../../contract/api/children';
import { AppText, Avatar, Card, Column, Divider, Icon, Row, Tag } from '../kit';
import { ScoreRing } from '../result/ScoreRing';
import { AccessTag, ActivityFacts } from './ChildFacts';

interface ChildOverviewProps {
  child: Family['children'][number];
  onPress: () => void;
}

/** A child on Parent home: how it is going, and the one thing to help with. */
export function ChildOverview({ child, onPress }: ChildOverviewProps) {
  const { t } = useTranslation();
  const isLarge = useLargeText();
  const { firstName, grade, classLetter, percent, weakestTopic, pendingLinks } = child;
  return (
    <Card testID="child-card" onPress={onPress}>
      <Row gap="gap">
        {!isLarge && <Avatar name={firstName} size={52} />}
        <Column fill>
          <AppText variant="heading">{firstName}</AppText>
          <AppText variant="small" tone="soft">
            {t('family.class', { grade, letter: classLetter })}
          </AppText>
        </Column>
        {percent !== null && <ScoreRing percent={percent} size={60} />}
        <Icon glyph={ChevronRight} size={20} tone="soft" />
      </Row>
      <Row wrap style={{ columnGap: 16 }}>
        <ActivityFacts child={child} />
      </Row>
      <Row wrap>
        <AccessTag status={child.access.status} />
        {pendingLinks > 0 && (
          <Tag mood="warm" icon={UserPlus} text={t('family.pending', { count: pendingLinks })} />
        )}
      </Row>
      {weakestTopic && (
        <>
          <Divider />
          <Row>
            <Icon glyph={Lightbulb} size={18} />
            <Column fill>
              <AppText variant="caption" tone="soft">
                {t('family.helpWith')} · {t(`subjects.${weakestTopic.subject}`)}
              </AppText>
              <AppText variant="small" bold>
                {weakestTopic.name}
              </AppText>
            </Column>
          </Row>
        </>
      )}
    </Card>
  );
}
