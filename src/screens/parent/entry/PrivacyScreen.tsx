import Eye from 'lucide-react-native/icons/eye';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';

import { AppText, Page, SectionCard } from '@/components/kit';
import { useTranslation } from '@/i18n';

/** The words must stay true to backend/src/db/schema. */
const SECTIONS = [
  ['parent', User],
  ['child', GraduationCap],
  ['seen', Eye],
  ['device', Smartphone],
  ['deleting', Trash],
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('privacy.title')}>
      <AppText>{t('privacy.intro')}</AppText>
      {SECTIONS.map(([section, icon]) => (
        <SectionCard key={section} icon={icon} title={t(`privacy.${section}Title`)}>
          {t(`privacy.${section}`)
            .split('\n')
            .map((point) => (
              <AppText key={point} variant="small" tone="soft">
                {point}
              </AppText>
            ))}
        </SectionCard>
      ))}
    </Page>
  );
}
