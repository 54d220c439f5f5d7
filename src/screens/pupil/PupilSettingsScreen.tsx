import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { LanguageCard } from '@/components/app/LanguageChoice';
import { Card, Dialog, ListRow, Notice, Page } from '@/components/kit';
import { useHasUnsentAnswers } from '@/hooks/attempt/useOutbox';
import { leaveAccount } from '@/hooks/useAccount';
import { useTranslation } from '@/i18n';

export function PupilSettingsScreen() {
  const { t } = useTranslation();
  const hasUnsent = useHasUnsentAnswers();
  const [isLeaving, setLeaving] = useState(false);
  return (
    <Page title={t('common.settings')}>
      <LanguageCard />
      <Card flush>
        <ListRow icon={LogOut} title={t('common.signOut')} onPress={() => setLeaving(true)} />
      </Card>
      <Dialog
        visible={isLeaving}
        title={t('pupilSettings.signOutTitle')}
        message={t('pupilSettings.signOutMessage')}
        closeLabel={t('common.cancel')}
        onClose={() => setLeaving(false)}
        action={{ label: t('common.signOut'), onPress: leaveAccount }}
      >
        {hasUnsent && <Notice mood="warm" text={t('pupilSettings.unsent')} />}
      </Dialog>
    </Page>
  );
}
