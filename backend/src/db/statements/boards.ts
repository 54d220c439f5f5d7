import { ROUNDS_TO_BE_RANKED, type BoardScope } from '../../../../contract/limits';
import { theRow, type Database } from '../database';
import { MERIT_PER_BAND } from '../schema';

const TOP_ROWS = 10;
const NEIGHBOURS = 2;

/** `isBanded` boards can hold a whole city, so they are counted by band, not by pupil. */
function boardStatement(name: string, membership: string, isBanded: boolean) {
  const pupils = `from standings where term = $1 and ${membership} and rounds >= ${ROUNDS_TO_BE_RANKED}`;
  const bands = `select coalesce(sum(pupils), 0) from board_bands where term = $1 and region_id = $2`;
  const band = `(listed.merit / ${MERIT_PER_BAND})`;
  const ahead = isBanded
    ? `(${bands} and band > ${band}) + (select count(*) ${pupils}
        and merit > listed.merit and merit < (${band} + 1) * ${MERIT_PER_BAND})`
    : `(select count(*) ${pupils} and merit > listed.merit)`;
  return {
    name: `${name}_board`,
    text: `
      with shown as (
        (select merit, child_id ${pupils} order by merit desc, child_id desc limit ${TOP_ROWS})
        union
        (select merit, child_id ${pupils} and (merit, child_id) >= ($3::bigint, $4::uuid)
          order by merit, child_id limit ${NEIGHBOURS + 1})
        union
        (select merit, child_id ${pupils} and (merit, child_id) < ($3::bigint, $4::uuid)
          order by merit desc, child_id desc limit ${NEIGHBOURS})
      ), places as materialized (
        select merit, 1 + ${ahead} as place from (select distinct merit from shown) as listed
      )
      select (${isBanded ? bands : `select count(*) ${pupils}`})::int as total,
        coalesce(json_agg(json_build_object('place', place, 'childId', child_id)
          order by merit desc, child_id desc), '[]') as rows
      from shown join places using (merit)`,
  };
}

const BOARDS = {
  class: boardStatement('class', 'school_id = $2 and class_name = $5', false),
  school: boardStatement('school', 'school_id = $2', false),
  district: boardStatement('district', 'district_id = $2', true),
  city: boardStatement('city', 'city_id = $2', true),
};

interface Viewer {
  id: string;
  cityId: string;
  districtId: string;
  schoolId: string;
  className: string;
  /** Null for a child who is not ranked. */
  merit: number | null;
}

/** The top of the viewer's board and the viewer's neighbours on it, best first. */
export async function readBoard(
  database: Database,
  scope: BoardScope,
  termKey: number,
  viewer: Viewer,
) {
  const { schoolId, districtId, cityId } = viewer;
  const boardId = { class: schoolId, school: schoolId, district: districtId, city: cityId }[scope];
  const values = [termKey, boardId, viewer.merit, viewer.id];
  return theRow(
    await database.run<{ total: number; rows: { place: number; childId: string }[] }>(
      BOARDS[scope],
      scope === 'class' ? [...values, viewer.className] : values,
    ),
  );
}
