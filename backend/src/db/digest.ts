import { createHash } from 'node:crypto';

/** For values that are looked up but must not be readable in the database. */
export const digest = (value: string) => createHash('sha256').update(value).digest('base64url');
