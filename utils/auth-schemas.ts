import { z } from 'zod';

import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/constants/limits';

// A schema's message is an error code, shown as the text `errors.<code>`.
export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: 'email_invalid' }));
export const currentPasswordSchema = z.string().min(1, 'password_required');
export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'password_too_short')
  .max(MAX_PASSWORD_LENGTH, 'password_too_long');
export const magicCodeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/, 'magic_code_incomplete');
