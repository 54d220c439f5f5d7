import type { FormulaNode } from '../../../contract/maths/parseMarkup';

/**
 * A piece of a formula. Lengths are in ems of the surrounding text. `up` and `down` are exact, and
 * count from the axis that fraction bars and minus signs lie on; `width` is an estimate.
 */
export type Box = { up: number; down: number; width: number } & (
  | { kind: 'text'; text: string; size: number }
  | { kind: 'bracket'; text: string; size: number }
  | { kind: 'row'; items: Box[] }
  | { kind: 'fraction'; top: Box; bottom: Box }
  | { kind: 'root'; index: Box | null; body: Box; size: number }
  | { kind: 'scripts'; upper: Box | null; lower: Box | null }
  | { kind: 'overline' | 'vector'; body: Box }
);

/** Inter's own line height; Android clips a tighter one. */
export const TEXT_HEIGHT = 1.22;
export const RULE = 0.07;
export const FRACTION_MARGIN = 0.1;
export const ROOT_SIGN_WIDTH = 0.62;
export const ARROW_HEIGHT = 0.16;
export const NO_BREAK_SPACE = '\u00a0';

const SPACED_SIGNS = new Set('=≠≈≡∼<>≤≥→←⇒⇔∈∉⊂⊥∥+−±∓·×÷:∪∩∖∧∨⊕');
const SIGNS_OF_A_NUMBER = new Set('+−±∓');
const OPENING = new Set('([{');
const CLOSING = new Set(')]}');
const SMALLEST_SIZE = 0.6;
const SHORT_BRACKET_NODES = 8;

