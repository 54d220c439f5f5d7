import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { PrivacyScreen } from '@/screens/parent/entry/PrivacyScreen';
import { AccessScreen } from '@/screens/parent/family/AccessScreen';
import { AddChildScreen } from '@/screens/parent/family/AddChildScreen';
import { ChildPasswordScreen } from '@/screens/parent/family/ChildPasswordScreen';
import { ChildScreen } from '@/screens/parent/family/ChildScreen';
import { EditChildScreen } from '@/screens/parent/family/EditChildScreen';
import { FamilyScreen } from '@/screens/parent/family/FamilyScreen';
import { MistakesScreen } from '@/screens/parent/family/MistakesScreen';
import { RoundScreen } from '@/screens/parent/family/RoundScreen';
import { LinkChildScreen } from '@/screens/parent/links/LinkChildScreen';
import { LinkedParentsScreen } from '@/screens/parent/links/LinkedParentsScreen';
import { ShareCodeScreen } from '@/screens/parent/links/ShareCodeScreen';
import type { ParentRoutes } from '@/screens/parent/routes';
import { PasswordScreen } from '@/screens/parent/settings/PasswordScreen';
import { ProfileScreen } from '@/screens/parent/settings/ProfileScreen';
import { RecoveryCodeScreen } from '@/screens/parent/settings/RecoveryCodeScreen';
import { SettingsScreen } from '@/screens/parent/settings/SettingsScreen';

import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator<ParentRoutes>();

export function ParentStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Home" component={FamilyScreen} />
      <Stack.Screen name="AddChild" component={AddChildScreen} />
      <Stack.Screen name="Child" component={ChildScreen} />
      <Stack.Screen name="EditChild" component={EditChildScreen} />
      <Stack.Screen name="ChildPassword" component={ChildPasswordScreen} />
      <Stack.Screen name="Round" component={RoundScreen} />
      <Stack.Screen name="Mistakes" component={MistakesScreen} />
      <Stack.Screen name="Access" component={AccessScreen} />
      <Stack.Screen name="LinkedParents" component={LinkedParentsScreen} />
      <Stack.Screen name="ShareCode" component={ShareCodeScreen} />
      <Stack.Screen name="LinkChild" component={LinkChildScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Password" component={PasswordScreen} />
      <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
