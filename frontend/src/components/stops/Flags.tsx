import { View } from 'react-native';
import { layout, Pill } from '../ui';
import type { Flag } from './describeVisit';

export function Flags({ flags }: { flags: Flag[] }) {
  if (flags.length === 0) return null;
  return (
    <View style={layout.wrap}>
      {flags.map((flag) => (
        <Pill key={flag.label} compact {...flag} />
      ))}
    </View>
  );
}
