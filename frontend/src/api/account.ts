import { sessionSchema } from '@multistop/core/model';
import { z } from 'zod';
import { publicRequest, request } from './client';

export const requestCode = (email: string) =>
  publicRequest(z.object({}), { method: 'POST', url: '/auth/code', data: { email } });

export const verifyCode = (email: string, code: string) =>
  publicRequest(sessionSchema, { method: 'POST', url: '/auth/verify', data: { email, code } });

export const revokeSession = (refreshToken: string) =>
  publicRequest(z.unknown(), { method: 'POST', url: '/auth/sign-out', data: { refreshToken } });

export const eraseAccount = () => request(z.unknown(), { method: 'DELETE', url: '/account' });
