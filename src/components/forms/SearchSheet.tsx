import { useState } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';
import { radius, space, themedStyles, TOUCH_TARGET } from '@/theme';

import { searchKey } from '../../../contract/searchKey';
import { AppText, Sheet, TextField, Touchable } from '../kit';

export interface SearchChoice<Value> {
  value: Value;
  label: string;
  /** Stands at the end of the row, and is searched too. */
  note?: string;
  /** Its names in every language. */
  names: readonly string[];
}

interface SearchSheetProps<Value> {
  title: string;
  choices: readonly SearchChoice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** One choice from a long list, found by any of its names, with or without accents. */
export function SearchSheet<Value extends string>(props: SearchSheetProps<Value>) {
  const { title, choices, value, onChange, onClose } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const [typed, setTyped] = useState('');
  const wanted = searchKey(typed);
  const found = choices.filter(({ names, note = '' }) =>
    [...names, note].some((name) => searchKey(name).includes(wanted)),
  );
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      pinned={
        <TextField
          label={t('forms.search')}
          inputMode="search"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
      }
    >
      {found.length === 0 ? (
        <AppText role="status" tone="soft">
          {t('forms.nothingFound')}
        </AppText>
      ) : (
        <View role="radiogroup" aria-label={title}>
          {found.map((choice) => {
            const isChosen = choice.value === value;
            return (
              <Touchable
                key={choice.value}
                role="radio"
                aria-checked={isChosen}
                style={[styles.row, isChosen && styles.chosen]}
                onPress={() => {
                  if (!isChosen) onChange(choice.value);
                  onClose();
                }}
              >
                <AppText bold={isChosen}>{choice.label}</AppText>
                {choice.note && (
                  <AppText tone="soft" style={styles.note}>
                    {choice.note}
                  </AppText>
                )}
              </Touchable>
            );
          })}
        </View>
      )}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.gap,
    paddingHorizontal: space.gap,
    borderRadius: radius.md,
  },
  chosen: { backgroundColor: colors.tint },
  note: { flexShrink: 0 },
}));
