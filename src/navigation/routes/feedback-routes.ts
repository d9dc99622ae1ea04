import { createNativeStackScreen } from '@react-navigation/native-stack';

import { starCounts } from '@/lib/feedback-schemas';
import { i18n } from '@/lib/i18n';
import { requireAccount } from '@/navigation/require-account';
import { DisputeScreen } from '@/screens/disputes/dispute-screen';
import { ReceivedDisputesScreen } from '@/screens/disputes/received-disputes-screen';
import { ReportProblemScreen } from '@/screens/disputes/report-problem-screen';
import { PartnerReviewsScreen } from '@/screens/reviews/partner-reviews-screen';
import { ReceivedReviewsScreen } from '@/screens/reviews/received-reviews-screen';
import { WriteReviewScreen } from '@/screens/reviews/write-review-screen';

export const feedbackRoutes = {
  ReportProblem: createNativeStackScreen({
    screen: ReportProblemScreen,
    getId: ({ params }) => params.orderId,
    layout: requireAccount,
    linking: 'orders/:orderId/problem',
    options: () => ({ title: i18n.t('disputes.form.title') }),
  }),
  Dispute: createNativeStackScreen({
    screen: DisputeScreen,
    getId: ({ params }) => params.orderId,
    layout: requireAccount,
    linking: 'disputes/:orderId',
    options: () => ({ title: i18n.t('disputes.title') }),
  }),
  ReceivedDisputes: createNativeStackScreen({
    screen: ReceivedDisputesScreen,
    layout: requireAccount,
    linking: 'pro/disputes',
    options: () => ({ title: i18n.t('disputes.received.title') }),
  }),
  WriteReview: createNativeStackScreen({
    screen: WriteReviewScreen,
    getId: ({ params }) => params.orderId,
    layout: requireAccount,
    linking: {
      path: 'orders/:orderId/review',
      parse: { starCount: (text) => starCounts.find((count) => String(count) === text) },
    },
    options: () => ({ title: i18n.t('reviews.own') }),
  }),
  PartnerReviews: createNativeStackScreen({
    screen: PartnerReviewsScreen,
    getId: ({ params }) => params.partnerId,
    linking: 'partners/:partnerId/reviews',
    options: () => ({ title: i18n.t('reviews.title') }),
  }),
  ReceivedReviews: createNativeStackScreen({
    screen: ReceivedReviewsScreen,
    layout: requireAccount,
    linking: 'pro/reviews',
    options: () => ({ title: i18n.t('reviews.received.title') }),
  }),
};
