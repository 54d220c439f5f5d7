import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type PupilRoutes = {
  Home: undefined;
  /** `isFresh`: the attempt has just come from the server, and need not be read again. */
  Player: { attemptId: string; isFresh?: boolean };
  Result: { attemptId: string };
  Practice: undefined;
  Packs: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type PupilScreenProps<Name extends keyof PupilRoutes> = NativeStackScreenProps<
  PupilRoutes,
  Name
>;

/** Where a screen sends the pupil once an attempt has started, or turns out to be finished. */
export const destinationsFrom = (
  navigation: Pick<PupilScreenProps<keyof PupilRoutes>['navigation'], 'navigate'>,
) => ({
  play: (attemptId: string) => navigation.navigate('Player', { attemptId, isFresh: true }),
  showResult: (attemptId: string) => navigation.navigate('Result', { attemptId }),
});
