import { and, eq, exists, sql } from 'drizzle-orm';
import type { ChildDetails } from '../../../../contract/api/children';
import { theRow, type Orm } from '../../db/database';
import { children, schools } from '../../db/schema';
import { cityById, districtIdIn } from '../../rules/regions';
import { schoolKey, tellingWords } from '../../rules/schoolKey';
import type { Context } from '../context';
import { badField } from '../refusal';

const MOST_SUGGESTIONS = 8;

function knownCity(cityId: string) {
  const city = cityById(cityId);
  if (!city) throw badField('cityId');
  return city;
}

/** Checks a child's place, and finds the school that the typed name means, or adds it. */
export async function resolvePlace(
  orm: Orm,
  { cityId, school, ...typed }: Pick<ChildDetails, 'cityId' | 'districtId' | 'school'>,
) {
  const city = knownCity(cityId);
  const districtId = districtIdIn(city, typed.districtId);
  if (!districtId) throw badField('districtId', typed.districtId ? 'invalid' : 'required');

  const key = schoolKey(school, Object.values(city.names));
  // Setting the key to itself makes the upsert return, and hold on to, an existing row.
  const stored = await orm
    .insert(schools)
    .values({ cityId, key, name: school })
    .onConflictDoUpdate({ target: [schools.cityId, schools.key], set: { key } })
    .returning();
  return { cityId, districtId, school, schoolId: theRow(stored).id };
}

export function suggestSchools({ database: { orm } }: Context, cityId: string, typed: string) {
  const words = tellingWords(typed, Object.values(knownCity(cityId).names));
  const hasWord = (word: string) => sql`strpos(' ' || ${schools.key}, ${` ${word}`}) > 0`;
  return orm
    .select({ name: schools.name })
    .from(schools)
    .where(
      and(
        eq(schools.cityId, cityId),
        ...words.map(hasWord),
        exists(
          orm.select({ id: children.id }).from(children).where(eq(children.schoolId, schools.id)),
        ),
      ),
    )
    .orderBy(sql`length(${schools.key})`, schools.key)
    .limit(MOST_SUGGESTIONS);
}
