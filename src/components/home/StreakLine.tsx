import Flame from 'lucide-react-native/icons/flame';

import { useTranslation } from '@/i18n';

import { AppText, Icon, Row } from '../kit';

export function StreakLine({ days }: { days: number }) {
  const { t } = useTranslation();
  const tone = days > 0 ? 'warm' : 'soft';
  return (
    <Row gap="xs" style={{ maxWidth: '100%' }}>
      <Icon glyph={Flame} size={20} tone={tone} />
      <AppText variant="label" tone={tone} testID="streak">
        {days > 0 ? t('home.streak', { count: days }) : t('home.noStreak')}
      </AppText>
    </Row>
  );
}
