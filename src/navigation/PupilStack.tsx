import type { InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useOutbox } from '@/hooks/attempt/useOutbox';
import { PacksScreen } from '@/screens/pupil/PacksScreen';
import { PlayerScreen } from '@/screens/pupil/PlayerScreen';
import { PracticeScreen } from '@/screens/pupil/PracticeScreen';
import { ProgressScreen } from '@/screens/pupil/ProgressScreen';
import { PupilHomeScreen } from '@/screens/pupil/PupilHomeScreen';
import { PupilSettingsScreen } from '@/screens/pupil/PupilSettingsScreen';
import { ResultScreen } from '@/screens/pupil/ResultScreen';
import type { PupilRoutes } from '@/screens/pupil/routes';
import { device } from '@/store/deviceStore';

import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator<PupilRoutes>();

/** Part of the first download, so that all a round needs is on the device before it starts. */
export function PupilStack() {
  useOutbox();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Home" component={PupilHomeScreen} />
      <Stack.Screen name="Player" component={PlayerScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Result" component={ResultScreen} />
      <Stack.Screen name="Practice" component={PracticeScreen} />
      <Stack.Screen name="Packs" component={PacksScreen} />
      <Stack.Screen name="Progress" component={ProgressScreen} />
      <Stack.Screen name="Settings" component={PupilSettingsScreen} />
    </Stack.Navigator>
  );
}

/** If the app was closed in the middle of this pupil's attempt, the stack that returns to it. */
export function resumedPupilState(accountId: string): InitialState | undefined {
  const { playingId, drafts } = device();
  if (!playingId || drafts[playingId]?.ownerId !== accountId) return undefined;
  return { routes: [{ name: 'Home' }, { name: 'Player', params: { attemptId: playingId } }] };
}
