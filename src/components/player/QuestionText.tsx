import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLanguage } from '@/i18n';
import { space } from '@/theme';

import { spokenLabel } from '../../../contract/maths/spokenLabel';
import { MathText } from '../maths/MathText';

/** A first-grader's sum fills the page; a long word problem is set smaller, and on the left. */
function settingFor(text: string) {
  const length = text.replace(/\\[a-z]+|[${}^_]/gi, '').length;
  if (length <= 18) return { size: 34, centered: true };
  if (length <= 70) return { size: 24, centered: true };
  return length <= 140 ? { size: 20, centered: true } : { size: 18, centered: false };
}

interface QuestionTextProps {
  text: string;
  number: number;
  /** Takes the free height, which brings the answers down into thumb reach. */
  fills: boolean;
}

export function QuestionText({ text, number, fills }: QuestionTextProps) {
  const { t } = useTranslation();
  useAnnouncement(`${t('result.question', { number })}. ${spokenLabel(text, useLanguage())}`);
  return (
    <View testID="question" aria-live="polite" style={[styles.question, fills && styles.filling]}>
      <MathText key={number} text={text} bold {...settingFor(text)} />
    </View>
  );
}

const styles = StyleSheet.create({
  question: { minHeight: 120, justifyContent: 'center', paddingVertical: space.sm },
  filling: { flexGrow: 1 },
});
