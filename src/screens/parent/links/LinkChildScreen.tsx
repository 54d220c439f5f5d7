import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect } from 'react';

import { useFieldPresets } from '@/components/account/useFieldPresets';
import { FormField } from '@/components/forms/FormField';
import { FormPage } from '@/components/forms/FormPage';
import { AppText, Button, EmptyState, Page } from '@/components/kit';
import { useApiForm } from '@/hooks/parent/useApiForm';
import { useFamily } from '@/hooks/parent/useFamily';
import { useTranslation } from '@/i18n';

import { codeEntry } from '../../../../contract/api/links';
import { LINK_CODE_LENGTH } from '../../../../contract/limits';
import type { ParentScreenProps } from '../routes';

export function LinkChildScreen({ navigation }: ParentScreenProps<'LinkChild'>) {
  const { t } = useTranslation();
  const presets = useFieldPresets();
  const { control, saving, reply } = useApiForm('POST /links/redeem', {
    schema: codeEntry,
    defaults: { code: '' },
    toRequest: (body) => ({ body }),
  });
  if (reply) return <Waiting linkId={reply.id} onDone={navigation.goBack} />;
  return (
    <FormPage title={t('links.linkChild')} saving={saving} submitLabel={t('links.send')}>
      <AppText tone="soft">{t('links.linkIntro', { length: LINK_CODE_LENGTH })}</AppText>
      <FormField
        {...presets.code}
        control={control}
        name="code"
        label={t('links.code')}
        enterKeyHint="send"
        onSubmitEditing={saving.submit}
        style={{ letterSpacing: 3 }}
      />
    </FormPage>
  );
}

/** Gives way to Parent home once the other parent has decided. */
function Waiting({ linkId, onDone }: { linkId: string; onDone: () => void }) {
  const { t } = useTranslation();
  const { data, isSuccess, isFetchedAfterMount } = useFamily();
  const isPending = data?.requests.some(({ id, status }) => id === linkId && status === 'pending');
  const isDecided = isFetchedAfterMount && isSuccess && !isPending;
  useEffect(() => {
    if (isDecided) onDone();
  }, [isDecided, onDone]);
  return (
    <Page
      title={t('links.linkChild')}
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      <EmptyState icon={Hourglass} title={t('links.waiting')} message={t('links.waitingMessage')} />
    </Page>
  );
}
