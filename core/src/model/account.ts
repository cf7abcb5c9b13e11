import { z } from 'zod';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That address is too long.')
  .pipe(z.email('Enter an e-mail address, like name@example.com.'));

export const codeRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = codeRequestSchema.extend({
  code: z
    .string()
    .transform((typed) => typed.replace(/[\s-]/g, ''))
    .pipe(z.string().regex(/^\d{6}$/, 'Enter the six digits from the e-mail.')),
});

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(500) });

const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  plan: z.enum(['free', 'pro']),
  proExpiresAt: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;
