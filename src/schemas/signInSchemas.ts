import { z } from 'zod/v3';

const VERIFICATION_CODE_LENGTH = 8;

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .min(1, 'signIn.emailRequired')
    .max(254, 'signIn.emailInvalid')
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/, 'signIn.emailInvalid'),
});

export const verificationCodeFormSchema = z.object({
  verificationCode: z
    .string()
    .transform(code => code.replace(/[\s-]/g, '').toUpperCase())
    .pipe(z.string().length(VERIFICATION_CODE_LENGTH, 'signIn.codeLength')),
});
