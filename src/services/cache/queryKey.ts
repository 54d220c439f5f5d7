import type { DataTag } from '@tanstack/react-query';

import type { RouteName, RouteReply } from '../../../contract/api/routes';
import type { InputArgument } from '../api/client';

export type ReadRoute = Extract<RouteName, `GET ${string}`>;

/** Where a route's reply is cached. `getQueryData` and `setQueryData` take its type from it. */
export const keyOf = <Name extends ReadRoute>(route: Name, ...[input]: InputArgument<Name>) =>
  [route, input ?? {}] as DataTag<[Name, object], RouteReply<Name>>;
