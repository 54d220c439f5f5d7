import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTranslation } from '@/i18n';
import { lineCount, unwrappedWidth } from '@/services/maths/typeset';
import { space, useTextScale } from '@/theme';

import type { OpenAttempt } from '../../../contract/api/attempts';
import { scaledSize, usePageWidth } from '../maths/MathText';
import { AnswerTile, TILE_SIDES, type TileSetting } from './AnswerTile';

type Question = OpenAttempt['questions'][number];

/** About what the system's bars, the header, the footer and tiles of full height take. */
const FRAME_HEIGHT = 470;

interface AnswerTilesProps {
  question: Question;
  chosenIndex: number | null;
  /** Known only in practice, after the answer. */
  correctIndex?: number;
  isFinal: boolean;
  onChoose: (index: number) => void;
}

/** Short answers stand two by two and large; longer ones take a line each. */
function useTileSetting({ text, options }: Question): TileSetting {
  const pageWidth = usePageWidth();
  const textScale = useTextScale();
  const { height } = useWindowDimensions();
  return useMemo(() => {
    const em = scaledSize(20, textScale);
    const isCompact = FRAME_HEIGHT + lineCount(text, pageWidth / em) * 1.5 * em > height;
    const widest = Math.max(...options.map(unwrappedWidth));
    const halfRoom = (pageWidth - space.gap) / 2 - TILE_SIDES;
    const gridSize = [26, 19].find((size) => widest * scaledSize(size, textScale) <= halfRoom);
    return gridSize
      ? { isCompact, isGrid: true, size: gridSize, inset: pageWidth - halfRoom }
      : { isCompact, isGrid: false, size: widest > 14 ? 16 : 20, inset: TILE_SIDES };
  }, [text, options, pageWidth, textScale, height]);
}

export function AnswerTiles(props: AnswerTilesProps) {
  const { question, chosenIndex, correctIndex, isFinal, onChoose } = props;
  const { t } = useTranslation();
  const setting = useTileSetting(question);

  function stateOf(index: number) {
    if (index === correctIndex) return 'right';
    if (index !== chosenIndex) return 'open';
    return correctIndex === undefined ? 'chosen' : 'wrong';
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('player.answers')}
      style={setting.isGrid ? styles.grid : styles.list}
    >
      {question.options.map((option, index) => (
        <AnswerTile
          key={index}
          index={index}
          text={option}
          state={stateOf(index)}
          isChosen={index === chosenIndex}
          isFinal={isFinal}
          setting={setting}
          onChoose={onChoose}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  grid: { gap: space.gap, flexDirection: 'row', flexWrap: 'wrap' },
});
