import { randomUUID } from 'node:crypto';

import {
  answerFarmRequest,
  chooseHandover,
  getHandoverProposal,
  requestFarmOrder,
  type HandoverMode,
  type Order,
  type Product,
  type Session,
} from '@/services/api/generated';

import { createCustomer, type PartnerSession } from './accounts';
import { addProduct, createFarm, createRelayPoint, offerHandover } from './farms';
import { payInFull } from './orders';

export type FarmScenario = { farm: PartnerSession; customer: Session; product: Product };

/** A farm with aubergines at 3.60 €, farm pickup, a relay point at 2 € and delivery at 5 €. */
export async function createFarmScenario(): Promise<FarmScenario> {
  const farm = await createFarm();
  await offerHandover(farm, { mode: 'relay', relayPointId: await createRelayPoint() });
  await offerHandover(farm, {
    mode: 'delivery',
    deliveryFeeCents: 500,
    deliveryMunicipalityCodes: ['97302'],
  });
  return { farm, customer: await createCustomer(), product: await addProduct(farm) };
}

function createLines({ product }: FarmScenario) {
  return [{ productId: product.id, quantityThousandths: 3000 }];
}

/** Requests 3 kg of aubergines. */
export async function createFarmRequest(scenario: FarmScenario): Promise<Order> {
  const { data: order } = await requestFarmOrder({
    auth: scenario.customer.token,
    body: { clientId: randomUUID(), farmId: scenario.farm.partnerId, lines: createLines(scenario) },
  });
  return order;
}

export async function createAcceptedFarmOrder(scenario: FarmScenario): Promise<Order> {
  const path = { orderId: (await createFarmRequest(scenario)).id };
  const auth = scenario.farm.token;
  const { data: proposal } = await getHandoverProposal({ auth, path });
  const body = { clientId: randomUUID(), lines: createLines(scenario), offers: proposal.offers };
  return (await answerFarmRequest({ auth, path, body })).data;
}

/** Returns the paid order, with its pickup code. */
export async function createPaidFarmOrder(
  scenario: FarmScenario,
  mode: Exclude<HandoverMode, 'delivery'> = 'farm',
): Promise<Order> {
  const { id: orderId, farm } = await createAcceptedFarmOrder(scenario);
  const { data: order } = await chooseHandover({
    auth: scenario.customer.token,
    path: { orderId },
    body: { optionId: String(farm?.offers.find((offer) => offer.mode === mode)?.optionId) },
  });
  return payInFull(scenario.customer, order);
}

export function getConversationPath(order: Order): string {
  return `/messages/${order.farm?.conversationId}`;
}
