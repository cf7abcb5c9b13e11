import { newId } from '../device/ids';
import { keyValue } from '../storage/keyValue';

const KEY = 'simulated-store-account';

let name: Promise<string> | undefined;

export async function switchStoreAccount(next: string): Promise<string> {
  await keyValue.set(KEY, next);
  return (name = Promise.resolve(next));
}

/** This phone's account at the simulated store. Like a real one, it outlasts signing out. */
export const storeAccountName = () =>
  (name ??= keyValue
    .get(KEY)
    .then((saved) => saved ?? switchStoreAccount(`shopper-${newId().slice(0, 8)}`)));
