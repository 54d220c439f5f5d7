import { useController, useFormContext, useWatch } from 'react-hook-form';

import { useTranslation } from '@/i18n';

import type { ChildDetails } from '../../../contract/api/children';
import type { Region } from '../../../contract/api/places';
import { SearchSheet } from '../forms/SearchSheet';
import { SelectField } from '../forms/SelectField';

const hasDistricts = (region: Region | undefined) => !!region && region.districts.length > 1;

/** The city and, where it has any, the district. */
export function PlaceFields({ regions }: { regions: Region[] }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext<ChildDetails>();
  const regionOf = (cityId: string) => regions.find(({ id }) => id === cityId);
  const city = regionOf(useWatch<ChildDetails, 'cityId'>({ name: 'cityId' }));
  return (
    <>
      <PlaceField
        name="cityId"
        label={t('child.city')}
        // The capital comes first.
        places={[...regions.filter(hasDistricts), ...regions.filter((each) => !hasDistricts(each))]}
        // The form refuses an empty district, and takes null as none needed.
        onPicked={(cityId) => setValue('districtId', hasDistricts(regionOf(cityId)) ? '' : null)}
      />
      {city && hasDistricts(city) && (
        <PlaceField name="districtId" label={t('child.district')} places={city.districts} />
      )}
    </>
  );
}

interface PlaceFieldProps {
  name: 'cityId' | 'districtId';
  label: string;
  places: Region['districts'];
  onPicked?: (id: string) => void;
}

function PlaceField({ name, label, places, onPicked }: PlaceFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController<ChildDetails, typeof name>({ name });
  const { ref, value, onChange } = field;
  return (
    <SelectField
      ref={ref}
      testID={name}
      label={label}
      text={places.find(({ id }) => id === value)?.name}
      error={fieldState.error && t('faults.required')}
    >
      {(close) => (
        <SearchSheet
          title={label}
          value={value}
          choices={places.map((place) => ({
            value: place.id,
            label: place.name,
            names: Object.values(place.names),
          }))}
          onChange={(id) => {
            onChange(id);
            onPicked?.(id);
          }}
          onClose={close}
        />
      )}
    </SelectField>
  );
}
