import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { HelpQuestion } from '@/components/account/help-question';
import {
  Card,
  ListRow,
  RowGroup,
  ScrollScreen,
  SectionHeading,
  showToast,
  Text,
} from '@/components/design-system';
import { useCapabilities } from '@/hooks/use-capabilities';

export function HelpScreen() {
  const { t } = useTranslation();
  const supportEmail = useCapabilities()?.supportEmail;

  return (
    <ScrollScreen>
      <Text role="heading" variant="subtitle">
        {t('help.heading')}
      </Text>
      {!!supportEmail && <SupportCard email={supportEmail} />}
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

function SupportCard({ email }: { email: string }) {
  const { t } = useTranslation();
  const openMailApp = () =>
    Linking.openURL(`mailto:${email}`).catch(() =>
      showToast(t('help.noMailApp', { email }), { tone: 'danger' }),
    );

  return (
    <Card fill="primaryTint">
      <ListRow
        icon="mail-outline"
        iconTone="selected"
        title={t('help.contact')}
        subtitle={email}
        onPress={openMailApp}
      />
    </Card>
  );
}
