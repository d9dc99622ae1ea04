import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/design-system';
import { useFormatters } from '@/hooks/use-formatters';
import { parseLocalDateTime } from '@/lib/dates';
import { findLatestPreOrderDate, type DraftLine, type RequestLine } from '@/lib/request-draft';
import { removeDraftLines } from '@/stores/request-draft-store';

type DroppedLinesNoticeProps = { farmId: string; droppedLines: DraftLine[] };

export function DroppedLinesNotice({ farmId, droppedLines }: DroppedLinesNoticeProps) {
  const { t } = useTranslation();
  if (droppedLines.length === 0) return null;
  const names = droppedLines.map((line) => line.name).join(', ');

  return (
    <Notice
      tone="warning"
      message={t('farm.request.dropped', { count: droppedLines.length, names })}
    >
      <Button
        variant="outline"
        size="small"
        label={t('farm.request.acknowledge')}
        onPress={() => removeDraftLines(farmId, droppedLines)}
      />
    </Notice>
  );
}

export function PreOrderNotice({ lines }: { lines: RequestLine[] }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const preOrderDate = findLatestPreOrderDate(lines);
  if (!preOrderDate) return null;
  const date = formatDate(parseLocalDateTime(preOrderDate));

  return <Notice icon="calendar-outline" message={t('farm.request.preOrder', { date })} />;
}
