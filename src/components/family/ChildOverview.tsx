import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { useTranslation } from '@/i18n';
import { radius, space, themedStyles, useLargeText } from '@/theme';

import type { Family } from '../../../contract/api/children';
import { AppText, Avatar, Card, Column, Icon, Row, Tag } from '../kit';
import { ScoreRing } from '../result/ScoreRing';
import { AccessCaption, ActivityFacts } from './ChildFacts';

interface ChildOverviewProps {
  child: Family['children'][number];
  onPress: () => void;
}

/** A child on Parent home: how it is going, and the one thing to help with. */
export function ChildOverview({ child, onPress }: ChildOverviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLarge = useLargeText();
  const { firstName, grade, classLetter, percent, weakestTopic, pendingLinks } = child;
  return (
    <Card testID="child-card" onPress={onPress}>
      <Row gap="gap">
        {!isLarge && <Avatar name={firstName} size={52} />}
        <Column fill>
          <AppText variant={firstName.length > 10 ? 'label' : 'heading'}>{firstName}</AppText>
          <AppText variant="small" tone="soft">
            {t('family.class', { grade, letter: classLetter })}
          </AppText>
          <AccessCaption status={child.access.status} />
        </Column>
        {percent === null ? (
          <Icon glyph={ChevronRight} size={20} tone="soft" />
        ) : (
          <ScoreRing percent={percent} size={64} />
        )}
      </Row>
      <Row wrap gap="md" style={{ rowGap: space.sm }}>
        <ActivityFacts child={child} />
      </Row>
      {pendingLinks > 0 && (
        <Tag mood="warm" icon={UserPlus} text={t('family.pending', { count: pendingLinks })} />
      )}
      {weakestTopic && (
        <Row style={styles.help}>
          {!isLarge && <Icon glyph={Lightbulb} size={18} />}
          <Column fill>
            <AppText variant="caption" tone="soft">
              {t('family.helpWith')} · {t(`subjects.${weakestTopic.subject}`)}
            </AppText>
            <AppText variant="small" bold>
              {weakestTopic.name}
            </AppText>
          </Column>
          {!isLarge && <Icon glyph={ChevronRight} size={20} tone="soft" />}
        </Row>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  help: {
    padding: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.page,
  },
}));
