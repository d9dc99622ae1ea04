import { z } from 'zod';

import type {
  HandoverMode,
  HandoverOption,
  Language,
  Photo,
  Product,
  ProductInput,
} from '@/services/api/generated';

import { createRequiredTextSchema } from './field-schemas';
import { translateError } from './i18n';
import { formatPriceInput, parsePrice } from './money';
import { priceSchema } from './price-schema';
import { flattenWindowGroups, groupWeeklyWindows, type WindowGroup } from './weekly-windows';

export const PRODUCT_UNITS = ['kg', 'piece', 'bunch'] as const;
export const MAX_PRE_ORDER_DAY_COUNT = 365;
/** Four groups of seven days reach the API's limit of 28 windows. */
export const MAX_WINDOW_GROUP_COUNT = 4;
export const NEW_WINDOW_GROUP: WindowGroup = { weekdays: [], startTime: '08:00', endTime: '12:00' };
const MAX_PRODUCT_NAME_LENGTH = 60;

export const productFormSchema = z
  .object({
    photo: z
      .custom<Photo | null>()
      .transform((photo) => photo?.id)
      .pipe(z.string(translateError('photos.required'))),
    name: createRequiredTextSchema(MAX_PRODUCT_NAME_LENGTH, 'farmCatalog.errors.name'),
    unit: z.enum(PRODUCT_UNITS),
    unitPrice: priceSchema,
    isAvailable: z.boolean(),
    // Null unless the product is a pre-order, and empty until its date is chosen.
    availableFrom: z.string().min(1, translateError('farmCatalog.errors.date')).nullable(),
  })
  .transform(({ photo, unitPrice, availableFrom, ...fields }): ProductInput => ({
    ...fields,
    photoId: photo,
    unitPriceCents: unitPrice,
    availableFrom: availableFrom ?? undefined,
  }));

export type ProductFormValues = z.input<typeof productFormSchema>;

export function getProductFormValues(
  product: Product | undefined,
  language: Language,
): ProductFormValues {
  return {
    photo: product?.photo ?? null,
    name: product?.name ?? '',
    unit: product?.unit ?? 'kg',
    unitPrice: product ? formatPriceInput(product.unitPriceCents, language) : '',
    isAvailable: product?.isAvailable ?? true,
    availableFrom: product?.availableFrom ?? null,
  };
}

const windowGroupSchema = z
  .object({
    weekdays: z.array(z.number()).min(1, translateError('farmCatalog.errors.weekdays')),
    startTime: z.string(),
    endTime: z.string(),
  })
  .refine(({ startTime, endTime }) => endTime > startTime, {
    path: ['endTime'],
    ...translateError('errors.fields.before_start'),
  });

/** The delivery fields are undefined for the other modes. */
export const handoverFormSchema = z
  .object({
    windowGroups: z.array(windowGroupSchema),
    deliveryFee: z
      .string()
      .transform(parsePrice)
      .pipe(z.number(translateError('farmCatalog.errors.deliveryFee')))
      .optional(),
    deliveryMunicipalityCodes: z
      .array(z.string())
      .min(1, translateError('farmCatalog.errors.municipalities'))
      .optional(),
  })
  .transform(({ windowGroups, deliveryFee, deliveryMunicipalityCodes }) => ({
    weeklyWindows: flattenWindowGroups(windowGroups),
    deliveryFeeCents: deliveryFee,
    deliveryMunicipalityCodes,
  }));

export type HandoverFormValues = z.input<typeof handoverFormSchema>;

export function getHandoverFormValues(
  mode: HandoverMode,
  option: HandoverOption | undefined,
  language: Language,
): HandoverFormValues {
  const windowGroups = option ? groupWeeklyWindows(option.weeklyWindows) : [NEW_WINDOW_GROUP];
  if (mode !== 'delivery') return { windowGroups };
  return {
    windowGroups,
    deliveryFee: option ? formatPriceInput(option.feeCents, language) : '',
    deliveryMunicipalityCodes: option?.deliveryMunicipalityCodes ?? [],
  };
}
