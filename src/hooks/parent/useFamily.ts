import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isUnreachable } from '@/services/api/ApiError';
import { keepOnlyChildren } from '@/services/cache/familyCache';

import { useApiQuery } from '../useApi';

const RECHECK_MS = 10_000;

/** The parent's home. It is read again and again while it waits for an approval or the server. */
export function useFamily() {
  const client = useQueryClient();
  const query = useApiQuery('GET /family', undefined, {
    refetchInterval: ({ state: { data, error } }) =>
      (isUnreachable(error) || !!data?.requests.some(({ status }) => status === 'pending')) &&
      RECHECK_MS,
  });
  const children = query.data?.children;
  useEffect(() => children && keepOnlyChildren(client, children), [client, children]);
  return query;
}
