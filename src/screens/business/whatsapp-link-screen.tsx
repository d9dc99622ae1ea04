import { LinkedState, UnlinkedState } from '@/components/business/whatsapp-states';
import { QueryView } from '@/components/common/query-view';
import { ListSkeleton } from '@/components/design-system';
import { useWhatsAppLink } from '@/hooks/business/use-whatsapp-link';

export function WhatsAppLinkScreen() {
  const query = useWhatsAppLink();

  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {({ isLinked, phoneNumber, pendingCode }) =>
        isLinked ? (
          <LinkedState phoneNumber={phoneNumber} />
        ) : (
          <UnlinkedState pendingCode={pendingCode} />
        )
      }
    </QueryView>
  );
}
