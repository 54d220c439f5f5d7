// Everything that needs zod, the form library or phone numbers. On the web it is one file, loaded
// after the first screen: Metro would put what two such files share into the first download.
export { PupilSignInScreen } from '@/screens/entry/PupilSignInScreen';

export { ParentEntryStack } from './ParentEntryStack';
export { ParentStack } from './ParentStack';
