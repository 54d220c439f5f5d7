import ChartColumn from 'lucide-react-native/icons/chart-column';

import { AccessCard } from '@/components/dashboard/AccessCard';
import { CreatorActions } from '@/components/dashboard/CreatorActions';
import { DaysCard } from '@/components/dashboard/DaysCard';
import { LeaveAction } from '@/components/dashboard/LeaveAction';
import { SubjectsCard } from '@/components/dashboard/SubjectsCard';
import { SummaryCard } from '@/components/dashboard/SummaryCard';
import { WeakTopicsCard } from '@/components/dashboard/WeakTopicsCard';
import { LinkRequest } from '@/components/family/LinkRequest';
import { MoveUpQuestion } from '@/components/family/MoveUpQuestion';
import { AppText, Button, Card, EmptyState, Gradually, QueryPage } from '@/components/kit';
import { useDashboard } from '@/hooks/parent/useChildData';
import { useTranslation } from '@/i18n';
import { space, useLargeText } from '@/theme';

import { PERCENT_WINDOW_DAYS } from '../../../../contract/limits';
import type { ParentScreenProps } from '../routes';

export function ChildScreen({ navigation, route }: ParentScreenProps<'Child'>) {
  const { t } = useTranslation();
  const { childId } = route.params;
  const query = useDashboard(childId);
  const isLarge = useLargeText();
  const card = query.data?.child;
  return (
    <QueryPage
      testID="dashboard"
      query={query}
      title={card?.firstName ?? route.params.name}
      actions={
        card &&
        !isLarge && (
          <AppText variant="small" tone="soft" style={{ marginRight: space.gap }}>
            {t('family.class', { grade: card.grade, letter: card.classLetter })}
          </AppText>
        )
      }
    >
      {(dashboard) => {
        const { child, access, links, weakTopics } = dashboard;
        const { firstName: name, loginId = '' } = child;
        const hasRounds = dashboard.percent !== null;
        const isCreator = child.role === 'creator';
        return (
          <>
            {links.map(
              (link) => link.status === 'pending' && <LinkRequest key={link.id} link={link} />,
            )}
            {child.askToMoveUp && <MoveUpQuestion child={child} />}
            {(hasRounds || dashboard.streak.best > 0) && <SummaryCard dashboard={dashboard} />}
            {hasRounds ? (
              <SubjectsCard subjects={dashboard.subjects} />
            ) : (
              <Card>
                <EmptyState
                  icon={ChartColumn}
                  title={t('dashboard.playToday')}
                  message={t('dashboard.noRoundsMessage', { name, days: PERCENT_WINDOW_DAYS })}
                />
              </Card>
            )}
            <Gradually>
              {(hasRounds || weakTopics.length > 0) && (
                <WeakTopicsCard
                  topics={weakTopics}
                  onOpen={(topicId) => navigation.navigate('Mistakes', { childId, topicId })}
                />
              )}
              {hasRounds && (
                <DaysCard
                  days={dashboard.days}
                  onOpenRound={(attemptId) => navigation.navigate('Round', { childId, attemptId })}
                />
              )}
              <AccessCard access={access}>
                {isCreator && (
                  <Button
                    variant={access.status === 'active' ? 'secondary' : 'primary'}
                    label={t('access.manage')}
                    onPress={() => navigation.navigate('Access', { childId })}
                  />
                )}
              </AccessCard>
              {isCreator ? (
                <CreatorActions
                  child={child}
                  onLinkedParents={() => navigation.navigate('LinkedParents', { childId })}
                  onEdit={() => navigation.navigate('EditChild', { childId })}
                  onResetPassword={() =>
                    navigation.navigate('ChildPassword', { childId, name, loginId })
                  }
                />
              ) : (
                <LeaveAction child={child} />
              )}
            </Gradually>
          </>
        );
      }}
    </QueryPage>
  );
}
