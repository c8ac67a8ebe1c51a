export const EMAIL_FIELD = { name: 'email', label: 'Email', type: 'email', autoComplete: 'email' } as const;

export const PASSWORD_FIELD = {
  name: 'password',
  label: 'Password',
  type: 'password',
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
