# access: anonymous, another customer, another partner, a suspended partner, the owner in a suspension

reserveBasket:
  owner: customer
  body: { basketId: $basketId, quantity: 2 }
  access: [401, 201, 201, 201, 404]

listOrders:
  owner: customer
  parameters: { scope: active }
  access: [401, 200, 200, 200, 200]

getOrder:
  owner: customer
  parameters: { orderId: $paidOrderId }
  access: [401, 404, 404, 404, 200]

cancelOrder:
  owner: customer
  parameters: { orderId: $paidOrderId }
  access: [401, 404, 404, 404, 200]

payOrder:
  owner: customer
  body: { orderId: $heldOrderId, paymentToken: $paymentToken, expectedTotalCents: 650 }
  access: [401, 404, 404, 404, 200]

getReceipt:
  owner: customer
  parameters: { orderId: $paidOrderId }
  access: [401, 404, 404, 404, 200]

validatePickup:
  owner: shop
  body: { pickupCode: $pickupCode }
  access: [401, 403, 404, 404, 200]

getCustomerImpact:
  owner: customer
  access: [401, 200, 200, 200, 200]

getDispute:
  owner: customer
  parameters: { orderId: $disputedOrderId }
  access: [401, 404, 404, 404, 200]

openDispute:
  owner: customer
  parameters: { orderId: $collectedOrderId }
  body: { reason: poorQuality, description: $messageText }
  access: [401, 404, 404, 404, 201]

uploadDisputePhoto:
  owner: customer
  access: [401, 201, 201, 201, 201]

getDisputePhoto:
  owner: customer
  parameters: { photoId: $disputePhotoId, size: card }
  access: [401, 404, 404, 404, 200]

listReceivedDisputes:
  owner: shop
  access: [401, 403, 200, 200, 200]

replyToDispute:
  owner: shop
  parameters: { orderId: $disputedOrderId }
  body: { body: $messageText }
  access: [401, 403, 404, 404, 200]

getOwnReview:
  owner: customer
  parameters: { orderId: $reviewedOrderId }
  access: [401, 404, 404, 404, 200]

publishReview:
  owner: customer
  parameters: { orderId: $collectedOrderId }
  body: { starCount: 4, body: $messageText, photoId: $ownPhotoId }
  access: [401, 404, 404, 404, 201]

listPartnerReviews:
  owner: anonymous
  parameters: { partnerId: $shopId }
  access: [200, 200, 200, 200, 404]

listReceivedReviews:
  owner: shop
  access: [401, 403, 200, 200, 200]

replyToReview:
  owner: shop
  parameters: { reviewId: $reviewId }
  body: { body: $messageText }
  access: [401, 403, 404, 404, 200]
