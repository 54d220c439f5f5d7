// Runs the small part of Python that the questions use, so that their text itself is checked.
import { compileExpression, show, type Scope, type Value } from './pythonExpressions';

/** Gives a value only where it reached a `return`. */
type Statement = (scope: Scope) => Value | undefined;

interface Block {
  line: string;
  children: Block[];
}

const MOST_ROUNDS = 100_000;
const indentOf = (line: string) => line.length - line.trimStart().length;

function nest(lines: string[]): Block[] {
  const depth = indentOf(lines[0] ?? '');
  const starts = [...lines.keys()].filter((place) => indentOf(lines[place] ?? '') <= depth);
  return starts.map((start, place) => ({
    line: (lines[start] ?? '').trim(),
    children: nest(lines.slice(start + 1, starts[place + 1])),
  }));
}

function compileAssignment(targets: string, source: string): Statement {
  const names = targets.split(', ');
  const read = compileExpression(names.length > 1 ? `[${source}]` : `[(${source})]`);
  const writers = names.map((target) => {
    const [, list, index] = /^(\w+)\[(.+)\]$/.exec(target) ?? [];
    if (!list || !index) return (scope: Scope, value: Value) => void (scope[target] = value);
    const place = compileExpression(index);
    return (scope: Scope, value: Value) =>
      void (scope[list] as Value[]).splice(place(scope) as number, 1, value);
  });
  return (scope) =>
    void (read(scope) as Value[]).forEach((value, place) => writers[place]?.(scope, value));
}

function compileIf([first, ...rest]: Block[]): Statement {
  if (!first) return () => undefined;
  const body = compileBlocks(first.children);
  if (first.line === 'else:') return body;
  const test = compileExpression(first.line.replace(/^(?:el)?if |:$/g, ''));
  const otherwise = compileIf(rest);
  return (scope) => (test(scope) ? body : otherwise)(scope);
}

function compileLoop(body: Statement, rounds: (scope: Scope) => Iterable<unknown>): Statement {
  return (scope) => {
    const turns = rounds(scope)[Symbol.iterator]();
    for (let count = 0; !turns.next().done; count += 1) {
      if (count > MOST_ROUNDS) throw new Error('The loop does not end');
      const returned = body(scope);
      if (returned !== undefined) return returned;
    }
    return undefined;
  };
}

function compileStatement({ line, children }: Block): Statement {
  const body = compileBlocks(children);
  const [, counter, items] = /^for (\w+) in (.+):$/.exec(line) ?? [];
  if (counter && items) {
    const read = compileExpression(items);
    return compileLoop(body, function* (scope) {
      for (const item of read(scope) as Value[]) yield (scope[counter] = item);
    });
  }
  if (line.startsWith('while ')) {
    const test = compileExpression(line.slice('while '.length, -1));
    return compileLoop(body, function* (scope) {
      while (test(scope)) yield;
    });
  }
  const [, name, parameters = ''] = /^def (\w+)\((.*)\):$/.exec(line) ?? [];
  if (name) {
    return (scope) =>
      void (scope[name] = (...values) => {
        const local: Scope = Object.create(scope);
        parameters.split(', ').forEach((parameter, place) => (local[parameter] = values[place]));
        return body(local) ?? false;
      });
  }
  if (line.startsWith('return ')) return compileExpression(line.slice('return '.length));
  const [, targets, source] = /^(.+?) = (.+)$/.exec(line) ?? [];
  if (targets && source) return compileAssignment(targets, source);
  const call = compileExpression(line);
  return (scope) => void call(scope);
}

function compileBlocks(blocks: Block[]): Statement {
  const groups: Block[][] = [];
  for (const block of blocks) {
    if (/^(?:elif |else:)/.test(block.line)) groups.at(-1)?.push(block);
    else groups.push([block]);
  }
  const statements = groups.map((group) =>
    group[0]?.line.startsWith('if ') ? compileIf(group) : compileStatement(group[0] as Block),
  );
  return (scope) => {
    for (const statement of statements) {
      const returned = statement(scope);
      if (returned !== undefined) return returned;
    }
    return undefined;
  };
}

/** What the program prints, given the line that `input()` reads. */
export function runPython(program: string, input = ''): string {
  const printed: string[] = [];
  compileBlocks(nest(program.split('\n')))({
    print: (...values) => printed.push(values.map(show).join(' ')),
    input: () => input,
    int: (text) => Number(text),
    sum: (values) => (values as number[]).reduce((a, b) => a + b, 0),
    range: (...bounds) => {
      const [start = 0, stop = 0, step = 1] = (
        bounds.length === 1 ? [0, ...bounds] : bounds
      ) as number[];
      return Array.from(
        { length: Math.ceil((stop - start) / step) },
        (_, place) => start + place * step,
      );
    },
  });
  return printed.join('\n');
}
