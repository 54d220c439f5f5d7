import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode, type Ref } from 'react';
import { Keyboard, type View } from 'react-native';

import { useTranslation } from '@/i18n';
import { radius, space, themedStyles } from '@/theme';

import { AppText, FieldFrame, Icon, Touchable } from '../kit';

interface SelectFieldProps {
  ref?: Ref<View>;
  label: string;
  /** The choice in words, if one is made. */
  text: string | undefined;
  error?: string;
  testID?: string;
  /** The sheet that makes the choice. It is mounted only while open. */
  children: (close: () => void) => ReactNode;
}

/** Looks like a text field, and opens a sheet. */
export function SelectField({ ref, label, text, error, testID, children }: SelectFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const shown = text || t('forms.choose');
  return (
    <FieldFrame label={label} error={error}>
      <Touchable
        ref={ref}
        testID={testID}
        aria-label={`${label}: ${shown}`}
        style={[styles.box, !!error && styles.invalid]}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      >
        <AppText tone={text ? 'ink' : 'soft'}>{shown}</AppText>
        <Icon glyph={ChevronDown} size={20} tone="soft" />
      </Touchable>
      {isOpen && children(() => setOpen(false))}
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.gap + 1,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.wrong },
}));
