import { getCodePattern, normalizeCode } from '../../keys/typed-code';
import * as z from '../../zod';
import { currentPasswordSchema, emailCodeSchema, newPasswordSchema } from '../accounts/forms';
import { inviteCodeSchema } from '../forum/invite-code';

/** 120 bits. */
export const RECOVERY_CODE_LENGTH = 24;

export const recoveryCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(getCodePattern(RECOVERY_CODE_LENGTH), `Enter the ${RECOVERY_CODE_LENGTH} characters of your recovery code.`);

/** In every form, `password` is the new one. */
export const newPasswordFormSchema = z.object({ password: newPasswordSchema });

export const changePasswordFormSchema = newPasswordFormSchema
  .extend({ currentPassword: currentPasswordSchema })
  .refine(({ password, currentPassword }) => password !== currentPassword, {
    path: ['password'],
    error: 'Choose a password other than your current one.',
  });

export const resetPasswordFormSchema = newPasswordFormSchema.extend({ code: emailCodeSchema });
export const recoveryCodeFormSchema = newPasswordFormSchema.extend({ code: recoveryCodeSchema });
export const vouchFormSchema = newPasswordFormSchema.extend({ code: inviteCodeSchema });

/** `secret` is an earlier password or recovery code. */
export const formerSecretFormSchema = z.object({ secret: currentPasswordSchema });

export type NewPasswordForm = z.input<typeof newPasswordFormSchema>;
export type ChangePasswordForm = z.input<typeof changePasswordFormSchema>;
export type CodeAndPasswordForm = z.input<typeof resetPasswordFormSchema>;
export type FormerSecretForm = z.input<typeof formerSecretFormSchema>;
