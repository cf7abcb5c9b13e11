import { backendUrl } from '@/src/api/client';
import { openLink } from '@/src/services/device/openLink';
import { Button } from '../ui';

export function LegalLinks() {
  return Object.entries({ Terms: '/terms', Privacy: '/privacy' }).map(([title, path]) => (
    <Button
      key={path}
      role="link"
      title={title}
      look="text"
      size="small"
      tone="quiet"
      onPress={() => openLink(backendUrl + path)}
    />
  ));
}
