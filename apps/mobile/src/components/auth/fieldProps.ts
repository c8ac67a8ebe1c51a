import { AUTH_FIELDS } from '@downroute/client';

const PLAIN_TEXT = { autoCapitalize: 'none', autoCorrect: false } as const;

export const EMAIL_FIELD = { ...AUTH_FIELDS.email, ...PLAIN_TEXT, inputMode: 'email' } as const;
export const PASSWORD_FIELD = { ...AUTH_FIELDS.password, ...PLAIN_TEXT, secureTextEntry: true } as const;
export const NEW_PASSWORD_FIELD = { ...PASSWORD_FIELD, ...AUTH_FIELDS.newPassword } as const;
export const CODE_FIELD = AUTH_FIELDS.code;
