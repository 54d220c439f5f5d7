import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells the query library when the network or the app comes back. */
export function watchDevice() {
  // Left on, NetInfo would check the connection by calling a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const watch = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => watch.remove();
  });
}
