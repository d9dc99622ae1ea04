import { useTranslation } from 'react-i18next';

import { Badge, ChipGroup } from '@/components/design-system';
import { useFormatters } from '@/hooks/use-formatters';
import type { HandoverMode, HandoverOption } from '@/services/api/generated';

import { handoverModeIcons } from './handover-mode-icons';

/** One badge per offered mode, with its fee, or its lowest fee if relay points differ. */
export function HandoverFeeBadges({ options }: { options: HandoverOption[] }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const modes = [...new Set(options.map((option) => option.mode))];

  function formatFee(mode: HandoverMode): string {
    const fees = options.filter((option) => option.mode === mode).map(({ feeCents }) => feeCents);
    const lowestFee = Math.min(...fees);
    // Without zero cents, the three badges fit on one line.
    const fee = formatPrice(lowestFee).replace(/[.,]00(?!\d)/, '');
    if (lowestFee < Math.max(...fees)) return t('farm.page.lowestFee', { fee });
    return lowestFee === 0 ? t('farm.page.noFee') : fee;
  }

  return (
    <ChipGroup>
      {modes.map((mode) => (
        <Badge
          key={mode}
          icon={handoverModeIcons[mode]}
          label={t('farm.page.modeFee', {
            mode: t(`farm.shortHandoverModes.${mode}`),
            fee: formatFee(mode),
          })}
        />
      ))}
    </ChipGroup>
  );
}
