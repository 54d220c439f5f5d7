import * as z from 'zod/mini';

import { newChild, type ChildCard } from '../../../contract/api/children';
import { childPassword } from '../../../contract/api/fields';

const typedTwice = { password: childPassword, passwordAgain: z.string().check(z.normalize('NFC')) };
export type PasswordTwice = Record<keyof typeof typedTwice, string>;

const bothAlike = z.refine<PasswordTwice>(
  ({ password, passwordAgain }) => password === passwordAgain,
  {
    path: ['passwordAgain'],
  },
);

export const newChildForm = z.extend(newChild, typedTwice).check(bothAlike);
export const childPasswordForm = z.object(typedTwice).check(bothAlike);

/** What a brother or sister is likely to share. */
export const placeOf = (child?: ChildCard) => ({
  cityId: child?.cityId ?? '',
  districtId: child?.districtId ?? null,
  school: child?.school ?? '',
});
