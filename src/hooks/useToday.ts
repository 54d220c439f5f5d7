import { useApiQuery } from './useApi';
import { useDeadline } from './useDeadline';

/** The pupil's home, read again when a round runs out and at midnight. */
export function useToday() {
  const query = useApiQuery('GET /today');
  const changes = query.data && [
    query.data.nextDayAt,
    ...query.data.subjects.flatMap((tile) => (tile.state === 'in_progress' ? [tile.deadline] : [])),
  ];
  useDeadline(changes ? Math.min(...changes.map(Date.parse)) : null, query);
  return query;
}
