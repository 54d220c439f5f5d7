import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { LanguageScreen } from '@/screens/entry/LanguageScreen';
import type { EntryRoutes } from '@/screens/entry/routes';
import { WelcomeScreen } from '@/screens/entry/WelcomeScreen';
import { useDeviceStore } from '@/store/deviceStore';

import { FormScreen } from './FormScreen';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator<EntryRoutes>();

const PupilSignIn = () => <FormScreen name="PupilSignInScreen" />;
const ParentEntry = () => <FormScreen name="ParentEntryStack" />;

export function SignedOutStack() {
  const hasLanguage = useDeviceStore(({ language }) => language !== null);
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {hasLanguage ? (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="PupilSignIn" component={PupilSignIn} />
          <Stack.Screen name="ParentEntry" component={ParentEntry} />
        </>
      ) : (
        <Stack.Screen name="Language" component={LanguageScreen} />
      )}
    </Stack.Navigator>
  );
}
