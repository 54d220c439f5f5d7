import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { radius, space, themedStyles, TOUCH_TARGET } from '@/theme';

import { spokenLabel } from '../../../contract/maths/spokenLabel';
import { disc, Icon, Touchable } from '../kit';
import { MathText } from '../maths/MathText';

/** The width that a tile's padding and border take. */
export const TILE_SIDES = 2 * (space.gap + 2);

const VERDICT_GLYPHS = { right: Check, wrong: X };

export interface TileSetting {
  isGrid: boolean;
  /** Lower tiles, to leave a long question room. */
  isCompact: boolean;
  size: number;
  inset: number;
}

interface AnswerTileProps {
  index: number;
  text: string;
  state: 'open' | 'chosen' | 'right' | 'wrong';
  isChosen: boolean;
  isFinal: boolean;
  setting: TileSetting;
  onChoose: (index: number) => void;
}

export const AnswerTile = memo(function AnswerTile(props: AnswerTileProps) {
  const { index, text, state, isChosen, isFinal, setting, onChoose } = props;
  const { t, language } = useTranslation();
  const styles = useStyles();
  const verdict = state === 'right' || state === 'wrong' ? state : null;
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={spokenLabel(text, language) + (verdict ? `. ${t(`result.${verdict}`)}` : '')}
      disabled={isFinal}
      onPress={() => onChoose(index)}
      style={[
        styles.tile,
        setting.isGrid && styles.inGrid,
        setting.isCompact && styles.compact,
        styles[state],
      ]}
    >
      <MathText text={text} size={setting.size} inset={setting.inset} bold centered silent />
      {verdict && (
        <View style={[styles.mark, styles[`${verdict}Mark`]]}>
          <Icon glyph={VERDICT_GLYPHS[verdict]} size={16} tone="onAccent" strokeWidth={3} />
        </View>
      )}
      {state === 'chosen' && <View style={[styles.mark, styles.chosenMark]} />}
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  tile: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: space.gap,
    paddingVertical: space.sm,
    borderWidth: 2,
    borderRadius: radius.lg,
  },
  inGrid: { minHeight: 88, flexBasis: '40%', flexGrow: 1 },
  compact: { minHeight: TOUCH_TARGET },
  open: { backgroundColor: colors.card, borderColor: colors.line },
  chosen: { backgroundColor: colors.tint, borderColor: colors.accent },
  right: { backgroundColor: colors.rightTint, borderColor: colors.right },
  wrong: { backgroundColor: colors.wrongTint, borderColor: colors.wrong },
  mark: { ...disc(24), position: 'absolute', top: -space.sm, right: -6 },
  chosenMark: { borderWidth: 8, borderColor: colors.accent, backgroundColor: colors.onAccent },
  rightMark: { backgroundColor: colors.right },
  wrongMark: { backgroundColor: colors.wrong },
}));
