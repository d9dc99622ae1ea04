import type { ReactNode } from 'react';

import { QueryView } from '@/components/common/query-view';
import { CatalogFormSkeleton } from '@/components/farm-catalog/catalog-form-states';
import { useOwnBusiness } from '@/hooks/business/use-business';
import type { Business } from '@/services/api/generated';

import { PartnerIntroduction } from './partner-introduction';

/** Renders the user's business, or the introduction for a user who has not applied. */
export function OwnBusinessView({ children }: { children: (business: Business) => ReactNode }) {
  const query = useOwnBusiness();

  return (
    <QueryView query={query} skeleton={<CatalogFormSkeleton />}>
      {(business) => (business ? children(business) : <PartnerIntroduction />)}
    </QueryView>
  );
}
