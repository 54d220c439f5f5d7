import { Children, startTransition, useEffect, useState, type ReactNode } from 'react';

/** For what starts below the fold: it is added in growing batches, after the page has appeared. */
export function Gradually({ children }: { children: ReactNode }) {
  const parts = Children.toArray(children);
  const [count, setCount] = useState(0);
  const next = 2 * count + 2 < parts.length ? 2 * count + 2 : Infinity;
  useEffect(() => startTransition(() => setCount(next)), [next]);
  return parts.slice(0, count);
}
