import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useApiQuery } from '../useApi';

const TYPING_PAUSE_MS = 250;

/** Schools that other parents in the city have named. Without any, the typed name still serves. */
export function useSchoolSuggestions(cityId: string, typed: string) {
  const [q, setQ] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  const { data = [] } = useApiQuery(
    'GET /schools',
    { query: { cityId, q } },
    { enabled: cityId !== '', gcTime: 0, placeholderData: keepPreviousData },
  );
  return data.map(({ name }) => name);
}
