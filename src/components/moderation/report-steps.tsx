import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow, RowGroup } from '@/components/design-system';
import type { ReportTarget, ReportTargetType } from '@/services/api/generated';

import { ReportForm, type ReportFormProps } from './report-form';

const PAGE_SIZE = 20;

export type ReportCandidate = { id: string; title: string; subtitle?: string; photoUri?: string };

/** One piece of content, or a list from which the user first picks one. */
export type ReportSubject =
  ReportTarget | { type: ReportTargetType; candidates: ReportCandidate[] };

type ReportStepsProps = Omit<ReportFormProps, 'target'> & { target: ReportSubject };

/** The content of a sheet that reports `target`. */
export function ReportSteps({ target, ...formProps }: ReportStepsProps) {
  const [selected, setSelected] = useState<ReportCandidate>();
  if ('id' in target) return <ReportForm target={target} {...formProps} />;
  if (!selected) return <CandidateList candidates={target.candidates} onSelect={setSelected} />;

  const { id, ...rowContent } = selected;
  return (
    <>
      <Card fill="mutedSurface">
        <ListRow {...rowContent} />
      </Card>
      <ReportForm target={{ type: target.type, id }} {...formProps} />
    </>
  );
}

type CandidateListProps = {
  candidates: ReportCandidate[];
  onSelect: (candidate: ReportCandidate) => void;
};

function CandidateList({ candidates, onSelect }: CandidateListProps) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <RowGroup>
        {candidates.slice(0, visibleCount).map(({ id, ...rowContent }) => (
          <ListRow key={id} {...rowContent} onPress={() => onSelect({ id, ...rowContent })} />
        ))}
      </RowGroup>
      {visibleCount < candidates.length && (
        <Button
          variant="text"
          label={t('moderation.report.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
