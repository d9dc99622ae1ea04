import { accountRoutes } from './account-routes';
import { authRoutes } from './auth-routes';
import { businessRoutes } from './business-routes';
import { chatRoutes } from './chat-routes';
import { farmCatalogRoutes } from './farm-catalog-routes';
import { farmOrderRoutes } from './farm-order-routes';
import { feedbackRoutes } from './feedback-routes';
import { moderationRoutes } from './moderation-routes';
import { notificationRoutes } from './notification-routes';
import { orderRoutes } from './order-routes';
import { partnerProfileRoutes } from './partner-profile-routes';
import { payoutRoutes } from './payout-routes';
import { pickupRoutes } from './pickup-routes';
import { scheduleRoutes } from './schedule-routes';
import { privacyRoutes } from './privacy-routes';
import { shopRoutes } from './shop-routes';

/** The screens that cover the tab bar. A screen's `StaticScreenProps` type its parameters. */
export const routes = {
  ...accountRoutes,
  ...authRoutes,
  ...businessRoutes,
  ...chatRoutes,
  ...farmCatalogRoutes,
  ...farmOrderRoutes,
  ...feedbackRoutes,
  ...moderationRoutes,
  ...notificationRoutes,
  ...orderRoutes,
  ...partnerProfileRoutes,
  ...payoutRoutes,
  ...pickupRoutes,
  ...scheduleRoutes,
  ...privacyRoutes,
  ...shopRoutes,
};
