import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type EntryRoutes = {
  Language: undefined;
  Welcome: undefined;
  PupilSignIn: undefined;
  ParentEntry: undefined;
};

export type EntryScreenProps<Name extends keyof EntryRoutes> = NativeStackScreenProps<
  EntryRoutes,
  Name
>;
