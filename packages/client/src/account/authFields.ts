import { MIN_PASSWORD_LENGTH } from '../forms/accountSchemas';

/** The input props that mean the same in React Native and in the DOM. */
export const AUTH_FIELDS = {
  email: { name: 'email', label: 'Email', autoComplete: 'email' },
  password: { name: 'password', label: 'Password', autoComplete: 'current-password' },
  newPassword: {
    name: 'password',
    label: 'Password',
    autoComplete: 'new-password',
    hint: `At least ${MIN_PASSWORD_LENGTH} characters`,
  },
  code: {
    name: 'code',
    label: 'Code',
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
    placeholder: '6 digits',
  },
} as const;
