import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useApiForm } from '@/hooks/parent/useApiForm';
import { leaveAccount } from '@/hooks/useAccount';
import { useApiMutation } from '@/hooks/useApi';
import { showToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';
import { device } from '@/store/deviceStore';

import type { ChildCard } from '../../../contract/api/children';
import { passwordProof } from '../../../contract/api/parents';
import { Card, Dialog, ErrorNotice, ListRow } from '../kit';
import { DeletionDialog } from './DeletionDialog';

/** The three ways out of an account. They show whether or not the family could be loaded. */
export function SessionActions({ cards }: { cards: ChildCard[] }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState<'here' | 'everywhere' | 'delete' | null>(null);
  const everywhere = useApiMutation('POST /me/sign-out-everywhere', { onSuccess: leaveAccount });
  const closing = {
    closeLabel: t('common.cancel'),
    onClose() {
      setAsking(null);
      everywhere.reset();
    },
  };
  return (
    <>
      <Card flush>
        <ListRow icon={LogOut} title={t('common.signOut')} onPress={() => setAsking('here')} />
        <ListRow
          icon={MonitorSmartphone}
          title={t('account.signOutEverywhere')}
          onPress={() => setAsking('everywhere')}
        />
        <ListRow
          icon={Trash}
          tone="wrong"
          title={t('account.delete')}
          onPress={() => setAsking('delete')}
        />
      </Card>
      <Dialog
        {...closing}
        visible={asking === 'here'}
        title={t('account.signOutTitle')}
        message={t('account.signOutMessage')}
        action={{ label: t('common.signOut'), onPress: leaveAccount }}
      />
      <Dialog
        {...closing}
        visible={asking === 'everywhere'}
        title={t('account.signOutEverywhere')}
        message={t('account.everywhereMessage')}
        action={{
          label: t('common.signOut'),
          busy: everywhere.isPending,
          onPress: () => everywhere.mutate(),
        }}
      >
        <ErrorNotice error={everywhere.error} />
      </Dialog>
      {asking === 'delete' && <AccountDeletion cards={cards} onClose={closing.onClose} />}
    </>
  );
}

function AccountDeletion({ cards, onClose }: { cards: ChildCard[]; onClose: () => void }) {
  const { t } = useTranslation();
  const { control, saving } = useApiForm('POST /me/delete', {
    schema: passwordProof,
    defaults: { password: '' },
    toRequest: (body) => ({ body }),
    async onSaved() {
      for (const { id, role } of cards) if (role === 'creator') device().forgetPupil(id);
      await leaveAccount();
      showToast(t('account.deleted'));
    },
  });
  return (
    <DeletionDialog
      title={t('account.delete')}
      message={t('account.deleteMessage')}
      control={control}
      saving={saving}
      onClose={onClose}
    />
  );
}
