export type Value = number | string | boolean | Value[] | ((...values: Value[]) => Value);
export type Scope = Record<string, Value | undefined>;
type Expression = (scope: Scope) => Value;
type Operation = (a: number, b: () => number) => Value;

const TOKEN = /\d+|\w+|'[^']*'|\/\/|\*\*|[<>=!]=|\S/g;

/** Loosest first. The right side is put off, as `and` and `or` may never read it. */
const PRECEDENCE: Record<string, Operation>[] = [
  { or: (a, b) => a || b() },
  { and: (a, b) => a && b() },
  {
    '<': (a, b) => a < b(),
    '>': (a, b) => a > b(),
    '<=': (a, b) => a <= b(),
    '>=': (a, b) => a >= b(),
    '==': (a, b) => a === b(),
    '!=': (a, b) => a !== b(),
  },
  { '+': (a, b) => a + b(), '-': (a, b) => a - b() },
  {
    '*': (a, b) => a * b(),
    '//': (a, b) => Math.floor(a / b()),
    '%': (a, b) => ((a % b()) + b()) % b(),
  },
  { '**': (a, b) => a ** b() },
];
const COMPARISON = 2;

export const show = (value: Value): string =>
  Array.isArray(value) ? `[${value.map(show).join(', ')}]` : String(value);

function present(value: Value | undefined, what: string): Value {
  if (value === undefined) throw new Error(`Python finds no ${what}`);
  return value;
}

function slice(items: string | Value[], [start, stop, step = 1]: (number | undefined)[]): Value {
  const bound = (index: number) => (index < 0 ? index + items.length : index);
  const [first, end] = [
    bound(start ?? (step > 0 ? 0 : -1)),
    stop === undefined ? step * Infinity : bound(stop),
  ];
  const taken: Value[] = [];
  for (let place = first; (end - place) * step > 0 && items[place] !== undefined; place += step)
    taken.push(items[place] as Value);
  return typeof items === 'string' ? taken.join('') : taken;
}

class ExpressionReader {
  constructor(readonly tokens: string[]) {}

  read(level = 0): Expression {
    const operations = PRECEDENCE[level];
    if (!operations) return this.readSuffixes(this.readAtom());
    if (level === COMPARISON && this.skip('not')) {
      const operand = this.read(level);
      return (scope) => !operand(scope);
    }
    let whole = this.read(level + 1);
    for (let apply; (apply = operations[this.tokens[0] ?? '']);) {
      this.tokens.shift();
      const [operation, left, right] = [apply, whole, this.read(level + 1)];
      whole = (scope) => operation(left(scope) as number, () => right(scope) as number);
    }
    return whole;
  }

  private skip(token: string): boolean {
    return this.tokens[0] === token && this.tokens.shift() === token;
  }

  private readList(closer: string): Expression[] {
    const items: Expression[] = [];
    while (!this.skip(closer)) {
      items.push(this.read());
      this.skip(',');
    }
    return items;
  }

  private readAtom(): Expression {
    const token = this.tokens.shift() ?? '';
    if (/^\d/.test(token)) return () => Number(token);
    if (token.startsWith("'")) return () => token.slice(1, -1);
    if (/^\w/.test(token)) return (scope) => present(scope[token], token);
    if (token === '-') {
      const operand = this.read(PRECEDENCE.length - 1);
      return (scope) => -(operand(scope) as number);
    }
    if (token === '(') return this.readList(')')[0] as Expression;
    if (token !== '[') throw new Error(`Unexpected "${token}"`);
    const items = this.readList(']');
    return (scope) => items.map((item) => item(scope));
  }

  private readSuffixes(owner: Expression): Expression {
    if (this.skip('(')) {
      const inputs = this.readList(')');
      return this.readSuffixes((scope) =>
        (owner(scope) as (...values: Value[]) => Value)(...inputs.map((input) => input(scope))),
      );
    }
    if (!this.skip('[')) return owner;
    const bounds: (Expression | undefined)[] = [];
    do bounds.push(':]'.includes(this.tokens[0] ?? '') ? undefined : this.read());
    while (this.skip(':'));
    this.skip(']');
    return this.readSuffixes((scope) => {
      const items = owner(scope) as string | Value[];
      const places = bounds.map((bound) => bound?.(scope) as number | undefined);
      return places.length > 1
        ? slice(items, places)
        : present(items.at(places[0] ?? 0), 'such index');
    });
  }
}

export function compileExpression(source: string): Expression {
  const reader = new ExpressionReader(source.match(TOKEN) ?? []);
  const expression = reader.read();
  if (reader.tokens.length > 0) throw new Error(`Cannot read "${source}"`);
  return expression;
}
