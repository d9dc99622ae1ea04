import { useQuery } from '@tanstack/react-query';

import { useSelectedLanguage } from '@/hooks/use-preferences';
import { getLegalDocument, type LegalDocumentName } from '@/services/api/generated';

export function useLegalDocument(documentName: LegalDocumentName) {
  const language = useSelectedLanguage();
  return useQuery({
    queryKey: ['legal', documentName, language],
    queryFn: async () =>
      (await getLegalDocument({ path: { documentName }, query: { language } })).data,
  });
}
