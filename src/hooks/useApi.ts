import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';

import { callApi, type InputArgument } from '@/services/api/client';
import { keyOf, type ReadRoute } from '@/services/cache/queryKey';

import type { RouteInput, RouteName, RouteReply } from '../../contract/api/routes';

type QueryOptions<Reply> = Omit<UseQueryOptions<Reply>, 'queryKey' | 'queryFn'>;

/** Reads a route: from the cache at once, and from the server whenever its screen comes into view. */
export function useApiQuery<Name extends ReadRoute>(
  route: Name,
  ...[input, options]: [...InputArgument<Name>, options?: QueryOptions<RouteReply<Name>>]
) {
  const argument = [input] as InputArgument<Name>;
  return useQuery<RouteReply<Name>>({
    queryKey: keyOf(route, ...argument),
    queryFn: () => callApi(route, ...argument),
    subscribed: useIsFocused(),
    ...(options as QueryOptions<RouteReply<Name>>),
  });
}

type MutationInput<Name extends RouteName> = keyof RouteInput<Name> extends never
  ? void
  : RouteInput<Name>;

/** Writes through a route. Once it has succeeded, what is on screen is read again. */
export function useApiMutation<Name extends RouteName>(
  route: Name,
  options?: Omit<UseMutationOptions<RouteReply<Name>, Error, MutationInput<Name>>, 'mutationFn'>,
) {
  const client = useQueryClient();
  return useMutation({
    ...options,
    async mutationFn(input: MutationInput<Name>) {
      const reply = await callApi(route, ...([input] as InputArgument<Name>));
      client.invalidateQueries();
      return reply;
    },
  });
}
