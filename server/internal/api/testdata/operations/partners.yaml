# access: anonymous, another customer, another partner, a suspended partner, the owner in a suspension

getPartnerProfile:
  owner: anonymous
  parameters: { partnerId: $shopId }
  access: [200, 200, 200, 200, 404]

getOwnBusiness:
  owner: shop
  access: [401, 404, 200, 200, 200]

submitApplication:
  owner: other customer
  body:
    name: Awara
    description: Boulangerie
    alertEmail: alerts@example.test
    photoId: $ownPhotoId
    address: 8 rue Lallouette
    municipalityCode: '97302'
    latitude: 4.9381
    longitude: -52.3302
    holderName: Awara SARL
    iban: $iban
    type: shop
    legalName: Awara SARL
    siret: '73282932000074'
  access: [401, 201, 409, 409, 201]

updateBusinessProfile:
  owner: shop
  body:
    name: Awara
    description: Boulangerie
    alertEmail: alerts@example.test
    photoId: $ownPhotoId
    address: 8 rue Lallouette
    municipalityCode: '97302'
    latitude: 4.9381
    longitude: -52.3302
  access: [401, 403, 200, 200, 200]

changeBankAccount:
  owner: shop
  body: { holderName: Awara SARL, iban: $iban, proof: { password: $password } }
  access: [401, 403, 200, 200, 200]

getWhatsAppLink:
  owner: shop
  access: [401, 403, 200, 200, 200]

deleteWhatsAppLink:
  owner: shop
  access: [401, 403, 204, 204, 204]

createWhatsAppCode:
  owner: shop
  access: [401, 403, 201, 201, 201]

getPayoutSummary:
  owner: shop
  access: [401, 403, 200, 200, 200]

listPayouts:
  owner: shop
  access: [401, 403, 200, 200, 200]

getPayout:
  owner: shop
  parameters: { payoutId: $payoutId }
  access: [401, 403, 404, 404, 200]

listPayoutItems:
  owner: shop
  parameters: { payoutId: $payoutId }
  access: [401, 403, 404, 404, 200]

getPayoutStatement:
  owner: shop
  parameters: { payoutId: $payoutId }
  access: [401, 403, 404, 404, 200]

listClosures:
  owner: shop
  access: [401, 403, 200, 200, 200]

addClosure:
  owner: shop
  body: { firstDay: '2027-01-20', lastDay: '2027-01-21' }
  access: [401, 403, 204, 204, 204]

removeClosure:
  owner: shop
  parameters: { closureId: $closureId }
  access: [401, 403, 404, 404, 204]
