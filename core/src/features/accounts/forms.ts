import { displayNameSchema } from '../../sync/system-tables';
import * as z from '../../zod';

export const EMAIL_CODE_LENGTH = 6;
const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters.')
  .regex(z.regexes.email, 'Enter a valid email address.');

export const emailCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`), `Enter the ${EMAIL_CODE_LENGTH} digits from the email.`);

const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const currentPasswordSchema = passwordSchema.min(1, 'Enter your password.');
export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export const emailFormSchema = z.object({ email: emailSchema });
export const codeSignInFormSchema = emailFormSchema.extend({ code: emailCodeSchema });
export const unlockFormSchema = z.object({ password: currentPasswordSchema });
export const passwordSignInFormSchema = emailFormSchema.extend(unlockFormSchema.shape);

export const signUpFormSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});
export const confirmedSignUpFormSchema = signUpFormSchema.extend({ code: emailCodeSchema });

export type EmailForm = z.input<typeof emailFormSchema>;
export type CodeSignInForm = z.input<typeof codeSignInFormSchema>;
export type UnlockForm = z.input<typeof unlockFormSchema>;
export type PasswordSignInForm = z.input<typeof passwordSignInFormSchema>;
export type SignUpForm = z.input<typeof signUpFormSchema>;
export type ConfirmedSignUpForm = z.input<typeof confirmedSignUpFormSchema>;
