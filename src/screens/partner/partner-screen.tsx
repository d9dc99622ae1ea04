import { useNavigation, type StaticScreenProps } from '@react-navigation/native';

import { ClosureNotice } from '@/components/closures/closure-notice';
import { QueryView, useHasLoadFailed } from '@/components/common/query-view';
import { DetailScreen } from '@/components/design-system';
import { FarmOverview } from '@/components/farm/farm-overview';
import { RequestFooter } from '@/components/farm/request-footer';
import { FavouriteButton } from '@/components/favourites/favourite-button';
import {
  LegalIdentity,
  PartnerHeading,
  PartnerSkeleton,
} from '@/components/partners/partner-identity';
import { ShopOverview } from '@/components/partners/shop-overview';
import { PartnerReviewSection } from '@/components/reviews/partner-review-section';
import { SharePartnerButton } from '@/components/sharing/share-buttons';
import { usePartnerProfile } from '@/hooks/partners/use-partner-profile';
import { resolveServerUrl } from '@/services/api/server-url';

/** The public page of a shop or a farm. */
export function PartnerScreen({ route }: StaticScreenProps<{ partnerId: string }>) {
  const navigation = useNavigation();
  const query = usePartnerProfile(route.params.partnerId);
  const partner = query.data;
  const hasLoadFailed = useHasLoadFailed(query);

  return (
    <DetailScreen
      photoUri={partner && resolveServerUrl(partner.photo.url)}
      previewUri={partner && resolveServerUrl(partner.photo.cardUrl)}
      hasLoadFailed={hasLoadFailed}
      onBack={navigation.goBack}
      actions={
        partner && (
          <>
            <SharePartnerButton partner={partner} />
            <FavouriteButton partner={partner} />
          </>
        )
      }
      onRefresh={query.refetch}
      footer={partner?.farm && <RequestFooter farmId={partner.id} catalog={partner.farm} />}
    >
      <QueryView query={query} skeleton={<PartnerSkeleton />}>
        {(profile) => (
          <>
            <PartnerHeading partner={profile} />
            {profile.closure && <ClosureNotice closure={profile.closure} />}
            {profile.baskets && <ShopOverview shop={profile} baskets={profile.baskets} />}
            {profile.farm && <FarmOverview farm={profile} catalog={profile.farm} />}
            {profile.rating && (
              <PartnerReviewSection partnerId={profile.id} rating={profile.rating} />
            )}
            <LegalIdentity partner={profile} />
          </>
        )}
      </QueryView>
    </DetailScreen>
  );
}
