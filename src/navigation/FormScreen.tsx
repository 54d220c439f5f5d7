import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { Page, QueryView } from '@/components/kit';
import { ApiError } from '@/services/api/ApiError';

type FormScreens = typeof import('./formScreens');

const FORM_SCREENS = queryOptions({
  queryKey: ['formScreens'],
  staleTime: 'static',
  structuralSharing: false,
  queryFn: () => import('./formScreens').catch(() => Promise.reject(new ApiError('offline'))),
});

/** Long enough for the first screen to be painted, and shorter than it takes to read it. */
const PRELOAD_DELAY_MS = 400;

/** Downloads the forms a screen early. */
export function useFormScreensPreload() {
  const client = useQueryClient();
  useEffect(() => {
    const timer = setTimeout(() => client.prefetchQuery(FORM_SCREENS), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [client]);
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
