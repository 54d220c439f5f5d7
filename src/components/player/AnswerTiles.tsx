import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { useLanguage, useTranslation } from '@/i18n';
import { unwrappedWidth } from '@/services/maths/typeset';
import { radius, space, TOUCH_TARGET, usePalette, type ColorRole } from '@/theme';

import { spokenLabel } from '../../../contract/maths/spokenLabel';
import { disc, Icon, Touchable, type Glyph } from '../kit';
import { MathText, usePageWidth, useScaledSize } from '../maths/MathText';

const GAP = space.gap;
const SIDES = 2 * (space.gap + 2);
const MARK_SIZE = 24;

const LOOKS = {
  open: { ground: 'card', edge: 'line' },
  chosen: { ground: 'tint', edge: 'accent' },
  right: { ground: 'rightTint', edge: 'right', glyph: Check },
  wrong: { ground: 'wrongTint', edge: 'wrong', glyph: X },
} as const satisfies Record<string, { ground: ColorRole; edge: ColorRole; glyph?: Glyph }>;

interface AnswerTilesProps {
  options: string[];
  chosenIndex: number | null;
  /** Known only in practice, after the answer. */
  correctIndex?: number;
  isFinal: boolean;
  /** Lower tiles, to leave a long question room. */
  isCompact: boolean;
  onChoose: (index: number) => void;
}

/** Short answers stand two by two and large; longer ones take a line each. */
function useArrangement(options: string[]) {
  const pageWidth = usePageWidth();
  const widest = Math.max(...options.map(unwrappedWidth));
  const halfRoom = (pageWidth - GAP) / 2 - SIDES;
  const fitsLarge = widest * useScaledSize(26) <= halfRoom;
  const isGrid = widest * useScaledSize(19) <= halfRoom;
  return isGrid
    ? { isGrid, size: fitsLarge ? 26 : 19, inset: pageWidth - halfRoom }
    : { isGrid, size: widest > 14 ? 16 : 20, inset: SIDES };
}

export function AnswerTiles({
  options,
  chosenIndex,
  correctIndex,
  isFinal,
  isCompact,
  onChoose,
}: AnswerTilesProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = usePalette();
  const { isGrid, size, inset } = useArrangement(options);

  function stateOf(index: number) {
    if (index === correctIndex) return 'right';
    if (index !== chosenIndex) return 'open';
    return correctIndex === undefined ? 'chosen' : 'wrong';
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('player.answers')}
      style={[styles.group, isGrid && styles.grid]}
    >
      {options.map((option, index) => {
        const state = stateOf(index);
        const look = LOOKS[state];
        const verdict =
          'glyph' in look ? `. ${t(state === 'right' ? 'result.right' : 'result.wrong')}` : '';
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={index === chosenIndex}
            aria-label={spokenLabel(option, language) + verdict}
            disabled={isFinal}
            onPress={() => onChoose(index)}
            style={[
              styles.tile,
              isGrid && styles.gridTile,
              isCompact && { minHeight: TOUCH_TARGET },
              { backgroundColor: colors[look.ground], borderColor: colors[look.edge] },
            ]}
          >
            <View aria-hidden>
              <MathText text={option} size={size} inset={inset} bold centered />
            </View>
            {state !== 'open' && (
              <View style={[styles.mark, { backgroundColor: colors[look.edge] }]}>
                {'glyph' in look ? (
                  <Icon glyph={look.glyph} size={16} tone="onAccent" strokeWidth={3} />
                ) : (
                  <View style={[disc(8), { backgroundColor: colors.onAccent }]} />
                )}
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
  grid: { gap: GAP, flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderRadius: radius.lg,
  },
  gridTile: { minHeight: 88, flexBasis: '40%', flexGrow: 1 },
  mark: { ...disc(MARK_SIZE), position: 'absolute', top: -space.sm, right: -6 },
});
