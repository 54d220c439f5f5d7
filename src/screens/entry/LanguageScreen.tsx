import { BrandMark } from '@/components/app/BrandMark';
import { AppText, Card, Column, ListRow, Page } from '@/components/kit';
import { useLanguageChange } from '@/hooks/useAccount';
import { LANGUAGE_NAMES, useTranslation } from '@/i18n';
import { deviceLanguage } from '@/services/device/deviceLanguage';
import { radius, space, themedStyles } from '@/theme';

import { LANGUAGES } from '../../../contract/curriculum';

export function LanguageScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const changeLanguage = useLanguageChange();
  const suggested = deviceLanguage();
  return (
    <Page>
      <Column gap="sm" centered style={styles.heading}>
        <BrandMark />
        <AppText variant="title" level={1} centered style={styles.title}>
          {t('entry.chooseLanguage')}
        </AppText>
        <AppText tone="soft" centered>
          {t('entry.changeLater')}
        </AppText>
      </Column>
      {LANGUAGES.map((language) => (
        <Card
          key={language}
          flush
          style={[styles.card, language === suggested && styles.suggested]}
        >
          <ListRow
            title={LANGUAGE_NAMES[language]}
            detail={language === suggested ? t('entry.suggested') : undefined}
            onPress={() => changeLanguage(language)}
            style={styles.row}
          />
        </Card>
      ))}
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.lg },
  title: { marginTop: space.md },
  card: { padding: 0, borderWidth: 2, borderColor: colors.card },
  suggested: { borderColor: colors.accent },
  row: { minHeight: 68, paddingHorizontal: space.md, borderRadius: radius.lg - 2 },
}));
