import { FarmDashboard } from '@/components/farm-orders/farm-dashboard';
import { ShopDashboard } from '@/components/shop/shop-dashboard';
import { useCurrentUser } from '@/stores/session-store';

export function ProScreen() {
  const partnerType = useCurrentUser()?.partner?.type;
  if (partnerType === 'farm') return <FarmDashboard />;
  return partnerType === 'shop' ? <ShopDashboard /> : null;
}
