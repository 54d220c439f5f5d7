import * as fields from '../../../contract/api/fields';
import { OperatorError } from '../operatorError';
import { resetParentPassword } from '../services/accounts/parentPassword';
import { grantAccess } from '../services/family/accessGrants';
import { withContext } from './operatorContext';

const MOST_DAYS = 3660;

export async function grantAccessCommand(typedId: string, options: { days: string }) {
  const loginId = fields.loginId.safeParse(typedId).data;
  if (!loginId) throw new OperatorError(`"${typedId}" is not an 8-digit ID.`);
  const days = /^\d+$/.test(options.days) ? Number(options.days) : 0;
  if (days < 1 || days > MOST_DAYS)
    throw new OperatorError(`--days takes a whole number from 1 to ${MOST_DAYS}.`);

  const access = await withContext((context) => grantAccess(context, loginId, days));
  if (!access) throw new OperatorError(`No child has the ID ${loginId}.`);
  console.log(`${loginId} has access until ${access.expiresAt}.`);
}

export async function resetPasswordCommand(typedEmail: string) {
  const email = fields.email.safeParse(typedEmail).data;
  const password = email && (await withContext((context) => resetParentPassword(context, email)));
  if (!password) throw new OperatorError(`No parent has the e-mail ${typedEmail}.`);
  console.log(`New password for ${email}: ${password}`);
  console.log('The parent is signed out everywhere, and can change it in Settings.');
}
