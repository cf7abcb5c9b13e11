import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// Not `randomUUID`, which browsers withhold from a page served over plain HTTP on a local network.
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
