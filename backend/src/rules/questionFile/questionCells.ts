import { LANGUAGES, type Localized } from '../../../../contract/curriculum';
import { OPTION_LETTERS, type QuestionFileRow } from '../../../../contract/questionFile';
import type { FileQuestion } from './rowReader';

export const localizedCells = (name: string, text: Localized): Record<string, string> =>
  Object.fromEntries(LANGUAGES.map((language) => [`${name}_${language}`, text[language]]));

/** The row that reads back as this question. */
export function questionCells(question: Omit<FileQuestion, 'row'>): QuestionFileRow {
  const { topic, pack } = question;
  const cells: Record<string, string> = {
    id: question.key,
    subject: topic.subject,
    grade: String(topic.grade),
    term: String(topic.term),
    difficulty: String(question.difficulty),
    topic: topic.key,
    ...localizedCells('topic', topic.name),
    answer: 'ABCD'.charAt(question.correctIndex),
    kind: question.kind,
    keep_order: question.keepOrder ? 'yes' : '',
    retired: question.retired ? 'yes' : '',
    ...(pack && {
      pack: pack.key,
      ...localizedCells('pack', pack.title),
      pack_grade_from: String(pack.gradeFrom),
      pack_grade_to: String(pack.gradeTo),
    }),
  };
  for (const language of LANGUAGES) {
    const { text, options, explanation } = question.wording[language];
    cells[`question_${language}`] = text;
    cells[`explanation_${language}`] = explanation;
    options.forEach((option, place) => (cells[`${OPTION_LETTERS[place]}_${language}`] = option));
  }
  return cells as QuestionFileRow;
}
