import { render, screen, within } from '@testing-library/react-native';

import { i18n } from '@/i18n';
import { questionParts } from '@/services/maths/questionParts';
import { typeset } from '@/services/maths/typeset';

import { MathText } from './MathText';

const HIDDEN = { includeHiddenElements: true };
const wordsOf = (text, width = 40) =>
  typeset(text, width)[0].words.map((word) => word.text.replaceAll('\u00a0', ' '));

test('a fraction is stacked in native views, inside a root', () => {
  render(<MathText text={'$\\sqrt{\\frac{3}{4}}$'} />);
  const fraction = within(screen.getByTestId('root', HIDDEN)).getByTestId('fraction', HIDDEN);
  const parts = within(fraction).getAllByText(/\d/, HIDDEN);
  expect(parts.map((part) => part.props.children)).toEqual(['3', '4']);
});

test.each([
  ['en', '$\\frac{x+1}{2} - x^2$', 'fraction x plus 1 over 2 minus x squared'],
  ['en', '$\\sqrt{x+1} + 2^{n}$', 'square root of x plus 1, end of root, plus 2 to the power n'],
  ['ru', 'Найди $\\log_2 8$.', 'Найди логарифм по основанию 2, 8.'],
  ['az', '$-5 - 2\\frac{1}{3}$', 'mənfi 5 çıx 2 tam kəsr 1 bölünsün 3'],
])('in %s, %s is spoken', async (language, text, spoken) => {
  await i18n.changeLanguage(language);
  render(<MathText text={text} />);
  expect(screen.getByLabelText(spoken)).toBeTruthy();
});

test('a program stays on the left and keeps its indentation', () => {
  render(<MathText centered text={'if x:\n    print(x)'} />);
  expect(screen.getByText('if x:')).toHaveStyle({ textAlign: 'left', paddingLeft: 0 });
  expect(screen.getByText('print(x)').props.style.paddingLeft).toBeGreaterThan(0);
});

test.each([
  ['$-3-(-2)=x$', '−3 − (−2) = x'],
  ['$|-3|-|x|$', '|−3| − |x|'],
  ['$2\\sin x+\\cos(x)$', '2 sin x + cos(x)'],
  ['$(1;-2)$', '(1; −2)'],
])('%s is spaced as %s', (text, spaced) => {
  expect(wordsOf(text)).toEqual([spaced]);
});

test('a formula keeps its full stop, and breaks after a sign only when it must', () => {
  expect(wordsOf('So $100+200=300$.')).toEqual(['So', '100 + 200 = 300.']);
  expect(wordsOf('So $100+200=300$.', 6)).toEqual(['So', '100 +', '200 =', '300.']);
});

test('short brackets are not broken', () => {
  expect(wordsOf('$(6;4;-8)+(x-2)$', 6)).toEqual(['(6; 4; −8) +', '(x − 2)']);
});

test.each([
  ['Work it out:\n$13 - 5$', 'Work it out:'],
  ['What is printed?\nif x:\n    print(x)', 'What is printed?'],
  ['Dice rolls:\n5, 6, 1\nHow many were odd?', null],
  ['Fill the gap.\nWho are ___ children?', 'Fill the gap.'],
  ['Find $x:\n2$ now', null],
])('the prompt of %j is %j', (text, prompt) => {
  const parts = questionParts(text);
  expect(parts.prompt).toBe(prompt);
  expect([parts.prompt, parts.body].filter(Boolean).join('\n')).toBe(text);
});

test.each(['$g = 10$ m/s²', 'Плотность воды — 1000 кг/м³\n$g = 10$ м/с²'])(
  'the constants %j stand under the problem, and are not its headline',
  (givens) => {
    const body = 'Find the pressure.';
    expect(questionParts(`${body}\n${givens}`)).toEqual({ prompt: null, body, givens });
  },
);

test('no line starts with a dash or a lone question mark', () => {
  expect(wordsOf('Путь — $5$ км, 30, 35, ?')).toEqual(['Путь —', '5', 'км,', '30,', '35, ?']);
});

test('rows of shapes shrink together to stay whole, and their prose does not', () => {
  const [long, short] = ['● '.repeat(16).trim(), '▲ ▲'];
  render(<MathText size={36} text={`Compare\n${long}\n${short}`} />);
  const sizeOf = (text) => screen.getByText(text).props.style.fontSize;
  expect(sizeOf(long)).toBeLessThan(sizeOf('Compare'));
  expect(sizeOf(short)).toBe(sizeOf(long));
});

test('a formula after an instruction gets a line of its own', () => {
  expect(questionParts('Simplify: $2x + 7x$')).toMatchObject({
    prompt: 'Simplify:',
    body: '$2x + 7x$',
  });
});

test('a product of brackets, or a modulus, cannot wrap in its middle', () => {
  render(<MathText text="$(x-4)(x+3) = |x|$" />);
  expect(screen.getByText(/\)\u2060\(.*\|\u2060x/, HIDDEN)).toBeTruthy();
});
