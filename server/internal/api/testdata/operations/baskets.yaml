# access: anonymous, another customer, another partner, a suspended partner, the owner in a suspension

listBaskets:
  owner: anonymous
  access: [200, 200, 200, 200, 200]

getBasket:
  owner: anonymous
  parameters: { basketId: $basketId }
  access: [200, 200, 200, 200, 404]

getShopDashboard:
  owner: shop
  access: [401, 403, 200, 200, 200]

getShopImpact:
  owner: shop
  access: [401, 403, 200, 200, 200]

listShopBaskets:
  owner: shop
  parameters: { scope: active }
  access: [401, 403, 200, 200, 200]

createBasket:
  owner: shop
  body:
    title: Panier
    description: Pains
    category: bakery
    allergens: [gluten]
    photoId: $ownPhotoId
    originalValueCents: 1000
    priceCents: 600
    quantity: 4
    slotStart: '2027-01-12T21:00:00Z'
    slotEnd: '2027-01-12T22:00:00Z'
    status: published
  access: [401, 403, 201, 403, 403]

getShopBasket:
  owner: shop
  parameters: { basketId: $basketId }
  access: [401, 403, 404, 404, 200]

updateBasket:
  owner: shop
  parameters: { basketId: $draftId }
  body:
    title: Panier
    description: Pains
    category: bakery
    allergens: [gluten]
    photoId: $ownPhotoId
    originalValueCents: 1000
    priceCents: 600
    quantity: 4
    slotStart: '2027-01-12T21:00:00Z'
    slotEnd: '2027-01-12T22:00:00Z'
    status: draft
    expectedVersion: 1
  access: [401, 403, 404, 404, 403]

deleteDraftBasket:
  owner: shop
  parameters: { basketId: $draftId }
  access: [401, 403, 404, 404, 204]

setBasketQuantity:
  owner: shop
  parameters: { basketId: $basketId }
  body: { quantity: 5 }
  access: [401, 403, 404, 404, 403]

publishDraftBasket:
  owner: shop
  parameters: { basketId: $draftId }
  body: { slotStart: '2027-01-12T21:00:00Z', slotEnd: '2027-01-12T22:00:00Z' }
  access: [401, 403, 404, 404, 403]

withdrawBasket:
  owner: shop
  parameters: { basketId: $basketId }
  access: [401, 403, 404, 404, 200]

cancelBasketOrders:
  owner: shop
  parameters: { basketId: $basketId }
  body: { reason: $messageText }
  access: [401, 403, 404, 404, 200]

listRecurringBaskets:
  owner: shop
  access: [401, 403, 200, 200, 200]

createRecurringBasket:
  owner: shop
  body:
    title: Panier
    description: Pains
    category: bakery
    allergens: [gluten]
    photoId: $ownPhotoId
    originalValueCents: 1000
    priceCents: 600
    quantity: 4
    schedule: { weekdays: [3], startMinute: 1080, durationMinutes: 60, leadMinutes: 180 }
  access: [401, 403, 201, 403, 403]

updateRecurringBasket:
  owner: shop
  parameters: { recurringBasketId: $recurringBasketId }
  body:
    title: Panier
    description: Pains
    category: bakery
    allergens: [gluten]
    photoId: $ownPhotoId
    originalValueCents: 1000
    priceCents: 600
    quantity: 4
    schedule: { weekdays: [3], startMinute: 1080, durationMinutes: 60, leadMinutes: 180 }
  access: [401, 403, 404, 404, 403]

deleteRecurringBasket:
  owner: shop
  parameters: { recurringBasketId: $recurringBasketId }
  access: [401, 403, 404, 404, 204]

setRecurringBasketPause:
  owner: shop
  parameters: { recurringBasketId: $recurringBasketId }
  body: { isPaused: true }
  access: [401, 403, 404, 404, 204]

changeOccurrence:
  owner: shop
  parameters: { recurringBasketId: $recurringBasketId }
  body: { day: '2027-01-13', isSkipped: false, quantity: 2 }
  access: [401, 403, 404, 404, 204]
