import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type ParentEntryRoutes = {
  SignIn: { email: string } | undefined;
  Register: undefined;
  Recover: { email: string };
  Privacy: undefined;
};

type OfChild = { childId: string };

export type ParentRoutes = {
  Home: undefined;
  AddChild: undefined;
  Child: OfChild & { name: string };
  EditChild: OfChild;
  ChildPassword: OfChild & { name: string; loginId: string };
  Round: OfChild & { attemptId: string };
  Mistakes: OfChild & { topicId: string };
  Access: OfChild;
  LinkedParents: OfChild;
  ShareCode: OfChild;
  LinkChild: undefined;
  Settings: undefined;
  Profile: undefined;
  Password: undefined;
  RecoveryCode: { isReplacing: boolean };
  Privacy: undefined;
};

export type ParentEntryProps<Name extends keyof ParentEntryRoutes> = NativeStackScreenProps<
  ParentEntryRoutes,
  Name
>;

export type ParentScreenProps<Name extends keyof ParentRoutes> = NativeStackScreenProps<
  ParentRoutes,
  Name
>;
