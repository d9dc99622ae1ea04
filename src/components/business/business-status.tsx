import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Button,
  Card,
  ListRow,
  RowGroup,
  ScrollScreen,
  Text,
  type StatusAppearance,
} from '@/components/design-system';
import { getMunicipality } from '@/constants/municipalities';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import type { Business, PartnerStatus } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';

import { BankAccountRow, LegalIdentityRow } from './business-rows';
import { ProgressSteps } from './progress-steps';
import { RejectionNotice } from './rejection-notice';

const appearances: Record<PartnerStatus, StatusAppearance> = {
  pending: { icon: 'hourglass-outline', tone: 'warning' },
  rejected: { icon: 'close-circle-outline', tone: 'danger' },
  approved: { icon: 'checkmark-circle', tone: 'success' },
  suspended: { icon: 'pause-circle-outline', tone: 'danger' },
};

const reviewStages = ['sent', 'review', 'decision'] as const;

export function PartnerStatusBadge({ status }: { status: PartnerStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`business.status.${status}.label`)} {...appearances[status]} />;
}

type BusinessStatusProps = { business: Business; onRefresh: () => Promise<unknown> };

export function BusinessStatus({ business, onRefresh }: BusinessStatusProps) {
  const { t } = useTranslation();
  const { formatDatePattern } = useFormatters();
  const { status, location } = business;

  return (
    <ScrollScreen
      onRefresh={onRefresh}
      footer={status !== 'pending' && <NextActionButton status={status} />}
    >
      <View style={styles.heading}>
        <PartnerStatusBadge status={status} />
        <Text role="heading" variant="title">
          {t(`business.status.${status}.title`)}
        </Text>
        <Text color="secondaryText">{t(`business.status.${status}.message`)}</Text>
      </View>
      <RejectionNotice reason={business.rejectionReason} />
      {status === 'pending' && (
        <Card>
          <ProgressSteps
            labels={reviewStages.map((stage) => t(`business.status.stages.${stage}`))}
            currentIndex={reviewStages.indexOf('review')}
          />
        </Card>
      )}
      <RowGroup>
        <ListRow
          photoUri={resolveServerUrl(business.photo.cardUrl)}
          title={business.name}
          subtitle={t(`business.types.${business.type}.title`)}
          detail={t('business.status.submittedOn', {
            date: formatDatePattern(business.submittedAt, 'd MMMM yyyy'),
          })}
        />
        <ListRow
          icon="location-outline"
          title={location.address}
          subtitle={getMunicipality(location.municipalityCode).name}
        />
        <LegalIdentityRow business={business} />
        <BankAccountRow business={business} />
      </RowGroup>
    </ScrollScreen>
  );
}

function NextActionButton({ status }: { status: PartnerStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (status === 'rejected') {
    return (
      <Button
        icon="create-outline"
        label={t('business.status.correct')}
        onPress={() => navigation.navigate('PartnerApplication')}
      />
    );
  }
  return (
    <Button
      icon="storefront-outline"
      label={t('business.status.openPro')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Pro' }, { pop: true })}
    />
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', gap: spacing.sm, paddingVertical: spacing.sm },
});
