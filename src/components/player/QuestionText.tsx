import { memo } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLanguage, useTranslation } from '@/i18n';
import { questionParts } from '@/services/maths/questionParts';
import { unwrappedWidth } from '@/services/maths/typeset';
import { space } from '@/theme';

import { spokenLabel } from '../../../contract/maths/spokenLabel';
import { Card } from '../kit';
import { MathText, usePageWidth } from '../maths/MathText';

const ONE_LINE_SIZES = [40, 32, 28, 24];

/** A pixel picture or a system of equations is set larger than a program. */
const listingSize = (text: string) =>
  text.split('\n').length <= 4 && unwrappedWidth(text) <= 9 ? 24 : 18;

/** A first-grader's sum fills the page; a long word problem is set smaller, and on the left. */
function settingFor(text: string, pageWidth: number) {
  const length = text.replace(/\\[a-z]+|[${}^_]/gi, '').length;
  if (text.includes('\n') || length > 140) return { size: length > 140 ? 18 : 20 };
  const width = unwrappedWidth(text) + 1;
  const size = ONE_LINE_SIZES.find((candidate) => width * candidate <= pageWidth);
  return { size: size ?? (length <= 70 ? 24 : 20), centered: true };
}

interface QuestionTextProps {
  text: string;
  number: number;
}

export const QuestionText = memo(function QuestionText({ text, number }: QuestionTextProps) {
  const { t } = useTranslation();
  const pageWidth = usePageWidth();
  const { prompt, body, givens } = questionParts(text);
  const isListing = prompt !== null && body.includes('\n');
  useAnnouncement(`${t('result.question', { number })}. ${spokenLabel(text, useLanguage())}`);
  return (
    <>
      {prompt !== null && <MathText text={prompt} size={20} bold={isListing} centered />}
      {isListing ? (
        <Card>
          <MathText text={body} size={listingSize(body)} inset={2 * space.md} />
        </Card>
      ) : (
        <MathText text={body} bold {...settingFor(body, pageWidth)} />
      )}
      {givens?.split('\n').map((given) => (
        <MathText key={given} text={given} tone="soft" centered />
      ))}
    </>
  );
});
