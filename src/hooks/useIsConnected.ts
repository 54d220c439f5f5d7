import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange);

/** Whether the device has a network. The server may be out of reach all the same. */
export const useIsConnected = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
