import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/i18n';
import { isUnreachable } from '@/services/api/ApiError';

import type { PracticeFeedback } from '../../../contract/api/attempts';
import { AppText, Card, ErrorNotice, Icon, Notice, Row } from '../kit';
import { Explanation } from '../result/Explanation';
import { verdictOf, VERDICTS } from '../result/verdicts';

interface PracticeVerdictProps {
  /** Missing until the server has seen the answer. */
  feedback: PracticeFeedback | undefined;
  sendFailure: unknown;
}

export function PracticeVerdict({ feedback, sendFailure }: PracticeVerdictProps) {
  const { t } = useTranslation();
  const verdict = feedback && verdictOf(feedback);
  useAnnouncement(verdict && t(`result.${verdict}`));

  if (feedback && verdict) {
    const { icon, mood } = VERDICTS[verdict];
    return (
      <Card>
        <Row role="status">
          <Icon glyph={icon} tone={mood} size={26} />
          <AppText variant="heading" tone={mood} testID="verdict">
            {t(`result.${verdict}`)}
          </AppText>
        </Row>
        <Explanation text={feedback.explanation} />
      </Card>
    );
  }
  if (isUnreachable(sendFailure)) {
    return <Notice mood="warm" icon={WifiOff} text={t('player.checkLater')} />;
  }
  if (sendFailure) return <ErrorNotice error={sendFailure} />;
  return (
    <AppText tone="soft" centered>
      {t('player.checking')}
    </AppText>
  );
}
