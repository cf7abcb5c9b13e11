import type { Visit } from '@multistop/core/schedule';
import { StyleSheet, View } from 'react-native';
import { corner, space, tones } from '@/constants/theme';
import { tallyEndings } from '../stops/tallyEndings';
import { Card, layout, Txt } from '../ui';

export function DaySummary({ finished }: { finished: Visit[] }) {
  return (
    <Card>
      <Txt kind="heading" role="heading" aria-level={2}>
        {finished.length > 0 ? 'Route completed' : 'No stops to drive'}
      </Txt>
      <View style={layout.row}>
        {tallyEndings(finished).map(({ ending, count, label, tone }) => (
          <View
            key={ending}
            accessible
            testID={`count-${ending}`}
            style={[styles.count, { backgroundColor: tones[tone].tint }]}
          >
            <Txt kind="title" color={tones[tone].dark}>
              {count}
            </Txt>
            <Txt kind="label" color={tones[tone].dark}>
              {label}
            </Txt>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1, alignItems: 'center', paddingVertical: space.md, borderRadius: corner.md },
});
