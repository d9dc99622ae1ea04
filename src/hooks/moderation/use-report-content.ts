import { useMutation } from '@tanstack/react-query';

import { reportContent, type ReportInput } from '@/services/api/generated';

export function useReportContent() {
  return useMutation({ mutationFn: (body: ReportInput) => reportContent({ body }) });
}
