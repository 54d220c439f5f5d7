import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { Page } from '@/components/kit';

import { STACK_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator();

export function PupilStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Start">{() => <Page />}</Stack.Screen>
    </Stack.Navigator>
  );
}
export const resumedPupilState = (_id: string) => undefined;
