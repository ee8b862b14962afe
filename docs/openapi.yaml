openapi: 3.1.0
info:
  title: Shikena's Edge Functions
  version: 1.0.0
  description: >-
    Money is whole kobo, and a field with nothing to say is left out. Any function may refuse with `wrong_method` (405)
    or `too_large` (413), for a body over 64 kB; any that takes a token, with `signed_out` (401), `invalid_request` (400)
    or `not_configured` (503). A refusal moves no money. After `internal` (500) or no answer, the outcome is unknown.
    Reads are database functions, listed in architecture.md. The rules are in money.md.
servers:
  - url: '{project}/functions/v1'
    variables:
      project: { default: 'http://127.0.0.1:54321' }
security: [{ customer: [] }]

paths:
  /create-order:
    post:
      summary: Debit the wallet and deliver, once for each key
      description: >-
        Refusals: `insufficient_balance` (402); `wrong_pin`, `account_closing`, `spending_paused`, `spending_capped`
        (403); `pin_not_set`, `price_changed`, `product_unavailable`, `verification_required`, `repeat_purchase`,
        `key_conflict`, `key_closed` (409); `pin_locked` (423); `too_many_requests` (429).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [idempotencyKey, item, totalKobo, pinDigest]
              properties:
                idempotencyKey: { type: string, format: uuid }
                item: { $ref: '#/components/schemas/OrderItem' }
                totalKobo: { type: integer, minimum: 1, description: Charged only if the server's own total agrees. }
                pinDigest: { $ref: '#/components/schemas/PinDigest' }
                repeatConfirmed: { type: boolean, description: The customer's yes to `repeat_purchase`. }
      responses:
        '200':
          description: The key's order as it stands, which may be open or refunded.
          content:
            application/json:
              schema:
                type: object
                required: [receipt, balanceKobo]
                properties:
                  receipt: { $ref: '#/components/schemas/OrderReceipt' }
                  balanceKobo: { type: integer }
        default: { $ref: '#/components/responses/Error' }

  /verify-number:
    post:
      summary: Ask the vendor about a decoder, meter or JAMB profile
      description: >-
        Refusals: `number_not_found` (404); `product_unavailable` (409); `too_many_requests` (429);
        `provider_unavailable` (503).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [category, provider, number]
              properties:
                category: { enum: [tv, electricity, exam] }
                provider: { type: string }
                productCode: { type: string, description: The meter's type. Required for electricity. }
                number: { type: string }
      responses:
        '200':
          description: Found. An order may name this `id` for 30 minutes.
          content:
            application/json:
              schema:
                type: object
                required: [id]
                properties:
                  id: { type: string, format: uuid }
                  customerName: { type: string }
                  address: { type: string }
                  status: { enum: [active, expired, suspended] }
                  bouquet: { type: string }
                  productCode: { type: string }
                  dueDate: { type: string, format: date }
                  renewalKobo: { type: integer }
                  minimumKobo: { type: integer }
                  renewal:
                    description: What to order to renew a decoder for `renewalKobo`.
                    type: object
                    required: [productCode, productName]
                    properties:
                      productCode: { type: string }
                      productName: { type: string }
                      validityDays: { type: integer }
                  saved: { $ref: '#/components/schemas/SavedDecoder' }
        default: { $ref: '#/components/responses/Error' }

  /set-pin:
    post:
      summary: Set the first transaction PIN
      description: 'Refusals: `account_unclaimed`, `pin_already_set` (409).'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [pinDigest]
              properties: { pinDigest: { $ref: '#/components/schemas/PinDigest' } }
      responses:
        '200': { description: 'Set. The body is `{}`.' }
        default: { $ref: '#/components/responses/Error' }

  /reset-pin:
    post:
      summary: Check the password, and replace the PIN if one is given
      description: >-
        Refusals: `wrong_password` (403); `pin_not_set` (409); `password_locked` (423); `too_many_requests` (429).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [password]
              properties:
                password: { type: string, format: password }
                pinDigest: { $ref: '#/components/schemas/PinDigest' }
      responses:
        '200':
          description: The password is right. Without `pinDigest` nothing changes, and the body is `{}`.
          content:
            application/json:
              schema: { type: object, properties: { profile: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Error' }

  /request-deletion:
    post:
      summary: Check the password, and mark the account for removal
      description: >-
        Refusals: `wrong_password` (403); `password_locked` (423); `too_many_requests` (429).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [password]
              properties:
                password: { type: string, format: password }
      responses:
        '200':
          description: The profile, with its `deletion`. Asking again keeps the first date.
          content:
            application/json:
              schema: { type: object, properties: { profile: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Error' }

  /start-funding:
    post:
      summary: Start a card funding, which only the webhook can credit
      description: 'Refusals: `account_closing` (403); `too_many_requests` (429); `gateway_unavailable` (503).'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [amountKobo]
              properties: { amountKobo: { type: integer, minimum: 10000, maximum: 50000000 } }
      responses:
        '200':
          description: The page to open, and the pending funding.
          content:
            application/json:
              schema:
                type: object
                required: [checkoutUrl, receipt]
                properties:
                  checkoutUrl: { type: string, format: uri }
                  receipt: { $ref: '#/components/schemas/FundingReceipt' }
        default: { $ref: '#/components/responses/Error' }

  /transfer-account:
    post:
      summary: Get the customer's dedicated bank account, asking for one if need be
      description: Refuses as `start-funding` does.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                identity:
                  description: The answer to `needs_identity`. Passed on, and never stored.
                  type: object
                  required: [kind, number]
                  properties: { kind: { enum: [bvn, nin] }, number: { type: string, description: 11 digits. } }
      responses:
        '200':
          description: The account. Only a ready one has more than a status.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { enum: [ready, needs_identity, issuing, refused] }
                  bankName: { type: string }
                  accountName: { type: string }
                  accountNumber: { type: string }
        default: { $ref: '#/components/responses/Error' }

  /answer-ticket:
    post:
      summary: Reply to a ticket, and notify its customer
      security: [{ agent: [] }]
      description: >-
        The same `messageId` with the same words is added once.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [ticketId, messageId, message]
              properties:
                ticketId: { type: string, format: uuid }
                messageId: { type: string, format: uuid }
                message: { type: string, minLength: 1, maxLength: 2000 }
      responses:
        '200': { description: 'Sent. The body is `{}`.' }
        default: { $ref: '#/components/responses/Error' }

  /check-order:
    post:
      summary: Ask the vendor about an order, and settle by its answer
      security: [{ agent: [] }]
      description: >-
        Refusals: `provider_unavailable` (503).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [orderId]
              properties:
                orderId: { type: string, format: uuid }
      responses:
        '200': { $ref: '#/components/responses/VendorCheck' }
        default: { $ref: '#/components/responses/Error' }

  /refund-order:
    post:
      summary: Check an order with the vendor, and refund it if it is still open
      security: [{ agent: [] }]
      description: >-
        Refusals: `invalid_request` (400), while the order may yet be sent; `already_settled` (409);
        `provider_unavailable` (503).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [orderId, reason]
              properties:
                orderId: { type: string, format: uuid }
                reason: { $ref: '#/components/schemas/Note' }
      responses:
        '200': { $ref: '#/components/responses/VendorCheck' }
        default: { $ref: '#/components/responses/Error' }

  /credit-payment:
    post:
      summary: Credit a held payment, for the amount in its webhook
      security: [{ agent: [] }]
      description: >-
        Refusals: `invalid_request` (400), for a payment that is reversed, not in naira or another customer's;
        `already_settled` (409).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [itemId, email, note]
              properties:
                itemId: { type: string, format: uuid, description: The payment's attention item. }
                email: { type: string, format: email, description: Names the wallet. }
                note: { $ref: '#/components/schemas/Note' }
      responses:
        '200': { description: 'Credited. The body is `{}`.' }
        default: { $ref: '#/components/responses/Error' }

  /funding-webhook:
    post:
      summary: Take a payment or account event from the gateway
      security: [{ gateway: [] }]
      requestBody:
        description: An event of the gateway contract in partners.md. Copies and any order are safe.
        content: { application/json: {} }
      responses:
        '200': { description: '`{received: true}`. Acted on, ignored, or kept for an agent.' }
        default: { $ref: '#/components/responses/Error' }

  /requery-orders:
    post:
      summary: Ask the vendor about open orders
      security: [{ schedule: [] }]
      responses:
        '200': { description: '`{asked}`: the size of this batch. A full one of 50 starts the next.' }
        default: { $ref: '#/components/responses/Error' }

  /sync-catalogue:
    post:
      summary: Make our products match the vendor's list
      security: [{ schedule: [] }]
      responses:
        '200': { description: '`{products}`: how many are on sale.' }
        default: { $ref: '#/components/responses/Error' }

  /decoder-reminders:
    post:
      summary: Ask the vendor about saved decoders, and send the reminders that are owed
      security: [{ schedule: [] }]
      responses:
        '200': { description: '`{asked}`: the size of this batch. A full one of 50 starts the next.' }
        default: { $ref: '#/components/responses/Error' }

  /remove-accounts:
    post:
      summary: Remove the accounts whose deletion is due
      security: [{ schedule: [] }]
      responses:
        '200': { description: '`{removed}`: the size of this batch. A full one of 20 starts the next.' }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    customer: { type: http, scheme: bearer, description: A Supabase Auth access token whose sign-in is still alive. }
    agent:
      type: http
      scheme: bearer
      description: >-
        The same, of a support agent. Anyone else gets `forbidden` (403). An agent gets `own_account` (403) for their
        own affairs, and `not_found` (404) for an unknown id or email.
    schedule: { type: apiKey, in: header, name: x-schedule-secret, description: A wrong one gets `forbidden` (403). }
    gateway: { type: apiKey, in: header, name: x-gateway-signature, description: A wrong one gets `forbidden` (403). }

  responses:
    VendorCheck:
      description: What the vendor said, and where the order now stands.
      content:
        application/json:
          schema:
            type: object
            required: [vendorSays, status]
            properties:
              vendorSays: { enum: [delivered, accepted, failed, no_such_request] }
              status: { $ref: '#/components/schemas/OrderStatus' }

    Error:
      description: A refusal, or `internal`.
      content:
        application/json:
          schema:
            type: object
            required: [error]
            properties:
              error:
                type: object
                required: [code, message]
                properties:
                  code: { type: string }
                  message: { type: string, description: Fit to show. }
                  details:
                    type: object
                    description: >-
                      `wrong_pin` and `wrong_password`: `{triesLeft}`. `pin_locked` and `password_locked`:
                      `{lockedUntil}`. `insufficient_balance`: `{balanceKobo}`. `spending_capped`: `{leftKobo, until}`.
                      `price_changed`: `{amountKobo, feeKobo}`. `repeat_purchase`: `{boughtAt, pending}`.

  schemas:
    Category: { enum: [airtime, data, tv, electricity, exam] }
    PinDigest: { type: string, description: The bcrypt hash of the PIN under the profile's `pinSalt`. }
    OrderStatus: { enum: [processing, pending, success, refunded] }
    Note: { type: string, minLength: 1, maxLength: 500, description: Only agents can read it. }

    Profile:
      type: object
      required: [id, fullName, email, phone, status, hasPin, pinSalt]
      properties:
        id: { type: string, format: uuid }
        fullName: { type: string }
        email: { type: string, format: email }
        phone: { type: string }
        status: { enum: [active, deletion_requested] }
        unclaimed: { const: true, description: The email's owner has yet to give their own details. }
        hasPin: { type: boolean }
        pinSalt: { type: string }
        pinLockedUntil: { type: string, format: date-time }
        spendingCap: { properties: { leftKobo: { type: integer }, until: { type: string, format: date-time } } }
        deletion: { properties: { dueAt: { type: string, format: date-time }, claimReference: { type: string } } }

    SavedDecoder:
      description: Our own record of a decoder, which allows for a payment that the vendor has yet to show.
      type: object
      required: [id, provider, providerName, number, reminders]
      properties:
        id: { type: string, format: uuid }
        provider: { type: string }
        providerName: { type: string }
        number: { type: string }
        nickname: { type: string }
        reminders: { type: boolean }
        customerName: { type: string }
        bouquet: { type: string }
        status: { enum: [active, expired, suspended] }
        dueDate: { type: string, format: date }
        renewalKobo: { type: integer }
        checkedAt: { type: string, format: date-time }
        paidAt: { type: string, format: date-time, description: Only until the vendor shows the payment. }
        paymentPending: { const: true }

    OrderItem:
      type: object
      required: [category, provider, productCode]
      properties:
        category: { $ref: '#/components/schemas/Category' }
        provider: { type: string }
        productCode: { type: string }
        recipient:
          type: string
          description: A phone, smartcard, meter or JAMB profile code. Left out only for other exam PINs.
        amountKobo: { type: integer, description: Required for airtime and electricity. }
        quantity: { type: integer, description: Required for TV (1 to 12 months) and exams (1 to 5 PINs). }
        verificationId: { type: string, format: uuid, description: 'Required for TV, electricity and JAMB.' }

    Transaction:
      type: object
      required: [id, reference, amountKobo, createdAt]
      properties:
        id: { type: string, format: uuid }
        reference: { type: string }
        amountKobo: { type: integer }
        createdAt: { type: string, format: date-time }
        settledAt: { type: string, format: date-time }

    OrderReceipt:
      allOf: [{ $ref: '#/components/schemas/Transaction' }]
      required: [kind, status, category, provider, providerName, productCode, productName, recipient, quantity, feeKobo]
      properties:
        kind: { const: order }
        status: { $ref: '#/components/schemas/OrderStatus' }
        category: { $ref: '#/components/schemas/Category' }
        provider: { type: string }
        providerName: { type: string }
        productCode: { type: string }
        productName: { type: string }
        recipient: { type: string }
        quantity: { type: integer }
        feeKobo: { type: integer }
        validityDays: { type: integer }
        customerName: { type: string, description: Always from the vendor. }
        token: { type: string }
        units: { type: string }
        extraTokens: { type: array, items: { properties: { label: { type: string }, token: { type: string } } } }
        pins: { type: array, items: { properties: { pin: { type: string }, serial: { type: string } } } }
        failure: { type: string, description: Why it was refunded. }
        flagged: { const: true, description: Unanswered for 30 minutes and now with an agent. }
        priceToday:
          description: For airtime and data that are still on sale.
          properties: { amountKobo: { type: integer }, feeKobo: { type: integer } }

    FundingReceipt:
      allOf: [{ $ref: '#/components/schemas/Transaction' }]
      required: [kind, status, channel]
      properties:
        kind: { const: funding }
        status: { enum: [pending, success, failed, expired, held] }
        channel: { enum: [card, transfer] }
        expiresAt: { type: string, format: date-time }
