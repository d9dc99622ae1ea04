import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LoadFailure } from '@/components/common/load-failure';
import { QueryView } from '@/components/common/query-view';
import {
  Badge,
  Button,
  Chip,
  ChipScroller,
  EmptyState,
  Notice,
  ScrollScreen,
  SectionHeading,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/components/design-system';
import { PackingListCard } from '@/components/harvest/packing-list-card';
import { ProductTotals } from '@/components/harvest/product-totals';
import { shareIcon, shareText } from '@/components/sharing/share-text';
import { useHarvestDays } from '@/hooks/farm-orders/use-harvest-days';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { formatIsoDate, parseLocalDateTime } from '@/lib/dates';
import type { HarvestDay } from '@/lib/harvest-list';
import { formatHarvestText } from '@/lib/harvest-text';

export function HarvestListScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const query = useHarvestDays();
  const today = formatIsoDate(useNow());
  const [selectedDate, setSelectedDate] = useState<string>();

  const isOverdue = ({ isoDate }: HarvestDay) => isoDate < today;
  // Overdue days come last, so that the screen opens on the next harvest.
  const days = [...(query.data ?? [])].sort(
    (first, second) => Number(isOverdue(first)) - Number(isOverdue(second)),
  );
  const selectedDay = days.find(({ isoDate }) => isoDate === selectedDate) ?? days[0];

  const footer = selectedDay && (
    <Button
      icon={shareIcon}
      label={t('harvest.share')}
      onPress={() => shareText(formatHarvestText(selectedDay))}
    />
  );

  function renderDays() {
    if (!selectedDay) return <NoHarvestState />;
    return (
      <>
        <View role="radiogroup" aria-label={t('harvest.day')}>
          <ChipScroller>
            {days.map((day) => (
              <Chip
                key={day.isoDate}
                role="radio"
                icon={isOverdue(day) ? 'warning-outline' : undefined}
                label={formatDay(parseLocalDateTime(day.isoDate))}
                isSelected={day === selectedDay}
                onPress={() => setSelectedDate(day.isoDate)}
              />
            ))}
          </ChipScroller>
        </View>
        {query.error && <LoadFailure error={query.error} onRetry={query.refetch} />}
        {isOverdue(selectedDay) && <Notice tone="warning" message={t('harvest.overdue')} />}
        <DayContent day={selectedDay} />
      </>
    );
  }

  return (
    <ScrollScreen footer={footer} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<HarvestSkeleton />}>
        {renderDays}
      </QueryView>
    </ScrollScreen>
  );
}

function DayContent({ day }: { day: HarvestDay }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading
        title={t('harvest.totals')}
        trailing={<Badge label={t('harvest.orderCount', { count: day.orderCount })} />}
      />
      <ProductTotals products={day.products} />
      <Text variant="caption" color="secondaryText">
        {t('harvest.basis')}
      </Text>
      <SectionHeading title={t('harvest.packing')} />
      {day.packingLists.map((list) => (
        <PackingListCard key={list.key} list={list} />
      ))}
    </>
  );
}

function NoHarvestState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState title={t('harvest.empty.title')} message={t('harvest.empty.message')}>
      <Button label={t('harvest.empty.action')} onPress={() => navigation.navigate('FarmOrders')} />
    </EmptyState>
  );
}

function HarvestSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="70%" height={40} />
      <Skeleton width="40%" height={24} />
      <Skeleton height={200} />
      <Skeleton width="40%" height={24} />
      <Skeleton height={180} />
    </SkeletonGroup>
  );
}
