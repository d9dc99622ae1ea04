import { expect } from '@playwright/test';

import type { OrderStatus } from '@/services/api/generated';

import { getConversationPath } from '../support/farm-orders';
import { captureScreens } from './support/capture';
import { waitUntilSettled } from './support/launch';
import type { Scenario } from './support/scenario';
import { findOrder } from './support/seeded-data';
import { layoutVariants, listVariants, stateVariants } from './support/variants';

// The seeded customer's conversation with the farm has one order in each status.
const conversation = {
  login: 'customer',
  path: async (auth: string) => getConversationPath(await findOrder(auth, (order) => order.farm)),
};

const statuses = [
  'requested',
  'accepted',
  'partial',
  'paid',
  'refunded',
  'cancelled',
  'declined',
  'handedOver',
] as const;

function createStatusScenario(status: OrderStatus): Scenario {
  return {
    ...conversation,
    name: `order-${status}`,
    interact: async (page, t) => {
      const badge = page.getByText(t(`orders.statuses.${status}`), { exact: true }).first();
      await page.mouse.move(8, 400);
      await expect(async () => {
        await page.mouse.wheel(0, -500);
        expect(await badge.isVisible()).toBe(true);
      }).toPass({ intervals: [200], timeout: 30_000 });
      await waitUntilSettled(page);
      await badge.evaluate((element) =>
        element.parentElement?.parentElement?.parentElement?.scrollIntoView({ block: 'center' }),
      );
    },
    variants: stateVariants,
  };
}

captureScreens([
  { name: 'inbox', login: 'customer', path: '/messages', variants: listVariants },
  { ...conversation, name: 'conversation', variants: listVariants },
  ...statuses.map(createStatusScenario),
  {
    ...conversation,
    name: 'delivery',
    interact: (page, t) =>
      page
        .getByRole('radio', { name: t('farm.handoverModes.delivery') })
        .last()
        .click(),
    variants: layoutVariants,
  },
  {
    ...conversation,
    name: 'payment',
    interact: async (page, t) => {
      await page.getByRole('radio', { name: 'Relais' }).last().click();
      await page
        .getByRole('button', { name: t('farmOrders.payment.pay'), disabled: false })
        .last()
        .click();
    },
    variants: layoutVariants,
  },
]);
