import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LANGUAGES } from '../curriculum';
import { MarkupError, parseFormula, parseMarkup } from './parseMarkup';
import { spokenLabel } from './spokenLabel';
import { FUNCTION_COMMANDS, SYMBOL_COMMANDS } from './symbols';

const SEEDED = { seed: 4, numRuns: 1000 };
const number = (text) => ({ type: 'number', text });
const letter = (text) => ({ type: 'letter', text });
const symbol = (text) => ({ type: 'symbol', text });

test.each([
  ['\\frac12', [{ type: 'fraction', numerator: [number('1')], denominator: [number('2')] }]],
  ['\\sqrt[3]{x}', [{ type: 'root', index: [number('3')], radicand: [letter('x')] }]],
  ['2^{10}', [number('2'), { type: 'superscript', body: [number('10')] }]],
  ['90^\\circ', [number('90'), symbol('°')]],
  ['0{,}5 \\cdot \\pi', [number('0,5'), symbol('·'), letter('π')]],
  ['\\left( -x \\right)', [symbol('('), symbol('−'), letter('x'), symbol(')')]],
  ['5\\,\\text{km/saat}', [number('5'), { type: 'space' }, { type: 'words', text: 'km/saat' }]],
])('%s is read', (source, nodes) => expect(parseFormula(source)).toEqual(nodes));

test.each([
  ['It costs $5', 'a $ has no partner'],
  ['$$x$$', 'nothing between two $ signs'],
  ['$\\frac{1}$', '\\frac needs something after it'],
  ['$\\frac{}{2}$', '\\frac has empty braces'],
  ['$\\sqrt{2$', 'a closing } is missing'],
  ['$\\sqrt[3{2}$', 'a closing ] is missing'],
  ['$x}$', 'a } has no opening {'],
  ['$2^10$', 'needs braces'],
  ['$\\begin{matrix}$', '\\begin is not a command that the app can draw'],
  ['$\\constructor$', '\\constructor is not a command'],
])('%s is refused', (text, message) => expect(() => parseMarkup(text)).toThrow(message));

test.each(['{', '\\sqrt', '\\sqrt[', 'x^{'])('endless nesting of %s is refused', (opening) => {
  expect(() => parseFormula(opening.repeat(20_000))).toThrow('nested more than 8 deep');
});

test('text with escaped dollar signs stays as it is', () => {
  const property = fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (text) => {
    expect(parseMarkup(text.replaceAll('$', '\\$'))).toEqual([{ type: 'prose', text }]);
  });
  fc.assert(property, SEEDED);
});

/** Formulas as pairs of source and the nodes that it stands for. */
function formulas(depth) {
  const atom = fc.oneof(
    fc.nat(9999).map((value) => [`${value}`, number(`${value}`)]),
    fc.constantFrom(...'xyəπ').map((text) => [text, letter(text)]),
    fc.constantFrom(['+', symbol('+')], ['\\le', symbol('≤')]),
    fc.constantFrom(...FUNCTION_COMMANDS).map((text) => [`\\${text}`, { type: 'function', text }]),
  );
  const compounds = (inner) =>
    fc
      .tuple(inner, inner)
      .chain(([[a, first], [b, second]]) =>
        fc.constantFrom(
          [`\\frac{${a}}{${b}}`, { type: 'fraction', numerator: first, denominator: second }],
          [`\\sqrt[${a}]{${b}}`, { type: 'root', index: first, radicand: second }],
          [`\\sqrt {${a}}`, { type: 'root', index: null, radicand: first }],
          [`^{${a}}`, { type: 'superscript', body: first }],
          [`_{${a}}`, { type: 'subscript', body: first }],
          [`\\vec{${a}}`, { type: 'vector', body: first }],
        ),
      );
  return fc
    .array(depth > 0 ? fc.oneof(atom, compounds(formulas(depth - 1))) : atom, {
      minLength: 1,
      maxLength: 3,
    })
    .map((items) => [items.map(([source]) => source).join(' '), items.map(([, node]) => node)]);
}

test('a well-formed formula gives the tree that it was written from', () => {
  const property = fc.property(formulas(3), ([source, nodes]) => {
    expect(parseMarkup(`Find $${source}$.`)).toEqual([
      { type: 'prose', text: 'Find ' },
      { type: 'formula', nodes },
      { type: 'prose', text: '.' },
    ]);
  });
  fc.assert(property, { ...SEEDED, numRuns: 300 });
});

test('any text is either refused in words for the editor, or can be spoken', () => {
  const command = fc.constantFrom('frac', 'sqrt', 'text', 'left', 'vec', ...SYMBOL_COMMANDS.keys());
  const piece = fc.oneof(
    fc.constantFrom(...'{}[]^_\\$ ,12x😀\n', '\\frac', '\\sqrt', '{x}'),
    command.map((name) => `\\${name} `),
  );
  const outcomes = fc.sample(fc.array(piece), { ...SEEDED, numRuns: 3000 }).map((pieces) => {
    try {
      const labels = LANGUAGES.map((language) => spokenLabel(`$${pieces.join('')}$`, language));
      return labels.join().includes('undefined') ? labels : 'spoken';
    } catch (error) {
      return error instanceof MarkupError ? 'refused' : error;
    }
  });
  expect(new Set(outcomes)).toEqual(new Set(['spoken', 'refused']));
});
