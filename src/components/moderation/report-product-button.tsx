import type { Product } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';

import { ReportButton } from './report-button';

export function ReportProductButton({ farmId, products }: { farmId: string; products: Product[] }) {
  if (products.length === 0) return null;
  const candidates = products.map(({ id, name, photo }) => ({
    id,
    title: name,
    photoUri: resolveServerUrl(photo.cardUrl),
  }));
  return <ReportButton target={{ type: 'product', candidates }} partnerId={farmId} />;
}
