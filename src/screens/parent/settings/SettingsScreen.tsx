import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { SessionActions } from '@/components/account/SessionActions';
import { LanguageCard } from '@/components/app/LanguageChoice';
import { Avatar, Card, ListRow, Page, QueryView } from '@/components/kit';
import { useFamily } from '@/hooks/parent/useFamily';
import { useTranslation } from '@/i18n';
import { readablePhone } from '@/services/phone/typedPhone';

import type { ParentScreenProps } from '../routes';

export function SettingsScreen({ navigation }: ParentScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const query = useFamily();
  return (
    <Page title={t('common.settings')}>
      <QueryView query={query}>
        {({ profile: { name, email, phone, hasRecoveryCode } }) => (
          <>
            <Card flush>
              <ListRow
                testID="profile"
                leading={<Avatar name={name} />}
                title={name}
                detail={`${email}\n${readablePhone(phone)}`}
                onPress={() => navigation.navigate('Profile')}
              />
            </Card>
            <Card flush>
              <ListRow
                icon={LockKeyhole}
                title={t('account.changePassword')}
                onPress={() => navigation.navigate('Password')}
              />
              <ListRow
                icon={KeyRound}
                title={t('account.recoveryCode')}
                detail={t(hasRecoveryCode ? 'account.hasCode' : 'account.hasNoCode')}
                onPress={() =>
                  navigation.navigate('RecoveryCode', { isReplacing: hasRecoveryCode })
                }
              />
              <ListRow
                icon={ShieldCheck}
                title={t('privacy.title')}
                onPress={() => navigation.navigate('Privacy')}
              />
            </Card>
          </>
        )}
      </QueryView>
      <LanguageCard />
      <SessionActions cards={query.data?.children ?? []} />
    </Page>
  );
}
