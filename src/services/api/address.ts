import Constants from 'expo-constants';

const DEV_API_PORT = 8787;

/** The address built into the app or, in development, the machine that serves the bundle. */
export function apiAddress(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (typeof extra?.apiUrl === 'string') return extra.apiUrl.replace(/\/+$/, '');
  if (hostUri) return `http://${hostUri.replace(/:\d+$/, '')}:${DEV_API_PORT}`;
  throw new Error('This build has no server address. Set API_URL when building it.');
}
