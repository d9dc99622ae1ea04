import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { invalidateOrders } from '@/hooks/orders/order-cache';
import { CODE_LENGTH, extractDigits } from '@/lib/codes';
import { validatePickup } from '@/services/api/generated';

/** Validates typed and scanned codes, one at a time. A success stays until `startNextPickup`. */
export function usePickupValidation() {
  const [code, setCode] = useState('');
  const [hasInvalidScan, setHasInvalidScan] = useState(false);
  // Refs, because the camera reports one QR code several times before the next render.
  const isLocked = useRef(false);
  const lastScannedText = useRef<string>(undefined);

  const mutation = useMutation({
    mutationFn: async (pickupCode: string) => (await validatePickup({ body: { pickupCode } })).data,
    onError: () => {
      isLocked.current = false;
    },
    onSettled: invalidateOrders,
  });

  function changeCode(nextCode: string) {
    setCode(nextCode);
    setHasInvalidScan(false);
    mutation.reset();
  }

  function submitCode(pickupCode: string) {
    if (isLocked.current) return;
    isLocked.current = true;
    mutation.mutate(pickupCode);
  }

  function handleScan(text: string) {
    if (isLocked.current || text === lastScannedText.current) return;
    lastScannedText.current = text;
    const isPickupCode = text.length === CODE_LENGTH && text === extractDigits(text);
    changeCode(isPickupCode ? text : '');
    if (isPickupCode) submitCode(text);
    else setHasInvalidScan(true);
  }

  function startNextPickup() {
    isLocked.current = false;
    lastScannedText.current = undefined;
    changeCode('');
  }

  const { data: order, error, status } = mutation;
  return {
    code,
    status,
    order,
    error,
    hasInvalidScan,
    changeCode,
    submitCode,
    handleScan,
    startNextPickup,
  };
}
