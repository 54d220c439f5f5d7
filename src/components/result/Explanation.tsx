import Lightbulb from 'lucide-react-native/icons/lightbulb';

import { useTranslation } from '@/i18n';
import { space } from '@/theme';

import { AppText, Column, Icon, Row } from '../kit';
import { MathText } from '../maths/MathText';

/** The worked solution, inside a card. */
export function Explanation({ text }: { text: string }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs" testID="explanation">
      <Row gap="xs">
        <Icon glyph={Lightbulb} size={16} tone="link" />
        <AppText variant="small" bold tone="link">
          {t('result.explanation')}
        </AppText>
      </Row>
      <MathText text={text} inset={2 * space.md} />
    </Column>
  );
}
