import type { Visit } from '@multistop/core/schedule';
import { StyleSheet, View } from 'react-native';
import { outcomeLooks } from '@/constants/statusLooks';
import { corner, space, tones } from '@/constants/theme';
import { Card, layout, Txt } from '../ui';

const ENDINGS = ['done', 'failed', 'skipped'] as const;

export function DaySummary({ finished }: { finished: Visit[] }) {
  return (
    <Card>
      <Txt kind="heading" role="heading" aria-level={2}>
        {finished.length > 0 ? 'Route completed' : 'No stops to drive'}
      </Txt>
      <View style={layout.row}>
        {ENDINGS.map((ending) => {
          const { label, tone } = outcomeLooks[ending];
          return (
            <View
              key={ending}
              accessible
              testID={`count-${ending}`}
              style={[styles.count, { backgroundColor: tones[tone].tint }]}
            >
              <Txt kind="title" color={tones[tone].dark}>
                {finished.filter((visit) => visit.status === ending).length}
              </Txt>
              <Txt kind="label" color={tones[tone].dark}>
                {label}
              </Txt>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1, alignItems: 'center', paddingVertical: space.md, borderRadius: corner.md },
});
