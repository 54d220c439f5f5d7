import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { Page, QueryView } from '@/components/kit';
import { ApiError } from '@/services/api/ApiError';
import type { Account } from '@/services/session/session';

type FormScreens = typeof import('./formScreens');

const FORM_SCREENS = queryOptions({
  queryKey: ['formScreens'],
  staleTime: 'static',
  structuralSharing: false,
  queryFn: () => import('./formScreens').catch(() => Promise.reject(new ApiError('offline'))),
});

/** Long enough for the first screen to be painted, and shorter than it takes to read it. */
const PRELOAD_DELAY_MS = 400;

/** A parent needs the file at once, a visitor a screen later, and a pupil never. */
export function useFormScreensPreload(role: Account['role'] | undefined) {
  const client = useQueryClient();
  useEffect(() => {
    const preload = () => client.prefetchQuery(FORM_SCREENS);
    if (role === 'parent') preload();
    if (role) return;
    const timer = setTimeout(preload, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [client, role]);
}

export function FormScreen({ name }: { name: keyof FormScreens }) {
  const query = useQuery(FORM_SCREENS);
  const Screen = query.data?.[name];
  if (Screen) return <Screen />;
  return (
    <Page>
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  );
}
