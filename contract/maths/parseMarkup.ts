import { FUNCTION_COMMANDS, SPACE_COMMANDS, SYMBOL_COMMANDS } from './symbols';

export type FormulaNode =
  | { type: 'number' | 'letter' | 'symbol' | 'function' | 'words'; text: string }
  | { type: 'space' }
  | { type: 'fraction'; numerator: FormulaNode[]; denominator: FormulaNode[] }
  | { type: 'root'; index: FormulaNode[] | null; radicand: FormulaNode[] }
  /** A script belongs to the node before it. */
  | { type: 'superscript' | 'subscript'; body: FormulaNode[] }
  | { type: 'overline' | 'vector'; body: FormulaNode[] };

export type MarkupSegment =
  { type: 'prose'; text: string } | { type: 'formula'; nodes: FormulaNode[] };

/** Its message is written for the content editor. */
export class MarkupError extends Error {}

const MAX_NESTING = 8;
const NUMBER = /\d+(?:(?:[.,]|\{,\})\d+)?/y;
const COMMAND = /\\([A-Za-z]+|[^])/y;
const LETTER = /[A-Za-z\u00C0-\u00D6\u00D8-\u00F6\u00F8-\u02AF\u0370-\u04FF]/;
const TYPED_SYMBOLS: Record<string, string> = { '-': '−', "'": '′', '*': '·' };

class FormulaReader {
  private position = 0;

  constructor(private readonly source: string) {}

  readUntil(closer: '}' | ']' | undefined, depth: number): FormulaNode[] {
    if (depth > MAX_NESTING) throw new MarkupError(`it is nested more than ${MAX_NESTING} deep`);
    const nodes: FormulaNode[] = [];
    for (let next = this.peek(); next !== closer; next = this.peek()) {
      if (next === undefined) throw new MarkupError(`a closing ${closer} is missing`);
      nodes.push(...this.readItem(depth));
    }
    this.position += 1;
    return nodes;
  }

  private peek(): string | undefined {
    while (/\s/.test(this.source.charAt(this.position))) this.position += 1;
    return this.source[this.position];
  }

  private match(pattern: RegExp): RegExpExecArray | null {
    pattern.lastIndex = this.position;
    const found = pattern.exec(this.source);
    if (found) this.position = pattern.lastIndex;
    return found;
  }

  private readItem(depth: number): FormulaNode[] {
    const number = this.match(NUMBER);
    if (number) return [{ type: 'number', text: number[0].replace('{,}', ',') }];
    const command = this.match(COMMAND)?.[1];
    if (command) return this.readCommand(command, depth);

    const character = String.fromCodePoint(this.source.codePointAt(this.position) ?? 0);
    this.position += character.length;
    switch (character) {
      case '{':
        return this.readUntil('}', depth + 1);
      case '}':
        throw new MarkupError('a } has no opening {');
      case '\\':
        throw new MarkupError('a \\ has no command after it');
      case '_':
        return [{ type: 'subscript', body: this.readArgument('_', depth) }];
      case '^': {
        const body = this.readArgument('^', depth);
        const [first] = body;
        const isRaisedAlready = first?.type === 'symbol' && '°′'.includes(first.text);
        return isRaisedAlready ? body : [{ type: 'superscript', body }];
      }
      default:
        return LETTER.test(character)
          ? [{ type: 'letter', text: character }]
          : [{ type: 'symbol', text: TYPED_SYMBOLS[character] ?? character }];
    }
  }

  /** As in TeX, an argument without braces is one character or one command. */
  private readArgument(owner: string, depth: number): FormulaNode[] {
    if (depth > MAX_NESTING) throw new MarkupError(`it is nested more than ${MAX_NESTING} deep`);
    const next = this.peek();
    if (next === undefined || '}^_'.includes(next)) {
      throw new MarkupError(`${owner} needs something after it`);
    }
    if (/\d/.test(next)) {
      this.position += 1;
      if (owner === '^' && /\d/.test(this.source.charAt(this.position))) {
        throw new MarkupError('a power of several digits needs braces, as in 2^{10}');
      }
      return [{ type: 'number', text: next }];
    }
    const nodes = this.readItem(next === '{' ? depth : depth + 1);
    if (nodes.length === 0) throw new MarkupError(`${owner} has empty braces`);
    return nodes;
  }

  private readCommand(name: string, depth: number): FormulaNode[] {
    const owner = `\\${name}`;
    switch (name) {
      case 'frac':
      case 'dfrac':
      case 'tfrac': {
        const numerator = this.readArgument(owner, depth);
        return [{ type: 'fraction', numerator, denominator: this.readArgument(owner, depth) }];
      }
      case 'sqrt': {
        const index = this.match(/\s*\[/y) ? this.readUntil(']', depth + 1) : null;
        return [{ type: 'root', index, radicand: this.readArgument(owner, depth) }];
      }
      case 'overline':
        return [{ type: 'overline', body: this.readArgument(owner, depth) }];
      case 'vec':
        return [{ type: 'vector', body: this.readArgument(owner, depth) }];
      case 'text':
      case 'mathrm': {
        const text = this.match(/\s*\{([^{}\\]+)\}/y)?.[1];
        if (!text) throw new MarkupError(`${owner} needs plain words in braces`);
        return [{ type: 'words', text }];
      }
      case 'left':
      case 'right':
        return [];
    }
    if (SPACE_COMMANDS.has(name)) return [{ type: 'space' }];
    if (FUNCTION_COMMANDS.has(name)) return [{ type: 'function', text: name }];
    const text = SYMBOL_COMMANDS.get(name);
    if (!text) throw new MarkupError(`${owner} is not a command that the app can draw`);
    return [{ type: LETTER.test(text) ? 'letter' : 'symbol', text }];
  }
}

export function parseFormula(source: string): FormulaNode[] {
  const nodes = new FormulaReader(source).readUntil(undefined, 0);
  if (nodes.length === 0) throw new MarkupError('there is nothing between two $ signs');
  return nodes;
}

/** Cuts text at each $ that no backslash precedes: even parts are prose, odd parts formulas. */
export function splitAtDollars(text: string): string[] {
  const parts: string[] = [];
  let start = 0;
  for (let at = text.indexOf('$'); at >= 0; at = text.indexOf('$', at + 1)) {
    if (text[at - 1] === '\\') continue;
    parts.push(text.slice(start, at));
    start = at + 1;
  }
  parts.push(text.slice(start));
  if (parts.length % 2 === 0) {
    throw new MarkupError('a $ has no partner; write \\$ for a dollar sign');
  }
  return parts;
}

/** Reads a question, option or explanation. Throws a MarkupError for what cannot be drawn. */
export function parseMarkup(text: string): MarkupSegment[] {
  return splitAtDollars(text).flatMap((part, index): MarkupSegment[] => {
    if (index % 2 === 1) return [{ type: 'formula', nodes: parseFormula(part) }];
    return part ? [{ type: 'prose', text: part.replaceAll('\\$', '$') }] : [];
  });
}
