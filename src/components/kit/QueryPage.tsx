import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useIsConnected } from '@/hooks/useIsConnected';
import { useTranslation } from '@/i18n';
import { useDates } from '@/i18n/dates';
import { isUnreachable } from '@/services/api/ApiError';

import { Notice } from './Notice';
import { Page, type PageProps } from './Page';
import { ErrorState, LoadingState } from './States';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** A query's data, or its loading, locked or error state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return <LoadingState />;
}

export function OfflineBanner({ savedAt }: { savedAt: number }) {
  const { t } = useTranslation();
  const time = useDates().dayAndTime(savedAt);
  return (
    <Notice
      mood="warm"
      icon={WifiOff}
      testID="offline-banner"
      text={t('common.offlineSince', { time })}
    />
  );
}

interface QueryPageProps<Data>
  extends QueryViewProps<Data>, Omit<PageProps, 'children' | 'pinned' | 'onRefresh'> {
  /** Stands first in every state, also while loading or after an error. */
  lead?: ReactNode;
}

/** A Page led by one query, with pull to refresh and the Offline banner over cached data. */
export function QueryPage<Data>({ query, lead, children, footer, ...page }: QueryPageProps<Data>) {
  const client = useQueryClient();
  const isConnected = useIsConnected();
  const hasData = query.data !== undefined;
  const isOffline = hasData && (!isConnected || isUnreachable(query.error));
  return (
    <Page
      {...page}
      onRefresh={() => client.refetchQueries({ type: 'active' })}
      pinned={isOffline && <OfflineBanner savedAt={query.dataUpdatedAt} />}
      footer={hasData && footer}
    >
      {lead}
      <QueryView query={query}>{children}</QueryView>
    </Page>
  );
}
