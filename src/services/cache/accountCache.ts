import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { isRefusal, isUnreachable } from '../api/ApiError';
import { currentSession, type Account } from '../session/session';

const KEY_PREFIX = 'cache:';
/** Raise it when a reply changes shape, and older caches are dropped. */
const CACHE_VERSION = '1';
/** Android reads no stored value over 2 MB, and a result is about 20 KB. */
const MOST_SAVED_QUERIES = 40;
const SAVE_DELAY_MS = 100;
const RECHECK_MS = 10_000;

function newQueryClient() {
  return new QueryClient({
    queryCache: new QueryCache({
      // A cached copy outlives a lost connection, but not the server's refusal.
      onError(error, query) {
        if (isRefusal(error)) query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      // 'always', as the library would judge staleness by the device's clock, which may be wrong.
      queries: {
        networkMode: 'always',
        retry: false,
        gcTime: Infinity,
        refetchOnMount: 'always',
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        refetchInterval: ({ state }) =>
          state.data !== undefined && isUnreachable(state.error) && RECHECK_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

function newestReplies(saved: PersistedClient): PersistedClient {
  const queries = [...saved.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, MOST_SAVED_QUERIES)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success' as const, error: null, fetchFailureReason: null },
    }));
  return { ...saved, clientState: { queries, mutations: [] } };
}

/** The query cache of one sign-in, or of nobody, with its copy on the device. */
export function openAccountCache(account: Account | undefined) {
  const key = KEY_PREFIX + account?.id;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        String(queryKey[0]).startsWith('GET ') && state.data !== undefined,
    },
    // The library's own persister waits on Date.now, and stops saving when the clock is set back.
    persister: {
      persistClient(saved) {
        clearTimeout(timer);
        timer = setTimeout(() => {
          if (!account || currentSession()?.account !== account) return;
          AsyncStorage.setItem(key, JSON.stringify(newestReplies(saved)));
        }, SAVE_DELAY_MS);
      },
      async restoreClient() {
        const keys = await AsyncStorage.getAllKeys();
        const ofOthers = keys.filter((other) => other.startsWith(KEY_PREFIX) && other !== key);
        if (ofOthers.length > 0) await AsyncStorage.multiRemove(ofOthers);
        const text = await AsyncStorage.getItem(key);
        return text ? (JSON.parse(text) as PersistedClient) : undefined;
      },
      removeClient: () => AsyncStorage.removeItem(key),
    },
  };
  return { client: newQueryClient(), persistOptions };
}
