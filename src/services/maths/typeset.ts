import { parseMarkup } from '../../../contract/maths/parseMarkup';
import { formulaBox, formulaParts, NO_BREAK_SPACE, rowOf, textBox, type Box } from './boxes';

export interface TypesetLine {
  /** Leading spaces, as in a program. */
  indent: number;
  /** A line may break between two words, and never inside one. */
  words: Box[];
}

const PICTURE = /^[\u2190-\u21ff\u25a0-\u2606?…+=\s]+$/;
/** No line starts with one of these. */
const TRAILING_MARK = /^[—?…=]$/;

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
      } else if (TRAILING_MARK.test(piece) && word.length === 0 && line.words.length > 0) {
        word = [...line.words.splice(-1), textBox(NO_BREAK_SPACE + piece)];
      } else if (piece !== ' ') word.push(textBox(piece));
      else if (word.length === 0 && line.words.length === 0) line.indent += 1;
      else endWord();
    }
  }
  endWord();
  return lines;
}

/** Text would otherwise wrap between two brackets, after a bar, between shapes or inside 5–7. */
export const unbreakable = (text: string) =>
  text.replace(/\)(?=\()|[|–\u25a0-\u2606](?=\S)/g, '$&\u2060');

export const SPACE_WIDTH = 0.26;

export const widthOf = ({ words }: TypesetLine) =>
  words.reduce((sum, { width }) => sum + width + SPACE_WIDTH, -SPACE_WIDTH);

/** The width in ems that the text would take if no line were wrapped. */
export const unwrappedWidth = (text: string) => Math.max(...typeset(text, Infinity).map(widthOf));

/** About how many lines the text fills. */
export const lineCount = (text: string, lineWidth: number) =>
  typeset(text, Infinity).reduce((sum, line) => sum + Math.ceil(widthOf(line) / lineWidth), 0);

/** A row of shapes or arrows, whose pattern is lost if it wraps. */
export const isPicture = ({ words }: TypesetLine) =>
  words.length > 0 && words.every((word) => word.kind === 'text' && PICTURE.test(word.text));
