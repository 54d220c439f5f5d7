import type { CountryCode } from 'libphonenumber-js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { useFaultText } from '@/hooks/useFaultText';
import { useLanguage, useTranslation } from '@/i18n';
import COUNTRY_NAMES from '@/i18n/countryNames.json';
import { callingCode, formatPhone, phoneValue, type TypedPhone } from '@/services/phone/typedPhone';
import { radius, space, themedStyles, TOUCH_TARGET } from '@/theme';

import { HOME_COUNTRY } from '../../../contract/api/phone';
import { LANGUAGES, type Language } from '../../../contract/curriculum';
import { SearchSheet } from '../forms/SearchSheet';
import { AppText, Icon, TextField, Touchable } from '../kit';

function countryChoices(language: Language) {
  const byName = Object.keys(COUNTRY_NAMES[language]) as CountryCode[];
  return [...new Set([HOME_COUNTRY, ...byName])].map((country) => ({
    value: country,
    label: COUNTRY_NAMES[language][country],
    note: callingCode(country),
    names: LANGUAGES.map((each) => COUNTRY_NAMES[each][country]),
  }));
}

interface PhoneFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  onSubmitEditing: () => void;
}

export function PhoneField<Input extends FieldValues, Output>(
  props: PhoneFieldProps<Input, Output>,
) {
  const { control, name, onSubmitEditing } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const faultText = useFaultText();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const [phone, setPhone] = useState(() => formatPhone({ country: HOME_COUNTRY, text: value }));
  const [isPicking, setPicking] = useState(false);
  const { country } = phone;

  function change(next: TypedPhone) {
    setPhone(next);
    onChange(phoneValue(next));
  }

  function type(text: string) {
    // Regrouping throws the caret to the end, so a correction in the middle waits for the blur.
    const isAtEnd = text.startsWith(phone.text) || phone.text.startsWith(text);
    change(isAtEnd ? formatPhone({ country, text }) : { country, text });
  }

  return (
    <>
      <TextField
        ref={ref}
        label={t('account.phone')}
        error={faultText(fieldState.error?.message)}
        value={phone.text}
        onChangeText={type}
        onBlur={() => change(formatPhone(phone))}
        placeholder={country === HOME_COUNTRY ? '50 123 45 67' : undefined}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="next"
        onSubmitEditing={onSubmitEditing}
        leading={
          <Touchable
            testID="country"
            aria-label={`${t('account.country')}: ${COUNTRY_NAMES[language][country]}, ${callingCode(country)}`}
            onPress={() => setPicking(true)}
            style={styles.country}
          >
            <AppText bold>{callingCode(country)}</AppText>
            <Icon glyph={ChevronDown} size={16} tone="soft" />
          </Touchable>
        }
      />
      {isPicking && (
        <SearchSheet
          title={t('account.country')}
          choices={countryChoices(language)}
          value={country}
          onChange={(picked) => change(formatPhone({ ...phone, country: picked }))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  country: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.gap,
    paddingRight: space.sm,
    borderTopLeftRadius: radius.md - 2,
    borderBottomLeftRadius: radius.md - 2,
    borderRightWidth: 1,
    borderColor: colors.line,
  },
}));
