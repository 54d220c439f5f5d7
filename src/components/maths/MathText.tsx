import { memo } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';

import { useLanguage } from '@/i18n';
import {
  isPicture,
  SPACE_WIDTH,
  typeset,
  unbreakable,
  widthOf,
  type TypesetLine,
} from '@/services/maths/typeset';
import { COLUMN_WIDTH, space, typeface, usePalette, useTextScale, type ColorRole } from '@/theme';

import { spokenLabel } from '../../../contract/maths/spokenLabel';
import { BoxView, type Pen } from './BoxView';

const LINE_HEIGHT = 1.4;
const LINE_GAP = 0.2;
const INDENT_WIDTH = 0.35;
/** Text that is large already grows no further than this. */
const LARGEST_SIZE = 36;
/** A row of shapes shrinks this far before it wraps. */
const SMALLEST_PICTURE = 15;

interface MathTextProps {
  /** Prose, with formulas between $ signs. */
  text: string;
  size?: number;
  bold?: boolean;
  tone?: ColorRole;
  /** Text of several lines, such as a program, stays on the left all the same. */
  centered?: boolean;
  /** How much of the page's width the padding round the text takes. */
  inset?: number;
  /** Hidden from screen readers, where what holds it has the spoken label. */
  silent?: boolean;
}

/** The pixels that a page has for its content. */
export const usePageWidth = () =>
  Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * space.md;

export const scaledSize = (size: number, textScale: number) =>
  Math.min(size * textScale, Math.max(size, LARGEST_SIZE));

/** Draws a question, option or explanation in native views, and gives it a spoken label. */
export const MathText = memo(function MathText(props: MathTextProps) {
  const { text, size = 16, bold = false, tone = 'ink', centered = false, inset = 0 } = props;
  const language = useLanguage();
  const color = usePalette()[tone];
  const room = usePageWidth() - inset;
  const wanted = scaledSize(size, useTextScale());

  const lines = typeset(text, room / wanted);
  const widest = Math.max(
    ...lines.flatMap(({ indent, words }) =>
      words.map(({ width }) => width + indent * INDENT_WIDTH),
    ),
    1,
  );
  // What cannot break, a long fraction say, is drawn smaller instead of being cut off.
  const pen = { em: Math.min(wanted, room / widest), color, fontFamily: typeface(bold) };
  const longestPicture = Math.max(0, ...lines.filter(isPicture).map(widthOf)) + 1;
  const pictureEm = Math.min(pen.em, Math.max(SMALLEST_PICTURE, room / longestPicture));
  const drawn = lines.map((line, place) => (
    <Line
      key={place}
      line={line}
      pen={isPicture(line) ? { ...pen, em: pictureEm } : pen}
      centered={centered && lines.length === 1}
    />
  ));

  const spacing = { rowGap: LINE_GAP * pen.em };
  const hidden = (
    <View aria-hidden style={spacing}>
      {drawn}
    </View>
  );

  if (props.silent) return hidden;
  return text.includes('$') ? (
    <View accessible role="math" aria-label={spokenLabel(text, language)}>
      {hidden}
    </View>
  ) : (
    <View accessible style={spacing}>
      {drawn}
    </View>
  );
});

function Line({ line, pen, centered }: { line: TypesetLine; pen: Pen; centered: boolean }) {
  const { em, color, fontFamily } = pen;
  const paddingLeft = line.indent * INDENT_WIDTH * em;
  const flatWords = line.words.flatMap((word) => (word.kind === 'text' ? [word.text] : []));

  if (flatWords.length === line.words.length) {
    return (
      <Text
        allowFontScaling={false}
        style={{
          color,
          fontFamily,
          paddingLeft,
          fontSize: em,
          lineHeight: LINE_HEIGHT * em,
          textAlign: centered ? 'center' : 'left',
        }}
      >
        {flatWords.map(unbreakable).join(' ') || ' '}
      </Text>
    );
  }

  return (
    <View
      style={{
        paddingLeft,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: centered ? 'center' : 'flex-start',
        columnGap: SPACE_WIDTH * em,
      }}
    >
      {line.words.map((word, place) => {
        // With equal room above and below its axis, centring a word also lines it up.
        const half = Math.max(LINE_HEIGHT / 2, word.up, word.down);
        const margins = { marginTop: (half - word.up) * em, marginBottom: (half - word.down) * em };
        return <BoxView key={place} box={word} pen={pen} style={margins} />;
      })}
    </View>
  );
}
