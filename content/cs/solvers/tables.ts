import type { Shown, Solvers } from '../../testing/solver';
import type { Scope } from './pythonExpressions';
import { all, find, first, line, numberAt, rowsOf, total, upTo, valueOf } from './reading';

function cellsOf(range: string): string[] {
  const [left = '', top, right = '', bottom] = find(range, /(\w)(\d+):(\w)(\d+)/);
  const columns = [...'ABCDEFGHIJ'].filter((column) => column >= left && column <= right);
  return columns.flatMap((column) =>
    upTo(Number(bottom) + 1)
      .slice(Number(top))
      .map((row) => `${column}${row}`),
  );
}

const SHEET_FUNCTIONS: Scope = {
  SUM: (...values) => total(values as number[]),
  MAX: (...values) => Math.max(...(values as number[])),
  MIN: (...values) => Math.min(...(values as number[])),
  AVERAGE: (...values) => total(values as number[]) / values.length,
};

const calculate = (formula: string, cells: Scope) =>
  Number(
    valueOf(
      formula
        .replace(/\w\d:\w\d/g, (range) => cellsOf(range).join())
        .replaceAll('^', '**')
        .replaceAll('/', '//'),
      { ...SHEET_FUNCTIONS, ...cells },
    ),
  );

const lastFormula = (q: Shown) =>
  calculate(
    line(q, -1).slice(1),
    Object.fromEntries(
      all(q.text, /(\w\d) = (\d+)/g).map(([cell, value]) => [cell, Number(value)]),
    ),
  );

const asPython = (condition: string) =>
  condition
    .replace(/AND|OR|NOT/g, (word) => word.toLowerCase())
    .replaceAll('x is even', 'x % 2 == 0')
    .replaceAll('≥', '>=')
    .replaceAll('<>', '!=')
    .replaceAll(' = ', ' == ');

const recordsOf = ({ text }: Shown) =>
  all(text, /(\d) \| (\d+) \| (\d+)/g).map(([id, age, score]) => ({
    id: Number(id),
    age: Number(age),
    score: Number(score),
  }));

/** For truth values, "A implies B" is A <= B. Negations get brackets, to bind tightest. */
function truthOf(formula: string, [A = 0, B = 0, C = 0]: number[]): number {
  const source = formula
    .replaceAll('\\neg ', 'negate')
    .replace(/negate([ABC])/g, 'negate($1)')
    .replaceAll('\\land', 'and')
    .replaceAll('\\lor', 'or')
    .replaceAll('\\to', '<=');
  return Number(valueOf(source, { A, B, C, negate: (value) => !value }));
}

export const TABLE_SOLVERS: Solvers = {
  'cell-formula': lastFormula,
  'range-function': lastFormula,
  recalculation: (q) => {
    const shown = (A1: number) =>
      calculate(first(q.text, /C1: =(.+)/), {
        A1,
        B1: calculate(first(q.text, /B1: =(.+)/), { A1 }),
      });
    return q.text.includes('must be')
      ? ({ amount }) => shown(amount) === q.number(-1)
      : shown(numberAt(q.text, /(\d+) is typed/));
  },
  'range-size': ({ text }) => {
    const cells = all(text, /(\w\d+:\w\d+)/g).flatMap(([range = '']) => cellsOf(range));
    return text.includes('both') ? cells.length - new Set(cells).size : new Set(cells).size;
  },
  'copied-formula': (q) => {
    const [fromColumn = '', fromRow, toColumn = '', toRow] = find(
      q.text,
      /from (\w)(\d+) to (\w)(\d+)/,
    );
    return line(q, -1)
      .replace(/(?<!\$)[A-Z]/g, (column) =>
        String.fromCharCode(
          column.charCodeAt(0) + toColumn.charCodeAt(0) - fromColumn.charCodeAt(0),
        ),
      )
      .replace(/(?<!\$)\d/g, (row) => `${Number(row) + Number(toRow) - Number(fromRow)}`);
  },
  'record-filter': (q) =>
    recordsOf(q).filter((record) => valueOf(asPython(line(q, -1)), record)).length,
  'record-sort': (q) => {
    const rank = ({ age, score }: { age: number; score: number }) =>
      (q.text.includes('youngest') ? age * 1000 : 0) - score;
    const records = recordsOf(q);
    return (
      records.find(
        (record) => records.filter((other) => rank(other) <= rank(record)).length === q.number(-1),
      )?.id ?? NaN
    );
  },
  'sql-query': (q) => {
    const scores = recordsOf(q)
      .filter((record) => valueOf(asPython(first(q.text, /WHERE ([^]+)/)), record))
      .map(({ score }) => score);
    const name = first(q.text, /SELECT (\w+)/);
    return name === 'COUNT' ? scores.length : calculate(`${name}(${scores.join()})`, {});
  },
  'number-condition': (q) =>
    upTo(200).filter((x) => valueOf(asPython(line(q, -1)), { x: x - 50 })).length,
  'truth-rows': (q) =>
    total(
      rowsOf([0, 1], q.formula(0).includes('C') ? 3 : 2).map((row) => truthOf(q.formula(0), row)),
    ),
  'truth-inputs': (q) => (option) => truthOf(q.formula(0), option.numbers) === q.number(0),
  'search-results': (q) => {
    const given = all(q.text, /^(.+): (\d+)$/gm);
    const firstWord = given[0]?.[0];
    // Pages have only the first word, only the second, or both; try every split.
    const found = (query: string, [a = 0, b = 0, both = 0]: number[]) => {
      if (query.includes('NOT')) return a;
      if (query.includes(' AND ')) return both;
      return query.includes(' OR ') ? a + b + both : both + (query === firstWord ? a : b);
    };
    const splits = rowsOf(
      upTo(25).map((tens) => tens * 10),
      3,
    ).filter((split) =>
      given.every(([query = '', pages]) => found(query, split) === Number(pages)),
    );
    return ({ amount }) =>
      splits.length > 0 && splits.every((split) => found(line(q, -1), split) === amount);
  },
};
