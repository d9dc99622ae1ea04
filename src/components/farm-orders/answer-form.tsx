import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardChangesSheet } from '@/components/common/discard-changes-sheet';
import {
  Button,
  Notice,
  RowGroup,
  ScrollScreen,
  SectionHeading,
  Text,
} from '@/components/design-system';
import { useNow } from '@/hooks/use-now';
import {
  createAnswerSchema,
  createAnswerValues,
  getAnswerFieldNames,
  getAnswerKind,
  toAnswerInput,
} from '@/lib/farm-answer-form';
import type { FarmOrder } from '@/lib/farm-orders';
import { setRejectionErrors } from '@/services/api/error-messages';
import type { HandoverOffer } from '@/services/api/generated';
import { queueOrderChange, useOrderEntry } from '@/stores/outbox-store';

import { AnswerOfferCard } from './answer-offer-card';
import { AnswerQuantityRow } from './answer-quantity-row';

type AnswerFormProps = { order: FarmOrder; proposedOffers: HandoverOffer[] };

export function AnswerForm({ order, proposedOffers }: AnswerFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entry = useOrderEntry(order.id);
  const { answer, rejection } = entry?.kind === 'farmAnswer' ? entry : {};
  const { lines } = order.farm;
  const form = useForm({
    resolver: zodResolver(createAnswerSchema(lines, useNow())),
    defaultValues: createAnswerValues(lines, proposedOffers, answer),
  });
  const { control, formState } = form;
  const [quantities, offers] = useWatch({ control, name: ['quantities', 'offers'] });
  const answerKind = getAnswerKind(lines, quantities);
  const isAnswerable = order.allowedActions.includes('answer') && (!entry || !!rejection);
  const isQueued = formState.isSubmitSuccessful;
  // An invalid window can lie outside the visible part of the form.
  const errorMessage = formState.errors.offers
    ? t('farmOrders.answer.errors.windows')
    : formState.errors.root?.message;

  useEffect(() => {
    if (rejection) setRejectionErrors(form, rejection, getAnswerFieldNames(form.getValues()));
  }, [form, rejection]);

  // An effect runs after `DiscardChangesSheet` has stopped blocking the navigation.
  useEffect(() => {
    if (isQueued) navigation.goBack();
  }, [isQueued, navigation]);

  const submitForm = form.handleSubmit((values) =>
    queueOrderChange(order, { kind: 'farmAnswer', answer: toAnswerInput(lines, values) }),
  );

  function getDisabledReason() {
    if (!isAnswerable && !isQueued) return t('errors.codes.invalid_transition');
    const lacksOffer = answerKind !== 'declined' && !offers.some((offer) => offer.isOffered);
    return lacksOffer ? t('farmOrders.answer.errors.noOffer') : undefined;
  }

  const footer = (
    <>
      {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        variant={answerKind === 'declined' ? 'danger' : 'primary'}
        label={t(`farmOrders.answer.submit.${answerKind}`)}
        isLoading={isQueued}
        disabledReason={getDisabledReason()}
        onPress={submitForm}
      />
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <SectionHeading title={t('farmOrders.answer.quantities')} />
      <RowGroup>
        {lines.map((line, index) => (
          <AnswerQuantityRow key={line.productId} control={control} index={index} line={line} />
        ))}
      </RowGroup>
      <Text variant="caption" color="secondaryText">
        {t('farmOrders.answer.quantitiesHint')}
      </Text>
      <SectionHeading title={t('farmOrders.answer.windows')} />
      {proposedOffers.length === 0 && (
        <Notice tone="warning" message={t('farmOrders.acceptance.noOption')} />
      )}
      {proposedOffers.map((offer, index) => (
        <AnswerOfferCard key={offer.optionId} control={control} index={index} offer={offer} />
      ))}
      <DiscardChangesSheet hasChanges={formState.isDirty && isAnswerable && !isQueued} />
    </ScrollScreen>
  );
}
