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
import { useAnswerFarmRequest } from '@/hooks/farm-orders/use-farm-order-mutations';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import {
  createAnswerSchema,
  createAnswerValues,
  getAnswerFieldNames,
  getAnswerKind,
  toAnswerInput,
} from '@/lib/farm-answer-form';
import type { FarmOrder } from '@/lib/farm-orders';
import { setFormErrors } from '@/services/api/error-messages';
import type { HandoverOffer } from '@/services/api/generated';

import { AnswerOfferCard } from './answer-offer-card';
import { AnswerQuantityRow } from './answer-quantity-row';

type AnswerFormProps = { order: FarmOrder; proposedOffers: HandoverOffer[] };

export function AnswerForm({ order, proposedOffers }: AnswerFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const answerRequest = useAnswerFarmRequest(order.id);
  const { lines } = order.farm;
  const form = useForm({
    resolver: zodResolver(createAnswerSchema(lines, useNow())),
    defaultValues: createAnswerValues(lines, proposedOffers),
  });
  const { control, formState } = form;
  const [quantities, offers] = useWatch({ control, name: ['quantities', 'offers'] });
  const answerKind = getAnswerKind(lines, quantities);
  const isAnswerable = order.allowedActions.includes('answer');
  const hasStartedSaving = answerRequest.isPending || answerRequest.isSuccess;
  // An invalid window can lie outside the visible part of the form.
  const errorMessage = formState.errors.offers
    ? t('farmOrders.answer.errors.windows')
    : formState.errors.root?.message;

  // An effect runs after `DiscardChangesSheet` has stopped blocking the navigation.
  useEffect(() => {
    if (answerRequest.isSuccess) navigation.goBack();
  }, [answerRequest.isSuccess, navigation]);

  const submitForm = form.handleSubmit((values) =>
    answerRequest.mutate(toAnswerInput(lines, values), {
      onError: (error) => setFormErrors(form, error, getAnswerFieldNames(values)),
    }),
  );

  function getDisabledReason() {
    if (!isAnswerable && !hasStartedSaving) return t('errors.codes.invalid_transition');
    if (!isOnline) return t('common.requiresConnection');
    const lacksOffer = answerKind !== 'declined' && !offers.some((offer) => offer.isOffered);
    return lacksOffer ? t('farmOrders.answer.errors.noOffer') : undefined;
  }

  const footer = (
    <>
      {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        variant={answerKind === 'declined' ? 'danger' : 'primary'}
        label={t(`farmOrders.answer.submit.${answerKind}`)}
        isLoading={hasStartedSaving}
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
      <DiscardChangesSheet hasChanges={formState.isDirty && isAnswerable && !hasStartedSaving} />
    </ScrollScreen>
  );
}
