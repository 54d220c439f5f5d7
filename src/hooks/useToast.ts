import { useEffect } from 'react';
import { create } from 'zustand';

const SHOWN_MS = 4000;

interface Toast {
  text: string;
  isFailure: boolean;
}

const useToasts = create(() => ({ toast: null as Toast | null, overlays: 0 }));
let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast() {
  clearTimeout(timer);
  useToasts.setState({ toast: null });
}

export function showToast(text: string, { isFailure = false } = {}) {
  clearTimeout(timer);
  useToasts.setState({ toast: { text, isFailure } });
  timer = setTimeout(hideToast, SHOWN_MS);
}

/** The toast, for the host that is on top: an overlay's if one is open, else the app's. */
export function useVisibleToast(isInOverlay: boolean) {
  useEffect(() => {
    if (!isInOverlay) return;
    useToasts.setState(({ overlays }) => ({ overlays: overlays + 1 }));
    return () => useToasts.setState(({ overlays }) => ({ overlays: overlays - 1 }));
  }, [isInOverlay]);
  return useToasts(({ toast, overlays }) => (isInOverlay || overlays === 0 ? toast : null));
}
