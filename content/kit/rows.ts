import {
  DIFFICULTIES,
  LANGUAGES,
  TERMS,
  type Grade,
  type Localized,
  type Subject,
} from '../../contract/curriculum';
import { OPTION_LETTERS, type QuestionFileRow } from '../../contract/questionFile';
import { TopicWriter, type WrittenQuestion } from './topicWriter';
import type { PackPlan, SubjectPlan, TopicPlan } from './types';

const cells = (name: string, text: Localized | undefined) =>
  LANGUAGES.map((language) => [`${name}_${language}`, text?.[language] ?? '']);

function toRow(subject: Subject, topic: Omit<TopicPlan, 'kinds'>, written: WrittenQuestion) {
  return Object.fromEntries([
    ['id', written.id],
    ['subject', subject],
    ['grade', String(topic.grade)],
    ['term', String(topic.term)],
    ['difficulty', String(written.difficulty)],
    ['topic', topic.key],
    ...cells('topic', topic.name),
    ...cells('question', written.question),
    ...OPTION_LETTERS.flatMap((letter, place) => cells(letter, written.options[place])),
    ...cells('explanation', written.explanation),
    ['answer', 'ABCD'.charAt(written.rightPlace)],
    ['kind', written.kind],
  ]) as QuestionFileRow;
}

export function gradeRows(plan: SubjectPlan, grade: Grade): QuestionFileRow[] {
  const topics = plan.topics.filter((topic) => topic.grade === grade);
  const taken = new Set<string>();
  return topics.flatMap((topic) => {
    const isFirstTerm = topic.term === 1;
    const peers = topics.filter(({ term }) => (term === 1) === isFirstTerm).length;
    const share = plan.drawnPerGrade[isFirstTerm ? 'firstTerm' : 'laterTerms'] / peers;
    return new TopicWriter(`${plan.subject}.${grade}.${topic.key}`, grade, taken)
      .write(topic.kinds, topic.perDifficulty ?? Math.ceil(share / DIFFICULTIES.length))
      .map((written) => toRow(plan.subject, topic, written));
  });
}

/** A pack's questions share one topic, named after the pack. */
export function packRows(pack: PackPlan): QuestionFileRow[] {
  const topic = { key: pack.key, grade: pack.gradeFrom, term: TERMS[0], name: pack.title };
  const writer = new TopicWriter(`pack.${pack.key}`, pack.gradeFrom, new Set());
  return pack.problems
    .flatMap((problem) => writer.write([problem], pack.perDifficulty))
    .map((written) => ({
      ...toRow(pack.subject, topic, written),
      pack: pack.key,
      ...Object.fromEntries(cells('pack', pack.title)),
      pack_grade_from: String(pack.gradeFrom),
      pack_grade_to: String(pack.gradeTo),
    }));
}
