import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

const email = z
  .string()
  .trim()
  .min(1, 'Enter your email address.')
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: 'That doesn’t look like an email address.' }));

export const resetSchema = z.object({ email });

export const signInSchema = z.object({ email, password: z.string().min(1, 'Enter your password.') });

export const signUpSchema = z.object({
  email,
  password: z.string().min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
});
