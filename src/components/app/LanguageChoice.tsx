import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import { View } from 'react-native';

import { useLanguageChange } from '@/hooks/useAccount';
import { LANGUAGE_NAMES, useLanguage, useTranslation } from '@/i18n';
import { radius, space, themedStyles } from '@/theme';

import { LANGUAGES } from '../../../contract/curriculum';
import { AppText, Icon, SectionCard, Touchable } from '../kit';

export function LanguageChoice({ onChosen }: { onChosen?: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const current = useLanguage();
  const changeLanguage = useLanguageChange();
  return (
    <View role="radiogroup" aria-label={t('common.language')}>
      {LANGUAGES.map((language) => (
        <Touchable
          key={language}
          role="radio"
          aria-checked={language === current}
          style={[styles.row, language === current && styles.chosen]}
          onPress={() => {
            changeLanguage(language);
            onChosen?.();
          }}
        >
          <AppText bold={language === current} accessibilityLanguage={language}>
            {LANGUAGE_NAMES[language]}
          </AppText>
          {language === current && <Icon glyph={Check} tone="link" />}
        </Touchable>
      ))}
    </View>
  );
}

/** The language section of either role's Settings. */
export function LanguageCard() {
  const { t } = useTranslation();
  return (
    <SectionCard icon={Languages} title={t('common.language')}>
      <LanguageChoice />
    </SectionCard>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.gap,
    borderRadius: radius.md,
  },
  chosen: { backgroundColor: colors.tint },
}));
