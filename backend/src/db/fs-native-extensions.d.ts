declare module 'fs-native-extensions' {
  /** Takes the operating system's exclusive lock on an open file, if it is free. */
  export function tryLock(descriptor: number): boolean;
}
