import { z } from 'zod';

export const nameSchema = (of: string) =>
  z.string().trim().min(1, `Give the ${of} a name.`).max(60, 'Keep the name to 60 characters.');
