import type { Territory } from '@multistop/core/model';
import { ScrollView, StyleSheet } from 'react-native';
import { corner, palette, space } from '@/constants/theme';
import { Button } from '../ui';

interface Props {
  saved: Territory[];
  chosenId: string;
  /** Undefined starts a new one. */
  onChoose: (territory: Territory | undefined) => void;
}

export function TerritoryChoices({ saved, chosenId, onChoose }: Props) {
  if (saved.length === 0) return null;
  const drawingNew = !saved.some(({ id }) => id === chosenId);
  return (
    <ScrollView horizontal style={styles.bar} contentContainerStyle={styles.choices}>
      {[undefined, ...saved].map((territory) => {
        const chosen = territory ? territory.id === chosenId : drawingNew;
        return (
          <Button
            key={territory?.id ?? 'new'}
            role="radio"
            aria-checked={chosen}
            size="small"
            look={chosen ? 'filled' : 'outlined'}
            icon={territory ? undefined : 'add'}
            title={territory?.name ?? 'New'}
            style={styles.choice}
            onPress={() => chosen || onChoose(territory)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, backgroundColor: palette.card },
  choices: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  choice: { borderRadius: corner.round },
});
