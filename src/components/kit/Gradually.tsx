import { Children, startTransition, useEffect, useState, type ReactNode } from 'react';

const AT_A_TIME = 2;

/** For what starts below the fold: it is added a little at a time, after the page has appeared. */
export function Gradually({ children }: { children: ReactNode }) {
  const parts = Children.toArray(children);
  const [count, setCount] = useState(0);
  const next = count + AT_A_TIME < parts.length ? count + AT_A_TIME : Infinity;
  useEffect(() => startTransition(() => setCount(next)), [next]);
  return parts.slice(0, count);
}
