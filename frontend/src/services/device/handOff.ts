import type { Point } from '@multistop/core/model';
import { Platform } from 'react-native';
import { openLink } from './openLink';

export function navigateTo({ lat, lon }: Point): Promise<unknown> {
  const point = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  return openLink(
    Platform.select({
      ios: `maps://?daddr=${point}&dirflg=d`,
      // A geo link goes to whichever navigation app the driver prefers.
      android: `geo:${point}?q=${point}`,
      default: `https://www.google.com/maps/dir/?api=1&travelmode=driving&destination=${point}`,
    }),
  );
}

const digitsOf = (text: string) => text.replace(/[^\d+]/g, '');

/** The first number in what was typed, so that an extension or a remark is never dialled. */
export function dialableNumber(phone: string): string | null {
  const [typed] = /\+?\(?\d[\d\s().\-/]{2,}/.exec(phone) ?? [];
  if (!typed) return null;
  const international = typed.startsWith('+');
  const number = international ? typed.replace('(0)', '') : typed;
  // A slash ends an area code, or after a whole number begins a second one.
  const beforeSlash = digitsOf(number.split('/')[0] ?? '');
  return beforeSlash.length >= (international ? 10 : 7) ? beforeSlash : digitsOf(number);
}

export const call = (number: string) => openLink(`tel:${number}`);

export const draftText = (number: string, body: string) =>
  openLink(`sms:${number}${Platform.OS === 'ios' ? '&' : '?'}body=${encodeURIComponent(body)}`);
