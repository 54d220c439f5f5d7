import Copy from 'lucide-react-native/icons/copy';
import IdCard from 'lucide-react-native/icons/id-card';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcwKey from 'lucide-react-native/icons/rotate-ccw-key';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { useApiForm } from '@/hooks/parent/useApiForm';
import { useChildExit } from '@/hooks/parent/useChildData';
import { useCopy } from '@/hooks/parent/useCopy';
import { showToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';
import { device } from '@/store/deviceStore';

import type { ChildCard } from '../../../contract/api/children';
import { passwordProof } from '../../../contract/api/parents';
import { groupedId } from '../account/CodeCard';
import { DeletionDialog } from '../account/DeletionDialog';
import { Card, IconButton, ListRow } from '../kit';

interface CreatorActionsProps {
  child: ChildCard;
  onLinkedParents: () => void;
  onEdit: () => void;
  onResetPassword: () => void;
}

/** What only the parent who added the child may do. */
export function CreatorActions({
  child,
  onLinkedParents,
  onEdit,
  onResetPassword,
}: CreatorActionsProps) {
  const { t } = useTranslation();
  const copy = useCopy();
  const [isDeleting, setDeleting] = useState(false);
  const { loginId = '' } = child;
  return (
    <>
      <Card flush>
        <ListRow
          icon={IdCard}
          title={groupedId(loginId)}
          detail={t('entry.loginId')}
          trailing={
            <IconButton
              icon={Copy}
              tone="link"
              label={t('child.copyId')}
              onPress={() => copy(loginId)}
            />
          }
          style={{ paddingRight: 0 }}
        />
        <ListRow icon={RotateCcwKey} title={t('child.resetPassword')} onPress={onResetPassword} />
        <ListRow icon={Users} title={t('links.title')} onPress={onLinkedParents} />
        <ListRow
          icon={Pencil}
          title={t('child.edit')}
          detail={`${t('child.school')}: ${child.school}`}
          onPress={onEdit}
        />
      </Card>
      <Card flush>
        <ListRow
          icon={Trash}
          tone="wrong"
          title={t('child.delete')}
          onPress={() => setDeleting(true)}
        />
      </Card>
      {isDeleting && <ChildDeletion child={child} onClose={() => setDeleting(false)} />}
    </>
  );
}

function ChildDeletion({
  child: { id, firstName },
  onClose,
}: {
  child: ChildCard;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const exit = useChildExit(id);
  const { control, saving } = useApiForm('POST /children/:id/delete', {
    schema: passwordProof,
    defaults: { password: '' },
    toRequest: (body) => ({ params: { id }, body }),
    onSaved() {
      exit();
      device().forgetPupil(id);
      showToast(t('child.deleted'));
    },
  });
  return (
    <DeletionDialog
      title={t('child.deleteTitle', { name: firstName })}
      message={t('child.deleteMessage')}
      control={control}
      saving={saving}
      onClose={onClose}
    />
  );
}
