import { useQuery } from '@tanstack/react-query';

import { Page, QueryView } from '@/components/kit';
import { ApiError } from '@/services/api/ApiError';

type FormScreens = typeof import('./formScreens');

/** Starts the download, so call it a screen early. */
export const useFormScreens = () =>
  useQuery({
    queryKey: ['formScreens'],
    staleTime: 'static',
    structuralSharing: false,
    queryFn: () => import('./formScreens').catch(() => Promise.reject(new ApiError('offline'))),
  });

export function FormScreen({ name }: { name: keyof FormScreens }) {
  const query = useFormScreens();
  const Screen = query.data?.[name];
  if (Screen) return <Screen />;
  return (
    <Page>
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  );
}
