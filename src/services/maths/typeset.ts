import { parseMarkup } from '../../../contract/maths/parseMarkup';
import { formulaBox, formulaParts, rowOf, textBox, type Box } from './boxes';

export interface TypesetLine {
  /** Leading spaces, as in a program. */
  indent: number;
  /** A line may break between two words, and never inside one. */
  words: Box[];
}

/** Lays out marked-up text. A formula breaks only if it is wider than `lineWidth` ems. */
export function typeset(text: string, lineWidth: number): TypesetLine[] {
  let line: TypesetLine = { indent: 0, words: [] };
  const lines = [line];
  let word: Box[] = [];

  function endWord() {
    if (word.length > 0) line.words.push(rowOf(word));
    word = [];
  }

  for (const segment of parseMarkup(text)) {
    if (segment.type === 'formula') {
      const whole = formulaBox(segment.nodes);
      const parts = whole.width + 1 <= lineWidth ? [whole] : formulaParts(segment.nodes);
      for (const [place, part] of parts.entries()) {
        if (place > 0) endWord();
        word.push(part);
      }
      continue;
    }
    for (const piece of segment.text.split(/(\r?\n| )/).filter(Boolean)) {
      if (piece.endsWith('\n')) {
        endWord();
        line = { indent: 0, words: [] };
        lines.push(line);
      } else if (piece !== ' ') word.push(textBox(piece));
      else if (word.length === 0 && line.words.length === 0) line.indent += 1;
      else endWord();
    }
  }
  endWord();
  return lines;
}

export const SPACE_WIDTH = 0.26;

/** The width in ems that the text would take if no line were wrapped. */
export const unwrappedWidth = (text: string) =>
  Math.max(
    ...typeset(text, Infinity).map(({ words }) =>
      words.reduce((sum, { width }) => sum + width + SPACE_WIDTH, -SPACE_WIDTH),
    ),
  );

/** Parts an opening instruction, such as "Work it out:", from the sum or program that follows it. */
export function splitPrompt(text: string): { prompt: string | null; body: string } {
  const [, prompt, body] = /^(.*[?:.])\r?\n([^]*\S)\s*$/.exec(text) ?? [];
  if (!prompt || !body) return { prompt: null, body: text };
  const endsInsideFormula = (prompt.replaceAll('\\$', '').split('$').length - 1) % 2 === 1;
  const asksLast = /[^\s=]\?$/.test(body);
  return endsInsideFormula || asksLast ? { prompt: null, body: text } : { prompt, body };
}
