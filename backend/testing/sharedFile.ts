import { fileURLToPath } from 'node:url';

/** A path in the folder of real maps, stop lists and instances that may sit beside the checkout. */
export const sharedFile = (path: string) =>
  fileURLToPath(new URL(`../../../shared/${path}`, import.meta.url));
