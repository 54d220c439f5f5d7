import { useController, useFormContext } from 'react-hook-form';

import { useTranslation } from '@/i18n';

import type { ChildDetails } from '../../../contract/api/children';
import type { Region } from '../../../contract/api/places';
import { GRADES } from '../../../contract/curriculum';
import { CLASS_LETTERS, TEXT_LENGTHS } from '../../../contract/limits';
import { FormField } from '../forms/FormField';
import { SelectField } from '../forms/SelectField';
import { Chips, FieldFrame, Notice, Sheet } from '../kit';
import { PlaceFields } from './PlaceFields';
import { SchoolField } from './SchoolField';

interface ChildFieldsProps {
  regions: Region[];
  /** Says where the school and place were taken from. */
  prefillNote?: string;
}

/** What adding and editing a child both ask. It needs a FormProvider above it. */
export function ChildFields({ regions, prefillNote }: ChildFieldsProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<ChildDetails>();
  return (
    <>
      <FormField
        control={control}
        name="firstName"
        label={t('child.firstName')}
        lengths={TEXT_LENGTHS.name}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <GradeField />
      <ClassLetterField />
      {prefillNote && <Notice text={prefillNote} />}
      <PlaceFields regions={regions} />
      <SchoolField />
    </>
  );
}

function GradeField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ChildDetails, 'grade'>({ name: 'grade' });
  return (
    <FieldFrame label={t('child.grade')} error={fieldState.error && t('faults.required')}>
      <Chips
        label={t('child.grade')}
        value={field.value}
        onChange={field.onChange}
        choices={GRADES.map((grade) => ({ value: grade, label: String(grade) }))}
      />
    </FieldFrame>
  );
}

function ClassLetterField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ChildDetails, 'classLetter'>({ name: 'classLetter' });
  const { ref, value, onChange } = field;
  const label = t('child.classLetter');
  return (
    <SelectField
      ref={ref}
      testID="class-letter"
      label={label}
      text={value}
      error={fieldState.error && t('faults.required')}
    >
      {(close) => (
        <Sheet visible title={label} onClose={close}>
          {(['azerbaijani', 'cyrillic'] as const).map((alphabet) => (
            <FieldFrame key={alphabet} label={t(`child.${alphabet}`)}>
              <Chips
                onCard
                label={t(`child.${alphabet}`)}
                value={value}
                choices={CLASS_LETTERS[alphabet].map((letter) => ({
                  value: letter,
                  label: letter,
                }))}
                onChange={(letter) => {
                  onChange(letter);
                  close();
                }}
              />
            </FieldFrame>
          ))}
        </Sheet>
      )}
    </SelectField>
  );
}
