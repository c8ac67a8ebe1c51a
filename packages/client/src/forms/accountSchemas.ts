import { z } from 'zod';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

export const RANK_LABELS = {
  captain: 'Captain',
  first_officer: 'First officer',
  second_officer: 'Second officer',
  other: 'Other',
} as const;

export type Rank = keyof typeof RANK_LABELS;

const email = z
  .string()
  .trim()
  .min(1, 'Enter your email address.')
  .pipe(z.email('Enter a valid email address.'));
const newPassword = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);
const code = z
  .string()
  .transform((text) => text.replace(/\s/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'Enter the 6-digit code from the email.'));

export const signInSchema = z.object({ email, password: z.string().min(1, 'Enter your password.') });
export const registerSchema = z.object({ email, password: newPassword });
export const requestCodeSchema = z.object({ email });
export const codeSignInSchema = z.object({ email, code });
export const resetPasswordSchema = z.object({ email, code, password: newPassword });

export const profileSchema = z.object({
  displayName: z.string().trim().min(1, 'Enter your name.').max(60, 'Use at most 60 characters.'),
  rank: z.enum(Object.keys(RANK_LABELS) as Rank[], 'Choose your rank.'),
  homeBase: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{4}$/, 'Enter the four-letter ICAO code, such as EGLL.'),
  airline: z
    .string()
    .trim()
    .max(60, 'Use at most 60 characters.')
    .transform((text) => text || null),
});

export type SignInValues = z.input<typeof signInSchema>;
export type RegisterValues = z.input<typeof registerSchema>;
export type RequestCodeValues = z.input<typeof requestCodeSchema>;
export type CodeSignInValues = z.input<typeof codeSignInSchema>;
export type ResetPasswordValues = z.input<typeof resetPasswordSchema>;
export type ProfileValues = z.input<typeof profileSchema>;