/** Errs on the wide side, for bold Inter. */
export function estimateWidth(text: string) {
  let width = 0;
  for (const character of text) {
    if (/[\s.,:;!|′'()[\]ilıjI·]/.test(character)) width += 0.33;
    else if (/[mwMWжмшщыюфЖМШЩЫЮФ%\u2190-\u2bff]/.test(character)) width += 0.95;
    else if (/[A-ZА-ЯƏÇĞÖŞÜ]/.test(character)) width += 0.76;
    else width += 0.66;
  }
  return width;
}

export function textBox(text: string, size = 1): Box {
  const half = (TEXT_HEIGHT * size) / 2;
  return { kind: 'text', text, size, up: half, down: half, width: estimateWidth(text) * size };
}

/** Sets boxes side by side, joining neighbouring text into one run. */
export function rowOf(boxes: Box[]): Box {
  const items: Box[] = [];
  for (const box of boxes.flatMap((box) => (box.kind === 'row' ? box.items : [box]))) {
    const last = items.at(-1);
    if (last?.kind === 'text' && box.kind === 'text' && last.size === box.size) {
      items[items.length - 1] = textBox(last.text + box.text, box.size);
    } else items.push(box);
  }
  if (items.length === 1 && items[0]) return items[0];
  return {
    kind: 'row',
    items,
    up: Math.max(0, ...items.map(({ up }) => up)),
    down: Math.max(0, ...items.map(({ down }) => down)),
    width: items.reduce((sum, { width }) => sum + width, 0),
  };
}

export const heightOf = (box: Box | null) => (box ? box.up + box.down : 0);

const signOf = (node: FormulaNode | undefined) => (node?.type === 'symbol' ? node.text : '');
const isScript = (node: FormulaNode | undefined) =>
  node?.type === 'superscript' || node?.type === 'subscript';

/** A sign between two values, unlike the minus of a negative number. */
function isOperator(nodes: FormulaNode[], place: number) {
  const sign = signOf(nodes[place]);
  const before = nodes.slice(0, place).findLast(({ type }) => type !== 'space');
  if (!SPACED_SIGNS.has(sign) || !before) return false;
  const mark = signOf(before);
  const followsValue = !SPACED_SIGNS.has(mark) && !OPENING.has(mark) && !/[,;]/.test(mark);
  const opensModulus =
    mark === '|' && nodes.slice(0, place).filter((node) => signOf(node) === '|').length % 2 === 1;
  return (followsValue && !opensModulus) || !SIGNS_OF_A_NUMBER.has(sign);
}

type Gap = 'none' | 'fixed' | 'breakable';

function gapAfter(nodes: FormulaNode[], place: number): Gap {
  const [node, next] = [nodes[place], nodes[place + 1]];
  if (!next || next.type === 'space' || isScript(next)) return 'none';
  if (isOperator(nodes, place + 1)) return 'fixed';
  if (isOperator(nodes, place) || /[,;]/.test(signOf(node))) return 'breakable';
  if (node?.type === 'space') return 'breakable';
  const base = nodes.slice(0, place + 1).findLast((candidate) => !isScript(candidate));
  if (base?.type === 'function') return OPENING.has(signOf(next)) ? 'none' : 'fixed';
  return next.type === 'function' && node?.type !== 'symbol' ? 'fixed' : 'none';
}

/** A point's coordinates, or a factor such as (x − 2), read better unbroken. */
function isInShortBrackets(nodes: FormulaNode[], place: number) {
  const isBracket = (node: FormulaNode) => OPENING.has(signOf(node)) || CLOSING.has(signOf(node));
  const from = nodes.slice(0, place).findLastIndex(isBracket);
  const to = place + 1 + nodes.slice(place + 1).findIndex(isBracket);
  const isEnclosed = OPENING.has(signOf(nodes[from])) && CLOSING.has(signOf(nodes[to]));
  return isEnclosed && to - from <= SHORT_BRACKET_NODES;
}

function scriptsBox(
  upper: Box | null,
  lower: Box | null,
  base: Box | undefined,
  size: number,
): Box {
  // Each script's own axis stands this far from the line's: further beside a tall base.
  const rise = Math.max(0.34 * size, (base?.up ?? 0) - 0.4 * size);
  const drop = Math.max(0.34 * size, (base?.down ?? 0) - 0.4 * size);
  return {
    kind: 'scripts',
    upper,
    lower,
    up: upper ? Math.max(rise + upper.up, lower ? heightOf(upper) : 0) : 0,
    down: lower ? Math.max(drop + lower.down, upper ? heightOf(lower) : 0) : 0,
    width: Math.max(upper?.width ?? 0, lower?.width ?? 0) + 0.06,
  };
}

function nodeBox(node: FormulaNode, base: Box | undefined, size: number, isTight: boolean): Box {
  const inner = (nodes: FormulaNode[], scale = 1, tight = isTight) =>
    formulaBox(nodes, Math.max(SMALLEST_SIZE, size * scale), tight);
  switch (node.type) {
    case 'space':
      return textBox('', size);
    case 'fraction': {
      const [top, bottom] = [inner(node.numerator, 0.88), inner(node.denominator, 0.88)];
      const width = Math.max(top.width, bottom.width) + 4 * FRACTION_MARGIN;
      const [up, down] = [heightOf(top) + RULE / 2, heightOf(bottom) + RULE / 2];
      return { kind: 'fraction', top, bottom, up, down, width };
    }
    case 'root': {
      const body = inner(node.radicand);
      const index = node.index && inner(node.index, 0.5, true);
      const width = body.width + ROOT_SIGN_WIDTH * size + (index?.width ?? 0);
      return { kind: 'root', index, body, size, up: body.up + 2 * RULE, down: body.down, width };
    }
    case 'superscript':
      return scriptsBox(inner(node.body, 0.68, true), null, base, size);
    case 'subscript':
      return scriptsBox(null, inner(node.body, 0.68, true), base, size);
    case 'overline':
    case 'vector': {
      const body = inner(node.body);
      const up = body.up + (node.type === 'vector' ? ARROW_HEIGHT : RULE);
      return { kind: node.type, body, up, down: body.down, width: body.width };
    }
    default:
      return textBox(node.text.replaceAll(' ', NO_BREAK_SPACE), size);
  }
}

/** One box for each node. Brackets grow round a fraction, and two scripts share one place. */
function nodeBoxes(nodes: FormulaNode[], size: number, isTight: boolean): Box[] {
  const boxes: Box[] = [];
  const openings: number[] = [];
  for (const [place, node] of nodes.entries()) {
    const before = boxes[place - 1];
    const box = nodeBox(node, before, size, isTight);
    boxes.push(box);
    if (box.kind === 'scripts' && before?.kind === 'scripts' && !box.upper !== !before.upper) {
      const [upper, lower] = [box.upper ?? before.upper, box.lower ?? before.lower];
      boxes.splice(-2, 2, textBox('', size), scriptsBox(upper, lower, boxes[place - 2], size));
    }
    if (OPENING.has(signOf(node))) openings.push(place);
    const opening = CLOSING.has(signOf(node)) ? openings.pop() : undefined;
    if (opening === undefined) continue;
    const { up, down } = rowOf(boxes.slice(opening));
    if (Math.min(up, down) < size) continue;
    for (const end of [opening, place]) {
      boxes[end] = { kind: 'bracket', text: signOf(nodes[end]), size, up, down, width: 0.4 * size };
    }
  }
  return boxes;
}

/** A formula, cut where a line may break. A space belongs between each part and the next. */
export function formulaParts(nodes: FormulaNode[], size = 1, isTight = false): Box[] {
  const parts: Box[][] = [[]];
  for (const [place, box] of nodeBoxes(nodes, size, isTight).entries()) {
    const wanted = isTight ? 'none' : gapAfter(nodes, place);
    const gap = wanted === 'breakable' && isInShortBrackets(nodes, place) ? 'fixed' : wanted;
    parts.at(-1)?.push(box, ...(gap === 'fixed' ? [textBox(NO_BREAK_SPACE, size)] : []));
    if (gap === 'breakable') parts.push([]);
  }
  return parts.map(rowOf);
}

/** A formula that stays on one line. In a tight one, such as a power, signs get no spaces. */
export function formulaBox(nodes: FormulaNode[], size = 1, isTight = false): Box {
  const parts = formulaParts(nodes, size, isTight);
  return rowOf(
    parts.flatMap((part, place) => (place ? [textBox(NO_BREAK_SPACE, size), part] : [part])),
  );
}
