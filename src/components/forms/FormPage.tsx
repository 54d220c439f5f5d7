import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import type { Saving } from '@/hooks/parent/useApiForm';
import { useUnloadQuestion } from '@/hooks/parent/useUnloadQuestion';
import { useTranslation } from '@/i18n';

import { AppText, Button, Column, Dialog, ErrorNotice, Page } from '../kit';

interface FormPageProps {
  title: string;
  saving: Saving;
  submitLabel?: string;
  /** Goes back once the form is saved. */
  closesWhenSaved?: boolean;
  /** In place of the usual words for the failure. */
  failureNotice?: ReactNode;
  children: ReactNode;
}

/** A form's screen. Its button and any failure stay above the keyboard, and leaving asks first. */
export function FormPage(props: FormPageProps) {
  const { title, saving, submitLabel, closesWhenSaved, failureNotice, children } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction | null>(null);
  const hasUnsaved = saving.isDirty && !saving.isSaved;
  usePreventRemove(hasUnsaved, ({ data }) => setExit(data.action));
  useUnloadQuestion(hasUnsaved);

  const shouldClose = closesWhenSaved && saving.isSaved;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  return (
    <Page
      title={title}
      footer={
        <>
          {/* The field at fault may be out of sight, and a picker takes no keyboard to scroll to. */}
          {saving.hasFaults && (
            <AppText variant="small" tone="wrong" centered>
              {t('forms.checkFields')}
            </AppText>
          )}
          {failureNotice || <ErrorNotice error={saving.failure} onRetry={saving.submit} />}
          <Button
            label={submitLabel ?? t('common.save')}
            busy={saving.isPending}
            onPress={saving.submit}
          />
        </>
      }
    >
      <Column gap="md">{children}</Column>
      <Dialog
        visible={exit !== null}
        title={t('forms.discardTitle')}
        message={t('forms.discardMessage')}
        closeLabel={t('forms.keepEditing')}
        onClose={() => setExit(null)}
        action={{
          label: t('forms.discard'),
          isDestructive: true,
          onPress: () => exit && navigation.dispatch(exit),
        }}
      />
    </Page>
  );
}
