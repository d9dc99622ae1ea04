import type { StaticScreenProps } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SupportCard } from '@/components/account/support-card';
import { QueryView } from '@/components/common/query-view';
import {
  ScrollScreen,
  SectionHeading,
  Skeleton,
  SkeletonGroup,
  Text,
} from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { useLegalDocument } from '@/hooks/account/use-legal-document';
import type { LegalDocumentName } from '@/services/api/generated';

export function LegalDocumentScreen({
  route,
}: StaticScreenProps<{ documentName: LegalDocumentName }>) {
  const query = useLegalDocument(route.params.documentName);
  return (
    <QueryView query={query} skeleton={<LegalDocumentSkeleton />}>
      {({ title, version, sections }) => (
        <ScrollScreen>
          <View>
            <Text role="heading" variant="subtitle">
              {title}
            </Text>
            <Text variant="caption" color="secondaryText">
              {version}
            </Text>
          </View>
          {sections.map(({ heading, paragraphs }, index) => (
            <View key={heading} style={styles.section}>
              <SectionHeading title={`${index + 1}. ${heading}`} />
              {paragraphs.map((paragraph) => (
                <Text key={paragraph} color="secondaryText" selectable>
                  {paragraph}
                </Text>
              ))}
            </View>
          ))}
          <SupportCard />
        </ScrollScreen>
      )}
    </QueryView>
  );
}

function LegalDocumentSkeleton() {
  return (
    <ScrollScreen>
      <SkeletonGroup>
        <Skeleton width="70%" height={30} />
        <Skeleton width="40%" height={20} />
        <Skeleton height={180} />
        <Skeleton width="40%" height={20} />
        <Skeleton height={180} />
      </SkeletonGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
});
