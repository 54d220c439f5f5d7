import { questionCells } from './questionCells';

const SUM = '$\\frac{1}{2} + \\frac{1}{4}$';
const WORKING = '$\\frac{2}{4} + \\frac{1}{4} = \\frac{3}{4}$';
const options = ['2/6', '3/4', '1/8', '2/4'];

/** The template's example. It is a sound question, since an editor may well leave it in. */
export const EXAMPLE_ROW = questionCells({
  key: 'example-1',
  topic: {
    subject: 'math',
    grade: 5,
    key: 'halves-and-quarters',
    term: 1,
    name: { az: 'Yarım və dörddəbir', en: 'Halves and quarters', ru: 'Половины и четверти' },
  },
  pack: null,
  difficulty: 2,
  kind: '',
  keepOrder: false,
  retired: false,
  correctIndex: 1,
  wording: {
    az: { text: `Hesabla: ${SUM}`, options, explanation: `Ortaq məxrəcə gətir: ${WORKING}.` },
    en: { text: `Work out ${SUM}.`, options, explanation: `Use a common denominator: ${WORKING}.` },
    ru: {
      text: `Вычисли: ${SUM}`,
      options,
      explanation: `Приведи к общему знаменателю: ${WORKING}.`,
    },
  },
});
