import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { PrivacyScreen } from '@/screens/parent/entry/PrivacyScreen';
import { RecoverScreen } from '@/screens/parent/entry/RecoverScreen';
import { RegisterScreen } from '@/screens/parent/entry/RegisterScreen';
import { SignInScreen } from '@/screens/parent/entry/SignInScreen';
import type { ParentEntryRoutes } from '@/screens/parent/routes';

import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator<ParentEntryRoutes>();

export function ParentEntryStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="Recover" component={RecoverScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
