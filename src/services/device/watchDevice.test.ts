import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { watchDevice } from './watchDevice';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('NetInfo is told not to call Google before anything listens, and reports the connection', () => {
  watchDevice();
  const [configure, listen] = [
    jest.mocked(NetInfo.configure).mock,
    jest.mocked(NetInfo.addEventListener).mock,
  ];
  expect(configure.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(configure.invocationCallOrder[0]).toBeLessThan(listen.invocationCallOrder[0]);

  const report = listen.calls[0][0];
  report({ isConnected: false, isInternetReachable: false });
  expect(onlineManager.isOnline()).toBe(false);
  report({ isConnected: true, isInternetReachable: false });
  expect(onlineManager.isOnline()).toBe(true);
});
