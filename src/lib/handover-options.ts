import type { FarmCatalog, HandoverOption } from '@/services/api/generated';

/** A farm has at most one option for each key. */
export type HandoverOptionKey = Pick<HandoverOption, 'mode' | 'relayPoint'>;

export function findHandoverOption(
  catalog: FarmCatalog,
  { mode, relayPoint }: HandoverOptionKey,
): HandoverOption | undefined {
  return catalog.handoverOptions.find(
    (option) => option.mode === mode && option.relayPoint?.id === relayPoint?.id,
  );
}
