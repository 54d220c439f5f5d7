import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashGuard } from '@/components/app/CrashGuard';
import { ToastHost } from '@/components/kit';
import { useStartUp } from '@/hooks/useStartUp';
import { RootNavigation } from '@/navigation/RootNavigation';

export default function App() {
  if (!useStartUp()) return null;
  return (
    <SafeAreaProvider>
      <StatusBar style="auto" />
      <CrashGuard>
        <RootNavigation />
      </CrashGuard>
      <ToastHost />
    </SafeAreaProvider>
  );
}
