import { useEffect } from 'react';

export function useUnloadQuestion(shouldAsk: boolean) {
  useEffect(() => {
    if (!shouldAsk) return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [shouldAsk]);
}
