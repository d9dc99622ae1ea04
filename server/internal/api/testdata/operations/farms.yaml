# access: anonymous, another customer, another partner, a suspended partner, the owner in a suspension

listFarms:
  owner: anonymous
  access: [200, 200, 200, 200, 200]

getFarmCatalog:
  owner: farm
  access: [401, 403, 200, 200, 200]

createProduct:
  owner: farm
  body:
    name: Giraumon
    unit: kg
    unitPriceCents: 290
    photoId: $ownPhotoId
    isAvailable: true
    availableFrom: '2027-01-20'
  access: [401, 403, 201, 403, 403]

updateProduct:
  owner: farm
  parameters: { productId: $productId }
  body:
    name: Giraumon
    unit: kg
    unitPriceCents: 290
    photoId: $ownPhotoId
    isAvailable: true
    availableFrom: '2027-01-20'
  access: [401, 403, 404, 403, 403]

removeProduct:
  owner: farm
  parameters: { productId: $productId }
  access: [401, 403, 404, 404, 204]

setProductAvailability:
  owner: farm
  parameters: { productId: $productId }
  body: { isAvailable: false }
  access: [401, 403, 404, 404, 200]

listRelayPoints:
  owner: farm
  access: [401, 403, 200, 200, 200]

saveHandoverOption:
  owner: farm
  body:
    mode: delivery
    weeklyWindows: [{ weekday: 6, startMinute: 480, endMinute: 720 }]
    deliveryFeeCents: 300
    deliveryMunicipalityCodes: ['97302']
  access: [401, 403, 200, 403, 403]

removeHandoverOption:
  owner: farm
  parameters: { optionId: $optionId }
  access: [401, 403, 404, 404, 204]

requestFarmOrder:
  owner: customer
  body:
    clientId: $unusedId
    farmId: $farmId
    lines: [{ productId: $productId, quantityThousandths: 2000 }]
  access: [401, 201, 201, 201, 409]

chooseHandover:
  owner: customer
  parameters: { orderId: $acceptedOrderId }
  body:
    optionId: $optionId
    delivery: { address: 8 rue Lallouette, landmark: Portail bleu, phoneNumber: '0694201234' }
  access: [401, 404, 404, 404, 200]

getFarmDashboard:
  owner: farm
  access: [401, 403, 200, 200, 200]

listFarmOrders:
  owner: farm
  parameters: { stage: toAnswer }
  access: [401, 403, 200, 200, 200]

getHandoverProposal:
  owner: farm
  parameters: { orderId: $requestedOrderId }
  access: [401, 403, 404, 404, 200]

listHandoverProposals:
  owner: farm
  access: [401, 403, 200, 200, 200]

answerFarmRequest:
  owner: farm
  parameters: { orderId: $requestedOrderId }
  body:
    clientId: $unusedId
    lines: [{ productId: $productId, quantityThousandths: 2000 }]
    offers: [{ optionId: $optionId, window: { start: '2027-01-16T17:00:00Z', end: '2027-01-16T21:00:00Z' } }]
  access: [401, 403, 404, 404, 403]

completeFarmOrder:
  owner: farm
  parameters: { orderId: $paidFarmOrderId }
  body: { clientId: $unusedId }
  access: [401, 403, 404, 404, 200]

cancelFarmOrder:
  owner: farm
  parameters: { orderId: $paidFarmOrderId }
  body: { reason: $messageText }
  access: [401, 403, 404, 404, 200]
