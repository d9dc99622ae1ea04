import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { HelpQuestion } from '@/components/account/help-question';
import { SupportCard } from '@/components/account/support-card';
import { RowGroup, ScrollScreen, SectionHeading, Text } from '@/components/design-system';

export function HelpScreen() {
  const { t } = useTranslation();

  return (
    <ScrollScreen>
      <Text role="heading" variant="subtitle">
        {t('help.heading')}
      </Text>
      <SupportCard />
      {t('help.topics', { returnObjects: true }).map(({ title, entries }) => (
        <Fragment key={title}>
          <SectionHeading title={title} />
          <RowGroup>
            {entries.map((entry) => (
              <HelpQuestion key={entry.question} {...entry} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </ScrollScreen>
  );
}
