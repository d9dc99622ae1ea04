import { ApplicationForm } from '@/components/business/application-form';
import { QueryView } from '@/components/common/query-view';
import { CatalogFormSkeleton } from '@/components/farm-catalog/catalog-form-states';
import { useOwnBusiness } from '@/hooks/business/use-business';
import { useCurrentUser } from '@/stores/session-store';

export function PartnerApplicationScreen() {
  const user = useCurrentUser();
  const query = useOwnBusiness();

  return (
    <QueryView query={query} skeleton={<CatalogFormSkeleton />}>
      {(business) => user && <ApplicationForm user={user} business={business} />}
    </QueryView>
  );
}
