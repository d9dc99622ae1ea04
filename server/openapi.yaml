openapi: 3.0.3
info:
  title: Katouri API
  version: 1.0.0
  description: |
    Amounts are integer cents and times are RFC 3339. The `Date` response header carries the server
    clock, which countdowns use instead of the phone's. An operation with `x-partner-types` requires
    an approved or suspended partner profile of one of those types.
servers:
  - url: /api/v1
security:
  - bearerAuth: []

paths:
  # System
  /health:
    get:
      operationId: getHealth
      summary: Answers 200 once the database answers.
      security: []
      responses:
        '200': { description: The server is ready. }
        default: { $ref: '#/components/responses/Error' }
  /capabilities:
    get:
      operationId: getCapabilities
      summary: Lists the optional features that this server is configured for.
      security: []
      responses:
        '200':
          description: The capabilities.
          content: { application/json: { schema: { $ref: '#/components/schemas/Capabilities' } } }
        default: { $ref: '#/components/responses/Error' }

  # Accounts
  /auth/sign-up:
    post:
      operationId: signUp
      summary: Creates an account, records that the terms were accepted and opens a session.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignUpInput' } } }
      responses:
        '201':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-in:
    post:
      operationId: signIn
      summary: Opens a session.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInInput' } } }
      responses:
        '200':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revokes the session that the token names.
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getCurrentUser
      summary: Returns the signed-in user.
      responses:
        '200':
          description: The user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateCurrentUser
      summary: Changes the given profile fields.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProfileInput' } } }
      responses:
        '200':
          description: The user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }

  # Phone sign-in, passwords and identity confirmation
  /auth/phone-codes:
    post:
      operationId: requestSignInCode
      summary: Sends a sign-in code by SMS, whether or not the number has an account.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignInCodeInput' } } }
      responses:
        '202':
          description: The code is on its way.
          content: { application/json: { schema: { $ref: '#/components/schemas/CodeDelivery' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/phone-sign-in:
    post:
      operationId: signInByPhone
      summary: Opens a session, and creates the account of a new number.
      description: A new number without `profile` answers 409 `profile_required`, and the code stays usable.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PhoneSignInInput' } } }
      responses:
        '200':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset-codes:
    post:
      operationId: requestPasswordReset
      summary: Mails a reset code. An address without an account gets the same response and no mail.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetCodeInput' } } }
      responses:
        '202':
          description: The request is accepted.
          content: { application/json: { schema: { $ref: '#/components/schemas/CodeDelivery' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset:
    post:
      operationId: resetPassword
      summary: Replaces the password, revokes every session and opens a new one.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordResetInput' } } }
      responses:
        '200':
          description: The new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/identity-codes:
    post:
      operationId: requestIdentityCode
      summary: Sends the code of an `IdentityProof` to the account's phone.
      responses:
        '202':
          description: The code is on its way.
          content: { application/json: { schema: { $ref: '#/components/schemas/CodeDelivery' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    put:
      operationId: changePassword
      summary: Replaces the password and revokes the other sessions.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordChangeInput' } } }
      responses:
        '204': { description: The password is changed. }
        default: { $ref: '#/components/responses/Error' }
  /me/phone-codes:
    post:
      operationId: requestPhoneLinkCode
      summary: Sends a code to the number to link.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PhoneLinkCodeInput' } } }
      responses:
        '202':
          description: The code is on its way.
          content: { application/json: { schema: { $ref: '#/components/schemas/CodeDelivery' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/phone:
    put:
      operationId: linkPhone
      summary: Links a number. Replacing a number revokes the other sessions.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PhoneLinkInput' } } }
      responses:
        '200':
          description: The user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/phone/unlink:
    post:
      operationId: unlinkPhone
      summary: Removes the number of an email account and revokes the other sessions.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/IdentityProofInput' } } }
      responses:
        '200':
          description: The user.
          content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
        default: { $ref: '#/components/responses/Error' }

  # Privacy
  /me/export:
    get:
      operationId: exportData
      summary: Returns what the server holds about the user and their business.
      responses:
        '200':
          description: The data.
          content: { application/json: { schema: { $ref: '#/components/schemas/DataExport' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/deletion-blockers:
    get:
      operationId: listDeletionBlockers
      summary: Lists what must end before the account can be deleted.
      responses:
        '200':
          description: The blockers.
          content: { application/json: { schema: { $ref: '#/components/schemas/DeletionBlockers' } } }
        default: { $ref: '#/components/responses/Error' }
  /me/deletion:
    post:
      operationId: deleteAccount
      summary: Erases the account and revokes its sessions, or answers `deletion_blocked`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/IdentityProofInput' } } }
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Error' }

  # Legal texts
  /legal/{documentName}:
    get:
      operationId: getLegalDocument
      summary: Returns the terms of use or the privacy policy, by default in French.
      security: []
      parameters:
        - name: documentName
          in: path
          required: true
          schema: { $ref: '#/components/schemas/LegalDocumentName' }
        - name: language
          in: query
          schema: { $ref: '#/components/schemas/Language' }
      responses:
        '200':
          description: The document.
          content: { application/json: { schema: { $ref: '#/components/schemas/LegalDocument' } } }
        default: { $ref: '#/components/responses/Error' }

  # Photos
  /photos:
    post:
      operationId: uploadPhoto
      summary: Stores a JPEG, PNG or WebP image of at most 15 MiB and 50 megapixels.
      requestBody: { $ref: '#/components/requestBodies/PhotoUpload' }
      responses:
        '201':
          description: The stored photo.
          content: { application/json: { schema: { $ref: '#/components/schemas/Photo' } } }
        default: { $ref: '#/components/responses/Error' }

  # Baskets
  /baskets:
    get:
      operationId: listBaskets
      summary: Lists published and sold-out baskets whose slot has not ended, by slot start.
      security: []
      parameters:
        - name: municipalityCode
          in: query
          schema: { $ref: '#/components/schemas/MunicipalityCode' }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of baskets.
          content: { application/json: { schema: { $ref: '#/components/schemas/BasketPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /baskets/{basketId}:
    get:
      operationId: getBasket
      summary: Returns a basket with the quote for `quantity`.
      security: []
      parameters:
        - $ref: '#/components/parameters/BasketId'
        - name: quantity
          in: query
          description: Defaults to 1.
          schema: { $ref: '#/components/schemas/OrderQuantity' }
      responses:
        '200':
          description: The basket.
          content: { application/json: { schema: { $ref: '#/components/schemas/BasketDetail' } } }
        default: { $ref: '#/components/responses/Error' }

  # Farms and partner pages
  /farms:
    get:
      operationId: listFarms
      summary: Lists the approved farms that have an available product and a handover option.
      description: A page that has a `nextCursor` can hold fewer than `limit` farms.
      security: []
      parameters:
        - name: municipalityCode
          in: query
          description: Matches a farm where it is, has a relay point or delivers.
          schema: { $ref: '#/components/schemas/MunicipalityCode' }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of farms.
          content: { application/json: { schema: { $ref: '#/components/schemas/FarmPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /partners/{partnerId}:
    get:
      operationId: getPartnerProfile
      summary: Returns the public page of an approved shop or farm.
      security: []
      parameters:
        - $ref: '#/components/parameters/PartnerId'
      responses:
        '200':
          description: The partner.
          content: { application/json: { schema: { $ref: '#/components/schemas/PartnerProfile' } } }
        default: { $ref: '#/components/responses/Error' }

  # Partner applications and business settings
  /me/business:
    get:
      operationId: getOwnBusiness
      summary: Returns the user's application or partner profile, in any status.
      responses:
        '200':
          description: The business.
          content: { application/json: { schema: { $ref: '#/components/schemas/Business' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: submitApplication
      summary: Applies to become a partner, or replaces a rejected application.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ApplicationInput' } } }
      responses:
        '201':
          description: The pending business.
          content: { application/json: { schema: { $ref: '#/components/schemas/Business' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/profile:
    put:
      operationId: updateBusinessProfile
      summary: Replaces the profile. Existing orders keep their copy of it.
      x-partner-types: [shop, farm]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BusinessProfileInput' } } }
      responses:
        '200':
          description: The business.
          content: { application/json: { schema: { $ref: '#/components/schemas/Business' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/bank-account:
    put:
      operationId: changeBankAccount
      summary: Replaces the bank details and alerts the owner by mail.
      x-partner-types: [shop, farm]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BankAccountChangeInput' } } }
      responses:
        '200':
          description: The business.
          content: { application/json: { schema: { $ref: '#/components/schemas/Business' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/whatsapp:
    get:
      operationId: getWhatsAppLink
      summary: Returns the WhatsApp link and the unexpired code.
      x-partner-types: [shop, farm]
      responses:
        '200':
          description: The state of the link.
          content: { application/json: { schema: { $ref: '#/components/schemas/WhatsAppLink' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteWhatsAppLink
      summary: Unlinks WhatsApp.
      x-partner-types: [shop, farm]
      responses:
        '204': { description: No WhatsApp account is linked. }
        default: { $ref: '#/components/responses/Error' }
  /pro/whatsapp/code:
    post:
      operationId: createWhatsAppCode
      summary: Replaces the code to send from WhatsApp. It lasts 15 minutes.
      x-partner-types: [shop, farm]
      responses:
        '201':
          description: The state of the link.
          content: { application/json: { schema: { $ref: '#/components/schemas/WhatsAppLink' } } }
        default: { $ref: '#/components/responses/Error' }

  # Payouts
  /pro/payout-summary:
    get:
      operationId: getPayoutSummary
      summary: Returns the partner's next payout and the earnings of the current week.
      x-partner-types: [shop, farm]
      responses:
        '200':
          description: The summary.
          content: { application/json: { schema: { $ref: '#/components/schemas/PayoutSummary' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/payouts:
    get:
      operationId: listPayouts
      summary: Lists the partner's payouts, latest period first.
      x-partner-types: [shop, farm]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of payouts.
          content: { application/json: { schema: { $ref: '#/components/schemas/PayoutPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/payouts/{payoutId}:
    get:
      operationId: getPayout
      summary: Returns one of the partner's payouts.
      x-partner-types: [shop, farm]
      parameters:
        - $ref: '#/components/parameters/PayoutId'
      responses:
        '200':
          description: The payout.
          content: { application/json: { schema: { $ref: '#/components/schemas/Payout' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/payouts/{payoutId}/items:
    get:
      operationId: listPayoutItems
      summary: Lists a payout's sales and deductions, oldest first.
      x-partner-types: [shop, farm]
      parameters:
        - $ref: '#/components/parameters/PayoutId'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of items.
          content: { application/json: { schema: { $ref: '#/components/schemas/PayoutItemPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/payouts/{payoutId}/statement:
    get:
      operationId: getPayoutStatement
      summary: Returns a payout's items as a CSV file, with French headings by default.
      x-partner-types: [shop, farm]
      parameters:
        - $ref: '#/components/parameters/PayoutId'
        - { name: language, in: query, schema: { $ref: '#/components/schemas/Language' } }
      responses:
        '200':
          description: The statement.
          content: { application/json: { schema: { $ref: '#/components/schemas/PayoutStatement' } } }
        default: { $ref: '#/components/responses/Error' }

  # Farm catalog management
  /pro/farm-catalog:
    get:
      operationId: getFarmCatalog
      summary: Returns the farm's own products and handover options.
      x-partner-types: [farm]
      responses:
        '200':
          description: The catalog.
          content: { application/json: { schema: { $ref: '#/components/schemas/FarmCatalog' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/products:
    post:
      operationId: createProduct
      summary: Adds a product. A farm has at most 200.
      x-partner-types: [farm]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProductInput' } } }
      responses:
        '201':
          description: The product.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/products/{productId}:
    parameters:
      - $ref: '#/components/parameters/ProductId'
    put:
      operationId: updateProduct
      summary: Replaces a product's fields.
      x-partner-types: [farm]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ProductInput' } } }
      responses:
        '200':
          description: The product.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeProduct
      summary: Removes a product from the catalog. Its orders are kept.
      x-partner-types: [farm]
      responses:
        '204': { description: The product is removed. }
        default: { $ref: '#/components/responses/Error' }
  /pro/products/{productId}/availability:
    put:
      operationId: setProductAvailability
      summary: Opens or closes a product to new requests.
      x-partner-types: [farm]
      parameters:
        - $ref: '#/components/parameters/ProductId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/AvailabilityInput' } } }
      responses:
        '200':
          description: The product.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/relay-points:
    get:
      operationId: listRelayPoints
      summary: Lists every approved relay point by name.
      x-partner-types: [farm]
      responses:
        '200':
          description: The relay points.
          content: { application/json: { schema: { $ref: '#/components/schemas/RelayPointList' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/handover-options:
    put:
      operationId: saveHandoverOption
      summary: Creates an option, or replaces the farm's option of the same mode and relay point.
      x-partner-types: [farm]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/HandoverOptionInput' } } }
      responses:
        '200':
          description: The updated catalog.
          content: { application/json: { schema: { $ref: '#/components/schemas/FarmCatalog' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/handover-options/{optionId}:
    delete:
      operationId: removeHandoverOption
      summary: Stops offering an option. Answered orders keep it.
      x-partner-types: [farm]
      parameters:
        - { name: optionId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: The option is removed. }
        default: { $ref: '#/components/responses/Error' }

  # Orders and payments
  /surplus-orders:
    post:
      operationId: reserveBasket
      summary: Holds baskets for 10 minutes, or changes the quantity of the customer's hold.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReservationInput' } } }
      responses:
        '201':
          description: The held order.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }
  /orders:
    get:
      operationId: listOrders
      summary: Lists the customer's orders, newest first.
      parameters:
        - name: area
          in: query
          schema: { $ref: '#/components/schemas/Area' }
        - $ref: '#/components/parameters/Scope'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of orders.
          content: { application/json: { schema: { $ref: '#/components/schemas/OrderPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /orders/{orderId}:
    get:
      operationId: getOrder
      summary: Returns an order to its customer or its partner.
      parameters:
        - $ref: '#/components/parameters/OrderId'
      responses:
        '200':
          description: The order.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }
  /orders/{orderId}/cancel:
    post:
      operationId: cancelOrder
      summary: Cancels the customer's order. A paid order is refunded in full.
      parameters:
        - $ref: '#/components/parameters/OrderId'
      responses:
        '200':
          description: The cancelled or refunded order.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }
  /payments:
    post:
      operationId: payOrder
      summary: Charges an order once. Repeating it for a paid order returns the same pickup code.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PaymentInput' } } }
      responses:
        '200':
          description: The result of the attempt.
          content: { application/json: { schema: { $ref: '#/components/schemas/PaymentResult' } } }
        default: { $ref: '#/components/responses/Error' }

  # Receipts
  /orders/{orderId}/receipt:
    get:
      operationId: getReceipt
      summary: Returns the receipt of a paid order to its customer.
      parameters:
        - $ref: '#/components/parameters/OrderId'
      responses:
        '200':
          description: The receipt.
          content: { application/json: { schema: { $ref: '#/components/schemas/Receipt' } } }
        default: { $ref: '#/components/responses/Error' }

  # Disputes
  /orders/{orderId}/dispute:
    get:
      operationId: getDispute
      summary: Returns the dispute of an order to its customer or its partner.
      parameters:
        - $ref: '#/components/parameters/OrderId'
      responses:
        '200':
          description: The dispute.
          content: { application/json: { schema: { $ref: '#/components/schemas/Dispute' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: openDispute
      summary: Reports a problem with an order that allows `reportProblem`.
      parameters:
        - $ref: '#/components/parameters/OrderId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/DisputeInput' } } }
      responses:
        '201':
          description: The dispute.
          content: { application/json: { schema: { $ref: '#/components/schemas/Dispute' } } }
        default: { $ref: '#/components/responses/Error' }
  /dispute-photos:
    post:
      operationId: uploadDisputePhoto
      summary: Stores a private photo, within the limits of `uploadPhoto`.
      requestBody: { $ref: '#/components/requestBodies/PhotoUpload' }
      responses:
        '201':
          description: The stored photo. Its URLs need the bearer token.
          content: { application/json: { schema: { $ref: '#/components/schemas/Photo' } } }
        default: { $ref: '#/components/responses/Error' }
  /dispute-photos/{photoId}:
    get:
      operationId: getDisputePhoto
      summary: Returns the photo of a dispute to its customer or its partner.
      parameters:
        - { name: photoId, in: path, required: true, schema: { type: string, format: uuid } }
        - { name: size, in: query, required: true, schema: { $ref: '#/components/schemas/PhotoSize' } }
      responses:
        '200':
          description: The image.
          content: { image/jpeg: {} }
        default: { $ref: '#/components/responses/Error' }
  /pro/disputes:
    get:
      operationId: listReceivedDisputes
      summary: Lists the partner's disputes, newest first.
      x-partner-types: [shop, farm]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of disputes.
          content: { application/json: { schema: { $ref: '#/components/schemas/DisputePage' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/disputes/{orderId}/reply:
    post:
      operationId: replyToDispute
      summary: Stores the partner's one reply to an open dispute.
      x-partner-types: [shop, farm]
      parameters:
        - $ref: '#/components/parameters/OrderId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReplyInput' } } }
      responses:
        '200':
          description: The dispute.
          content: { application/json: { schema: { $ref: '#/components/schemas/Dispute' } } }
        default: { $ref: '#/components/responses/Error' }

  # Reviews
  /orders/{orderId}/review:
    get:
      operationId: getOwnReview
      summary: Returns the review of an order to its author. A removed review is not found.
      parameters:
        - $ref: '#/components/parameters/OrderId'
      responses:
        '200':
          description: The review.
          content: { application/json: { schema: { $ref: '#/components/schemas/Review' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: publishReview
      summary: Publishes the one review of an order that allows `review`.
      parameters:
        - $ref: '#/components/parameters/OrderId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReviewInput' } } }
      responses:
        '201':
          description: The review.
          content: { application/json: { schema: { $ref: '#/components/schemas/Review' } } }
        default: { $ref: '#/components/responses/Error' }
  /partners/{partnerId}/reviews:
    get:
      operationId: listPartnerReviews
      summary: Lists the reviews of an approved shop or farm, newest first.
      security: []
      parameters:
        - $ref: '#/components/parameters/PartnerId'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of reviews.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReviewPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/reviews:
    get:
      operationId: listReceivedReviews
      summary: Lists the partner's reviews, newest first, also during a suspension.
      x-partner-types: [shop, farm]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of reviews.
          content: { application/json: { schema: { $ref: '#/components/schemas/ReviewPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/reviews/{reviewId}/reply:
    post:
      operationId: replyToReview
      summary: Publishes the partner's one reply to a review.
      x-partner-types: [shop, farm]
      parameters:
        - { name: reviewId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReplyInput' } } }
      responses:
        '200':
          description: The review.
          content: { application/json: { schema: { $ref: '#/components/schemas/Review' } } }
        default: { $ref: '#/components/responses/Error' }

  # Impact
  /me/impact:
    get:
      operationId: getCustomerImpact
      summary: Adds up the baskets that the user has collected.
      responses:
        '200':
          description: The sums.
          content: { application/json: { schema: { $ref: '#/components/schemas/CustomerImpact' } } }
        default: { $ref: '#/components/responses/Error' }

  /pro/impact:
    get:
      operationId: getShopImpact
      summary: Adds up the baskets that were collected from the shop.
      x-partner-types: [shop]
      responses:
        '200':
          description: The sums.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShopImpact' } } }
        default: { $ref: '#/components/responses/Error' }

  # Farm orders
  /farm-orders:
    post:
      operationId: requestFarmOrder
      summary: Sends a request to a farm, as an order card in the conversation with it.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FarmRequestInput' } } }
      responses:
        '201':
          description: The order. Repeating `clientId` returns the same one.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }
  /farm-orders/{orderId}/handover:
    put:
      operationId: chooseHandover
      summary: Selects one of the offers of the customer's answered, unpaid order.
      parameters:
        - $ref: '#/components/parameters/OrderId'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/HandoverChoiceInput' } }
      responses:
        '200':
          description: The order with its new quote.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/farm-dashboard:
    get:
      operationId: getFarmDashboard
      summary: Returns the farm's current day, cut in America/Cayenne.
      x-partner-types: [farm]
      responses:
        '200':
          description: The dashboard.
          content: { application/json: { schema: { $ref: '#/components/schemas/FarmDashboard' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/farm-orders:
    get:
      operationId: listFarmOrders
      summary: Lists the farm's open orders, most urgent first, or its completed ones, latest first.
      x-partner-types: [farm]
      parameters:
        - name: stage
          in: query
          required: true
          schema: { $ref: '#/components/schemas/FarmOrderStage' }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of orders.
          content: { application/json: { schema: { $ref: '#/components/schemas/OrderPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/farm-orders/{orderId}/handover-proposal:
    get:
      operationId: getHandoverProposal
      summary: Prefills an answer with the next window of each option that serves the customer.
      x-partner-types: [farm]
      parameters:
        - $ref: '#/components/parameters/OrderId'
      responses:
        '200':
          description: The proposal.
          content:
            application/json: { schema: { $ref: '#/components/schemas/HandoverProposal' } }
        default: { $ref: '#/components/responses/Error' }
  /pro/handover-proposals:
    get:
      operationId: listHandoverProposals
      summary: Lists the proposal of each request to answer, for use offline.
      x-partner-types: [farm]
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of proposals.
          content: { application/json: { schema: { $ref: '#/components/schemas/HandoverProposalPage' } } }
        default: { $ref: '#/components/responses/Error' }

  /pro/farm-orders/{orderId}/answer:
    post:
      operationId: answerFarmRequest
      summary: Answers a request. Unchanged quantities accept it, and all zero declines it.
      x-partner-types: [farm]
      parameters:
        - $ref: '#/components/parameters/OrderId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FarmAnswerInput' } } }
      responses:
        '200':
          description: The order. Repeating `clientId` changes nothing and returns its current state.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/farm-orders/{orderId}/complete:
    post:
      operationId: completeFarmOrder
      summary: Marks a paid order as handed over, without its pickup code.
      x-partner-types: [farm]
      parameters:
        - $ref: '#/components/parameters/OrderId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/FarmCompletionInput' } } }
      responses:
        '200':
          description: The order. Repeating `clientId` changes nothing and returns its current state.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/farm-orders/{orderId}/cancel:
    post:
      operationId: cancelFarmOrder
      summary: Cancels an answered order. A paid order is refunded in full.
      x-partner-types: [farm]
      parameters:
        - $ref: '#/components/parameters/OrderId'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CancellationInput' } }
      responses:
        '200':
          description: The cancelled or refunded order.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }

  # Chat
  /conversations:
    get:
      operationId: listConversations
      summary: Lists the user's conversations that have a message, as customer and as partner, latest first.
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of conversations.
          content:
            application/json: { schema: { $ref: '#/components/schemas/ConversationPage' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: openConversation
      summary: Returns the user's one conversation with an approved partner, and creates it if needed.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/ConversationInput' } }
      responses:
        '200':
          description: The conversation.
          content: { application/json: { schema: { $ref: '#/components/schemas/Conversation' } } }
        default: { $ref: '#/components/responses/Error' }
  /conversations/{conversationId}:
    get:
      operationId: getConversation
      summary: Returns a conversation to one of its two parties.
      parameters:
        - $ref: '#/components/parameters/ConversationId'
      responses:
        '200':
          description: The conversation.
          content: { application/json: { schema: { $ref: '#/components/schemas/Conversation' } } }
        default: { $ref: '#/components/responses/Error' }
  /conversations/{conversationId}/messages:
    get:
      operationId: listMessages
      summary: Returns the newest `limit` messages between two exclusive sequence numbers.
      parameters:
        - $ref: '#/components/parameters/ConversationId'
        - name: afterSequence
          in: query
          schema: { $ref: '#/components/schemas/MessageSequence' }
        - name: beforeSequence
          in: query
          schema: { $ref: '#/components/schemas/MessageSequence' }
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The messages, oldest first. Older ones exist unless the first has sequence 1.
          content: { application/json: { schema: { $ref: '#/components/schemas/MessageList' } } }
        default: { $ref: '#/components/responses/Error' }
  /conversations/{conversationId}/read:
    post:
      operationId: markConversationRead
      summary: Marks the messages up to `sequence` as read.
      parameters:
        - $ref: '#/components/parameters/ConversationId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReadPosition' } } }
      responses:
        '204': { description: The read position is saved. }
        default: { $ref: '#/components/responses/Error' }
  /messages/unread-count:
    get:
      operationId: countUnreadMessages
      summary: Counts the user's unread messages in all conversations.
      responses:
        '200':
          description: The count.
          content:
            application/json: { schema: { $ref: '#/components/schemas/UnreadMessageCount' } }
        default: { $ref: '#/components/responses/Error' }

  # Reports and blocks
  /reports:
    post:
      operationId: reportContent
      summary: Reports another user's content to the administrators. Repeating it changes nothing.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ReportInput' } } }
      responses:
        '204': { description: The report is stored. }
        default: { $ref: '#/components/responses/Error' }
  /conversations/{conversationId}/block:
    put:
      operationId: blockCorrespondent
      summary: Stops the texts between the two parties, in both directions. Order cards still pass.
      parameters:
        - $ref: '#/components/parameters/ConversationId'
      responses:
        '204': { description: The correspondent is blocked. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unblockCorrespondent
      summary: Deletes the user's own block of the correspondent.
      parameters:
        - $ref: '#/components/parameters/ConversationId'
      responses:
        '204': { description: The correspondent is not blocked. }
        default: { $ref: '#/components/responses/Error' }
  /blocks:
    get:
      operationId: listBlockedConversations
      summary: Lists one conversation per blocked correspondent, latest block first.
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of conversations.
          content:
            application/json: { schema: { $ref: '#/components/schemas/ConversationPage' } }
        default: { $ref: '#/components/responses/Error' }

  # Favourites
  /favourites:
    get:
      operationId: listFavourites
      summary: Lists the partners that the user follows, latest first, with their live offers.
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of favourites.
          content: { application/json: { schema: { $ref: '#/components/schemas/FavouritePage' } } }
        default: { $ref: '#/components/responses/Error' }
  /favourites/index:
    get:
      operationId: getFavouriteIndex
      summary: Returns the ID of every partner that the user follows.
      responses:
        '200':
          description: The IDs.
          content: { application/json: { schema: { $ref: '#/components/schemas/FavouriteIndex' } } }
        default: { $ref: '#/components/responses/Error' }
  /favourites/{partnerId}:
    put:
      operationId: addFavourite
      summary: Follows an approved partner.
      parameters:
        - $ref: '#/components/parameters/PartnerId'
      responses:
        '204': { description: The user follows the partner. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeFavourite
      summary: Unfollows a partner.
      parameters:
        - $ref: '#/components/parameters/PartnerId'
      responses:
        '204': { description: The user does not follow the partner. }
        default: { $ref: '#/components/responses/Error' }

  # Notifications
  /notifications:
    get:
      operationId: listNotifications
      summary: Lists the user's notifications of the last 60 days, newest first.
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of notifications.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationPage' } } }
        default: { $ref: '#/components/responses/Error' }
  /notifications/unseen-count:
    get:
      operationId: countUnseenNotifications
      summary: Counts the user's unseen notifications.
      responses:
        '200':
          description: The count.
          content: { application/json: { schema: { $ref: '#/components/schemas/UnseenNotificationCount' } } }
        default: { $ref: '#/components/responses/Error' }
  /notifications/seen:
    post:
      operationId: markNotificationsSeen
      summary: Marks the notifications up to `createdUntil`, inclusive, as seen.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SeenPosition' } } }
      responses:
        '204': { description: They are seen. }
        default: { $ref: '#/components/responses/Error' }
  /notifications/{notificationId}/seen:
    post:
      operationId: markNotificationSeen
      summary: Marks one notification as seen. An unknown ID is ignored.
      parameters:
        - { name: notificationId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204': { description: It is seen. }
        default: { $ref: '#/components/responses/Error' }
  /notifications/settings:
    get:
      operationId: getNotificationSettings
      summary: Returns the kinds that the user has switched off.
      responses:
        '200':
          description: The settings.
          content: { application/json: { schema: { $ref: '#/components/schemas/NotificationSettings' } } }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateNotificationSetting
      summary: Switches one kind off or on.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NotificationSettingInput' } } }
      responses:
        '204': { description: The setting is saved. }
        default: { $ref: '#/components/responses/Error' }
  /installations/{installationId}:
    put:
      operationId: registerInstallation
      summary: Registers the push token of the session, and returns what that installation can have missed.
      parameters:
        - { name: installationId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The installation is registered.
          content: { application/json: { schema: { $ref: '#/components/schemas/Installation' } } }
        default: { $ref: '#/components/responses/Error' }

  # Restock alerts
  /restock-alerts:
    get:
      operationId: getRestockAlertIndex
      summary: Lists the baskets that the user waits for.
      responses:
        '200':
          description: The basket IDs.
          content: { application/json: { schema: { $ref: '#/components/schemas/RestockAlertIndex' } } }
        default: { $ref: '#/components/responses/Error' }

  /restock-alerts/{basketId}:
    parameters:
      - $ref: '#/components/parameters/BasketId'
    put:
      operationId: addRestockAlert
      summary: Asks for one notification when a live basket has stock.
      responses:
        '204': { description: The user is subscribed. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeRestockAlert
      summary: Cancels a restock alert.
      responses:
        '204': { description: The user is not subscribed. }
        default: { $ref: '#/components/responses/Error' }

  # Closures
  /pro/closures:
    get:
      operationId: listClosures
      summary: Lists the partner's current and future closures, earliest first.
      x-partner-types: [shop, farm]
      responses:
        '200':
          description: The closures.
          content: { application/json: { schema: { $ref: '#/components/schemas/ClosureList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: addClosure
      summary: Closes a range of days, and merges the closures that overlap or touch it.
      x-partner-types: [shop, farm]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/ClosedDays' } } }
      responses:
        '204': { description: The days are closed. }
        default: { $ref: '#/components/responses/Error' }

  /pro/closures/{closureId}:
    parameters:
      - $ref: '#/components/parameters/ClosureId'
    delete:
      operationId: removeClosure
      summary: Reopens the days of a closure.
      x-partner-types: [shop, farm]
      responses:
        '204': { description: The closure is removed. }
        default: { $ref: '#/components/responses/Error' }

  # Recurring baskets
  /pro/recurring-baskets:
    get:
      operationId: listRecurringBaskets
      summary: Lists the shop's recurring baskets by time of day.
      x-partner-types: [shop]
      responses:
        '200':
          description: The recurring baskets.
          content: { application/json: { schema: { $ref: '#/components/schemas/RecurringBasketList' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createRecurringBasket
      summary: Creates a recurring basket.
      x-partner-types: [shop]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RecurringBasketInput' } } }
      responses:
        '201':
          description: Its ID.
          content: { application/json: { schema: { $ref: '#/components/schemas/CreatedRecurringBasket' } } }
        default: { $ref: '#/components/responses/Error' }

  /pro/recurring-baskets/{recurringBasketId}:
    parameters:
      - $ref: '#/components/parameters/RecurringBasketId'
    put:
      operationId: updateRecurringBasket
      summary: Replaces a recurring basket's fields. Its published baskets do not change.
      x-partner-types: [shop]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RecurringBasketInput' } } }
      responses:
        '204': { description: The fields are saved. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteRecurringBasket
      summary: Deletes a recurring basket. Its published baskets stay on sale.
      x-partner-types: [shop]
      responses:
        '204': { description: The recurring basket is deleted. }
        default: { $ref: '#/components/responses/Error' }

  /pro/recurring-baskets/{recurringBasketId}/pause:
    parameters:
      - $ref: '#/components/parameters/RecurringBasketId'
    put:
      operationId: setRecurringBasketPause
      summary: Pauses or resumes the publications.
      x-partner-types: [shop]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PauseInput' } } }
      responses:
        '204': { description: The state is saved. }
        default: { $ref: '#/components/responses/Error' }

  /pro/recurring-baskets/{recurringBasketId}/occurrences:
    parameters:
      - $ref: '#/components/parameters/RecurringBasketId'
    put:
      operationId: changeOccurrence
      summary: Skips or restores one listed day and sets its quantity, until it is published.
      x-partner-types: [shop]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/OccurrenceInput' } } }
      responses:
        '204': { description: The day is saved. }
        default: { $ref: '#/components/responses/Error' }

  # Shop management
  /pro/shop-dashboard:
    get:
      operationId: getShopDashboard
      summary: Returns the shop's current day, cut in America/Cayenne.
      x-partner-types: [shop]
      responses:
        '200':
          description: The dashboard.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShopDashboard' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/baskets:
    get:
      operationId: listShopBaskets
      summary: Lists the shop's baskets, latest slot first. Drafts count as active.
      x-partner-types: [shop]
      parameters:
        - $ref: '#/components/parameters/Scope'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of baskets.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShopBasketPage' } } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createBasket
      summary: Creates a draft or a published basket.
      x-partner-types: [shop]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BasketInput' } } }
      responses:
        '201':
          description: The basket.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShopBasket' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/baskets/{basketId}:
    parameters:
      - $ref: '#/components/parameters/BasketId'
    get:
      operationId: getShopBasket
      summary: Returns one of the shop's baskets.
      x-partner-types: [shop]
      responses:
        '200':
          description: The basket.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShopBasket' } } }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateBasket
      summary: Replaces a basket's fields. The status `published` publishes a draft.
      x-partner-types: [shop]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BasketUpdateInput' } } }
      responses:
        '200':
          description: The basket.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShopBasket' } } }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteDraftBasket
      summary: Deletes a draft.
      x-partner-types: [shop]
      responses:
        '204': { description: The draft is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /pro/baskets/{basketId}/quantity:
    put:
      operationId: setBasketQuantity
      summary: Changes the quantity of a live basket, and no other field.
      x-partner-types: [shop]
      parameters:
        - $ref: '#/components/parameters/BasketId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BasketQuantityInput' } } }
      responses:
        '200':
          description: The basket.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShopBasket' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/baskets/{basketId}/publish:
    post:
      operationId: publishDraftBasket
      summary: Publishes a draft as it is stored, in the given slot.
      x-partner-types: [shop]
      parameters:
        - $ref: '#/components/parameters/BasketId'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/BasketSlotInput' } } }
      responses:
        '200':
          description: The basket.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShopBasket' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/baskets/{basketId}/withdraw:
    post:
      operationId: withdrawBasket
      summary: Stops selling a basket. Holds are cancelled and paid orders are kept.
      x-partner-types: [shop]
      parameters:
        - $ref: '#/components/parameters/BasketId'
      responses:
        '200':
          description: The basket.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShopBasket' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/baskets/{basketId}/cancel-orders:
    post:
      operationId: cancelBasketOrders
      summary: Stops selling a basket, cancels its holds and refunds its paid orders in full.
      x-partner-types: [shop]
      parameters:
        - $ref: '#/components/parameters/BasketId'
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/CancellationInput' } }
      responses:
        '200':
          description: The basket.
          content: { application/json: { schema: { $ref: '#/components/schemas/ShopBasket' } } }
        default: { $ref: '#/components/responses/Error' }
  /pro/pickups:
    post:
      operationId: validatePickup
      summary: Completes the partner's paid order that has this pickup code.
      x-partner-types: [shop, farm]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PickupInput' } } }
      responses:
        '200':
          description: The completed order.
          content: { application/json: { schema: { $ref: '#/components/schemas/Order' } } }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    ClosureId: { name: closureId, in: path, required: true, schema: { type: string, format: uuid } }
    RecurringBasketId: { name: recurringBasketId, in: path, required: true, schema: { type: string, format: uuid } }
    BasketId: { name: basketId, in: path, required: true, schema: { type: string, format: uuid } }
    OrderId: { name: orderId, in: path, required: true, schema: { type: string, format: uuid } }
    PartnerId: { name: partnerId, in: path, required: true, schema: { type: string, format: uuid } }
    PayoutId: { name: payoutId, in: path, required: true, schema: { type: string, format: uuid } }
    ProductId: { name: productId, in: path, required: true, schema: { type: string, format: uuid } }
    ConversationId:
      { name: conversationId, in: path, required: true, schema: { type: string, format: uuid } }
    Limit:
      name: limit
      in: query
      description: Defaults to 20.
      schema: { type: integer, minimum: 1, maximum: 100 }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 200 }
    Scope:
      name: scope
      in: query
      required: true
      schema: { $ref: '#/components/schemas/ListScope' }

  requestBodies:
    PhotoUpload:
      required: true
      content:
        multipart/form-data:
          schema:
            type: object
            required: [file]
            properties:
              file: { type: string, format: binary }

  responses:
    Error:
      description: A failure. A 4xx response changes nothing.
      content: { application/json: { schema: { $ref: '#/components/schemas/ErrorBody' } } }

  schemas:
    # Errors
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: Technical English. The app translates `code`. }
        fields:
          type: object
          description: The violations, keyed by the dotted path of the field.
          additionalProperties: { $ref: '#/components/schemas/FieldError' }
        quote: { $ref: '#/components/schemas/Quote' }
    ErrorCode:
      type: string
      enum:
        - account_suspended
        - already_collected
        - already_disputed
        - already_published
        - already_replied
        - already_reviewed
        - basket_changed
        - basket_locked
        - basket_unavailable
        - body_too_large
        - cancellation_closed
        - code_expired
        - code_incorrect
        - code_not_found
        - conversation_blocked
        - correspondent_deleted
        - deletion_blocked
        - dispute_decided
        - dispute_period_over
        - email_taken
        - farm_unavailable
        - forbidden
        - handover_required
        - handover_unavailable
        - internal_error
        - invalid_credentials
        - invalid_input
        - invalid_transition
        - mail_unavailable
        - not_found
        - order_expired
        - order_refunded
        - own_offer
        - partner_suspended
        - password_incorrect
        - payment_pending
        - payments_unavailable
        - phone_taken
        - pickup_time_over
        - product_unavailable
        - profile_required
        - rate_limited
        - sms_limit_reached
        - sms_unavailable
        - sold_out
        - subtotal_too_large
        - too_many_codes
        - too_many_farm_requests
        - too_many_holds
        - too_many_products
        - too_many_recurring_baskets
        - total_mismatch
        - unauthorized
        - unsupported_media_type
        - whatsapp_unavailable
    FieldError:
      type: object
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/FieldErrorReason' }
        limit: { type: integer, description: 'The bound that was exceeded, in the unit of the field.' }
    FieldErrorReason:
      type: string
      enum:
        - before_availability
        - before_start
        - closed
        - discount_too_small
        - in_past
        - invalid
        - not_mobile_number
        - outside_sepa
        - outside_service_area
        - required
        - too_far_ahead
        - too_large
        - too_long
        - too_short
        - too_small

    # Common values
    Area: { type: string, enum: [surplus, farm] }
    Language: { type: string, enum: [fr, en] }
    ListScope: { type: string, enum: [active, past] }
    MunicipalityCode: { type: string, pattern: '^973[0-9]{2}$', description: The INSEE code. }
    Capabilities:
      type: object
      required: [paymentsAvailable, phoneSignInAvailable, mailAvailable, whatsAppAvailable]
      properties:
        paymentsAvailable: { type: boolean }
        phoneSignInAvailable: { type: boolean }
        mailAvailable: { type: boolean }
        whatsAppAvailable: { type: boolean }
        supportEmail: { type: string }
    Photo:
      type: object
      description: The URLs are relative to the server's origin, and their content never changes.
      required: [id, url, cardUrl]
      properties:
        id: { type: string, format: uuid }
        url: { type: string }
        cardUrl: { type: string }
    Location:
      type: object
      required: [address, municipalityCode, latitude, longitude]
      properties:
        address: { type: string }
        municipalityCode: { $ref: '#/components/schemas/MunicipalityCode' }
        latitude: { type: number, format: double }
        longitude: { type: number, format: double }
    TimeWindow:
      type: object
      required: [start, end]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
    Quote:
      type: object
      required: [subtotalCents, handoverFeeCents, serviceFeeCents, totalCents]
      properties:
        subtotalCents: { type: integer }
        handoverFeeCents: { type: integer }
        serviceFeeCents: { type: integer }
        totalCents: { type: integer }

    # Accounts
    DisplayName: { type: string, minLength: 1, maxLength: 60 }
    NewPassword: { type: string, minLength: 8, description: At most 72 bytes of UTF-8. }
    SignUpInput:
      type: object
      required: [email, password, displayName, municipalityCode]
      properties:
        email: { type: string, maxLength: 254 }
        password: { $ref: '#/components/schemas/NewPassword' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        municipalityCode: { $ref: '#/components/schemas/MunicipalityCode' }
        language: { $ref: '#/components/schemas/Language' }
    SignInInput:
      type: object
      required: [email, password]
      properties:
        email: { type: string, maxLength: 254 }
        password: { type: string }
    ProfileInput:
      type: object
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
        municipalityCode: { $ref: '#/components/schemas/MunicipalityCode' }
        language: { $ref: '#/components/schemas/Language' }
        lastArea: { $ref: '#/components/schemas/Area' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required: [id, displayName, municipalityCode, language, lastArea]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        phoneNumber: { type: string, description: 'In international format, with spaces.' }
        displayName: { type: string }
        municipalityCode: { $ref: '#/components/schemas/MunicipalityCode' }
        language: { $ref: '#/components/schemas/Language' }
        lastArea: { $ref: '#/components/schemas/Area' }
        partner: { $ref: '#/components/schemas/OwnPartner' }

    # Phone sign-in, passwords and identity confirmation
    MobileNumber: { type: string, maxLength: 32, description: 'National or international, with any spacing.' }
    VerificationCode: { type: string, maxLength: 16, description: Six digits. Spaces are ignored. }
    CodeDelivery:
      type: object
      required: [recipient, resendAt]
      properties:
        recipient: { type: string, description: 'The number or the address, for display.' }
        resendAt: { type: string, format: date-time, description: An earlier request keeps the current code. }
    IdentityProof:
      type: object
      description: |
        Either the password or a code from `requestIdentityCode`. A refusal is 403 `password_incorrect`,
        `code_incorrect` or `code_expired`, and leaves the session valid.
      properties:
        password: { type: string }
        code: { $ref: '#/components/schemas/VerificationCode' }
    IdentityProofInput:
      type: object
      required: [proof]
      properties:
        proof: { $ref: '#/components/schemas/IdentityProof' }
    SignInCodeInput:
      type: object
      required: [phoneNumber]
      properties:
        phoneNumber: { $ref: '#/components/schemas/MobileNumber' }
        language: { $ref: '#/components/schemas/Language' }
    NewProfile:
      type: object
      required: [displayName, municipalityCode]
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
        municipalityCode: { $ref: '#/components/schemas/MunicipalityCode' }
        language: { $ref: '#/components/schemas/Language' }
    PhoneSignInInput:
      type: object
      required: [phoneNumber, code]
      properties:
        phoneNumber: { $ref: '#/components/schemas/MobileNumber' }
        code: { $ref: '#/components/schemas/VerificationCode' }
        profile: { $ref: '#/components/schemas/NewProfile' }
    PhoneLinkCodeInput:
      type: object
      required: [phoneNumber, proof]
      properties:
        phoneNumber: { $ref: '#/components/schemas/MobileNumber' }
        proof: { $ref: '#/components/schemas/IdentityProof' }
    PhoneLinkInput:
      type: object
      required: [phoneNumber, code]
      properties:
        phoneNumber: { $ref: '#/components/schemas/MobileNumber' }
        code: { $ref: '#/components/schemas/VerificationCode' }
    PasswordResetCodeInput:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
    PasswordResetInput:
      type: object
      required: [email, code, newPassword]
      properties:
        email: { type: string, maxLength: 254 }
        code: { $ref: '#/components/schemas/VerificationCode' }
        newPassword: { $ref: '#/components/schemas/NewPassword' }
    PasswordChangeInput:
      type: object
      required: [newPassword, proof]
      properties:
        newPassword: { $ref: '#/components/schemas/NewPassword' }
        proof: { $ref: '#/components/schemas/IdentityProof' }

    # Privacy
    DataExport:
      type: object
      required: [exportedAt, photoUrls, tables]
      properties:
        exportedAt: { type: string, format: date-time }
        photoUrls: { type: array, items: { type: string } }
        tables:
          type: object
          description: Maps the name of a table to the user's rows. An empty table is left out.
          additionalProperties: true
    DeletionBlockers:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DeletionBlocker' } }
    DeletionBlocker:
      type: object
      required: [kind, count]
      properties:
        kind: { type: string, enum: [placedOrders, receivedOrders, disputes, payouts] }
        count: { type: integer, description: Always 1 for `payouts`. }

    # Legal texts
    LegalDocumentName: { type: string, enum: [terms, privacy] }
    LegalDocument:
      type: object
      required: [title, version, sections]
      properties:
        title: { type: string }
        version: { type: string }
        sections: { type: array, items: { $ref: '#/components/schemas/LegalSection' } }
    LegalSection:
      type: object
      required: [heading, paragraphs]
      properties:
        heading: { type: string }
        paragraphs: { type: array, items: { type: string } }

    # Partners
    PartnerType: { type: string, enum: [shop, farm] }
    PartnerStatus: { type: string, enum: [pending, approved, rejected, suspended] }
    PartnerSummary:
      type: object
      required: [id, name, location]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        location: { $ref: '#/components/schemas/Location' }
        rating: { $ref: '#/components/schemas/Rating' }
    OwnPartner:
      type: object
      required: [id, type, name, status]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/PartnerType' }
        name: { type: string }
        status: { $ref: '#/components/schemas/PartnerStatus' }
        suspensionReason: { type: string }

    # Baskets
    BasketStatus: { type: string, enum: [draft, published, soldOut, expired, withdrawn] }
    BasketCategory: { type: string, enum: [bakery, meals, produce, grocery, other] }
    Allergen:
      type: string
      enum:
        - gluten
        - crustaceans
        - eggs
        - fish
        - peanuts
        - soy
        - milk
        - treeNuts
        - celery
        - mustard
        - sesame
        - sulphites
        - lupin
        - molluscs
    Allergens:
      type: array
      description: The possible allergens. An empty list declares that there are none.
      uniqueItems: true
      items: { $ref: '#/components/schemas/Allergen' }
    Basket:
      type: object
      required:
        - id
        - partner
        - title
        - description
        - category
        - allergens
        - photo
        - originalValueCents
        - priceCents
        - discountPercent
        - remaining
        - slotStart
        - slotEnd
        - status
      properties:
        id: { type: string, format: uuid }
        partner: { $ref: '#/components/schemas/PartnerSummary' }
        title: { type: string }
        description: { type: string }
        category: { $ref: '#/components/schemas/BasketCategory' }
        allergens: { $ref: '#/components/schemas/Allergens' }
        photo: { $ref: '#/components/schemas/Photo' }
        originalValueCents: { type: integer }
        priceCents: { type: integer }
        discountPercent: { type: integer, description: Rounded down. }
        remaining: { type: integer }
        slotStart: { type: string, format: date-time }
        slotEnd: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/BasketStatus' }
    BasketDetail:
      allOf:
        - $ref: '#/components/schemas/Basket'
        - type: object
          required: [quote]
          properties:
            quote: { $ref: '#/components/schemas/Quote' }
    BasketPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Basket' } }
        nextCursor: { type: string, nullable: true }

    # Farms and partner pages
    ProductUnit: { type: string, enum: [kg, piece, bunch] }
    Product:
      type: object
      required: [id, name, unit, unitPriceCents, photo, isAvailable]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        unit: { $ref: '#/components/schemas/ProductUnit' }
        unitPriceCents: { type: integer }
        photo: { $ref: '#/components/schemas/Photo' }
        isAvailable: { type: boolean }
        availableFrom:
          type: string
          format: date
          description: The first handover day of a pre-order. Absent once that day has begun.
    RelayPoint:
      type: object
      required: [id, name, location, hours, feeCents]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        location: { $ref: '#/components/schemas/Location' }
        hours: { type: string, description: The opening hours as free text. }
        feeCents: { type: integer }
    HandoverMode: { type: string, enum: [farm, relay, delivery] }
    WeeklyWindow:
      type: object
      description: The minutes count from midnight in America/Cayenne.
      required: [weekday, startMinute, endMinute]
      properties:
        weekday: { type: integer, minimum: 1, maximum: 7, description: 1 is Monday. }
        startMinute: { type: integer, minimum: 0, maximum: 1439 }
        endMinute: { type: integer, minimum: 0, maximum: 1439 }
    HandoverOption:
      type: object
      required: [id, mode, feeCents, weeklyWindows, deliveryMunicipalityCodes]
      properties:
        id: { type: string, format: uuid }
        mode: { $ref: '#/components/schemas/HandoverMode' }
        feeCents: { type: integer }
        weeklyWindows: { type: array, items: { $ref: '#/components/schemas/WeeklyWindow' } }
        relayPoint: { $ref: '#/components/schemas/RelayPoint' }
        deliveryMunicipalityCodes:
          type: array
          description: Empty unless the mode is `delivery`.
          items: { $ref: '#/components/schemas/MunicipalityCode' }
    ListingRequirement: { type: string, enum: [availableProduct, handoverOption] }
    FarmCatalog:
      type: object
      required: [products, handoverOptions, unmetRequirements]
      properties:
        products: { type: array, items: { $ref: '#/components/schemas/Product' } }
        handoverOptions: { type: array, items: { $ref: '#/components/schemas/HandoverOption' } }
        unmetRequirements:
          type: array
          description: What the farm lacks in order to be listed and to take requests.
          items: { $ref: '#/components/schemas/ListingRequirement' }
    FarmSummary:
      type: object
      description: Only available products count.
      required:
        - id
        - name
        - photo
        - location
        - productNames
        - lowestPriceCents
        - lowestPriceUnit
        - handoverModes
        - handoverDays
        - nextHandover
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        photo: { $ref: '#/components/schemas/Photo' }
        location: { $ref: '#/components/schemas/Location' }
        rating: { $ref: '#/components/schemas/Rating' }
        productNames: { type: array, items: { type: string } }
        lowestPriceCents: { type: integer }
        lowestPriceUnit: { $ref: '#/components/schemas/ProductUnit' }
        handoverModes: { type: array, items: { $ref: '#/components/schemas/HandoverMode' } }
        handoverDays: { type: array, items: { $ref: '#/components/schemas/HandoverDay' } }
        nextHandover: { $ref: '#/components/schemas/TimeWindow' }
    HandoverDay:
      type: object
      required: [mode, weekday]
      properties:
        mode: { $ref: '#/components/schemas/HandoverMode' }
        weekday: { type: integer, description: 1 is Monday. }
    FarmPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FarmSummary' } }
        nextCursor: { type: string, nullable: true }
    PartnerProfile:
      type: object
      required: [id, type, name, description, photo, location, legalName, siret]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/PartnerType' }
        name: { type: string }
        description: { type: string }
        photo: { $ref: '#/components/schemas/Photo' }
        location: { $ref: '#/components/schemas/Location' }
        rating: { $ref: '#/components/schemas/Rating' }
        legalName: { type: string }
        siret: { type: string }
        farm: { $ref: '#/components/schemas/FarmCatalog' }
        closure: { $ref: '#/components/schemas/ClosedDays' }
        nextBasket: { $ref: '#/components/schemas/NextBasket' }
        baskets:
          description: A shop's live baskets by slot start, with the sold-out ones last.
          type: array
          items: { $ref: '#/components/schemas/Basket' }

    # Partner applications and business settings
    Business:
      type: object
      description: A partner as its owner sees it.
      required:
        - id
        - type
        - status
        - name
        - description
        - legalName
        - siret
        - alertEmail
        - photo
        - location
        - holderName
        - maskedIban
        - submittedAt
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/PartnerType' }
        status: { $ref: '#/components/schemas/PartnerStatus' }
        name: { type: string }
        description: { type: string }
        legalName: { type: string }
        siret: { type: string }
        alertEmail: { type: string }
        photo: { $ref: '#/components/schemas/Photo' }
        location: { $ref: '#/components/schemas/Location' }
        holderName: { type: string }
        maskedIban: { type: string, example: FR•• •••• 0189 }
        rejectionReason: { type: string }
        submittedAt: { type: string, format: date-time }
    BusinessProfileInput:
      type: object
      required:
        [name, description, alertEmail, photoId, address, municipalityCode, latitude, longitude]
      properties:
        name: { type: string, maxLength: 60 }
        description: { type: string, maxLength: 500 }
        alertEmail: { type: string, maxLength: 254 }
        photoId: { type: string, format: uuid }
        address: { type: string, maxLength: 200 }
        municipalityCode: { $ref: '#/components/schemas/MunicipalityCode' }
        latitude:
          type: number
          format: double
          description: A pin outside French Guiana is `outside_service_area` on this field.
        longitude: { type: number, format: double }
    BankAccountInput:
      type: object
      required: [holderName, iban]
      properties:
        holderName: { type: string, maxLength: 70 }
        iban: { type: string, maxLength: 64, description: Spaces and letter case are ignored. }
    ApplicationInput:
      allOf:
        - $ref: '#/components/schemas/BusinessProfileInput'
        - $ref: '#/components/schemas/BankAccountInput'
        - type: object
          required: [type, legalName, siret]
          properties:
            type: { $ref: '#/components/schemas/PartnerType' }
            legalName: { type: string, maxLength: 120 }
            siret: { type: string, maxLength: 32, description: Spaces are ignored. }
    BankAccountChangeInput:
      allOf:
        - $ref: '#/components/schemas/BankAccountInput'
        - $ref: '#/components/schemas/IdentityProofInput'
    WhatsAppLink:
      type: object
      required: [isLinked]
      properties:
        isLinked: { type: boolean }
        phoneNumber: { type: string, description: Absent for a sender who shows a username. }
        pendingCode: { $ref: '#/components/schemas/WhatsAppCode' }
    WhatsAppCode:
      type: object
      required: [code, expiresAt, recipientNumber, chatUrl]
      properties:
        code: { type: string }
        expiresAt: { type: string, format: date-time }
        recipientNumber: { type: string }
        chatUrl: { type: string, description: Opens WhatsApp with the code filled in. }

    # Payouts
    PayoutStatus: { type: string, enum: [pending, sent, failed] }
    Payout:
      type: object
      required:
        - id
        - reference
        - periodStart
        - periodEnd
        - orderCount
        - saleCents
        - refundCents
        - amountCents
        - status
        - statusChangedAt
      properties:
        id: { type: string, format: uuid }
        reference: { type: string, description: Also appears on the bank transfer. }
        periodStart: { type: string, format: date, description: A Monday. }
        periodEnd: { type: string, format: date, description: The Sunday of the same week. }
        orderCount: { type: integer }
        saleCents: { type: integer }
        refundCents: { type: integer }
        amountCents: { type: integer, minimum: 1 }
        status: { $ref: '#/components/schemas/PayoutStatus' }
        statusChangedAt: { type: string, format: date-time }
        failureReason: { type: string }
        maskedIban: { type: string, description: Present once the payout is in a bank file. }
    PayoutPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Payout' } }
        nextCursor: { type: string, nullable: true }
    PayoutItem:
      type: object
      description: A deduction takes back what was refunded after the order's sale entered a payout.
      required: [id, orderId, kind, title, photo, saleCents, refundCents, amountCents, occurredAt]
      properties:
        id: { type: string, format: uuid }
        orderId: { type: string, format: uuid }
        kind: { type: string, enum: [sale, deduction] }
        title: { type: string }
        photo: { $ref: '#/components/schemas/Photo' }
        basketCount: { type: integer, description: Absent for a farm order. }
        saleCents: { type: integer }
        refundCents: { type: integer }
        amountCents: { type: integer }
        occurredAt: { type: string, format: date-time }
    PayoutItemPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PayoutItem' } }
        nextCursor: { type: string, nullable: true }
    PayoutStatement:
      type: object
      description: The CSV travels inside JSON, because HTTP clients strip the byte order mark of a text response.
      required: [fileName, content]
      properties:
        fileName: { type: string }
        content: { type: string }
    PayoutSummary:
      type: object
      required:
        - nextPayoutAt
        - nextAmountCents
        - disputedCents
        - debtCents
        - weekStart
        - weekEarningsCents
        - dailyEarningsCents
      properties:
        nextPayoutAt: { type: string, format: date-time }
        nextAmountCents: { type: integer }
        disputedCents: { type: integer, description: Waits for the outcome of open disputes. }
        debtCents: { type: integer, description: Refunds that later sales have to cover. }
        weekStart: { type: string, format: date-time }
        weekEarningsCents: { type: integer }
        dailyEarningsCents: { type: array, minItems: 7, maxItems: 7, items: { type: integer } }

    # Farm catalog management
    ProductInput:
      type: object
      required: [name, unit, unitPriceCents, photoId, isAvailable]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        unit: { $ref: '#/components/schemas/ProductUnit' }
        unitPriceCents: { type: integer, minimum: 1, maximum: 100000 }
        photoId: { type: string, format: uuid }
        isAvailable: { type: boolean }
        availableFrom: { type: string, format: date, description: From today to 365 days ahead. }
        clientId:
          type: string
          format: uuid
          description: The same for every retry of a creation, which then updates the first product.
    AvailabilityInput:
      type: object
      required: [isAvailable]
      properties:
        isAvailable: { type: boolean }
    RelayPointList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RelayPoint' } }
    HandoverOptionInput:
      type: object
      description: The mode `relay` takes `relayPointId`, and `delivery` takes both delivery fields.
      required: [mode, weeklyWindows]
      properties:
        mode: { $ref: '#/components/schemas/HandoverMode' }
        weeklyWindows:
          type: array
          minItems: 1
          maxItems: 28
          items: { $ref: '#/components/schemas/WeeklyWindow' }
        relayPointId: { type: string, format: uuid }
        deliveryFeeCents: { type: integer, minimum: 0, maximum: 10000 }
        deliveryMunicipalityCodes:
          type: array
          uniqueItems: true
          items: { $ref: '#/components/schemas/MunicipalityCode' }

    # Orders and payments
    OrderQuantity: { type: integer, minimum: 1, maximum: 5 }
    OrderStatus:
      type: string
      enum:
        - held
        - requested
        - accepted
        - partial
        - declined
        - paid
        - collected
        - handedOver
        - noShow
        - cancelled
        - refunded
    OrderStatusReason:
      type: string
      description: Why an order was cancelled, refunded or declined without an answer.
      enum: [customerCancelled, partnerCancelled, paymentExpired, offerWithdrawn, noAnswer, partnerUnavailable, supportRefund, disputeRefund]
    OrderAction:
      type: string
      description: '`answer`, `complete` and `cancelSale` are a farmer''s.'
      enum: [chooseHandover, pay, cancel, answer, complete, cancelSale, reportProblem, review]
    Order:
      type: object
      description: An order keeps its own copy of the offer, so later edits never change it.
      required:
        - id
        - area
        - status
        - isActive
        - isPaymentPending
        - allowedActions
        - partnerId
        - partnerName
        - customerName
        - title
        - photo
        - quote
        - createdAt
      properties:
        id: { type: string, format: uuid }
        area: { $ref: '#/components/schemas/Area' }
        status: { $ref: '#/components/schemas/OrderStatus' }
        statusReason: { $ref: '#/components/schemas/OrderStatusReason' }
        statusNote: { type: string, description: The partner's explanation of a cancellation. }
        isActive: { type: boolean }
        isPaymentPending: { type: boolean, description: A payment attempt is being checked. }
        allowedActions:
          type: array
          description: What the requesting user can do now.
          items: { $ref: '#/components/schemas/OrderAction' }
        partnerId: { type: string, format: uuid }
        partnerName: { type: string }
        customerName: { type: string }
        title: { type: string }
        photo: { $ref: '#/components/schemas/Photo' }
        quote: { $ref: '#/components/schemas/Quote' }
        location: { $ref: '#/components/schemas/Location' }
        window: { $ref: '#/components/schemas/TimeWindow' }
        pickupCode: { type: string, description: Only for the customer of an active paid order. }
        expiresAt: { type: string, format: date-time, description: The deadline of an unpaid order. }
        cancellableUntil:
          type: string
          format: date-time
          description: The end of free cancellation after payment. It can lie in the past.
        paidAt: { type: string, format: date-time }
        completedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
        refundedCents: { type: integer, description: The sum of the refunds. Absent without one. }
        disputeStatus: { $ref: '#/components/schemas/DisputeStatus' }
        isReviewed: { type: boolean, description: Absent without a review. }
        surplus: { $ref: '#/components/schemas/SurplusOrderItem' }
        farm: { $ref: '#/components/schemas/FarmOrderDetails' }
        handover: { $ref: '#/components/schemas/OrderHandover' }
    SurplusOrderItem:
      type: object
      required: [basketId, quantity, unitPriceCents, allergens]
      properties:
        basketId: { type: string, format: uuid }
        quantity: { type: integer }
        unitPriceCents: { type: integer }
        allergens: { $ref: '#/components/schemas/Allergens' }
    OrderPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Order' } }
        nextCursor: { type: string, nullable: true }
    ReservationInput:
      type: object
      required: [basketId, quantity]
      properties:
        basketId: { type: string, format: uuid }
        quantity: { $ref: '#/components/schemas/OrderQuantity' }
    PaymentInput:
      type: object
      required: [orderId, paymentToken, expectedTotalCents]
      properties:
        orderId: { type: string, format: uuid }
        paymentToken: { type: string, minLength: 1, maxLength: 500 }
        expectedTotalCents: { type: integer, minimum: 0, maximum: 100000000 }
    PaymentStatus: { type: string, enum: [paid, failed] }
    PaymentFailureCode:
      type: string
      description: |
        `gateway_timeout` leaves the attempt pending. `order_unavailable` means that the order ended
        during the charge, which is refunded.
      enum: [card_declined, gateway_timeout, order_unavailable]
    PaymentResult:
      type: object
      required: [status, order]
      properties:
        status: { $ref: '#/components/schemas/PaymentStatus' }
        failureCode: { $ref: '#/components/schemas/PaymentFailureCode' }
        pickupCode: { type: string }
        order: { $ref: '#/components/schemas/Order' }

    # Receipts
    Receipt:
      type: object
      required: [number, paidAt, customerName, seller, lines, quote, refunds, legalLine]
      properties:
        number: { type: string }
        paidAt: { type: string, format: date-time }
        customerName: { type: string }
        seller: { $ref: '#/components/schemas/ReceiptSeller' }
        lines: { type: array, items: { $ref: '#/components/schemas/ReceiptLine' } }
        handoverMode: { $ref: '#/components/schemas/HandoverMode' }
        quote: { $ref: '#/components/schemas/Quote' }
        refunds: { type: array, items: { $ref: '#/components/schemas/ReceiptRefund' } }
        legalLine: { type: string }
    ReceiptSeller:
      type: object
      description: The seller as it was at payment.
      required: [name, legalName, siret, address, municipalityCode]
      properties:
        name: { type: string }
        legalName: { type: string }
        siret: { type: string }
        address: { type: string }
        municipalityCode: { $ref: '#/components/schemas/MunicipalityCode' }
    ReceiptLine:
      type: object
      description: A line without `unit` counts baskets.
      required: [name, quantityThousandths, unitPriceCents, totalCents]
      properties:
        name: { type: string }
        quantityThousandths: { type: integer }
        unit: { $ref: '#/components/schemas/ProductUnit' }
        unitPriceCents: { type: integer }
        totalCents: { type: integer }
    ReceiptRefund:
      type: object
      required: [amountCents, createdAt, isPending]
      properties:
        amountCents: { type: integer }
        createdAt: { type: string, format: date-time }
        isPending: { type: boolean, description: True until the payment provider confirms it. }

    # Disputes
    DisputeStatus:
      type: string
      enum: [open, refunded, partiallyRefunded, rejected]
    DisputeReason:
      type: string
      enum: [notReceived, incomplete, poorQuality, notAsDescribed, other]
    PhotoSize:
      type: string
      enum: [card, full]
    DisputeInput:
      type: object
      required: [reason, description]
      properties:
        reason: { $ref: '#/components/schemas/DisputeReason' }
        description: { type: string, maxLength: 1000 }
        photoId: { type: string, format: uuid, description: From `uploadDisputePhoto`. }
    Dispute:
      type: object
      required:
        - id
        - status
        - reason
        - description
        - canReply
        - refundedCents
        - createdAt
        - customerName
        - partnerId
        - partnerName
        - orderTitle
        - orderPhoto
        - orderTotalCents
      properties:
        id: { type: string, format: uuid, description: The order's ID. }
        status: { $ref: '#/components/schemas/DisputeStatus' }
        reason: { $ref: '#/components/schemas/DisputeReason' }
        description: { type: string }
        photo: { $ref: '#/components/schemas/Photo' }
        reply: { $ref: '#/components/schemas/Reply' }
        canReply: { type: boolean, description: The requesting user can reply now. }
        decisionNote: { type: string, description: The administrator's explanation. }
        refundedCents: { type: integer }
        decidedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
        customerName: { type: string }
        partnerId: { type: string, format: uuid }
        partnerName: { type: string }
        orderTitle: { type: string }
        orderPhoto: { $ref: '#/components/schemas/Photo' }
        orderTotalCents: { type: integer }
    DisputePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Dispute' } }
        nextCursor: { type: string, nullable: true }
    ReplyInput:
      type: object
      required: [body]
      properties:
        body: { type: string, maxLength: 1000 }
    Reply:
      type: object
      description: A partner's reply to a dispute or a review.
      required: [body, createdAt]
      properties:
        body: { type: string }
        createdAt: { type: string, format: date-time }

    # Reviews
    Rating:
      type: object
      description: Absent for a partner without a review.
      required: [averageTenths, reviewCount]
      properties:
        averageTenths: { type: integer, description: 48 stands for 4.8 stars. }
        reviewCount: { type: integer }
    ReviewInput:
      type: object
      required: [starCount]
      properties:
        starCount: { type: integer, minimum: 1, maximum: 5 }
        body: { type: string, maxLength: 1000 }
        photoId: { type: string, format: uuid }
    Review:
      type: object
      required: [id, starCount, body, createdAt, customerId, customerName, partnerId, partnerName, orderTitle]
      properties:
        id: { type: string, format: uuid }
        starCount: { type: integer }
        body: { type: string }
        photo: { $ref: '#/components/schemas/Photo' }
        reply: { $ref: '#/components/schemas/Reply' }
        createdAt: { type: string, format: date-time }
        customerId: { type: string, format: uuid }
        customerName: { type: string }
        partnerId: { type: string, format: uuid }
        partnerName: { type: string }
        orderTitle: { type: string }
    ReviewPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Review' } }
        nextCursor: { type: string, nullable: true }

    # Impact
    CustomerImpact:
      type: object
      required: [basketCount, savedCents]
      properties:
        basketCount: { type: integer }
        savedCents: { type: integer, description: The original value minus the totals paid. }
    ShopImpact:
      type: object
      required: [basketCount, recoveredCents]
      properties:
        basketCount: { type: integer }
        recoveredCents: { type: integer, description: The shop's earnings after partial refunds. }

    # Farm orders
    FarmRequestInput:
      type: object
      required: [clientId, farmId, lines]
      properties:
        clientId: { type: string, format: uuid, description: The same for every retry. }
        farmId: { type: string, format: uuid }
        lines:
          type: array
          minItems: 1
          maxItems: 50
          items: { $ref: '#/components/schemas/FarmRequestLine' }
    FarmRequestLine:
      type: object
      required: [productId, quantityThousandths]
      properties:
        productId: { type: string, format: uuid }
        quantityThousandths: { type: integer, minimum: 1, maximum: 1000000 }
    FarmCompletionInput:
      type: object
      required: [clientId]
      properties:
        clientId: { type: string, format: uuid }
    FarmAnswerInput:
      type: object
      required: [clientId, lines, offers]
      properties:
        clientId: { type: string, format: uuid }
        lines:
          type: array
          description: Every line of the request, once.
          maxItems: 50
          items: { $ref: '#/components/schemas/FarmAnswerLine' }
        offers:
          type: array
          description: At least one, unless the answer declines.
          maxItems: 50
          items: { $ref: '#/components/schemas/HandoverOfferInput' }
    FarmAnswerLine:
      type: object
      required: [productId, quantityThousandths]
      properties:
        productId: { type: string, format: uuid }
        quantityThousandths: { type: integer, minimum: 0, maximum: 1000000 }
    HandoverOfferInput:
      type: object
      required: [optionId, window]
      properties:
        optionId: { type: string, format: uuid }
        window: { $ref: '#/components/schemas/TimeWindow' }
    HandoverChoiceInput:
      type: object
      required: [optionId]
      properties:
        optionId: { type: string, format: uuid }
        delivery: { $ref: '#/components/schemas/DeliveryInput' }
    DeliveryInput:
      type: object
      description: Required for a delivery. The address lies in the municipality of the offer.
      required: [address, landmark, phoneNumber]
      properties:
        address: { type: string, maxLength: 150 }
        landmark: { type: string, maxLength: 150 }
        phoneNumber: { type: string, maxLength: 30 }
    FarmOrderDetails:
      type: object
      required: [conversationId, lines, offers]
      properties:
        conversationId: { type: string, format: uuid }
        lines: { type: array, items: { $ref: '#/components/schemas/FarmOrderLine' } }
        offers:
          type: array
          description: Empty unless the order awaits its payment.
          items: { $ref: '#/components/schemas/HandoverOffer' }
    FarmOrderLine:
      type: object
      required: [productId, name, unit, unitPriceCents, photo, requestedThousandths, totalCents]
      properties:
        productId: { type: string, format: uuid }
        name: { type: string }
        unit: { $ref: '#/components/schemas/ProductUnit' }
        unitPriceCents: { type: integer }
        photo: { $ref: '#/components/schemas/Photo' }
        availableFrom: { type: string, format: date-time }
        requestedThousandths: { type: integer }
        acceptedThousandths: { type: integer, description: Absent until the farmer accepts. }
        totalCents: { type: integer, description: 'For the accepted quantity, if there is one.' }
    HandoverOffer:
      type: object
      description: The location of a delivery has an empty address.
      required: [optionId, mode, feeCents, location, window, isAvailable]
      properties:
        optionId: { type: string, format: uuid }
        mode: { $ref: '#/components/schemas/HandoverMode' }
        feeCents: { type: integer }
        relayName: { type: string }
        location: { $ref: '#/components/schemas/Location' }
        window: { $ref: '#/components/schemas/TimeWindow' }
        isAvailable:
          type: boolean
          description: False once the window has started, or if the customer left the municipality of a delivery.
    HandoverProposalPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HandoverProposal' } }
        nextCursor: { type: string, nullable: true }
    HandoverProposal:
      type: object
      required: [orderId, offers]
      properties:
        orderId: { type: string, format: uuid }
        offers: { type: array, items: { $ref: '#/components/schemas/HandoverOffer' } }
    OrderHandover:
      type: object
      description: The chosen offer of a farm order. Its location and window are the order's.
      required: [optionId, mode]
      properties:
        optionId: { type: string, format: uuid }
        mode: { $ref: '#/components/schemas/HandoverMode' }
        relayName: { type: string }
        relayHours: { type: string }
        phoneNumber: { type: string, description: 'The customer''s, for a delivery.' }
        landmark: { type: string }
    FarmOrderStage: { type: string, enum: [toAnswer, awaitingPayment, toHandOver, completed] }
    FarmDashboard:
      type: object
      required: [toAnswerCount, awaitingPaymentCount, toHandOverCount, requests, handovers]
      properties:
        toAnswerCount: { type: integer }
        awaitingPaymentCount: { type: integer }
        toHandOverCount: { type: integer }
        requests:
          type: array
          description: The three requests that expire first.
          items: { $ref: '#/components/schemas/Order' }
        handovers:
          type: array
          description: At most 100 orders, those due today or overdue, then those done today.
          items: { $ref: '#/components/schemas/Order' }

    # Chat
    ConversationInput:
      type: object
      required: [partnerId]
      properties:
        partnerId: { type: string, format: uuid }
    Conversation:
      type: object
      required: [id, correspondent, unreadCount, readSequence, correspondentReadSequence, removedSequences]
      properties:
        id: { type: string, format: uuid }
        correspondent: { $ref: '#/components/schemas/Correspondent' }
        lastMessage: { $ref: '#/components/schemas/MessagePreview' }
        unreadCount: { type: integer }
        readSequence: { type: integer, description: 'The last message that the user has read, or 0.' }
        correspondentReadSequence: { type: integer }
        removedSequences:
          type: array
          description: The texts that were removed, of which the app may have cached the body.
          items: { type: integer }
        blockedAt: { type: string, format: date-time, description: Set while the user blocks the correspondent. }
    Correspondent:
      type: object
      description: The other party. It is a customer unless it has `partner`.
      required: [name, municipalityCode]
      properties:
        name: { type: string }
        municipalityCode: { $ref: '#/components/schemas/MunicipalityCode' }
        partner: { $ref: '#/components/schemas/CorrespondentPartner' }
    CorrespondentPartner:
      type: object
      required: [id, type, photo]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/PartnerType' }
        photo: { $ref: '#/components/schemas/Photo' }
    MessagePreview:
      type: object
      description: It has `orderStatus` if the message is an order card.
      required: [senderId, body, sentAt]
      properties:
        senderId: { type: string, format: uuid }
        body: { type: string }
        orderStatus: { $ref: '#/components/schemas/OrderStatus' }
        sentAt: { type: string, format: date-time }
    ConversationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Conversation' } }
        nextCursor: { type: string, nullable: true }
    UnreadMessageCount:
      type: object
      required: [unreadCount]
      properties:
        unreadCount: { type: integer }
    MessageSequence:
      type: integer
      description: Numbers the messages of a conversation from 1, without gaps.
      minimum: 1
      maximum: 2147483647
    MessageKind: { type: string, enum: [text, orderCard] }
    Message:
      type: object
      description: Each change of an order appends its card again. The app shows the latest one.
      x-go-type: chat.Message
      x-go-type-import: { path: katouri/server/internal/chat }
      required: [id, conversationId, sequence, senderId, clientId, kind, body, sentAt]
      properties:
        id: { type: string, format: uuid }
        conversationId: { type: string, format: uuid }
        sequence: { $ref: '#/components/schemas/MessageSequence' }
        senderId: { type: string, format: uuid }
        clientId: { type: string }
        kind: { $ref: '#/components/schemas/MessageKind' }
        body: { type: string, description: Empty in an order card and in a removed text. }
        orderId: { type: string, format: uuid, description: Only in an order card. }
        sentAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time }
    MessageList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
    ReadPosition:
      type: object
      required: [sequence]
      properties:
        sequence: { $ref: '#/components/schemas/MessageSequence' }

    # Reports and blocks
    ReportInput:
      type: object
      required: [target, reason]
      properties:
        target: { $ref: '#/components/schemas/ReportTarget' }
        reason: { $ref: '#/components/schemas/ReportReason' }
        details: { type: string, maxLength: 500 }
    ReportTarget:
      type: object
      required: [type, id]
      properties:
        type: { $ref: '#/components/schemas/ReportTargetType' }
        id: { type: string, format: uuid }
    ReportTargetType:
      type: string
      enum: [basket, product, review, reviewReply, message]
    ReportReason:
      type: string
      enum: [offensive, misleading, unsafe, spam, other]

    # Favourites
    Favourite:
      description: A shop has `baskets`, and a listed farm has `farm`.
      allOf:
        - $ref: '#/components/schemas/PartnerSummary'
        - type: object
          required: [type, photo, baskets]
          properties:
            type: { $ref: '#/components/schemas/PartnerType' }
            photo: { $ref: '#/components/schemas/Photo' }
            baskets: { type: array, items: { $ref: '#/components/schemas/Basket' } }
            farm: { $ref: '#/components/schemas/FarmSummary' }
    FavouritePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Favourite' } }
        nextCursor: { type: string, nullable: true }
    FavouriteIndex:
      type: object
      required: [partnerIds]
      properties:
        partnerIds: { type: array, items: { type: string, format: uuid }, x-go-name: PartnerIDs }

    # Notifications
    NotificationKind:
      type: string
      enum:
        - newBasket
        - restock
        - message
        - farmAnswer
        - relayDropOff
        - payment
        - cancellation
        - refund
        - farmRequest
        - requestReminder
        - moderation
        - payout
        - partnerAccount
        - dispute
        - review
    Notification:
      type: object
      description: The texts are in the language of the user's profile.
      x-go-type: notifications.Notification
      x-go-type-import: { path: katouri/server/internal/notifications }
      required: [id, kind, title, body, path, isSeen, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        title: { type: string }
        body: { type: string }
        path: { type: string, description: The linking path of the screen that a tap opens. }
        conversationId: { type: string, format: uuid, description: Set if `path` opens one. }
        isSeen: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
    UnseenNotificationCount:
      type: object
      required: [unseenCount]
      properties:
        unseenCount: { type: integer }
    SeenPosition:
      type: object
      required: [createdUntil]
      properties:
        createdUntil: { type: string, format: date-time }
    NotificationSettings:
      type: object
      required: [mutedKinds]
      properties:
        mutedKinds: { type: array, items: { $ref: '#/components/schemas/NotificationKind' } }
    NotificationSettingInput:
      type: object
      required: [kind, isMuted]
      properties:
        kind: { $ref: '#/components/schemas/NotificationKind' }
        isMuted: { type: boolean }
    Installation:
      type: object
      required: [missedNotifications]
      properties:
        missedNotifications:
          type: array
          description: The 10 latest unseen ones since the first registration, newest first.
          items: { $ref: '#/components/schemas/Notification' }

    # Socket
    ClientEvents:
      type: object
      description: |
        A frame of the WebSocket at `/socket` is `{type, data}`, of at most 16 KiB. This maps each
        `type` that a client sends to its `data`. The first frame must be `authenticate`.
      properties:
        authenticate: { $ref: '#/components/schemas/SocketCredentials' }
        message.send: { $ref: '#/components/schemas/MessageInput' }
        ping: { type: object }
    ServerEvents:
      type: object
      description: Maps each `type` that the server sends to its `data`.
      properties:
        basket.restocked: { $ref: '#/components/schemas/BasketRestock' }
        message.new: { $ref: '#/components/schemas/Message' }
        message.rejected: { $ref: '#/components/schemas/MessageRejection' }
        message.removed: { type: object }
        notification.new: { $ref: '#/components/schemas/Notification' }
        order.updated: { $ref: '#/components/schemas/OrderUpdate' }
        pong: { type: object }
        read: { $ref: '#/components/schemas/ReadReceipt' }
        ready: { type: object }
        recurringBasket.published: { type: object, description: Sent to the shop. }
        user.updated: { type: object, description: The user or their business has changed. }
    SocketCredentials:
      type: object
      required: [token]
      properties:
        token: { type: string }
    MessageInput:
      type: object
      required: [conversationId, clientId, body]
      additionalProperties: false
      properties:
        conversationId: { type: string, format: uuid }
        clientId:
          type: string
          description: Chosen by the sender. Sending it again stores nothing new.
          pattern: '^[A-Za-z0-9_-]{1,64}$'
        body: { type: string, maxLength: 1000 }
    MessageRejection:
      type: object
      required: [clientId, error]
      properties:
        clientId: { type: string }
        error: { $ref: '#/components/schemas/ErrorBody' }
    ReadReceipt:
      type: object
      required: [conversationId, readerId, sequence]
      properties:
        conversationId: { type: string, format: uuid }
        readerId: { type: string, format: uuid }
        sequence: { type: integer }
    OrderUpdate:
      type: object
      required: [orderId, area, status]
      properties:
        orderId: { type: string, format: uuid }
        area: { $ref: '#/components/schemas/Area' }
        status: { $ref: '#/components/schemas/OrderStatus' }

    # Restock alerts
    RestockAlertIndex:
      type: object
      required: [basketIds]
      properties:
        basketIds: { type: array, items: { type: string, format: uuid }, x-go-name: BasketIDs }
    BasketRestock:
      type: object
      description: Sent to the subscribers, whose alerts have now ended.
      required: [basketId]
      properties:
        basketId: { type: string, format: uuid }

    # Closures
    ClosedDays:
      type: object
      description: Days in America/Cayenne. Both are included.
      required: [firstDay, lastDay]
      properties:
        firstDay: { type: string, format: date }
        lastDay: { type: string, format: date, description: At most 365 days ahead. }
    Closure:
      allOf:
        - $ref: '#/components/schemas/ClosedDays'
        - type: object
          required: [id, orderCount, basketCount]
          properties:
            id: { type: string, format: uuid }
            orderCount:
              type: integer
              description: Paid or answered orders with a window in these days.
            basketCount: { type: integer, description: Live baskets with a slot in these days. }
    ClosureList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Closure' } }

    # Recurring baskets
    BasketSchedule:
      type: object
      required: [weekdays, startMinute, durationMinutes, leadMinutes]
      properties:
        weekdays:
          type: array
          description: The days on which the slot starts. 1 is Monday.
          minItems: 1
          uniqueItems: true
          items: { type: integer, minimum: 1, maximum: 7 }
        startMinute:
          type: integer
          description: Counts from midnight in America/Cayenne.
          minimum: 0
          maximum: 1439
        durationMinutes: { type: integer, minimum: 1, maximum: 1440 }
        leadMinutes:
          type: integer
          description: The time from the publication to the start of the slot.
          minimum: 5
          maximum: 1440
    RecurringBasketInput:
      allOf:
        - $ref: '#/components/schemas/BasketContentInput'
        - type: object
          required: [schedule]
          properties:
            schedule: { $ref: '#/components/schemas/BasketSchedule' }
            clientId:
              type: string
              format: uuid
              description: The same for every retry of a creation, which then updates the first one.
    CreatedRecurringBasket:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
    RecurringBasket:
      type: object
      required: [id, title, description, category, allergens, photo, originalValueCents, priceCents, quantity, schedule, isPaused, occurrences]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        description: { type: string }
        category: { $ref: '#/components/schemas/BasketCategory' }
        allergens: { $ref: '#/components/schemas/Allergens' }
        photo: { $ref: '#/components/schemas/Photo' }
        originalValueCents: { type: integer }
        priceCents: { type: integer }
        quantity: { type: integer }
        schedule: { $ref: '#/components/schemas/BasketSchedule' }
        isPaused: { type: boolean }
        occurrences:
          type: array
          description: The next seven. A published one is listed until its slot ends.
          items: { $ref: '#/components/schemas/Occurrence' }
    RecurringBasketList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RecurringBasket' } }
    OccurrenceStatus:
      type: string
      description: The occurrences of a suspended shop are `paused`.
      enum: [scheduled, published, skipped, closed, paused]
    Occurrence:
      type: object
      description: One day of a recurring basket. Once published, `basket` holds its current values.
      required: [day, status, publishesAt, slot, quantity]
      properties:
        day: { type: string, format: date }
        status: { $ref: '#/components/schemas/OccurrenceStatus' }
        publishesAt: { type: string, format: date-time }
        slot: { $ref: '#/components/schemas/TimeWindow' }
        quantity: { type: integer }
        basket: { $ref: '#/components/schemas/ShopBasket' }
    OccurrenceInput:
      type: object
      required: [day, isSkipped, quantity]
      properties:
        day: { type: string, format: date }
        isSkipped: { type: boolean }
        quantity: { type: integer, minimum: 1, maximum: 1000000 }
    PauseInput:
      type: object
      required: [isPaused]
      properties:
        isPaused: { type: boolean }
    NextBasket:
      type: object
      description: The recurring basket that a shop publishes next.
      required: [title, photo, priceCents, publishesAt, slot]
      properties:
        title: { type: string }
        photo: { $ref: '#/components/schemas/Photo' }
        priceCents: { type: integer }
        publishesAt: { type: string, format: date-time }
        slot: { $ref: '#/components/schemas/TimeWindow' }

    # Shop management
    BasketContentInput:
      type: object
      description: The fields that a basket and a recurring basket share.
      required: [title, description, category, allergens, photoId, originalValueCents, priceCents, quantity]
      properties:
        title: { type: string, minLength: 1, maxLength: 80 }
        description: { type: string, maxLength: 500 }
        category: { $ref: '#/components/schemas/BasketCategory' }
        allergens: { $ref: '#/components/schemas/Allergens' }
        photoId: { type: string, format: uuid }
        originalValueCents: { type: integer, minimum: 1, maximum: 100000 }
        priceCents: { type: integer, minimum: 1, maximum: 100000 }
        quantity: { type: integer, minimum: 1, maximum: 1000000 }
    BasketInputStatus:
      type: string
      enum: [draft, published]
    BasketInput:
      allOf:
        - $ref: '#/components/schemas/BasketContentInput'
        - type: object
          required: [slotStart, slotEnd, status]
          properties:
            slotStart: { type: string, format: date-time }
            slotEnd: { type: string, format: date-time, description: At most 24 hours after the start. }
            status: { $ref: '#/components/schemas/BasketInputStatus' }
            clientId:
              type: string
              format: uuid
              description: The same for every retry of a creation, which then updates the first basket.
    BasketUpdateInput:
      allOf:
        - $ref: '#/components/schemas/BasketInput'
        - type: object
          required: [expectedVersion]
          properties:
            expectedVersion:
              type: integer
              minimum: 1
              description: The `version` that the edit started from. An outdated one answers 409 `basket_changed`.
    BasketQuantityInput:
      type: object
      required: [quantity]
      properties:
        quantity: { type: integer, minimum: 1, maximum: 1000000 }
    BasketSlotInput:
      type: object
      required: [slotStart, slotEnd]
      properties:
        slotStart: { type: string, format: date-time }
        slotEnd: { type: string, format: date-time }
    ShopBasketAction:
      type: string
      enum: [edit, publish, delete, changeQuantity, withdraw, cancelOrders, republish]
    ShopBasket:
      allOf:
        - $ref: '#/components/schemas/Basket'
        - type: object
          required: [version, quantity, activeOrderCount, allowedActions, republishSlot]
          properties:
            version: { type: integer, description: Increases with each edit by the shop. Orders do not change it. }
            quantity: { type: integer, description: Held plus sold plus `remaining`. }
            activeOrderCount:
              type: integer
              description: Held and paid orders. Above zero, the prices and the slot are locked.
            allowedActions:
              type: array
              items: { $ref: '#/components/schemas/ShopBasketAction' }
            republishSlot: { $ref: '#/components/schemas/TimeWindow' }
    ShopBasketPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ShopBasket' } }
        nextCursor: { type: string, nullable: true }
    ShopDashboard:
      type: object
      description: The counts are numbers of baskets.
      required: [toHandOverCount, collectedCount, onSaleCount, reservations, recurringBaskets]
      properties:
        toHandOverCount: { type: integer }
        collectedCount: { type: integer }
        onSaleCount: { type: integer }
        reservations:
          type: array
          description: At most 100 of today's orders, those to hand over first.
          items: { $ref: '#/components/schemas/Order' }
        republishSuggestion: { $ref: '#/components/schemas/ShopBasket' }
        recurringBaskets: { type: array, items: { $ref: '#/components/schemas/RecurringBasket' } }
    CancellationInput:
      type: object
      required: [reason]
      properties:
        reason: { type: string, minLength: 1, maxLength: 300 }
    PickupInput:
      type: object
      required: [pickupCode]
      properties:
        pickupCode: { type: string, maxLength: 20, description: Six digits. Spaces are ignored. }
