import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardChangesSheet } from '@/components/common/discard-changes-sheet';
import { Button, Notice, ScrollScreen, showToast } from '@/components/design-system';
import { useBasketForm, type BasketFormOptions } from '@/hooks/shop/use-basket-form';
import { useIsOnline } from '@/hooks/use-is-online';
import { getReservedQuantity } from '@/lib/shop-baskets';

import { AllergenField } from './allergen-field';
import { CategoryField } from './category-field';
import { ConflictSheet } from './conflict-sheet';
import { DescriptionField, PhotoAndTitleFields } from './description-fields';
import { ErrorSummary } from './error-summary';
import { PriceFields } from './price-fields';
import { QuantityField } from './quantity-field';
import { SlotFields } from './slot-fields';

export function BasketForm({ basket, template }: BasketFormOptions) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {
    form,
    isLocked,
    isPending,
    concurrentChanges,
    dismissConcurrentChanges,
    saveBasket,
    submitForm,
  } = useBasketForm({ basket, template });
  const [isUploading, setIsUploading] = useState(false);
  const { isDirty } = form.formState;
  const { isSuccess } = saveBasket;
  const isPublished = basket !== undefined && basket.status !== 'draft';
  const isDraftSave = saveBasket.variables?.status === 'draft';

  const closeForm = useEffectEvent(() => {
    if (isDraftSave) showToast(t('basketForm.draftSaved'));
    else showToast(t(isPublished ? 'basketForm.saved' : 'shop.published'));
    navigation.goBack();
  });

  // An effect, so that `DiscardChangesSheet` has stopped guarding the screen.
  useEffect(() => {
    if (isSuccess) closeForm();
  }, [isSuccess]);

  function getDisabledReason() {
    if (!isOnline) return t('common.requiresConnection');
    return isUploading ? t('photos.uploading') : undefined;
  }

  const footer = (
    <>
      <ErrorSummary />
      <Button
        label={t(isPublished ? 'basketForm.save' : 'basketForm.publish')}
        isLoading={isPending && !isDraftSave}
        disabled={isPending && isDraftSave}
        disabledReason={getDisabledReason()}
        onPress={() => submitForm('published')}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <ScrollScreen footer={footer}>
        <PhotoAndTitleFields onUploadingChange={setIsUploading} />
        <PriceFields isLocked={isLocked} />
        {isLocked && (
          <Notice icon="lock-closed-outline" message={t('errors.codes.basket_locked')} />
        )}
        <QuantityField reservedQuantity={basket && getReservedQuantity(basket)} />
        <SlotFields isLocked={isLocked} />
        <CategoryField />
        <AllergenField />
        <DescriptionField />
        {!isPublished && (
          <Button
            variant="outline"
            label={t('basketForm.saveDraft')}
            isLoading={isPending && isDraftSave}
            disabled={!!getDisabledReason() || (isPending && !isDraftSave)}
            onPress={() => submitForm('draft')}
          />
        )}
      </ScrollScreen>
      {concurrentChanges && (
        <ConflictSheet changes={concurrentChanges} onClose={dismissConcurrentChanges} />
      )}
      <DiscardChangesSheet hasChanges={(isDirty || isUploading) && !isSuccess} />
    </FormProvider>
  );
}
