import type * as fr from '../fr';

export const reviews: typeof fr.reviews = {
  title: 'Reviews',
  own: 'Your review',
  invitation: 'How was your order?',
  removed: 'Katouri removed your review.',
  rating_one: '{{average}} out of 5 ({{count}}\u00A0review)',
  rating_other: '{{average}} out of 5 ({{count}}\u00A0reviews)',
  stars_one: '{{count}} star out of 5',
  stars_other: '{{count}} stars out of 5',
  verifiedCount_one: '{{count}} review, left after an order',
  verifiedCount_other: '{{count}} reviews, all left after an order',
  seeAll: 'See all {{count}} reviews',
  replyBy: 'Reply from {{name}}',
  replyMessage: 'Your reply will be public, below the review. You can only reply once.',
  form: {
    rating: 'Your rating',
    ratingRequired: 'Choose from 1 to 5 stars.',
    verdicts: {
      stars1: 'Very poor',
      stars2: 'Disappointing',
      stars3: 'Fair',
      stars4: 'Very good',
      stars5: 'Excellent',
    },
    body: 'Your comment (optional)',
    bodyHint: 'Your review will be public, with your name and what you ordered.',
    publish: 'Publish my review',
    published: 'Thank you for your review!',
  },
  empty: {
    title: 'No reviews yet',
    message: 'Each customer can leave a review once their order is handed over.',
  },
  received: { title: 'Customer reviews', menu: 'Your rating and your replies' },
};
