import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { beginSession, currentSession, endSession, restoreSession, sessionState } from './session';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

const session = {
  accessToken: 'access',
  refreshToken: 'refresh',
  account: { id: 'id', role: 'child', name: 'Aysel', language: 'az' },
};

async function restart() {
  sessionState.setState({ session: null });
  await restoreSession();
}

test('a session outlives a restart in the secure store alone, until sign-out', async () => {
  await beginSession(session);
  await restart();
  expect(currentSession()).toEqual(session);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);

  await endSession('signed_out');
  await restart();
  expect(currentSession()).toBeNull();
});

test('an entry that Android cannot decrypt opens the app signed out', async () => {
  await beginSession(session);
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt'));
  await restart();
  expect(currentSession()).toBeNull();
});
