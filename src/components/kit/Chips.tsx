import { View } from 'react-native';

import { radius, space, themedStyles, TOUCH_TARGET } from '@/theme';

import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';

export interface ChipChoice<Value> {
  value: Value;
  label: string;
  spokenLabel?: string;
  icon?: Glyph;
}

interface ChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly ChipChoice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** The chips share the full width, as a switch between views does. */
  stretch?: boolean;
  /** The chips stand on a card or sheet, not on the page. */
  onCard?: boolean;
}

/** A single choice among a few short labels. */
export function Chips<Value extends string | number>(props: ChipsProps<Value>) {
  const { label, choices, value, onChange, stretch, onCard } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={isChosen}
            aria-label={choice.spokenLabel}
            onPress={() => onChange(choice.value)}
            pressedStyle={isChosen ? styles.pressedChosen : undefined}
            style={[
              styles.chip,
              onCard && styles.onCard,
              stretch && styles.stretched,
              isChosen && styles.chosen,
            ]}
          >
            {choice.icon && (
              <Icon glyph={choice.icon} size={16} tone={isChosen ? 'onAccent' : 'soft'} />
            )}
            <AppText variant="small" bold centered tone={isChosen ? 'onAccent' : 'ink'}>
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.xl,
    backgroundColor: colors.card,
  },
  onCard: { backgroundColor: colors.page },
  stretched: { flexGrow: 1, paddingHorizontal: space.sm },
  chosen: { backgroundColor: colors.accent },
  pressedChosen: { opacity: 0.8 },
}));
