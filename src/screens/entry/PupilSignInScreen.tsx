import { useState } from 'react';

import { KnownPupilList } from '@/components/entry/KnownPupilList';
import { PupilSignInForm } from '@/components/entry/PupilSignInForm';
import { AppText, Avatar, Button, Column, Page } from '@/components/kit';
import { useTranslation } from '@/i18n';
import { device, useDeviceStore } from '@/store/deviceStore';
import type { KnownPupil } from '@/store/slices/pupils';

export function PupilSignInScreen() {
  const { t } = useTranslation();
  const knownPupils = useDeviceStore((state) => state.knownPupils);
  const [who, setWho] = useState<KnownPupil | 'another' | null>(null);
  const pupil = who === 'another' ? null : who;

  function pick(picked: KnownPupil) {
    if (!device().isLanguageForNextAccount) device().setLanguage(picked.language);
    setWho(picked);
  }

  return (
    <Page title={t('entry.pupilSignIn')}>
      {who === null && knownPupils.length > 0 ? (
        <KnownPupilList pupils={knownPupils} onPick={pick} onAnother={() => setWho('another')} />
      ) : (
        <>
          {pupil && (
            <Column gap="sm" centered>
              <Avatar name={pupil.name} size={72} />
              <AppText variant="title" level={2} centered>
                {t('entry.hello', { name: pupil.name })}
              </AppText>
            </Column>
          )}
          <PupilSignInForm knownId={pupil?.loginId} />
          {pupil && (
            <Button variant="plain" label={t('entry.notMe')} onPress={() => setWho(null)} />
          )}
        </>
      )}
    </Page>
  );
}
