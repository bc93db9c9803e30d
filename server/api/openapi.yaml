openapi: 3.0.3
info: {title: Kakra API, version: 1.0.0, description: 'Amounts are integer pesewas. Dates are business dates in Africa/Accra.
    `x-access` is `public`, `user` (either role) or `admin`. A response may carry a renewed bearer token in `X-Renewed-Token`.'}
security:
- bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Liveness
      x-access: public
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
        default: {$ref: '#/components/responses/Error'}
  /readyz:
    get:
      operationId: getReadiness
      summary: Readiness; 503 while PostgreSQL is unreachable
      x-access: public
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
        default: {$ref: '#/components/responses/Error'}
  /auth/signup:
    post:
      operationId: signUp
      summary: Create a firm and its Admin
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/SignUpRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}
  /auth/login:
    post:
      operationId: logIn
      summary: Sign in
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LoginRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}
  /auth/accept-invite:
    post:
      operationId: acceptInvite
      summary: Join a firm
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/AcceptInviteRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}
  /auth/reset:
    post:
      operationId: requestReset
      summary: Mail a reset code if the account exists
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ResetRequest'}
      responses:
        '202': {description: Accepted}
        default: {$ref: '#/components/responses/Error'}
  /auth/confirm-reset:
    post:
      operationId: confirmReset
      summary: Set a password with a reset code, and sign out other devices
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ConfirmResetRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}
  /auth/change-password:
    post:
      operationId: changePassword
      summary: Change the password, and sign out other devices
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ChangePasswordRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}
  /profile:
    put:
      operationId: updateProfile
      summary: Edit the caller's name
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProfileRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
  /firm:
    put:
      operationId: updateFirm
      summary: Edit the firm's settings
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/FirmRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Firm'}
        default: {$ref: '#/components/responses/Error'}
  /invites:
    get:
      operationId: listInvites
      summary: List usable invites
      x-access: admin
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/InviteList'}
        default: {$ref: '#/components/responses/Error'}
    post:
      operationId: createInvite
      summary: Create an invite
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/InviteRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Invite'}
        default: {$ref: '#/components/responses/Error'}
  /invites/{id}:
    delete:
      operationId: revokeInvite
      summary: Revoke an invite
      x-access: admin
      parameters:
      - name: id
        in: path
        required: true
        schema: {type: string, format: uuid}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}
  /workers:
    get:
      operationId: listWorkers
      summary: List the firm's users with their figures
      x-access: admin
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/WorkerList'}
        default: {$ref: '#/components/responses/Error'}
  /workers/{id}/status:
    put:
      operationId: setWorkerStatus
      summary: Deactivate or reactivate a user
      x-access: admin
      parameters:
      - name: id
        in: path
        required: true
        schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/WorkerStatusRequest'}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}
  /workers/{id}/role:
    put:
      operationId: setWorkerRole
      summary: Change a user's role
      x-access: admin
      parameters:
      - name: id
        in: path
        required: true
        schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/WorkerRoleRequest'}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}
  /workers/{id}/reset-code:
    post:
      operationId: issueResetCode
      summary: Issue a reset code for a worker
      x-access: admin
      parameters:
      - name: id
        in: path
        required: true
        schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ResetCode'}
        default: {$ref: '#/components/responses/Error'}
  /workers/{id}/sign-out:
    post:
      operationId: signOutWorker
      summary: Sign out all of a user's phones
      x-access: admin
      parameters:
      - name: id
        in: path
        required: true
        schema: {type: string, format: uuid}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}
  /outbox:
    post:
      operationId: pushOutbox
      summary: Apply queued writes in order; also open to a deactivated user
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/OutboxRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OutboxResponse'}
        default: {$ref: '#/components/responses/Error'}
  /sync:
    get:
      operationId: pullChanges
      summary: Read one page of changes
      x-access: user
      parameters:
      - name: since
        in: query
        schema: {type: string}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SyncResponse'}
        default: {$ref: '#/components/responses/Error'}
  /live:
    get:
      operationId: openLive
      summary: WebSocket that sends {"type":"changed"} when the firm has changes
      x-access: user
      responses:
        '101': {description: Switching protocols}
        default: {$ref: '#/components/responses/Error'}
  /products:
    get:
      operationId: listProducts
      summary: List products
      x-access: user
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ProductList'}
        default: {$ref: '#/components/responses/Error'}
  /products/{id}:
    put:
      operationId: putProduct
      summary: Create or edit a product
      x-access: admin
      parameters:
      - name: id
        in: path
        required: true
        schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ProductPayload'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Product'}
        default: {$ref: '#/components/responses/Error'}
  /tasks:
    get:
      operationId: listTasks
      summary: List tasks; a worker's own
      x-access: user
      parameters:
      - name: status
        in: query
        schema: {$ref: '#/components/schemas/TaskStatus'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TaskList'}
        default: {$ref: '#/components/responses/Error'}
  /tasks/{id}:
    put:
      operationId: putTask
      summary: Create or edit a task
      x-access: admin
      parameters:
      - name: id
        in: path
        required: true
        schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TaskPayload'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Task'}
        default: {$ref: '#/components/responses/Error'}
  /customers/{id}/photos/{photoId}:
    put:
      operationId: putCustomerPhoto
      summary: Store a JPEG, PNG or WebP photo of at most 2 MB
      x-access: user
      parameters:
      - name: id
        in: path
        required: true
        schema: {type: string, format: uuid}
      - name: photoId
        in: path
        required: true
        schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: {type: string, format: binary}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}
    get:
      operationId: getCustomerPhoto
      summary: Read a customer's photo
      x-access: user
      parameters:
      - name: id
        in: path
        required: true
        schema: {type: string, format: uuid}
      - name: photoId
        in: path
        required: true
        schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK
          content:
            image/*:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
  /customers/{id}/statement:
    get:
      operationId: getStatementPdf
      summary: A customer's statement
      x-access: user
      parameters:
      - name: id
        in: path
        required: true
        schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK
          content:
            application/pdf:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
  /agreements/{id}:
    get:
      operationId: getAgreement
      summary: Read an agreement with its instalments and payments
      x-access: user
      parameters:
      - name: id
        in: path
        required: true
        schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AgreementDetail'}
        default: {$ref: '#/components/responses/Error'}
  /agreements/{id}/pdf:
    get:
      operationId: getAgreementPdf
      summary: The agreement to print and sign
      x-access: user
      parameters:
      - name: id
        in: path
        required: true
        schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK
          content:
            application/pdf:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
  /agreements/{id}/cancel:
    post:
      operationId: cancelAgreement
      summary: Cancel an agreement
      x-access: admin
      parameters:
      - name: id
        in: path
        required: true
        schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CancelAgreementRequest'}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}
  /collector-assignments:
    post:
      operationId: assignCollector
      summary: Reassign agreements
      x-access: admin
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CollectorAssignmentRequest'}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}
  /payments/{id}/void:
    post:
      operationId: voidPayment
      summary: Void a payment
      x-access: admin
      parameters:
      - name: id
        in: path
        required: true
        schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VoidPaymentRequest'}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}
  /feed:
    get:
      operationId: listFeed
      summary: List activity, newest received first; `from` and `to` filter by business date
      x-access: admin
      parameters:
      - name: type
        in: query
        schema: {$ref: '#/components/schemas/FeedItemType'}
      - name: agent
        in: query
        schema: {type: string, format: uuid}
      - name: from
        in: query
        schema: {type: string, format: date}
      - name: to
        in: query
        schema: {type: string, format: date}
      - name: cursor
        in: query
        schema: {type: string}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/FeedPage'}
        default: {$ref: '#/components/responses/Error'}
  /analytics:
    get:
      operationId: getAnalytics
      summary: Dashboard figures; the range spans at most 106 weeks
      x-access: admin
      parameters:
      - name: from
        in: query
        schema: {type: string, format: date}
      - name: to
        in: query
        schema: {type: string, format: date}
      - name: agent
        in: query
        schema: {type: string, format: uuid}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Analytics'}
        default: {$ref: '#/components/responses/Error'}
  /reviews:
    get:
      operationId: listReviews
      summary: List review items, open by default, newest first
      x-access: admin
      parameters:
      - name: status
        in: query
        schema:
          type: string
          enum: [open, resolved]
      - name: cursor
        in: query
        schema: {type: string}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ReviewPage'}
        default: {$ref: '#/components/responses/Error'}
  /reviews/{id}/resolve:
    post:
      operationId: resolveReview
      summary: Resolve a review item
      x-access: admin
      parameters:
      - name: id
        in: path
        required: true
        schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ResolveReviewRequest'}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}
  /cash-balances:
    get:
      operationId: listCashBalances
      summary: Cash held by each user
      x-access: admin
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CashBalanceList'}
        default: {$ref: '#/components/responses/Error'}
  /handovers/{id}/confirm:
    post:
      operationId: confirmHandover
      summary: Confirm a handover with the counted amount
      x-access: admin
      parameters:
      - name: id
        in: path
        required: true
        schema: {type: string, format: uuid}
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ConfirmHandoverRequest'}
      responses:
        '204': {description: No content}
        default: {$ref: '#/components/responses/Error'}
  /audit-entries:
    get:
      operationId: listAuditEntries
      summary: Read the audit log, newest first
      x-access: admin
      parameters:
      - name: cursor
        in: query
        schema: {type: string}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AuditPage'}
        default: {$ref: '#/components/responses/Error'}
  /reports/arrears:
    get:
      operationId: getArrearsReport
      summary: Arrears ageing
      x-access: admin
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ArrearsReport'}
        default: {$ref: '#/components/responses/Error'}
  /reports/month-summary:
    get:
      operationId: getMonthSummary
      summary: A month by agent, the current month by default
      x-access: admin
      parameters:
      - name: month
        in: query
        schema: {type: string, pattern: '^\d{4}-\d{2}$'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/MonthSummary'}
        default: {$ref: '#/components/responses/Error'}
  /imports:
    post:
      operationId: importAgreements
      summary: Import a CSV or XLSX file of at most 10 MB and 10,000 rows
      x-access: admin
      parameters:
      - name: dryRun
        in: query
        schema: {type: boolean}
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: {type: string, format: binary}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ImportResult'}
        default: {$ref: '#/components/responses/Error'}
  /imports/template:
    get:
      operationId: getImportTemplate
      summary: The import template
      x-access: admin
      responses:
        '200':
          description: OK
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
  /exports/{fileName}:
    get:
      operationId: exportFile
      summary: Export records; `from` and `to` apply to payments, `month` to the month summary
      x-access: admin
      parameters:
      - name: fileName
        in: path
        required: true
        schema:
          type: string
          enum: [payments.csv, payments.xlsx, agreements.csv, agreements.xlsx, customers.csv, customers.xlsx, month-summary.csv,
            month-summary.xlsx]
      - name: from
        in: query
        schema: {type: string, format: date}
      - name: to
        in: query
        schema: {type: string, format: date}
      - name: month
        in: query
        schema: {type: string, pattern: '^\d{4}-\d{2}$'}
      responses:
        '200':
          description: OK
          content:
            text/csv:
              schema: {type: string, format: binary}
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}
  responses:
    Error:
      description: Error
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
  schemas:
    Role:
      type: string
      enum: [admin, worker]
    UserStatus:
      type: string
      enum: [active, deactivated]
    PaymentMethod:
      type: string
      enum: [cash, momo]
    Frequency:
      type: string
      enum: [weekly, monthly]
    AgreementStatus:
      type: string
      enum: [active, delinquent, completed, cancelled]
    InstalmentStatus:
      type: string
      enum: [pending, partial, paid, overdue]
    CancelOutcome:
      type: string
      enum: [mistake, returned, repossessed, written_off]
    InteractionKind:
      type: string
      enum: [visit, call, note, promise]
    VisitOutcome:
      type: string
      enum: [not_at_home, refused]
    TaskType:
      type: string
      enum: [collect, visit, deliver, other]
    TaskStatus:
      type: string
      enum: [open, done, cancelled]
    FeedItemType:
      type: string
      enum: [sale, payment, interaction]
    OutboxEntity:
      type: string
      enum: [product, customer, agreement, payment, interaction, task, handover, voidRequest]
    ReviewKind:
      type: string
      enum: [overpayment, cancelled_agreement, clock_skew, received_after_deactivation, duplicate_reference, void_requested,
        rejected_payment, recorded_after_deactivation]
    ReviewResolution:
      type: string
      enum: [void, refunded, accept]
    Error:
      type: object
      description: |-
        `message` is technical; clients choose their wording from `code`.
        400: validation_failed, instalment_too_small, unreadable_file, unsupported_image, wrong_password, invalid_reset_code.
        401: invalid_credentials, unauthenticated (missing or expired token), session_revoked (the client deletes its cached data).
        403: forbidden, user_deactivated. 404: not_found.
        409: account_exists, last_admin, already_voided, already_cancelled, already_resolved, already_confirmed, record_still_invalid.
        410: invite_unavailable. 413: too_large. 429: rate_limited. 500: internal. 503: unavailable.
        An outbox item is rejected with validation_failed, instalment_too_small, forbidden, not_found (`field` names the missing reference), id_conflict, recorded_after_deactivation or already_resolved (an Admin discarded it).
      required: [code, message]
      properties:
        code: {type: string}
        message: {type: string}
        field: {type: string}
    Firm:
      type: object
      required: [id, name, currency, graceDays, createdAt]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        currency: {type: string}
        graceDays: {type: integer}
        phone: {type: string}
        address: {type: string}
        noticeText: {type: string, description: Printed on agreements.}
        createdAt: {type: string, format: date-time}
    User:
      type: object
      description: A worker receives `email` and `phone` only for their own account.
      required: [id, name, role, status]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        status: {$ref: '#/components/schemas/UserStatus'}
        email: {type: string}
        phone: {type: string}
    Session:
      type: object
      required: [token, user, firm]
      properties:
        token: {type: string}
        user: {$ref: '#/components/schemas/User'}
        firm: {$ref: '#/components/schemas/Firm'}
    SignUpRequest:
      type: object
      required: [email, password, firmName]
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
          x-oapi-codegen-extra-tags: {binding: 'required,max=254'}
        password:
          type: string
          minLength: 8
          maxLength: 72
          description: At most 72 bytes in UTF-8.
          x-oapi-codegen-extra-tags: {binding: 'required,min=8,max=72'}
        firmName:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags: {binding: 'required,max=100'}
        name:
          type: string
          maxLength: 100
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=100'}
    LoginRequest:
      type: object
      description: One of `email` and `phone`.
      required: [password]
      properties:
        email:
          type: string
          maxLength: 254
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=254'}
        phone:
          type: string
          maxLength: 30
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=30'}
        password:
          type: string
          minLength: 1
          maxLength: 200
          x-oapi-codegen-extra-tags: {binding: 'required,max=200'}
    AcceptInviteRequest:
      type: object
      required: [code, name, password]
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 30
          x-oapi-codegen-extra-tags: {binding: 'required,max=30'}
        name:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags: {binding: 'required,max=100'}
        password:
          type: string
          minLength: 8
          maxLength: 72
          description: At most 72 bytes in UTF-8.
          x-oapi-codegen-extra-tags: {binding: 'required,min=8,max=72'}
    ResetRequest:
      type: object
      required: [email]
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
          x-oapi-codegen-extra-tags: {binding: 'required,max=254'}
    ConfirmResetRequest:
      type: object
      description: One of `email` and `phone`.
      required: [code, password]
      properties:
        email:
          type: string
          maxLength: 254
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=254'}
        phone:
          type: string
          maxLength: 30
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=30'}
        code:
          type: string
          minLength: 1
          maxLength: 30
          x-oapi-codegen-extra-tags: {binding: 'required,max=30'}
        password:
          type: string
          minLength: 8
          maxLength: 72
          description: At most 72 bytes in UTF-8.
          x-oapi-codegen-extra-tags: {binding: 'required,min=8,max=72'}
    ChangePasswordRequest:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 200
          x-oapi-codegen-extra-tags: {binding: 'required,max=200'}
        newPassword:
          type: string
          minLength: 8
          maxLength: 72
          description: At most 72 bytes in UTF-8.
          x-oapi-codegen-extra-tags: {binding: 'required,min=8,max=72'}
    ProfileRequest:
      type: object
      required: [name]
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags: {binding: 'required,max=100'}
    FirmRequest:
      type: object
      description: Absent fields keep their values.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags: {binding: 'omitempty,min=1,max=100'}
        phone:
          type: string
          maxLength: 30
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=30'}
        address:
          type: string
          maxLength: 300
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=300'}
        graceDays:
          type: integer
          minimum: 0
          maximum: 90
          x-oapi-codegen-extra-tags: {binding: 'omitempty,min=0,max=90'}
        noticeText:
          type: string
          maxLength: 4000
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=4000'}
    InviteRequest:
      type: object
      description: One of `email` and `phone`.
      properties:
        email:
          type: string
          maxLength: 254
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=254'}
        phone:
          type: string
          maxLength: 30
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=30'}
        role:
          allOf:
          - {$ref: '#/components/schemas/Role'}
          x-oapi-codegen-extra-tags: {binding: 'omitempty,oneof=admin worker'}
    Invite:
      type: object
      required: [id, code, role, expiresAt]
      properties:
        id: {type: string, format: uuid}
        code: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        email: {type: string}
        phone: {type: string}
        expiresAt: {type: string, format: date-time}
    ResetCode:
      type: object
      required: [code, expiresAt]
      properties:
        code: {type: string}
        expiresAt: {type: string, format: date-time}
    Worker:
      type: object
      description: A user of either role, with figures.
      required: [id, name, role, status, collectedThisMonthPesewas, salesThisMonthCount, onTimeRate, openTaskCount, openAgreementCount]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        role: {$ref: '#/components/schemas/Role'}
        status: {$ref: '#/components/schemas/UserStatus'}
        email: {type: string}
        phone: {type: string}
        lastSyncAt: {type: string, format: date-time}
        deactivatedAt: {type: string, format: date-time}
        collectedThisMonthPesewas: {type: integer, format: int64}
        salesThisMonthCount: {type: integer}
        onTimeRate: {type: number, format: double, nullable: true}
        openTaskCount: {type: integer}
        openAgreementCount: {type: integer}
    WorkerStatusRequest:
      type: object
      required: [status]
      properties:
        status:
          allOf:
          - {$ref: '#/components/schemas/UserStatus'}
          x-oapi-codegen-extra-tags: {binding: 'required,oneof=active deactivated'}
    WorkerRoleRequest:
      type: object
      required: [role]
      properties:
        role:
          allOf:
          - {$ref: '#/components/schemas/Role'}
          x-oapi-codegen-extra-tags: {binding: 'required,oneof=admin worker'}
    Product:
      type: object
      required: [id, name, cashPricePesewas, defaultMarkupBasisPoints, archived]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        cashPricePesewas: {type: integer, format: int64}
        defaultMarkupBasisPoints: {type: integer}
        archived: {type: boolean}
    Customer:
      type: object
      required: [id, fullName, phone, createdBy, createdAt]
      properties:
        id: {type: string, format: uuid}
        fullName: {type: string}
        phone: {type: string}
        nationalId: {type: string}
        addressText: {type: string}
        lat: {type: number, format: double}
        lng: {type: number, format: double}
        photoId: {type: string, format: uuid}
        createdBy: {type: string, format: uuid}
        createdAt: {type: string, format: date-time}
    Agreement:
      type: object
      description: Status and instalments are derived from the terms, `totalPaidPesewas`, `delinquentFromDate` and the date.
      required: [id, customerId, productId, productName, agentId, collectorId, cashPricePesewas, depositPesewas, depositMethod,
        markupBasisPoints, instalmentCount, frequency, firstDueDate, saleDate, createdAt, totalPayablePesewas, balancePesewas,
        totalPaidPesewas]
      properties:
        id: {type: string, format: uuid}
        customerId: {type: string, format: uuid}
        productId: {type: string, format: uuid}
        productName: {type: string}
        agentId: {type: string, format: uuid, description: The seller.}
        collectorId: {type: string, format: uuid}
        cashPricePesewas: {type: integer, format: int64}
        depositPesewas: {type: integer, format: int64}
        depositMethod: {$ref: '#/components/schemas/PaymentMethod'}
        depositReceiptNo: {type: string}
        markupBasisPoints: {type: integer}
        instalmentCount: {type: integer}
        frequency: {$ref: '#/components/schemas/Frequency'}
        firstDueDate: {type: string, format: date}
        saleDate: {type: string, format: date}
        createdAt: {type: string, format: date-time}
        totalPayablePesewas: {type: integer, format: int64}
        balancePesewas: {type: integer, format: int64}
        totalPaidPesewas: {type: integer, format: int64, description: The opening amount plus payments that are not voided;
            excludes the deposit.}
        delinquentFromDate: {type: string, format: date}
        lastPaymentDate: {type: string, format: date}
        openingPaidPesewas: {type: integer, format: int64, description: Present only on an agreement that was imported or
            entered as existing.}
        serialNumber: {type: string}
        guarantorName: {type: string}
        guarantorPhone: {type: string}
        cancelledAt: {type: string, format: date-time}
        cancelReason: {type: string}
        cancelOutcome: {$ref: '#/components/schemas/CancelOutcome'}
        courtOrderReference: {type: string}
    Instalment:
      type: object
      required: [seq, dueDate, amountDuePesewas, amountPaidPesewas, status]
      properties:
        seq: {type: integer}
        dueDate: {type: string, format: date}
        amountDuePesewas: {type: integer, format: int64}
        amountPaidPesewas: {type: integer, format: int64}
        status: {$ref: '#/components/schemas/InstalmentStatus'}
    Payment:
      type: object
      required: [id, customerId, agreementId, agentId, method, amountPesewas, receiptNo, recordedAt]
      properties:
        # x-order puts the fields that consecutive payments share side by side, which makes a gzipped page smaller.
        id: {type: string, format: uuid, x-order: 1}
        customerId: {type: string, format: uuid, x-order: 2}
        agreementId: {type: string, format: uuid, x-order: 3}
        agentId: {type: string, format: uuid, x-order: 4}
        method: {$ref: '#/components/schemas/PaymentMethod', x-order: 5}
        amountPesewas: {type: integer, format: int64, x-order: 6}
        receiptNo: {type: string, x-order: 7}
        recordedAt: {type: string, format: date-time, x-order: 8}
        countedDate: {type: string, format: date, description: Present only when the payment counts on another date than that
            of `recordedAt`.}
        reference: {type: string}
        lat: {type: number, format: double}
        lng: {type: number, format: double}
        voidedAt: {type: string, format: date-time}
        voidReason: {type: string}
    AgreementState:
      type: object
      required: [status, creditPesewas, instalments, payments]
      properties:
        status: {$ref: '#/components/schemas/AgreementStatus'}
        creditPesewas: {type: integer, format: int64}
        instalments:
          type: array
          items: {$ref: '#/components/schemas/Instalment'}
        payments:
          type: array
          items: {$ref: '#/components/schemas/Payment'}
    AgreementDetail:
      x-go-type: AgreementWithState
      allOf:
      - {$ref: '#/components/schemas/Agreement'}
      - {$ref: '#/components/schemas/AgreementState'}
    Interaction:
      type: object
      required: [id, customerId, agentId, kind, text, createdAt]
      properties:
        id: {type: string, format: uuid}
        customerId: {type: string, format: uuid}
        agentId: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/InteractionKind'}
        text: {type: string}
        agreementId: {type: string, format: uuid}
        outcome: {$ref: '#/components/schemas/VisitOutcome'}
        promiseDate: {type: string, format: date}
        promisePesewas: {type: integer, format: int64}
        createdAt: {type: string, format: date-time}
    Task:
      type: object
      required: [id, assigneeId, createdBy, title, type, dueDate, status]
      properties:
        id: {type: string, format: uuid}
        assigneeId: {type: string, format: uuid}
        createdBy: {type: string, format: uuid}
        title: {type: string}
        type: {$ref: '#/components/schemas/TaskType'}
        customerId: {type: string, format: uuid}
        dueDate: {type: string, format: date}
        note: {type: string}
        status: {$ref: '#/components/schemas/TaskStatus'}
        doneNote: {type: string}
        doneAt: {type: string, format: date-time}
    Handover:
      type: object
      required: [id, agentId, declaredPesewas, createdAt]
      properties:
        id: {type: string, format: uuid}
        agentId: {type: string, format: uuid}
        declaredPesewas: {type: integer, format: int64}
        note: {type: string}
        createdAt: {type: string, format: date-time}
        countedPesewas: {type: integer, format: int64}
        confirmedAt: {type: string, format: date-time}
        confirmedBy: {type: string, format: uuid}
    VoidRequest:
      type: object
      required: [id, paymentId, agentId, reason, createdAt]
      properties:
        id: {type: string, format: uuid}
        paymentId: {type: string, format: uuid}
        agentId: {type: string, format: uuid}
        reason: {type: string}
        createdAt: {type: string, format: date-time}
        resolution: {$ref: '#/components/schemas/ReviewResolution'}
    ProductPayload:
      type: object
      required: [name, cashPricePesewas]
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags: {binding: 'required,max=100'}
        cashPricePesewas:
          type: integer
          format: int64
          minimum: 1
          maximum: 1000000000
          x-oapi-codegen-extra-tags: {binding: 'min=1,max=1000000000'}
        defaultMarkupBasisPoints:
          type: integer
          minimum: 0
          maximum: 20000
          x-oapi-codegen-extra-tags: {binding: 'omitempty,min=0,max=20000'}
        archived: {type: boolean}
    ProductUpdatePayload:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags: {binding: 'omitempty,min=1,max=100'}
        cashPricePesewas:
          type: integer
          format: int64
          minimum: 1
          maximum: 1000000000
          x-oapi-codegen-extra-tags: {binding: 'omitempty,min=1,max=1000000000'}
        defaultMarkupBasisPoints:
          type: integer
          minimum: 0
          maximum: 20000
          x-oapi-codegen-extra-tags: {binding: 'omitempty,min=0,max=20000'}
        archived: {type: boolean}
    CustomerPayload:
      type: object
      required: [fullName, phone, createdAt]
      properties:
        fullName:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags: {binding: 'required,max=100'}
        phone:
          type: string
          minLength: 1
          maxLength: 30
          x-oapi-codegen-extra-tags: {binding: 'required,max=30'}
        createdAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags: {binding: required}
        addressText:
          type: string
          maxLength: 300
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=300'}
        nationalId:
          type: string
          maxLength: 40
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=40'}
        lat:
          type: number
          format: double
          minimum: -90
          maximum: 90
          x-oapi-codegen-extra-tags: {binding: 'omitempty,min=-90,max=90'}
        lng:
          type: number
          format: double
          minimum: -180
          maximum: 180
          x-oapi-codegen-extra-tags: {binding: 'omitempty,min=-180,max=180'}
    CustomerUpdatePayload:
      type: object
      description: Only the changed fields. An empty string clears an optional text.
      properties:
        fullName:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags: {binding: 'omitempty,min=1,max=100'}
        phone:
          type: string
          minLength: 1
          maxLength: 30
          x-oapi-codegen-extra-tags: {binding: 'omitempty,min=1,max=30'}
        addressText:
          type: string
          maxLength: 300
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=300'}
        nationalId:
          type: string
          maxLength: 40
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=40'}
        lat:
          type: number
          format: double
          minimum: -90
          maximum: 90
          x-oapi-codegen-extra-tags: {binding: 'omitempty,min=-90,max=90'}
        lng:
          type: number
          format: double
          minimum: -180
          maximum: 180
          x-oapi-codegen-extra-tags: {binding: 'omitempty,min=-180,max=180'}
    AgreementPayload:
      type: object
      description: '`saleDate` with `openingPaidPesewas` enters an existing agreement, which only an Admin may do.'
      required: [customerId, productId, cashPricePesewas, depositPesewas, markupBasisPoints, instalmentCount, frequency, firstDueDate,
        createdAt]
      properties:
        customerId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: {binding: required}
        productId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: {binding: required}
        cashPricePesewas:
          type: integer
          format: int64
          minimum: 1
          maximum: 1000000000
          x-oapi-codegen-extra-tags: {binding: 'min=1,max=1000000000'}
        depositPesewas:
          type: integer
          format: int64
          minimum: 0
          maximum: 1000000000
          x-oapi-codegen-extra-tags: {binding: 'min=0,max=1000000000'}
        markupBasisPoints:
          type: integer
          minimum: 0
          maximum: 20000
          x-oapi-codegen-extra-tags: {binding: 'min=0,max=20000'}
        instalmentCount:
          type: integer
          minimum: 1
          maximum: 104
          x-oapi-codegen-extra-tags: {binding: 'min=1,max=104'}
        frequency:
          allOf:
          - {$ref: '#/components/schemas/Frequency'}
          x-oapi-codegen-extra-tags: {binding: 'required,oneof=weekly monthly'}
        firstDueDate:
          type: string
          format: date
          x-oapi-codegen-extra-tags: {binding: required}
        createdAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags: {binding: required}
        productName:
          type: string
          maxLength: 100
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=100'}
        depositMethod:
          allOf:
          - {$ref: '#/components/schemas/PaymentMethod'}
          x-oapi-codegen-extra-tags: {binding: 'omitempty,oneof=cash momo'}
        depositReceiptNo:
          type: string
          maxLength: 40
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=40'}
        serialNumber:
          type: string
          maxLength: 60
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=60'}
        guarantorName:
          type: string
          maxLength: 100
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=100'}
        guarantorPhone:
          type: string
          maxLength: 30
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=30'}
        saleDate: {type: string, format: date}
        openingPaidPesewas:
          type: integer
          format: int64
          minimum: 0
          maximum: 1000000000
          x-oapi-codegen-extra-tags: {binding: 'omitempty,min=0,max=1000000000'}
    PaymentPayload:
      type: object
      required: [agreementId, amountPesewas, method, receiptNo, recordedAt]
      properties:
        agreementId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: {binding: required}
        amountPesewas:
          type: integer
          format: int64
          minimum: 1
          maximum: 1000000000
          x-oapi-codegen-extra-tags: {binding: 'min=1,max=1000000000'}
        method:
          allOf:
          - {$ref: '#/components/schemas/PaymentMethod'}
          x-oapi-codegen-extra-tags: {binding: 'required,oneof=cash momo'}
        receiptNo:
          type: string
          minLength: 1
          maxLength: 40
          x-oapi-codegen-extra-tags: {binding: 'required,max=40'}
        recordedAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags: {binding: required}
        reference:
          type: string
          maxLength: 60
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=60'}
        lat:
          type: number
          format: double
          minimum: -90
          maximum: 90
          x-oapi-codegen-extra-tags: {binding: 'omitempty,min=-90,max=90'}
        lng:
          type: number
          format: double
          minimum: -180
          maximum: 180
          x-oapi-codegen-extra-tags: {binding: 'omitempty,min=-180,max=180'}
    InteractionPayload:
      type: object
      required: [customerId, kind, text, createdAt]
      properties:
        customerId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: {binding: required}
        kind:
          allOf:
          - {$ref: '#/components/schemas/InteractionKind'}
          x-oapi-codegen-extra-tags: {binding: 'required,oneof=visit call note promise'}
        text:
          type: string
          maxLength: 1000
          x-oapi-codegen-extra-tags: {binding: max=1000}
        createdAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags: {binding: required}
        agreementId: {type: string, format: uuid}
        outcome:
          allOf:
          - {$ref: '#/components/schemas/VisitOutcome'}
          x-oapi-codegen-extra-tags: {binding: 'omitempty,oneof=not_at_home refused'}
        promiseDate: {type: string, format: date}
        promisePesewas:
          type: integer
          format: int64
          minimum: 1
          maximum: 1000000000
          x-oapi-codegen-extra-tags: {binding: 'omitempty,min=1,max=1000000000'}
    TaskPayload:
      type: object
      required: [assigneeId, title, type, dueDate]
      properties:
        assigneeId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: {binding: required}
        title:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags: {binding: 'required,max=100'}
        type:
          allOf:
          - {$ref: '#/components/schemas/TaskType'}
          x-oapi-codegen-extra-tags: {binding: 'required,oneof=collect visit deliver other'}
        dueDate:
          type: string
          format: date
          x-oapi-codegen-extra-tags: {binding: required}
        customerId: {type: string, format: uuid}
        note:
          type: string
          maxLength: 1000
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=1000'}
        status:
          allOf:
          - {$ref: '#/components/schemas/TaskStatus'}
          x-oapi-codegen-extra-tags: {binding: 'omitempty,oneof=open done cancelled'}
    TaskUpdatePayload:
      type: object
      description: 'Only the changed fields. An empty `customerId` or `note` clears it. A worker may send only `status: done`
        and `doneNote`, for their own task.'
      properties:
        assigneeId: {type: string, format: uuid}
        title:
          type: string
          minLength: 1
          maxLength: 100
          x-oapi-codegen-extra-tags: {binding: 'omitempty,min=1,max=100'}
        type:
          allOf:
          - {$ref: '#/components/schemas/TaskType'}
          x-oapi-codegen-extra-tags: {binding: 'omitempty,oneof=collect visit deliver other'}
        dueDate: {type: string, format: date}
        customerId:
          type: string
          maxLength: 36
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=36'}
        note:
          type: string
          maxLength: 1000
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=1000'}
        status:
          allOf:
          - {$ref: '#/components/schemas/TaskStatus'}
          x-oapi-codegen-extra-tags: {binding: 'omitempty,oneof=open done cancelled'}
        doneNote:
          type: string
          maxLength: 1000
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=1000'}
    HandoverPayload:
      type: object
      required: [declaredPesewas, createdAt]
      properties:
        declaredPesewas:
          type: integer
          format: int64
          minimum: 1
          maximum: 1000000000
          x-oapi-codegen-extra-tags: {binding: 'min=1,max=1000000000'}
        createdAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags: {binding: required}
        note:
          type: string
          maxLength: 1000
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=1000'}
    VoidRequestPayload:
      type: object
      required: [paymentId, reason, createdAt]
      properties:
        paymentId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: {binding: required}
        reason:
          type: string
          minLength: 1
          maxLength: 500
          x-oapi-codegen-extra-tags: {binding: 'required,max=500'}
        createdAt:
          type: string
          format: date-time
          x-oapi-codegen-extra-tags: {binding: required}
    OutboxItem:
      type: object
      description: Each item is decoded and validated on its own. A malformed `id` fails the whole request.
      required: [id, entity, recordId, op, payload, createdAt]
      properties:
        id: {type: string, format: uuid}
        entity: {$ref: '#/components/schemas/OutboxEntity'}
        recordId: {type: string, format: uuid, x-go-type: json.RawMessage}
        op:
          type: string
          enum: [create, update]
        payload:
          x-go-type: json.RawMessage
          anyOf:
          - {$ref: '#/components/schemas/ProductPayload'}
          - {$ref: '#/components/schemas/ProductUpdatePayload'}
          - {$ref: '#/components/schemas/CustomerPayload'}
          - {$ref: '#/components/schemas/CustomerUpdatePayload'}
          - {$ref: '#/components/schemas/AgreementPayload'}
          - {$ref: '#/components/schemas/PaymentPayload'}
          - {$ref: '#/components/schemas/InteractionPayload'}
          - {$ref: '#/components/schemas/TaskPayload'}
          - {$ref: '#/components/schemas/TaskUpdatePayload'}
          - {$ref: '#/components/schemas/HandoverPayload'}
          - {$ref: '#/components/schemas/VoidRequestPayload'}
        createdAt: {type: string, format: date-time, x-go-type: json.RawMessage}
    OutboxRequest:
      type: object
      description: At most 200 items and 1 MB.
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/OutboxItem'}
          maxItems: 200
          x-oapi-codegen-extra-tags: {binding: 'required,max=200'}
        sentAt: {type: string, format: date-time}
    OutboxResult:
      type: object
      required: [id, status]
      properties:
        id: {type: string, format: uuid}
        status:
          type: string
          enum: [accepted, rejected]
        error: {$ref: '#/components/schemas/Error'}
    Changes:
      type: object
      description: An empty list is absent. A worker receives only their own tasks, handovers and void requests.
      properties:
        firm: {$ref: '#/components/schemas/Firm'}
        users:
          type: array
          items: {$ref: '#/components/schemas/User'}
        products:
          type: array
          items: {$ref: '#/components/schemas/Product'}
        customers:
          type: array
          items: {$ref: '#/components/schemas/Customer'}
        agreements:
          type: array
          items: {$ref: '#/components/schemas/Agreement'}
        tasks:
          type: array
          items: {$ref: '#/components/schemas/Task'}
        removedTaskIds:
          type: array
          items: {type: string, format: uuid}
          description: Tasks that were reassigned away from this worker.
        handovers:
          type: array
          items: {$ref: '#/components/schemas/Handover'}
        voidRequests:
          type: array
          items: {$ref: '#/components/schemas/VoidRequest'}
        payments:
          type: array
          items: {$ref: '#/components/schemas/Payment'}
        interactions:
          type: array
          items: {$ref: '#/components/schemas/Interaction'}
        cashHeldPesewas: {type: integer, format: int64, description: 'The caller''s cash held, as of the same transaction.
            Present whenever anything else is.'}
    OutboxResponse:
      type: object
      required: [results, changes]
      properties:
        results:
          type: array
          items: {$ref: '#/components/schemas/OutboxResult'}
        changes: {$ref: '#/components/schemas/Changes'}
        isClockSkewed: {type: boolean, description: '`sentAt` is over a day from the server''s time.'}
    FirstSyncProgress:
      type: object
      required: [stage, sentCount, totalCount]
      properties:
        stage:
          type: string
          enum: [records, history]
          description: '`history` once every customer, agreement, product and task has been sent.'
        sentCount: {type: integer}
        totalCount: {type: integer}
    SyncResponse:
      type: object
      required: [cursor, hasMore, changes]
      properties:
        cursor: {type: string}
        hasMore: {type: boolean}
        changes: {$ref: '#/components/schemas/Changes'}
        firstSync: {$ref: '#/components/schemas/FirstSyncProgress'}
        isReset: {type: boolean, description: 'The cursor belongs to a restored database or to the user''s previous role,
            and this page starts a new first sync.'}
    VoidPaymentRequest:
      type: object
      required: [reason]
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
          x-oapi-codegen-extra-tags: {binding: 'required,max=500'}
    CancelAgreementRequest:
      type: object
      description: '`outcome` defaults to `returned`, which keeps the deposit in cash held.'
      required: [reason]
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
          x-oapi-codegen-extra-tags: {binding: 'required,max=500'}
        outcome:
          allOf:
          - {$ref: '#/components/schemas/CancelOutcome'}
          x-oapi-codegen-extra-tags: {binding: 'omitempty,oneof=mistake returned repossessed written_off'}
        courtOrderReference:
          type: string
          maxLength: 100
          x-oapi-codegen-extra-tags: {binding: 'omitempty,max=100'}
    CollectorAssignmentRequest:
      type: object
      required: [collectorId, agreementIds]
      properties:
        collectorId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags: {binding: required}
        agreementIds:
          type: array
          items: {type: string, format: uuid}
          minItems: 1
          maxItems: 1000
          x-oapi-codegen-extra-tags: {binding: 'required,min=1,max=1000'}
    ConfirmHandoverRequest:
      type: object
      required: [countedPesewas]
      properties:
        countedPesewas:
          type: integer
          format: int64
          minimum: 0
          maximum: 1000000000
          x-go-type: '*int64'
          x-oapi-codegen-extra-tags: {binding: 'required,min=0,max=1000000000'}
    FeedItem:
      type: object
      required: [type, id, customerId, customerName, agentId, agentName, occurredAt, receivedAt]
      properties:
        type: {$ref: '#/components/schemas/FeedItemType'}
        id: {type: string, format: uuid}
        customerId: {type: string, format: uuid}
        customerName: {type: string}
        agentId: {type: string, format: uuid}
        agentName: {type: string}
        occurredAt: {type: string, format: date-time}
        receivedAt: {type: string, format: date-time}
        agreementId: {type: string, format: uuid}
        productName: {type: string}
        amountPesewas: {type: integer, format: int64, description: A payment's amount or a sale's total payable.}
        method: {$ref: '#/components/schemas/PaymentMethod'}
        isVoided: {type: boolean, description: A voided payment or a cancelled sale.}
        reviewKind: {$ref: '#/components/schemas/ReviewKind'}
        kind: {$ref: '#/components/schemas/InteractionKind'}
        outcome: {$ref: '#/components/schemas/VisitOutcome'}
        promiseDate: {type: string, format: date}
    DatedAmount:
      type: object
      required: [date, amountPesewas]
      properties:
        date: {type: string, format: date}
        amountPesewas: {type: integer, format: int64}
    FeedPage:
      type: object
      required: [items, dailyCollections]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/FeedItem'}
        dailyCollections:
          type: array
          items: {$ref: '#/components/schemas/DatedAmount'}
          description: The total collected on each date of this page, under the agent filter.
        nextCursor: {type: string}
    WeeklyCollection:
      type: object
      required: [weekStart, amountPesewas]
      properties:
        weekStart: {type: string, format: date}
        amountPesewas: {type: integer, format: int64}
    DatedRate:
      type: object
      required: [date, rate]
      properties:
        date: {type: string, format: date}
        rate: {type: number, format: double}
    Analytics:
      type: object
      required: [collectedTodayPesewas, paymentsTodayCount, depositsTodayPesewas, collectedThisMonthPesewas, paymentsThisMonthCount,
        salesThisMonthCount, collectedInPeriodPesewas, outstandingPesewas, arrearsPesewas, agreementCount, activeAgreementCount,
        delinquentAgreementCount, delinquencyRate, onTimeRate, openReviewCount, unconfirmedHandoverCount, weeklyCollections,
        delinquencyTrend, forecast]
      properties:
        collectedTodayPesewas: {type: integer, format: int64}
        paymentsTodayCount: {type: integer}
        depositsTodayPesewas: {type: integer, format: int64}
        collectedThisMonthPesewas: {type: integer, format: int64}
        paymentsThisMonthCount: {type: integer}
        salesThisMonthCount: {type: integer}
        collectedInPeriodPesewas: {type: integer, format: int64}
        outstandingPesewas: {type: integer, format: int64}
        arrearsPesewas: {type: integer, format: int64}
        agreementCount: {type: integer, description: In any status.}
        activeAgreementCount: {type: integer}
        delinquentAgreementCount: {type: integer}
        delinquencyRate: {type: number, format: double}
        onTimeRate: {type: number, format: double, nullable: true}
        openReviewCount: {type: integer}
        unconfirmedHandoverCount: {type: integer}
        weeklyCollections:
          type: array
          items: {$ref: '#/components/schemas/WeeklyCollection'}
        delinquencyTrend:
          type: array
          items: {$ref: '#/components/schemas/DatedRate'}
        forecast:
          type: array
          items: {$ref: '#/components/schemas/DatedAmount'}
    Review:
      type: object
      required: [id, kind, entity, recordId, agentId, agentName, createdAt]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/ReviewKind'}
        entity: {$ref: '#/components/schemas/OutboxEntity'}
        recordId: {type: string, format: uuid, description: 'The payment, or the record that was not accepted.'}
        agentId: {type: string, format: uuid}
        agentName: {type: string}
        createdAt: {type: string, format: date-time}
        recordedAt: {type: string, format: date-time}
        customerId: {type: string, format: uuid}
        customerName: {type: string}
        agreementId: {type: string, format: uuid}
        productName: {type: string}
        amountPesewas: {type: integer, format: int64}
        method: {$ref: '#/components/schemas/PaymentMethod'}
        receiptNo: {type: string}
        reference: {type: string}
        creditPesewas: {type: integer, format: int64}
        reason: {type: string, description: The worker's reason for a void request.}
        rejection: {$ref: '#/components/schemas/Error'}
        resolution: {$ref: '#/components/schemas/ReviewResolution'}
        resolutionNote: {type: string}
        resolvedAt: {type: string, format: date-time}
        resolvedByName: {type: string}
    ReviewPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Review'}
        nextCursor: {type: string}
    ResolveReviewRequest:
      type: object
      description: '`void` voids the payment, or discards a record that was not accepted. `refunded` records that the money
        was handed back. `accept` keeps the payment, or applies a record that was not accepted.'
      required: [resolution, note]
      properties:
        resolution:
          allOf:
          - {$ref: '#/components/schemas/ReviewResolution'}
          x-oapi-codegen-extra-tags: {binding: 'required,oneof=void refunded accept'}
        note:
          type: string
          minLength: 1
          maxLength: 500
          x-oapi-codegen-extra-tags: {binding: 'required,max=500'}
    CashBalance:
      type: object
      required: [userId, name, status, cashHeldPesewas, momoTodayPesewas, momoThisMonthPesewas]
      properties:
        userId: {type: string, format: uuid}
        name: {type: string}
        status: {$ref: '#/components/schemas/UserStatus'}
        cashHeldPesewas: {type: integer, format: int64}
        momoTodayPesewas: {type: integer, format: int64}
        momoThisMonthPesewas: {type: integer, format: int64}
        lastSyncAt: {type: string, format: date-time}
    AuditChange:
      type: object
      required: [field]
      properties:
        field: {type: string}
        oldValue: {type: string}
        newValue: {type: string}
    AuditEntry:
      type: object
      required: [id, action, actorId, actorName, subjectName, changes, createdAt]
      properties:
        id: {type: string, format: uuid}
        action:
          type: string
          enum: [payment_voided, agreement_cancelled, collector_changed, customer_edited, product_edited, role_changed, status_changed,
            user_signed_out, reset_code_issued, firm_edited, review_resolved, handover_confirmed, agreements_imported, data_exported]
        actorId: {type: string, format: uuid}
        actorName: {type: string}
        subjectId: {type: string, format: uuid}
        subjectName: {type: string}
        changes:
          type: array
          items: {$ref: '#/components/schemas/AuditChange'}
        createdAt: {type: string, format: date-time}
    AuditPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/AuditEntry'}
        nextCursor: {type: string}
    ArrearsBand:
      type: object
      required: [minDaysLate, agreementCount, arrearsPesewas, balancePesewas]
      properties:
        minDaysLate: {type: integer}
        maxDaysLate: {type: integer}
        agreementCount: {type: integer}
        arrearsPesewas: {type: integer, format: int64}
        balancePesewas: {type: integer, format: int64}
    ArrearsReport:
      type: object
      description: An agreement is in the band of its oldest unpaid instalment.
      required: [date, bands]
      properties:
        date: {type: string, format: date}
        bands:
          type: array
          items: {$ref: '#/components/schemas/ArrearsBand'}
    MonthFigures:
      type: object
      required: [saleCount, salesPesewas, depositsPesewas, cashPesewas, momoPesewas, voidCount, voidedPesewas, handedOverPesewas]
      properties:
        saleCount: {type: integer}
        salesPesewas: {type: integer, format: int64}
        depositsPesewas: {type: integer, format: int64}
        cashPesewas: {type: integer, format: int64}
        momoPesewas: {type: integer, format: int64}
        voidCount: {type: integer}
        voidedPesewas: {type: integer, format: int64}
        handedOverPesewas: {type: integer, format: int64}
    AgentMonth:
      type: object
      required: [userId, name, figures]
      properties:
        userId: {type: string, format: uuid}
        name: {type: string}
        figures: {$ref: '#/components/schemas/MonthFigures'}
    MonthSummary:
      type: object
      required: [month, items, total]
      properties:
        month: {type: string}
        items:
          type: array
          items: {$ref: '#/components/schemas/AgentMonth'}
        total: {$ref: '#/components/schemas/MonthFigures'}
    ImportError:
      type: object
      required: [row, column, code, message]
      properties:
        row: {type: integer}
        column: {type: string}
        code: {type: string}
        message: {type: string, description: 'Names the value and the fix, in words that an Admin can act on.'}
    ImportResult:
      type: object
      description: With any error, nothing is imported. In a dry run the counts are what an import would create.
      required: [createdCount, skippedCount, newCustomerCount, newProductCount, totalPayablePesewas, paidPesewas, balancePesewas,
        errorCount, errors]
      properties:
        createdCount: {type: integer}
        skippedCount: {type: integer}
        newCustomerCount: {type: integer}
        newProductCount: {type: integer}
        totalPayablePesewas: {type: integer, format: int64}
        paidPesewas: {type: integer, format: int64}
        balancePesewas: {type: integer, format: int64}
        errorCount: {type: integer}
        errors:
          type: array
          items: {$ref: '#/components/schemas/ImportError'}
          description: The first 200.
    InviteList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Invite'}
    WorkerList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Worker'}
    ProductList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Product'}
    TaskList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/Task'}
    CashBalanceList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/CashBalance'}
    Health:
      type: object
      required: [status]
      properties:
        status: {type: string}
