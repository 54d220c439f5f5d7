import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Languages from 'lucide-react-native/icons/languages';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BrandMark } from '@/components/app/BrandMark';
import { LanguageChoice } from '@/components/app/LanguageChoice';
import { SUBJECT_ICONS } from '@/components/app/subjectIcons';
import {
  AppText,
  Button,
  Card,
  Column,
  IconDisc,
  ListRow,
  Page,
  Row,
  Sheet,
} from '@/components/kit';
import { LANGUAGE_NAMES, useLanguage, useTranslation } from '@/i18n';
import { space } from '@/theme';

import { SUBJECTS } from '../../../contract/curriculum';
import type { EntryScreenProps } from './routes';

const DOORS = [
  { role: 'pupil', icon: GraduationCap, route: 'PupilSignIn' },
  { role: 'parent', icon: Users, route: 'ParentEntry' },
] as const;

export function WelcomeScreen({ navigation }: EntryScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const [isChoosingLanguage, setChoosingLanguage] = useState(false);
  const closeSheet = () => setChoosingLanguage(false);
  return (
    <Page>
      <Button
        variant="plain"
        icon={Languages}
        label={LANGUAGE_NAMES[useLanguage()]}
        onPress={() => setChoosingLanguage(true)}
        style={styles.language}
      />
      <Column gap="md" centered style={styles.heading}>
        <BrandMark />
        <Column gap="sm">
          <AppText variant="display" level={1} centered>
            {t('common.appName')}
          </AppText>
          <AppText tone="soft" centered>
            {t('entry.tagline')}
          </AppText>
        </Column>
        <Row>
          {SUBJECTS.map((subject) => (
            <IconDisc key={subject} glyph={SUBJECT_ICONS[subject]} size={36} />
          ))}
        </Row>
      </Column>
      {DOORS.map(({ role, icon, route }) => (
        <Card key={role} flush>
          <ListRow
            leading={<IconDisc glyph={icon} size={48} />}
            title={t(`entry.${role}`)}
            detail={t(`entry.${role}Detail`)}
            onPress={() => navigation.navigate(route)}
            style={styles.door}
          />
        </Card>
      ))}
      <Sheet visible={isChoosingLanguage} title={t('common.language')} onClose={closeSheet}>
        <LanguageChoice onChosen={closeSheet} />
      </Sheet>
    </Page>
  );
}

const styles = StyleSheet.create({
  language: { alignSelf: 'flex-end', marginRight: -space.sm },
  heading: { flexGrow: 1, justifyContent: 'center', paddingBottom: space.lg },
  door: { minHeight: 80 },
});
