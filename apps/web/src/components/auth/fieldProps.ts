import { AUTH_FIELDS } from '@downroute/client';

export const EMAIL_FIELD = { ...AUTH_FIELDS.email, type: 'email' } as const;
export const PASSWORD_FIELD = { ...AUTH_FIELDS.password, type: 'password' } as const;
export const NEW_PASSWORD_FIELD = { ...AUTH_FIELDS.newPassword, type: 'password' } as const;
export const CODE_FIELD = AUTH_FIELDS.code;
