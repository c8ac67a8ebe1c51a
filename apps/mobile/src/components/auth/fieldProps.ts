const PLAIN_TEXT = { autoCapitalize: 'none', autoCorrect: false } as const;

export const EMAIL_FIELD = {
  ...PLAIN_TEXT,
  name: 'email',
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
} as const;

export const PASSWORD_FIELD = {
  ...PLAIN_TEXT,
  name: 'password',
  label: 'Password',
  secureTextEntry: true,
  autoComplete: 'current-password',
} as const;

export const NEW_PASSWORD_FIELD = {
  ...PASSWORD_FIELD,
  autoComplete: 'new-password',
  hint: 'At least 8 characters',
} as const;

export const CODE_FIELD = {
  name: 'code',
  label: 'Code',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  placeholder: '6 digits',
} as const;
