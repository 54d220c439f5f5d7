import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { QueryPage } from '../kit';

interface FormLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Holds a form back until its data is here. Later replies never change the form or take it away. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>) {
  const [data, setData] = useState(query.data);
  if (data !== undefined) return children(data);
  if (query.data !== undefined) setData(query.data);
  return (
    <QueryPage title={title} query={query}>
      {() => null}
    </QueryPage>
  );
}
