import { LANGUAGES } from '../../../contract/curriculum';
import { loadQuestions } from '../../src/services/content/loadQuestions';

/** A question whose text tells a test its id, difficulty and right option. */
export function questionRow(id, cells = {}) {
  const { topic = 'sums', difficulty = '2' } = cells;
  const inLanguage = (language) => [
    [`topic_${language}`, `${topic} ${language}`],
    [`question_${language}`, `${id} level ${difficulty} ${language}`],
    [`a_${language}`, `right ${language}`],
    ...['b', 'c', 'd'].map((letter) => [`${letter}_${language}`, `wrong ${letter} ${language}`]),
    [`explanation_${language}`, `because ${id} ${language}`],
  ];
  return {
    ...{ id, subject: 'math', grade: '5', term: '1', topic, difficulty, answer: 'A' },
    ...Object.fromEntries(LANGUAGES.flatMap(inLanguage)),
    ...cells,
  };
}

/** `count` questions of one topic, over the five difficulties and three kinds. */
export const topicRows = (topic, count, cells = {}) =>
  Array.from({ length: count }, (_, n) =>
    questionRow(`${topic}-${n}`, {
      topic,
      difficulty: String((n % 5) + 1),
      kind: `${topic}-${n % 3}`,
      ...cells,
    }),
  );

export const packRows = (pack, count, cells = {}) =>
  topicRows(pack, count, {
    ...{ pack, pack_grade_from: '5', pack_grade_to: '7' },
    ...Object.fromEntries(LANGUAGES.map((language) => [`pack_${language}`, `${pack} ${language}`])),
    ...cells,
  });

/** Grade 5: four maths topics in term 1 and one in term 3, two other subjects, and a pack. */
export const SMALL_BANK = [
  ...['sums', 'shapes', 'units', 'charts'].flatMap((topic) => topicRows(topic, 100)),
  ...topicRows('fractions', 50, { term: '3' }),
  ...topicRows('forces', 100, { subject: 'physics' }),
  ...topicRows('riddles', 100, { subject: 'logic' }),
  ...packRows('olympiad', 30),
];

export const loadRows = (database, rows, choices) =>
  loadQuestions(
    database,
    rows.map((cells, place) => ({ row: place + 2, cells })),
    choices,
  );

export const rightIndex = (question) =>
  question.options.findIndex((option) => option.startsWith('right'));
export const wrongIndex = (question) => (rightIndex(question) + 1) % 4;
export const topicOf = (question) => question.text.split('-')[0];
export const difficultyOf = (question) => Number(/level (\d)/.exec(question.text)[1]);
export const idsOf = (attempt) => attempt.questions.map(({ id }) => id);

/** Answers to the first `answered` questions, of which the first `right` are right. */
export const answersFor = (attempt, right, answered = attempt.questions.length) =>
  attempt.questions.slice(0, answered).map((question, place) => ({
    questionId: question.id,
    chosenIndex: place < right ? rightIndex(question) : wrongIndex(question),
    seq: place + 1,
  }));
