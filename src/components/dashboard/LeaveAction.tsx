import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';

import { useChildExit } from '@/hooks/parent/useChildData';
import { useTranslation } from '@/i18n';

import type { ChildCard } from '../../../contract/api/children';
import { UnlinkDialog } from '../family/UnlinkDialog';
import { Card, ListRow } from '../kit';

/** The one change that a second parent may make. */
export function LeaveAction({ child }: { child: ChildCard }) {
  const { t } = useTranslation();
  const exit = useChildExit(child.id);
  const [isAsking, setAsking] = useState(false);
  return (
    <Card flush>
      <ListRow
        icon={Unlink}
        tone="wrong"
        title={t('links.leaveChild')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <UnlinkDialog
          action="leave"
          linkId={child.linkId}
          onClose={() => setAsking(false)}
          onEnded={exit}
        />
      )}
    </Card>
  );
}
