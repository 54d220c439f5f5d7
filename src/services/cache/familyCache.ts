import type { QueryClient } from '@tanstack/react-query';

import { keyOf } from './queryKey';

/** Marks a query as holding one child's data. The mark is saved with the device's copy. */
export const aboutChild = (childId: string) => ({ meta: { childId } });

function removeChildQueries(client: QueryClient, isGone: (childId: string) => boolean) {
  client.removeQueries({
    predicate: ({ meta }) => typeof meta?.childId === 'string' && isGone(meta.childId),
  });
}

/** Drops all that is cached about children who have left the family. */
export function keepOnlyChildren(client: QueryClient, children: readonly { id: string }[]) {
  removeChildQueries(client, (childId) => !children.some(({ id }) => id === childId));
}

/** Drops a child's card, dashboard, results and mistakes, without waiting for the server. */
export function dropChild(client: QueryClient, childId: string) {
  removeChildQueries(client, (id) => id === childId);
  const key = keyOf('GET /family');
  client.setQueryData(
    key,
    (family) =>
      family && { ...family, children: family.children.filter(({ id }) => id !== childId) },
    { updatedAt: client.getQueryState(key)?.dataUpdatedAt },
  );
}
