import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useTranslation } from '@/i18n';
import { openAccountCache } from '@/services/cache/accountCache';
import type { Account } from '@/services/session/session';
import { usePalette, useScheme } from '@/theme';

import { FormScreen, useFormScreensPreload } from './FormScreen';
import { PupilStack, resumedPupilState } from './PupilStack';
import { SignedOutStack } from './SignedOutStack';

interface ScopeProps {
  account: Account | undefined;
}

/** Makes a browser's Back button work. The address stays the same, and so names nobody. */
const BROWSER_HISTORY = {
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

/** Each sign-in gets a cache and a history of its own, so nothing of the last one can show. */
export function RootNavigation() {
  const account = useAccount();
  return <AccountScope key={account?.id} account={account} />;
}

function AccountScope({ account }: ScopeProps) {
  const [cache] = useState(() => openAccountCache(account));
  return (
    <PersistQueryClientProvider {...cache}>
      <RoleNavigation account={account} />
    </PersistQueryClientProvider>
  );
}

function RoleNavigation({ account }: ScopeProps) {
  const { t } = useTranslation();
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { page } = usePalette();
  const [initialState] = useState(() => account && resumedPupilState(account.id));
  useFormScreensPreload(account?.role);
  if (useIsRestoring()) return null;
  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background: page } }}
      linking={BROWSER_HISTORY}
      documentTitle={{ formatter: () => t('common.appName') }}
      initialState={initialState}
    >
      {!account && <SignedOutStack />}
      {account?.role === 'child' && <PupilStack />}
      {account?.role === 'parent' && <FormScreen name="ParentStack" />}
    </NavigationContainer>
  );
}
