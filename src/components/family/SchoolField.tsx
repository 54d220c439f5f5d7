import School from 'lucide-react-native/icons/school';
import { useController, useWatch } from 'react-hook-form';

import { useSchoolSuggestions } from '@/hooks/parent/useSchoolSuggestions';
import { useFaultText } from '@/hooks/useFaultText';
import { useTranslation } from '@/i18n';

import type { ChildDetails } from '../../../contract/api/children';
import { TEXT_LENGTHS } from '../../../contract/limits';
import { SelectField } from '../forms/SelectField';
import { Button, Column, ListRow, Sheet, TextField } from '../kit';

/** Typed in a sheet, where suggestions stay above the keyboard and move no other field. */
export function SchoolField() {
  const { t } = useTranslation();
  const faultText = useFaultText();
  const { field, fieldState } = useController<ChildDetails, 'school'>({ name: 'school' });
  const { ref, value, onChange } = field;
  return (
    <SelectField
      ref={ref}
      testID="school"
      label={t('child.school')}
      text={value.trim()}
      error={faultText(fieldState.error?.message, TEXT_LENGTHS.school)}
    >
      {(close) => <SchoolSheet typed={value} onChange={onChange} onClose={close} />}
    </SelectField>
  );
}

interface SchoolSheetProps {
  typed: string;
  onChange: (school: string) => void;
  onClose: () => void;
}

function SchoolSheet({ typed, onChange, onClose }: SchoolSheetProps) {
  const { t } = useTranslation();
  const cityId = useWatch<ChildDetails, 'cityId'>({ name: 'cityId' });
  const suggestions = useSchoolSuggestions(cityId, typed);
  return (
    <Sheet
      visible
      title={t('child.school')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      pinned={
        <TextField
          autoFocus
          label={t('child.schoolSearch')}
          hint={t('child.schoolHint')}
          value={typed}
          onChangeText={onChange}
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={onClose}
        />
      }
    >
      <Column>
        {suggestions.map((school) => (
          <ListRow
            key={school}
            icon={School}
            title={school}
            onPress={() => {
              onChange(school);
              onClose();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
