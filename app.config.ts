import type { ConfigContext } from 'expo/config';

/** Adds the server's address, API_URL, to app.json. A release build for a phone needs it. */
export default function withApiUrl({ config }: ConfigContext) {
  return { ...config, extra: { ...config.extra, apiUrl: process.env.API_URL } };
}
