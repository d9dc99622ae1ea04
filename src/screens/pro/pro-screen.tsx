import { ShopDashboard } from '@/components/shop/shop-dashboard';
import { useCurrentUser } from '@/stores/session-store';

export function ProScreen() {
  const partnerType = useCurrentUser()?.partner?.type;
  return partnerType === 'shop' ? <ShopDashboard /> : null;
}
