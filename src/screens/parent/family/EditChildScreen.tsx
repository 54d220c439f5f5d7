import { FormProvider } from 'react-hook-form';

import { ChildFields } from '@/components/family/ChildFields';
import { placeOf } from '@/components/family/childForms';
import { FormLoader } from '@/components/forms/FormLoader';
import { FormPage } from '@/components/forms/FormPage';
import { AppText } from '@/components/kit';
import { useApiForm } from '@/hooks/parent/useApiForm';
import { useDashboard } from '@/hooks/parent/useChildData';
import { useApiQuery } from '@/hooks/useApi';
import { showToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';
import { device } from '@/store/deviceStore';

import { childDetails, type ChildCard } from '../../../../contract/api/children';
import type { Region } from '../../../../contract/api/places';
import type { ParentScreenProps } from '../routes';

export function EditChildScreen({ route }: ParentScreenProps<'EditChild'>) {
  const { t } = useTranslation();
  const dashboard = useDashboard(route.params.childId);
  const regions = useApiQuery('GET /regions');
  return (
    <FormLoader title={t('child.edit')} query={dashboard}>
      {({ child }) => (
        <FormLoader title={t('child.edit')} query={regions}>
          {(places) => <EditChildForm child={child} regions={places} />}
        </FormLoader>
      )}
    </FormLoader>
  );
}

function EditChildForm({ child, regions }: { child: ChildCard; regions: Region[] }) {
  const { t } = useTranslation();
  const { id, firstName, grade, classLetter } = child;
  const { form, saving } = useApiForm('PATCH /children/:id', {
    schema: childDetails,
    defaults: { firstName, grade, classLetter, ...placeOf(child) },
    toRequest: (body) => ({ params: { id }, body }),
    onSaved(saved) {
      const known = device().knownPupils.find((pupil) => pupil.id === id);
      if (known) device().rememberPupil({ ...known, name: saved.firstName });
      showToast(t('forms.saved'));
    },
  });
  return (
    <FormProvider {...form}>
      <FormPage title={t('child.edit')} saving={saving} closesWhenSaved>
        <ChildFields regions={regions} />
        <AppText variant="small" tone="soft">
          {t('child.historyStays')}
        </AppText>
      </FormPage>
    </FormProvider>
  );
}
