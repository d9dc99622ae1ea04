import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import {
  createProduct,
  removeHandoverOption,
  removeProduct,
  saveHandoverOption,
  setProductAvailability,
  updateProduct,
  type HandoverOptionInput,
  type Product,
  type ProductInput,
} from '@/services/api/generated';

import { applyCatalogChange } from './use-farm-catalog';

function applySavedProduct(savedProduct: Product): void {
  applyCatalogChange(({ products }) => ({
    products: products.some(({ id }) => id === savedProduct.id)
      ? products.map((product) => (product.id === savedProduct.id ? savedProduct : product))
      : [...products, savedProduct],
  }));
}

/** Without `productId`, it creates one product per mount, however often the request is retried. */
export function useSaveProduct(productId: string | undefined) {
  const [clientId] = useState(randomUUID);

  return useMutation({
    mutationFn: (body: ProductInput) =>
      productId
        ? updateProduct({ path: { productId }, body })
        : createProduct({ body: { ...body, clientId } }),
    onSuccess: ({ data }) => applySavedProduct(data),
  });
}

export function useSetProductAvailability(productId: string) {
  return useMutation({
    // Mutations of one scope run in order, so the last tap wins.
    scope: { id: productId },
    mutationFn: (isAvailable: boolean) =>
      setProductAvailability({ path: { productId }, body: { isAvailable } }),
    onSuccess: ({ data }) => applySavedProduct(data),
  });
}

export function useRemoveProduct() {
  return useMutation({
    mutationFn: (productId: string) => removeProduct({ path: { productId } }),
    onSuccess: (_response, productId) =>
      applyCatalogChange(({ products }) => ({
        products: products.filter(({ id }) => id !== productId),
      })),
  });
}

export function useSaveHandoverOption() {
  return useMutation({
    mutationFn: (body: HandoverOptionInput) => saveHandoverOption({ body }),
    onSuccess: ({ data }) => applyCatalogChange(() => data),
  });
}

export function useRemoveHandoverOption() {
  return useMutation({
    mutationFn: (optionId: string) => removeHandoverOption({ path: { optionId } }),
    onSuccess: (_response, optionId) =>
      applyCatalogChange(({ handoverOptions }) => ({
        handoverOptions: handoverOptions.filter(({ id }) => id !== optionId),
      })),
  });
}
