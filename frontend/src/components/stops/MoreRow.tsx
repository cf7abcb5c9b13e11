import { Button } from '../ui';

/** The end of a page of stops. */
export function MoreRow({ remaining, onPress }: { remaining: number; onPress: () => void }) {
  if (remaining === 0) return null;
  return <Button look="text" title={`Show more (${remaining} left)`} onPress={onPress} />;
}
