import { useState } from 'react';
import { Controller, FormProvider } from 'react-hook-form';

import { CodeCard, groupedId } from '@/components/account/CodeCard';
import { ChildFields } from '@/components/family/ChildFields';
import { newChildForm, placeOf } from '@/components/family/childForms';
import { ChildPasswordFields } from '@/components/family/ChildPasswordFields';
import { FormLoader } from '@/components/forms/FormLoader';
import { FormPage } from '@/components/forms/FormPage';
import { AppText, Avatar, Button, Chips, Column, FieldFrame, Page } from '@/components/kit';
import { useApiForm } from '@/hooks/parent/useApiForm';
import { useFamily } from '@/hooks/parent/useFamily';
import { useApiQuery } from '@/hooks/useApi';
import { LANGUAGE_NAMES, useLanguage, useTranslation } from '@/i18n';
import { newUuid } from '@/services/device/newUuid';
import { space } from '@/theme';

import type { ChildCard } from '../../../../contract/api/children';
import type { Region } from '../../../../contract/api/places';
import { LANGUAGES } from '../../../../contract/curriculum';
import type { ParentScreenProps } from '../routes';

export function AddChildScreen({ navigation }: ParentScreenProps<'AddChild'>) {
  const { t } = useTranslation();
  const title = t('family.addChild');
  const family = useFamily();
  const regions = useApiQuery('GET /regions');
  const [added, setAdded] = useState<ChildCard | null>(null);
  if (added) return <ChildAdded child={added} onDone={navigation.goBack} />;
  return (
    <FormLoader title={title} query={family}>
      {({ children }) => (
        <FormLoader title={title} query={regions}>
          {(places) => (
            <NewChildForm
              regions={places}
              previous={children.findLast(({ role }) => role === 'creator') ?? children.at(-1)}
              onAdded={setAdded}
            />
          )}
        </FormLoader>
      )}
    </FormLoader>
  );
}

interface NewChildFormProps {
  regions: Region[];
  previous: ChildCard | undefined;
  onAdded: (child: ChildCard) => void;
}

function NewChildForm({ regions, previous, onAdded }: NewChildFormProps) {
  const { t } = useTranslation();
  // One for the life of the form, so that saving again after a lost reply makes no twin.
  const [requestId] = useState(newUuid);
  const { form, control, saving } = useApiForm('POST /children', {
    schema: newChildForm,
    defaults: {
      firstName: '',
      grade: undefined,
      classLetter: '',
      ...placeOf(previous),
      language: useLanguage(),
      password: '',
      passwordAgain: '',
    },
    toRequest: ({ passwordAgain: _, ...child }) => ({ body: { ...child, requestId } }),
    onSaved: onAdded,
  });
  return (
    <FormProvider {...form}>
      <FormPage title={t('family.addChild')} saving={saving}>
        <ChildFields
          regions={regions}
          prefillNote={previous && t('child.prefilled', { name: previous.firstName })}
        />
        <FieldFrame label={t('child.language')}>
          <Controller
            control={control}
            name="language"
            render={({ field }) => (
              <Chips
                stretch
                label={t('child.language')}
                value={field.value}
                onChange={field.onChange}
                choices={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
              />
            )}
          />
        </FieldFrame>
        <ChildPasswordFields onSubmit={saving.submit} />
      </FormPage>
    </FormProvider>
  );
}

function ChildAdded({ child, onDone }: { child: ChildCard; onDone: () => void }) {
  const { t } = useTranslation();
  const { firstName: name, loginId = '' } = child;
  return (
    <Page
      title={t('child.addedTitle')}
      footer={<Button label={t('common.done')} onPress={onDone} />}
    >
      <Column gap="sm" centered style={{ paddingVertical: space.md }}>
        <Avatar name={name} size={72} />
        <AppText variant="title" level={2} centered>
          {t('child.ready', { name })}
        </AppText>
      </Column>
      <CodeCard label={t('entry.loginId')} code={loginId} shown={groupedId(loginId)} />
      <AppText tone="soft" centered>
        {t('child.howToSignIn')}
      </AppText>
    </Page>
  );
}
