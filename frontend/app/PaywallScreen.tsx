import { useEffect } from 'react';
import { Paywall } from '@/src/components/billing/Paywall';
import { useProGate } from '@/src/hooks/useProGate';
import type { ScreenProps } from './screens';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { access } = useProGate();
  const { feature: asked, routeId } = route.params ?? {};
  // In a browser, parameters come from the address bar.
  const feature = asked === 'Import' || asked === 'Territory' ? asked : undefined;

  // However Pro arrives: bought, restored, approved or paid up.
  useEffect(() => {
    if (access === 'granted' && feature && routeId) navigation.replace(feature, { routeId });
  }, [access, feature, routeId, navigation]);

  return <Paywall feature={feature} />;
}
