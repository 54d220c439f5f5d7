import * as z from 'zod/mini';
import { TEXT_LENGTHS } from '../limits';
import { line, uuid } from './fields';
import type { RouteTable } from './route';

const place = {
  id: uuid,
  name: z.string(),
  /** In all three languages, for search. */
  names: z.object({ az: z.string(), en: z.string(), ru: z.string() }),
};

/** Only Baku has districts. Any other place is its own district. */
const region = z.object({ ...place, districts: z.array(z.object(place)) });
export type Region = z.infer<typeof region>;

export const placeRoutes = {
  'GET /regions': {
    summary: 'Cities and rayons, sorted by name',
    caller: 'anyone',
    reply: z.array(region),
  },
  'GET /schools': {
    summary: 'Schools that parents have named in a city, matching what is typed',
    caller: 'parent',
    query: z.object({ cityId: uuid, q: line({ ...TEXT_LENGTHS.school, min: 0 }) }),
    reply: z.array(z.object({ name: z.string() })),
  },
} as const satisfies RouteTable;
