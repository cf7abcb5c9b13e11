import type { Place } from '@multistop/core/model';
import { placeAt } from '@multistop/core/route';
import * as Location from 'expo-location';

const FIX_TIMEOUT_MS = 15_000;

export type Located = { place: Place } | { problem: string };

export async function locateDriver(): Promise<Located> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { problem: 'Location is off for this app. Type the address instead.' };
    const { coords } = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
      new Promise<never>((_, reject) => (timer = setTimeout(reject, FIX_TIMEOUT_MS))),
    ]);
    return { place: placeAt({ lat: coords.latitude, lon: coords.longitude }) };
  } catch {
    return { problem: "Couldn't find your location. Try again, or type the address." };
  } finally {
    clearTimeout(timer);
  }
}
