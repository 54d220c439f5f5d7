import type { QueryClient } from '@tanstack/react-query';

import type { AttemptResult, OpenAttempt, PracticeFeedback } from '../../../contract/api/attempts';
import type { TodayTile } from '../../../contract/api/pupil';
import { keyOf } from './queryKey';

export const attemptKey = (id: string) => keyOf('GET /attempts/:id', { params: { id } });
export const resultKey = (id: string) => keyOf('GET /attempts/:id/result', { params: { id } });

/** Keeps the home screen right even if the network goes before it is read again. */
function changeTile(client: QueryClient, change: (tile: TodayTile) => TodayTile) {
  client.setQueryData(
    keyOf('GET /today'),
    (today) => today && { ...today, subjects: today.subjects.map(change) },
  );
}

export function cacheStarted(client: QueryClient, attempt: OpenAttempt) {
  const { id, kind, subject, deadline } = attempt;
  client.setQueryData(attemptKey(id), attempt);
  if (kind !== 'daily' || !deadline) return;
  changeTile(client, (tile) =>
    tile.subject === subject ? { ...tile, state: 'in_progress', attemptId: id, deadline } : tile,
  );
}

export async function cacheFeedback(client: QueryClient, id: string, feedback: PracticeFeedback[]) {
  if (feedback.length === 0) return;
  // A read that began before the answer was saved would come back without its feedback.
  await client.cancelQueries({ queryKey: attemptKey(id) });
  client.setQueryData(
    attemptKey(id),
    (attempt) => attempt && { ...attempt, feedback: [...attempt.feedback, ...feedback] },
  );
}

export function cacheResult(client: QueryClient, result: AttemptResult) {
  const { id, correct, total } = result;
  client.setQueryData(resultKey(id), result);
  changeTile(client, (tile) =>
    tile.state === 'in_progress' && tile.attemptId === id
      ? { ...tile, state: 'done', correct, total }
      : tile,
  );
  client.invalidateQueries({ queryKey: keyOf('GET /today') });
}
