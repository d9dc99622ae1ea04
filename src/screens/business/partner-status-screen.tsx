import { BusinessStatus } from '@/components/business/business-status';
import { OwnBusinessView } from '@/components/business/own-business-view';
import { invalidateProfile } from '@/hooks/account/use-profile';

export function PartnerStatusScreen() {
  return (
    <OwnBusinessView>
      {(business) => <BusinessStatus business={business} onRefresh={invalidateProfile} />}
    </OwnBusinessView>
  );
}
