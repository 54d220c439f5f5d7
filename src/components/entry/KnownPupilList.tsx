import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { useTranslation } from '@/i18n';
import { device } from '@/store/deviceStore';
import type { KnownPupil } from '@/store/slices/pupils';

import { AppText, Avatar, Button, Card, Dialog, IconButton, ListRow, Row } from '../kit';

interface KnownPupilListProps {
  pupils: KnownPupil[];
  onPick: (pupil: KnownPupil) => void;
  onAnother: () => void;
}

/** The pupils who have signed in on this device. */
export function KnownPupilList({ pupils, onPick, onAnother }: KnownPupilListProps) {
  const { t } = useTranslation();
  const [leaving, setLeaving] = useState<KnownPupil | null>(null);
  return (
    <>
      <AppText variant="title" level={2}>
        {t('entry.whoIsPlaying')}
      </AppText>
      {pupils.map((pupil) => (
        <Card key={pupil.id} flush>
          <Row gap="xs">
            <ListRow
              title={pupil.name}
              leading={<Avatar name={pupil.name} />}
              trailing={false}
              onPress={() => onPick(pupil)}
              style={{ flex: 1 }}
            />
            <IconButton
              icon={X}
              tone="soft"
              label={t('entry.removePupil', { name: pupil.name })}
              onPress={() => setLeaving(pupil)}
            />
          </Row>
        </Card>
      ))}
      <Button
        variant="secondary"
        icon={UserPlus}
        label={t('entry.anotherPupil')}
        onPress={onAnother}
      />
      {leaving && (
        <Dialog
          visible
          title={t('entry.removeTitle')}
          message={t('entry.removeMessage', { name: leaving.name })}
          closeLabel={t('common.cancel')}
          onClose={() => setLeaving(null)}
          action={{
            label: t('entry.remove'),
            isDestructive: true,
            onPress() {
              setLeaving(null);
              device().forgetPupil(leaving.id);
            },
          }}
        />
      )}
    </>
  );
}
