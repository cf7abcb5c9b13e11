import { useNavigation } from '@react-navigation/native';
import { selectGateAccess } from '@/src/store/billing';
import { useAppSelector } from '@/src/store/hooks';

export type ProFeature = 'Import' | 'Territory';

/** The one gate for a Pro action. `open` goes by way of the Paywall when it has to. */
export function useProGate() {
  const navigation = useNavigation();
  const access = useAppSelector(selectGateAccess);
  return {
    access,
    open(feature: ProFeature, routeId: string) {
      if (access === 'granted') navigation.navigate(feature, { routeId });
      else navigation.navigate('Paywall', { feature, routeId });
    },
  };
}
