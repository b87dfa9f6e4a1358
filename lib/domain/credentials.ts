import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

const emailSchema = z
  .string()
  .trim()
  .min(1, 'Enter your e-mail address.')
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: 'Enter a valid e-mail address.' }));

export const passwordResetSchema = z.object({ email: emailSchema });

export const reauthenticationSchema = z.object({
  password: z.string().min(1, 'Enter your password.'),
});

export const signInSchema = reauthenticationSchema.extend({ email: emailSchema });

export const registrationSchema = z
  .object({
    email: emailSchema,
    password: z
      .string()
      .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
    passwordConfirmation: z.string(),
  })
  .refine(({ password, passwordConfirmation }) => password === passwordConfirmation, {
    path: ['passwordConfirmation'],
    error: 'The passwords don’t match.',
  });
