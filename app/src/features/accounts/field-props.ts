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

export const NAME_FIELD_PROPS = { label: 'Your name', autoComplete: 'name', autoCapitalize: 'words' } as const;
