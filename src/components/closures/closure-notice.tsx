import { Notice } from '@/components/design-system';
import type { ClosedDays } from '@/services/api/generated';

import { useClosureLabels } from './use-closure-labels';

/** A closure as customers see it. */
export function ClosureNotice({ closure }: { closure: ClosedDays }) {
  const { rangeLabel, reopeningLabel, hasStarted, hasEnded } = useClosureLabels(closure);
  // A cached page can outlive its closure.
  if (hasEnded) return null;

  return (
    <Notice
      tone={hasStarted ? 'warning' : 'neutral'}
      icon={hasStarted ? 'lock-closed-outline' : 'calendar-outline'}
      isAnnounced={false}
      title={rangeLabel}
      message={reopeningLabel}
    />
  );
}
