import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { setUpAppState } from '@/dev/test-utilities/app-state';
import { createFarmOwner } from '@/dev/test-utilities/fixtures/farms';
import { mockNetworkError } from '@/dev/test-utilities/mock-api';
import type { ProductInput } from '@/services/api/generated';
import { queryClient } from '@/services/api/query-client';

import { useSaveProduct } from './use-catalog-mutations';

const input: ProductInput = {
  name: 'Aubergine',
  unit: 'kg',
  unitPriceCents: 360,
  photoId: 'photo-1',
  isAvailable: true,
};

function QueryProvider({ children }: PropsWithChildren) {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

it('retries a creation with the same clientId', async () => {
  setUpAppState({ user: createFarmOwner() });
  const createProduct = mockNetworkError('POST /pro/products');
  const { result } = renderHook(() => useSaveProduct(undefined), { wrapper: QueryProvider });
  const saveProduct = () => Promise.allSettled([result.current.mutateAsync(input)]);

  await act(saveProduct);
  await act(saveProduct);

  const [firstBody, secondBody] = createProduct.mock.calls.map(([request]) => request.body);
  expect(firstBody).toHaveProperty('clientId', expect.any(String));
  expect(secondBody).toEqual(firstBody);
});
