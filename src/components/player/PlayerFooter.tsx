import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { useDraft } from '@/hooks/attempt/useDraft';
import { useTranslation } from '@/i18n';
import { chosenAt } from '@/services/attempts/draft';
import { radius, themedStyles } from '@/theme';

import type { OpenAttempt } from '../../../contract/api/attempts';
import { Button, IconButton, Row } from '../kit';

interface PlayerFooterProps {
  attempt: OpenAttempt;
  onStep: (by: 1 | -1) => void;
  onFinish: () => void;
}

export function PlayerFooter(props: PlayerFooterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFirst = useDraft(props.attempt.id, ({ position }) => position === 0);
  return (
    <Row gap="gap">
      <IconButton
        icon={ChevronLeft}
        label={t('player.previous')}
        disabled={isFirst}
        onPress={() => props.onStep(-1)}
        style={styles.previous}
      />
      <AdvanceButton {...props} />
    </Row>
  );
}

function AdvanceButton({ attempt, onStep, onFinish }: PlayerFooterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLast = useDraft(attempt.id, ({ position }) => position === attempt.questions.length - 1);
  const isBlank = useDraft(
    attempt.id,
    (draft) => chosenAt(attempt, draft, draft.position) === null,
  );
  return (
    <Button
      testID="advance"
      variant={isBlank ? 'secondary' : 'primary'}
      label={t(isLast ? 'player.finish' : 'player.next')}
      trailingIcon={isLast ? undefined : ChevronRight}
      onPress={isLast ? onFinish : () => onStep(1)}
      style={styles.next}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  previous: {
    width: 64,
    height: 'auto',
    alignSelf: 'stretch',
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  next: { flex: 1 },
}));
