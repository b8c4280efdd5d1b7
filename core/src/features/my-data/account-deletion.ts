import { deriveLoginSecret } from '../../client/account-keys';
import type { Session } from '../../client/session';
import * as z from '../../zod';
import { currentPasswordSchema } from '../accounts/forms';
import { deleteAccountRoute } from './routes';

export const deleteAccountFormSchema = z.object({ currentPassword: currentPasswordSchema, erasesContent: z.boolean() });

export async function deleteAccount(session: Session, form: z.input<typeof deleteAccountFormSchema>): Promise<void> {
  const { currentPassword, erasesContent } = deleteAccountFormSchema.parse(form);
  const currentLoginSecret = await deriveLoginSecret(session, currentPassword);
  await session.api.call(deleteAccountRoute, { body: { currentLoginSecret, erasesContent } });
  await session.updateRecord(() => null);
}
