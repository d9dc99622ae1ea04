import { TabScreen } from '@/components/design-system';
import { useCurrentUser } from '@/stores/session-store';

export function ProScreen() {
  const partner = useCurrentUser()?.partner;
  return partner && <TabScreen title={partner.name}>{null}</TabScreen>;
}
