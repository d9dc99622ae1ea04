import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getCustomerImpact, getShopImpact } from '@/services/api/generated';

import { orderKeys } from './order-cache';

export function useCustomerImpact() {
  return useQuery({
    queryKey: orderKeys.list({ view: 'customerImpact' }),
    queryFn: async ({ signal }) => (await getCustomerImpact({ signal })).data,
    subscribed: useIsFocused(),
  });
}

export function useShopImpact() {
  return useQuery({
    queryKey: orderKeys.list({ view: 'shopImpact' }),
    queryFn: async ({ signal }) => (await getShopImpact({ signal })).data,
    subscribed: useIsFocused(),
  });
}
