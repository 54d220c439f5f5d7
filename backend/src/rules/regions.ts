import { createHash } from 'node:crypto';
import type { Region } from '../../../contract/api/places';
import { inEachLanguage, type Language } from '../../../contract/curriculum';
import { BAKU_CODE, BAKU_DISTRICTS, CITIES_AND_RAYONS, type RegionNames } from './regionNames';

/** A version 8 UUID, the same in every installation. */
function idOf(code: string): string {
  const hex = createHash('sha256').update(`region ${code}`).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

function regionsIn(language: Language): Region[] {
  const { compare } = new Intl.Collator(language);
  const sorted = (places: readonly RegionNames[]) =>
    places
      .map(([code, az, en, ru]) => ({
        id: idOf(code),
        name: { az, en, ru }[language],
        names: { az, en, ru },
      }))
      .sort((a, b) => compare(a.name, b.name));
  return sorted(CITIES_AND_RAYONS).map((city) => ({
    ...city,
    districts: city.id === idOf(BAKU_CODE) ? sorted(BAKU_DISTRICTS) : [],
  }));
}

export const REGIONS = inEachLanguage(regionsIn);

export const cityById = (id: string): Region | undefined =>
  REGIONS.az.find((city) => city.id === id);

/** A place without districts is its own district. */
export function districtIdIn(
  city: Region,
  districtId: string | null | undefined,
): string | undefined {
  if (city.districts.length > 0) return city.districts.find(({ id }) => id === districtId)?.id;
  return (districtId ?? city.id) === city.id ? city.id : undefined;
}
