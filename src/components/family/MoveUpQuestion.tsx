import GraduationCap from 'lucide-react-native/icons/graduation-cap';

import { useApiMutation } from '@/hooks/useApi';
import { useTranslation } from '@/i18n';

import type { ChildCard } from '../../../contract/api/children';
import { AppText, Button, ErrorNotice, Row, SectionCard } from '../kit';

/** Asked from 15 September. A child never moves up a grade without the answer. */
export function MoveUpQuestion({ child: { id, firstName, grade } }: { child: ChildCard }) {
  const { t } = useTranslation();
  const answer = useApiMutation('POST /children/:id/school-year');
  const choice = (moveUp: boolean) => ({
    style: { flexGrow: 1, flexShrink: 1 },
    busy: answer.isPending && answer.variables.body.moveUp === moveUp,
    onPress: () => answer.mutate({ params: { id }, body: { moveUp } }),
  });
  return (
    <SectionCard icon={GraduationCap} title={t('family.moveUpTitle')}>
      <AppText>{t('family.moveUpQuestion', { name: firstName })}</AppText>
      <ErrorNotice error={answer.error} />
      <Row wrap>
        <Button {...choice(true)} label={t('family.moveUp', { grade: grade + 1 })} />
        <Button {...choice(false)} variant="secondary" label={t('family.stay', { grade })} />
      </Row>
    </SectionCard>
  );
}
