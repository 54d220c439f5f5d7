import type { Shown, Solver, Solvers } from '../../testing/solver';
import { all, find, first, line, numbersIn, shapesIn, subsetsOf, total, upTo } from './reading';

const keyOf = (text: string) => new Map(all(text, /(\S) = (\d+)/g) as [string, string][]);
const translate = (signs: string, key: Map<string, string>) =>
  [...signs].map((sign) => key.get(sign) ?? '').join('');
const squeezed = (text: string) => text.replaceAll(' ', '');

/** Whichever side holds the shapes, the key must turn it into the other. */
const matchesByKey: Solver = (q) => {
  const [key, given] = [keyOf(line(q, 0)), line(q, -1)];
  return ({ text }) => translate(given + text, key) === numbersIn(given + ' ' + text).join('');
};

const PURPOSES: Record<string, RegExp> = {
  input: /keyboard|mouse|microphone|scanner|webcam/,
  output: /monitor|printer|speaker|projector|headphones/,
  storage: /disk|drive|card/,
  picture: /\.(?:jpg|png|bmp)$/,
  sound: /\.(?:mp3|wav)$/,
  text: /\.(?:txt|docx)$/,
  video: /\.(?:mp4|avi)$/,
};
const countFitting = (q: Shown) =>
  line(q, 1)
    .split(', ')
    .filter((item) => PURPOSES[first(q.text, /(\w+) (?:devices|files)/)]?.test(item)).length;

function fitsMask([sign, ...mask]: string[], name: string): boolean {
  if (sign === undefined) return name === '';
  if (sign === '*') return upTo(name.length + 1).some((cut) => fitsMask(mask, name.slice(cut)));
  return name !== '' && (sign === '?' || sign === name[0]) && fitsMask(mask, name.slice(1));
}

export const CODE_SOLVERS: Solvers = {
  'pattern-next': (q) => {
    const row = shapesIn(q.text);
    const period = upTo(row.length).find(
      (length) => length > 0 && row.slice(length).every((shape, place) => shape === row[place]),
    );
    return row.at(-(period ?? 0)) ?? '';
  },
  'shape-decode': matchesByKey,
  'shape-encode': matchesByKey,
  'key-from-example': (q) =>
    shapesIn(line(q, -1))
      .map((shape) => q.number(shapesIn(line(q, 1)).indexOf(shape)))
      .join(' '),
  'caesar-cipher': (q) => {
    const alphabet = line(q, 1).split(' ');
    const key = new Map(
      alphabet.map((letter, place) => [
        letter,
        [...alphabet, ...alphabet][place + q.number(0)] ?? '',
      ]),
    );
    const [task, word = ''] = find(q.text, /(Encrypt|Decrypt): (\w+)/);
    return task === 'Encrypt' ? translate(word, key) : ({ text }) => translate(text, key) === word;
  },
  'prefix-code':
    (q) =>
    ({ text }) =>
      translate(text, keyOf(q.text)) === first(q.text, /message: (\d+)/),
  'parity-check':
    () =>
    ({ text }) =>
      total([...text].map(Number)) % 2 === 1,
  'pixel-count': (q) => shapesIn(q.text.slice(q.text.indexOf('\n'))).length,
  'pixel-bits': matchesByKey,
  'pixel-changes': (q) =>
    [...line(q, 1)].filter((pixel, place) => pixel !== line(q, 2)[place]).length,
  'pixel-runs':
    (q) =>
    ({ text }) =>
      text.startsWith('□') &&
      all(text, /(□+|■+)/g)
        .map(([run = '']) => run.length)
        .join() === squeezed(line(q, -1)),
  'edit-keys': (q) => {
    const [left = [], right = []] = find(q.text, /: (\w*)\|(\w*)/).map((part) => [...part]);
    for (const key of first(q.text, /pressed: (.+)/).split(', ')) {
      if (key === 'Backspace') left.pop();
      if (key === 'Delete') right.shift();
      if (key === '←') right.unshift(...left.splice(-1));
      if (key === '→') left.push(...right.splice(0, 1));
    }
    return [...left, ...right].join('');
  },
  'key-presses': (q) => line(q, 1).length,
  'copy-paste': (q) =>
    all(q.text, /(Copy|Cut) .+ (\d) times/g).reduce(
      (page, [verb, times]) => (verb === 'Copy' ? page : '') + page.repeat(Number(times)),
      '★'.repeat(q.number(0)),
    ).length,
  'replace-all': (q) =>
    all(q.text, /(\w+) → (\w+)/g).reduce(
      (text, [from = '', to]) => text.split(from).join(to),
      first(q.text, /Text: (\w+)/),
    ),
  'device-count': countFitting,
  'file-types': countFitting,
  'folder-walk': (q) =>
    all(q.text, /(go up|open \w+)/g).reduce(
      (path, [step = '']) =>
        step === 'go up' ? path.replace(/\\\w+$/, '') : step.replace('open ', `${path}\\`),
      first(q.text, /in (D:\S+)/),
    ),
  'files-that-fit': (q) =>
    Math.max(
      ...subsetsOf(q.numbers.slice(1))
        .filter((sizes) => total(sizes) <= q.number(0))
        .map(({ length }) => length),
    ),
  'file-mask':
    (q) =>
    ({ text }) =>
      fitsMask([...line(q, -1)], text),
};
