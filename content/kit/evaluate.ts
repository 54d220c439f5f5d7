import { parseFormula, type FormulaNode } from '../../contract/maths/parseMarkup';

export type Variables = Readonly<Record<string, number>>;

/** The formula is not a plain expression, or names a letter that has no value. */
export class NotAnExpression extends Error {}

const FUNCTIONS: Record<string, (value: number) => number> = {
  sin: Math.sin,
  cos: Math.cos,
  tan: Math.tan,
  cot: (angle) => 1 / Math.tan(angle),
  arcsin: Math.asin,
  arccos: Math.acos,
  arctan: Math.atan,
  arccot: (value) => Math.PI / 2 - Math.atan(value),
  ln: Math.log,
  lg: Math.log10,
  log: Math.log10,
};
const CONSTANTS: Variables = { π: Math.PI, e: Math.E };

export const isClose = (a: number, b: number): boolean =>
  a === b || Math.abs(a - b) < 1e-9 * Math.max(Math.abs(a), Math.abs(b)) || isDust(a, b);

/** What rounding leaves of an exact zero, as in cos 90°. */
const isDust = (a: number, b: number) => a * b === 0 && Math.abs(a - b) < 1e-11;

const RELATIONS: Record<string, (a: number, b: number) => boolean> = {
  '=': isClose,
  '≠': (a, b) => !isClose(a, b),
  '<': (a, b) => a < b && !isClose(a, b),
  '>': (a, b) => a > b && !isClose(a, b),
  '≤': (a, b) => a < b || isClose(a, b),
  '≥': (a, b) => a > b || isClose(a, b),
};

const factorial = (n: number): number => (n <= 1 ? 1 : n * factorial(n - 1));
const isPlainNumber = (nodes: FormulaNode[]) => nodes.length === 1 && nodes[0]?.type === 'number';
const textOf = (nodes: FormulaNode[]) =>
  nodes.map((node) => ('text' in node ? node.text : '')).join('');

/** Computes a formula as it is drawn, so that a check shares nothing with the template. */
class Calculator {
  private position = 0;
  private openBars = 0;
  private readonly nodes: FormulaNode[];

  constructor(
    nodes: FormulaNode[],
    private readonly variables: Variables,
  ) {
    this.nodes = nodes.filter((node) => node.type !== 'space');
  }

  value(): number {
    return this.ending(this.sum());
  }

  truth(): boolean {
    let left = this.sum();
    const links: boolean[] = [];
    for (let sign = this.take('=≠<>≤≥'); sign; sign = this.take('=≠<>≤≥')) {
      const right = this.sum();
      links.push(RELATIONS[sign]?.(left, right) === true);
      left = right;
    }
    if (links.length === 0) throw new NotAnExpression('There is nothing to compare');
    return this.ending(links.every(Boolean));
  }

  private ending<Result>(result: Result): Result {
    if (this.next) throw new NotAnExpression(`Unexpected ${JSON.stringify(this.next)}`);
    return result;
  }

  private get next(): FormulaNode | undefined {
    return this.nodes[this.position];
  }

  private take(symbols: string): string | undefined {
    const { next } = this;
    if (next?.type !== 'symbol' || !symbols.includes(next.text)) return undefined;
    this.position += 1;
    return next.text;
  }

  private takeScript(type: 'superscript' | 'subscript'): FormulaNode[] | undefined {
    const { next } = this;
    if (next?.type !== type) return undefined;
    this.position += 1;
    return next.body;
  }

  private inner(nodes: FormulaNode[]): number {
    return new Calculator(nodes, this.variables).value();
  }

  private sum(): number {
    let total = this.product();
    for (let sign = this.take('+−'); sign; sign = this.take('+−')) {
      total += (sign === '+' ? 1 : -1) * this.product();
    }
    return total;
  }

  private product(): number {
    let total = this.sideBySide();
    for (let sign = this.take('·×÷:/'); sign; sign = this.take('·×÷:/')) {
      total = '·×'.includes(sign) ? total * this.sideBySide() : total / this.sideBySide();
    }
    return total;
  }

  /** Factors with no sign between them: 2xy, 3(x + 1). */
  private sideBySide(stopAtFunction = false): number {
    if (this.take('−')) return -this.sideBySide(stopAtFunction);
    let total = this.factor();
    while (this.startsFactor() && !(stopAtFunction && this.next?.type === 'function')) {
      total *= this.factor();
    }
    return total;
  }

  private startsFactor(): boolean {
    const { next } = this;
    if (next?.type === 'symbol') return next.text === '(' || (next.text === '|' && !this.openBars);
    return next !== undefined && ['letter', 'function', 'fraction', 'root'].includes(next.type);
  }

  private factor(): number {
    let value = this.atom();
    for (;;) {
      const exponent = this.takeScript('superscript');
      if (exponent) value **= this.inner(exponent);
      else if (this.take('!')) value = factorial(value);
      else if (this.take('%')) value /= 100;
      else if (this.take('°')) value *= Math.PI / 180;
      else return value;
    }
  }

  private atom(): number {
    const node = this.nodes[this.position++];
    switch (node?.type) {
      case 'number':
        return Number(node.text.replace(',', '.')) + this.mixedPart();
      case 'fraction':
        return this.inner(node.numerator) / this.inner(node.denominator);
      case 'root': {
        const index = node.index ? this.inner(node.index) : 2;
        const radicand = this.inner(node.radicand);
        const sign = radicand < 0 && index % 2 === 1 ? -1 : 1;
        return sign * (sign * radicand) ** (1 / index);
      }
      case 'function':
        return this.application(node.text);
      case 'letter':
        return this.variable(node.text + textOf(this.takeScript('subscript') ?? []));
      case 'symbol':
        if (node.text === '(') return this.closedBy(')');
        if (node.text === '[') return this.closedBy(']');
        if (node.text === '|') return Math.abs(this.closedBy('|'));
        return this.variable(node.text);
      default:
        throw new NotAnExpression(`Unexpected ${JSON.stringify(node)}`);
    }
  }

  private mixedPart(): number {
    const { next } = this;
    const isMixed =
      next?.type === 'fraction' && isPlainNumber(next.numerator) && isPlainNumber(next.denominator);
    return isMixed ? this.atom() : 0;
  }

  private closedBy(closer: string): number {
    const outerBars = this.openBars;
    this.openBars = closer === '|' ? outerBars + 1 : 0;
    const value = this.sum();
    this.openBars = outerBars;
    if (!this.take(closer)) throw new NotAnExpression(`A ${closer} is missing`);
    return value;
  }

  private application(name: string): number {
    const base = this.takeScript('subscript');
    const exponent = this.takeScript('superscript');
    const argument = this.take('(') ? this.closedBy(')') : this.sideBySide(true);
    const value = base
      ? Math.log(argument) / Math.log(this.inner(base))
      : FUNCTIONS[name]?.(argument);
    if (value === undefined) throw new NotAnExpression(`${name} cannot be computed`);
    return exponent ? value ** this.inner(exponent) : value;
  }

  private variable(name: string): number {
    const value = this.variables[name] ?? CONSTANTS[name];
    if (value === undefined) throw new NotAnExpression(`${name} has no value`);
    return value;
  }
}

/** The value of a formula in English notation. x_1 is the variable `x1`; □ and ? are variables. */
export const evaluate = (source: string, variables: Variables = {}): number =>
  new Calculator(parseFormula(source), variables).value();

/** Whether an equation, an inequality or a chain of them is true. */
export const holds = (source: string, variables: Variables = {}): boolean =>
  new Calculator(parseFormula(source), variables).truth();
