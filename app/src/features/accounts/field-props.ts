// Keyboard and autofill settings that the account forms share.

export const EMAIL_FIELD_PROPS = {
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const PASSWORD_FIELD_PROPS = {
  label: 'Password',
  secureTextEntry: true,
  autoComplete: 'current-password',
} as const;

export const NEW_PASSWORD_FIELD_PROPS = {
  label: 'New password',
  secureTextEntry: true,
  autoComplete: 'new-password',
  hint: 'Four unrelated words work well.',
} as const;

export const EMAIL_CODE_FIELD_PROPS = {
  label: 'Code',
  code: true,
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
} as const;

/** For invite, vouch and recovery codes. */
export const TYPED_CODE_FIELD_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

export const NAME_FIELD_PROPS = { label: 'Your name', autoComplete: 'name', autoCapitalize: 'words' } as const;
