# access: anonymous, another customer, another partner, a suspended partner, the owner in a suspension

listFavourites:
  owner: customer
  access: [401, 200, 200, 200, 200]

getFavouriteIndex:
  owner: customer
  access: [401, 200, 200, 200, 200]

addFavourite:
  owner: customer
  parameters: { partnerId: $farmId }
  access: [401, 204, 204, 204, 404]

removeFavourite:
  owner: customer
  parameters: { partnerId: $shopId }
  access: [401, 204, 204, 204, 204]

listNotifications:
  owner: customer
  access: [401, 200, 200, 200, 200]

countUnseenNotifications:
  owner: customer
  access: [401, 200, 200, 200, 200]

markNotificationsSeen:
  owner: customer
  body: { createdUntil: '2027-01-12T15:00:00Z' }
  access: [401, 204, 204, 204, 204]

markNotificationSeen:
  owner: customer
  parameters: { notificationId: $notificationId }
  access: [401, 204, 204, 204, 204]

getNotificationSettings:
  owner: customer
  access: [401, 200, 200, 200, 200]

updateNotificationSetting:
  owner: customer
  body: { kind: newBasket, isMuted: true }
  access: [401, 204, 204, 204, 204]

registerInstallation:
  owner: customer
  parameters: { installationId: $unusedId }
  access: [401, 200, 200, 200, 200]

getRestockAlertIndex:
  owner: customer
  access: [401, 200, 200, 200, 200]

addRestockAlert:
  owner: customer
  parameters: { basketId: $soldOutBasketId }
  access: [401, 204, 204, 204, 404]

removeRestockAlert:
  owner: customer
  parameters: { basketId: $soldOutBasketId }
  access: [401, 204, 204, 204, 204]
