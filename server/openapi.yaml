openapi: 3.0.3
info:
  title: Wardbook API
  version: 0.1.0
paths:
  /auth/logout:
    post:
      operationId: auth_logout_create
      tags:
      - auth
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/otp/request:
    post:
      operationId: auth_otp_request_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendOtpRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OtpSent'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/otp/verify:
    post:
      operationId: auth_otp_verify_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyOtpRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Token'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /beds:
    get:
      operationId: beds_list
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: active
        schema:
          type: boolean
        description: Whether both the bed and its ward are active.
      - in: query
        name: status
        schema:
          type: string
          enum:
          - blocked
          - cleaning
          - free
          - occupied
      - in: query
        name: ward_id
        schema:
          type: string
          format: uuid
      - in: query
        name: ward_kind
        schema:
          type: string
          enum:
          - general
          - icu
          - ventilator
      tags:
      - beds
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBedList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: beds_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - beds
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateBedRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Bed'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /beds/{id}:
    get:
      operationId: beds_retrieve
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - beds
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Bed'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: beds_partial_update
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - beds
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateBedRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Bed'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /beds/{id}/block:
    post:
      operationId: beds_block_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - beds
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Bed'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /beds/{id}/mark-free:
    post:
      operationId: beds_mark_free_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - beds
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Bed'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /beds/{id}/unblock:
    post:
      operationId: beds_unblock_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - beds
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Bed'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /beds/range:
    post:
      operationId: beds_range_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - beds
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateBedRangeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBedList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /charges/{id}/void:
    post:
      operationId: charges_void_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - charges
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChargeLine'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /facilities:
    get:
      operationId: facilities_list
      tags:
      - facilities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFacilityList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: facilities_create
      tags:
      - facilities
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateFacilityRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Facility'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Facility'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /facilities/{id}:
    get:
      operationId: facilities_retrieve
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - facilities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Facility'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: facilities_partial_update
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - facilities
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateFacilityRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Facility'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /facilities/{id}/setup-summary:
    get:
      operationId: facilities_setup_summary_retrieve
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - facilities
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SetupSummary'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: health_retrieve
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: me_partial_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateUserRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients:
    post:
      operationId: patients_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegisterPatientRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PatientSummary'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /price-items:
    get:
      operationId: price_items_list
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - price-items
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPriceItemList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: price_items_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - price-items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreatePriceItemRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceItem'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /price-items/{id}:
    get:
      operationId: price_items_retrieve
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - price-items
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceItem'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: price_items_partial_update
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - price-items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdatePriceItemRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceItem'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /staff:
    get:
      operationId: staff_list
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStaffList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: staff_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteStaffRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Staff'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /staff/{id}:
    get:
      operationId: staff_retrieve
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Staff'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: staff_partial_update
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - staff
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateStaffRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Staff'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transfers:
    get:
      operationId: transfers_list
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      - in: query
        name: requested_by_id
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          type: array
          items:
            type: string
            enum:
            - accepted
            - cancelled
            - handed_off
            - pending
            - rejected
        explode: true
        style: form
      - in: query
        name: target_kind
        schema:
          type: string
          enum:
          - dialysis
          - icu
          - ot
          - ventilator
          - ward
      - in: query
        name: target_ward_id
        schema:
          type: string
          format: uuid
      - in: query
        name: visit_id
        schema:
          type: string
          format: uuid
      tags:
      - transfers
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTransferList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: transfers_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - transfers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateTransferRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transfers/{id}:
    get:
      operationId: transfers_retrieve
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - transfers
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transfers/{id}/accept:
    post:
      operationId: transfers_accept_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - transfers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AcceptTransferRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transfers/{id}/approve:
    post:
      operationId: transfers_approve_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - transfers
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transfers/{id}/cancel:
    post:
      operationId: transfers_cancel_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - transfers
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /transfers/{id}/reject:
    post:
      operationId: transfers_reject_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - transfers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /visits:
    post:
      operationId: visits_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdmitPatientRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /visits/{id}:
    get:
      operationId: visits_retrieve
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /visits/{id}/advise-discharge:
    post:
      operationId: visits_advise_discharge_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /visits/{id}/cancel:
    post:
      operationId: visits_cancel_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReasonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /visits/{id}/charges:
    get:
      operationId: visits_charges_retrieve
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitCharges'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: visits_charges_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AddChargeRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChargeLine'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChargeLine'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /visits/{id}/correct-discharge-type:
    post:
      operationId: visits_correct_discharge_type_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CorrectDischargeTypeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /visits/{id}/discharge:
    post:
      operationId: visits_discharge_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DischargePatientRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /visits/{id}/discounts:
    post:
      operationId: visits_discounts_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AddDiscountRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChargeLine'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChargeLine'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /visits/{id}/reopen:
    post:
      operationId: visits_reopen_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReopenDischargeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /visits/{id}/withdraw-discharge-advice:
    post:
      operationId: visits_withdraw_discharge_advice_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ward-types:
    get:
      operationId: ward_types_list
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ward-types
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWardTypeList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: ward_types_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ward-types
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveWardTypeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WardType'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ward-types/{id}:
    get:
      operationId: ward_types_retrieve
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ward-types
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WardTypeDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: ward_types_partial_update
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ward-types
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSaveWardTypeRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WardType'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /wards:
    get:
      operationId: wards_list
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - wards
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWardList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: wards_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - wards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateWardRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ward'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /wards/{id}:
    get:
      operationId: wards_retrieve
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - wards
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ward'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: wards_partial_update
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - wards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateWardRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ward'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AcceptTransferRequest:
      type: object
      properties:
        bed_id:
          type: string
          format: uuid
          nullable: true
    AddChargeRequest:
      type: object
      description: Base of a create request that the client can retry under the same
        `id`.
      properties:
        id:
          type: string
          format: uuid
        price_item_id:
          type: string
          format: uuid
          nullable: true
        description:
          type: string
          minLength: 1
          maxLength: 200
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        quantity:
          type: integer
          maximum: 999
          minimum: 1
    AddDiscountRequest:
      type: object
      description: Base of a create request that the client can retry under the same
        `id`.
      properties:
        id:
          type: string
          format: uuid
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        reason:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - amount
      - reason
    AdmitPatientRequest:
      type: object
      description: Base of a create request that the client can retry under the same
        `id`.
      properties:
        id:
          type: string
          format: uuid
        patient_id:
          type: string
          format: uuid
        bed_id:
          type: string
          format: uuid
        primary_doctor_id:
          type: string
          format: uuid
        nurse_ids:
          type: array
          items:
            type: string
            format: uuid
        admitting_complaint:
          type: string
          maxLength: 10000
        admitted_at:
          type: string
          format: date-time
          nullable: true
        is_mlc:
          type: boolean
        daily_rate_override:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
          nullable: true
        admission_fee_override:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
          nullable: true
      required:
      - bed_id
      - patient_id
      - primary_doctor_id
    Age:
      type: object
      properties:
        value:
          type: integer
        unit:
          enum:
          - years
          - months
          - days
          type: string
      required:
      - unit
      - value
    Bed:
      type: object
      properties:
        id:
          type: string
          format: uuid
        ward_id:
          type: string
          format: uuid
        ward_name:
          type: string
        ward_kind:
          enum:
          - general
          - icu
          - ventilator
          type: string
        label:
          type: string
        status:
          enum:
          - free
          - occupied
          - cleaning
          - blocked
          type: string
        status_changed_at:
          type: string
          format: date-time
        block_reason:
          type: string
        active:
          type: boolean
        visit_id:
          type: string
          format: uuid
          nullable: true
        occupant:
          allOf:
          - $ref: '#/components/schemas/BedOccupant'
          nullable: true
      required:
      - active
      - block_reason
      - id
      - label
      - occupant
      - status
      - status_changed_at
      - visit_id
      - ward_id
      - ward_kind
      - ward_name
    BedOccupant:
      type: object
      properties:
        name:
          type: string
        sex:
          enum:
          - male
          - female
          - other
          type: string
        age:
          $ref: '#/components/schemas/Age'
        day_count:
          type: integer
        has_red_flag:
          type: boolean
          description: Omitted for a caller without the read_chart permission.
      required:
      - age
      - day_count
      - name
      - sex
    CareTeamMember:
      type: object
      properties:
        staff_id:
          type: string
          format: uuid
        name:
          type: string
        role:
          enum:
          - admin
          - doctor
          - nurse
          - staff
          type: string
        mobile:
          type: string
          nullable: true
        active:
          type: boolean
      required:
      - active
      - mobile
      - name
      - role
      - staff_id
    ChargeLine:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        visit_id:
          type: string
          format: uuid
          readOnly: true
        source:
          enum:
          - admission
          - bed_day
          - ot
          - manual
          type: string
          readOnly: true
        price_item_id:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        ot_case_id:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        description:
          type: string
          readOnly: true
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,2})?$
          readOnly: true
        quantity:
          type: integer
          readOnly: true
        total_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        is_discount:
          type: boolean
          readOnly: true
        service_date:
          type: string
          format: date
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        author_id:
          type: string
          format: uuid
          readOnly: true
        author_name:
          type: string
        voided_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        voided_by_name:
          type: string
          nullable: true
        void_reason:
          type: string
          readOnly: true
      required:
      - amount
      - author_id
      - author_name
      - created_at
      - description
      - id
      - is_discount
      - ot_case_id
      - price_item_id
      - quantity
      - service_date
      - source
      - total_amount
      - visit_id
      - void_reason
      - voided_at
      - voided_by_name
    CorrectDischargeTypeRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 1000
        discharge_type:
          enum:
          - routine
          - against_advice
          - referred
          - death
          type: string
      required:
      - discharge_type
      - reason
    CreateBedRangeRequest:
      type: object
      properties:
        ward_id:
          type: string
          format: uuid
        labels:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 50
      required:
      - labels
      - ward_id
    CreateBedRequest:
      type: object
      properties:
        ward_id:
          type: string
          format: uuid
        label:
          type: string
          minLength: 1
          maxLength: 50
      required:
      - label
      - ward_id
    CreateFacilityRequest:
      type: object
      description: A retry under the same `id` returns the facility that the first
        request created.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 200
        type:
          type: string
          minLength: 1
          maxLength: 200
        city:
          type: string
          minLength: 1
          maxLength: 200
        state:
          type: string
          minLength: 1
          maxLength: 200
        licence_no:
          type: string
          minLength: 1
          maxLength: 50
      required:
      - city
      - licence_no
      - name
      - state
      - type
    CreatePriceItemRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 50
        name:
          type: string
          minLength: 1
          maxLength: 200
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        category:
          enum:
          - admission
          - bed
          - procedure
          - other
          type: string
      required:
      - amount
      - category
      - code
      - name
    CreateTransferRequest:
      type: object
      description: With `bed_id`, a doctor or admin requests and accepts the transfer
        in one step.
      properties:
        id:
          type: string
          format: uuid
        bed_id:
          type: string
          format: uuid
          nullable: true
        visit_id:
          type: string
          format: uuid
        target_kind:
          enum:
          - icu
          - ventilator
          - ot
          - dialysis
          - ward
          type: string
        target_ward_id:
          type: string
          format: uuid
          nullable: true
        reason:
          type: string
          minLength: 1
          maxLength: 1000
        urgency:
          enum:
          - routine
          - urgent
          type: string
      required:
      - reason
      - target_kind
      - visit_id
    CreateWardRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        ward_type_id:
          type: string
          format: uuid
      required:
      - name
      - ward_type_id
    DischargePatientRequest:
      type: object
      properties:
        discharge_type:
          enum:
          - routine
          - against_advice
          - referred
          - death
          type: string
        discharge_notes:
          type: string
          maxLength: 10000
        discharge_advice:
          type: string
          maxLength: 10000
        follow_up_date:
          type: string
          format: date
          nullable: true
        discharged_at:
          type: string
          format: date-time
          nullable: true
        expected_total_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
          nullable: true
      required:
      - discharge_type
    Error:
      type: object
      properties:
        code:
          type: string
        params:
          type: object
          additionalProperties: {}
        detail:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              $ref: '#/components/schemas/FieldError'
      required:
      - code
      - detail
      - params
    Facility:
      type: object
      description: A facility together with the caller's staff profile and permissions
        in it.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        type:
          type: string
        city:
          type: string
        state:
          type: string
        licence_no:
          type: string
        created_by_id:
          type: string
          format: uuid
        settings:
          $ref: '#/components/schemas/FacilitySettings'
        staff_id:
          type: string
          format: uuid
        staff_name:
          type: string
        role:
          enum:
          - admin
          - doctor
          - nurse
          - staff
          type: string
        permissions:
          type: array
          items:
            enum:
            - view_facility
            - edit_patients
            - admit_patients
            - edit_care_team
            - change_bed_status
            - request_transfers
            - decide_transfers
            - schedule_ot_cases
            - add_charges
            - read_chart
            - write_chart
            - approve_transfers
            - manage_ot_cases
            - set_diagnosis
            - discharge_patients
            - supervise_chart
            - manage_setup
            - manage_staff
            - override_charges
            - correct_visits
            - view_reports
            - view_audit_log
            type: string
          readOnly: true
      required:
      - city
      - created_by_id
      - id
      - licence_no
      - name
      - permissions
      - role
      - settings
      - staff_id
      - staff_name
      - state
      - type
    FacilitySettings:
      type: object
      properties:
        vitals_interval_hours:
          type: integer
          readOnly: true
        session_timeout_hours:
          type: integer
          readOnly: true
        temperature_unit:
          enum:
          - celsius
          - fahrenheit
          type: string
          readOnly: true
        currency:
          type: string
          readOnly: true
          default: INR
        summary_email:
          type: string
          description: Omitted for a caller without the manage_setup permission.
      required:
      - currency
      - session_timeout_hours
      - temperature_unit
      - vitals_interval_hours
    FieldError:
      type: object
      properties:
        code:
          type: string
        params:
          type: object
          additionalProperties: {}
      required:
      - code
      - params
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    InviteStaffRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        role:
          enum:
          - admin
          - doctor
          - nurse
          - staff
          type: string
        registration_no:
          type: string
          maxLength: 50
        is_clinician:
          type: boolean
        mobile:
          type: string
          minLength: 1
      required:
      - mobile
      - name
      - role
    OtpSent:
      type: object
      properties:
        resend_after_seconds:
          type: integer
      required:
      - resend_after_seconds
    PaginatedBedList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Bed'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedFacilityList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Facility'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedPriceItemList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PriceItem'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedStaffList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Staff'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedTransferList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Transfer'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedWardList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Ward'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedWardTypeList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/WardType'
        next:
          type: string
          format: uri
          nullable: true
    PatchedSaveWardTypeRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        kind:
          enum:
          - general
          - icu
          - ventilator
          type: string
        daily_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        vitals_interval_hours:
          type: integer
          maximum: 24
          minimum: 1
          nullable: true
    PatchedUpdateBedRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 50
        active:
          type: boolean
    PatchedUpdateFacilityRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        type:
          type: string
          minLength: 1
          maxLength: 200
        city:
          type: string
          minLength: 1
          maxLength: 200
        state:
          type: string
          minLength: 1
          maxLength: 200
        licence_no:
          type: string
          minLength: 1
          maxLength: 50
        settings:
          $ref: '#/components/schemas/UpdateFacilitySettingsRequest'
    PatchedUpdatePriceItemRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 50
        name:
          type: string
          minLength: 1
          maxLength: 200
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        category:
          enum:
          - admission
          - bed
          - procedure
          - other
          type: string
        active:
          type: boolean
    PatchedUpdateStaffRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        role:
          enum:
          - admin
          - doctor
          - nurse
          - staff
          type: string
        registration_no:
          type: string
          maxLength: 50
        is_clinician:
          type: boolean
        active:
          type: boolean
    PatchedUpdateUserRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        role:
          enum:
          - admin
          - doctor
          - nurse
          - staff
          type: string
        registration_no:
          type: string
          maxLength: 50
    PatchedUpdateWardRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        ward_type_id:
          type: string
          format: uuid
        active:
          type: boolean
    PatientSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        sex:
          enum:
          - male
          - female
          - other
          type: string
          readOnly: true
        age:
          $ref: '#/components/schemas/Age'
        org_patient_id:
          type: string
          readOnly: true
      required:
      - age
      - id
      - name
      - org_patient_id
      - sex
    PriceItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        facility_id:
          type: string
          format: uuid
          readOnly: true
        code:
          type: string
          readOnly: true
        name:
          type: string
          readOnly: true
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,2})?$
          readOnly: true
        category:
          enum:
          - admission
          - bed
          - procedure
          - other
          type: string
          readOnly: true
        active:
          type: boolean
          readOnly: true
      required:
      - active
      - amount
      - category
      - code
      - facility_id
      - id
      - name
    ReasonRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - reason
    RegisterPatientRequest:
      type: object
      description: Base of a create request that the client can retry under the same
        `id`.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 200
        sex:
          enum:
          - male
          - female
          - other
          type: string
        dob:
          type: string
          format: date
          nullable: true
        age_years:
          type: integer
          maximum: 125
          minimum: 1
          nullable: true
        mobile:
          type: string
          nullable: true
          minLength: 1
        allergies:
          type: string
          maxLength: 1000
      required:
      - name
      - sex
    ReopenDischargeRequest:
      type: object
      description: '`bed_id` is used only when the previous bed cannot be restored.'
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 1000
        bed_id:
          type: string
          format: uuid
          nullable: true
      required:
      - reason
    SaveWardTypeRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        kind:
          enum:
          - general
          - icu
          - ventilator
          type: string
        daily_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        vitals_interval_hours:
          type: integer
          maximum: 24
          minimum: 1
          nullable: true
      required:
      - daily_rate
      - kind
      - name
    SendOtpRequest:
      type: object
      properties:
        mobile:
          type: string
          minLength: 1
      required:
      - mobile
    SetupSummary:
      type: object
      properties:
        ward_type_count:
          type: integer
        ward_count:
          type: integer
        bed_count:
          type: integer
        ot_room_count:
          type: integer
        price_item_count:
          type: integer
        staff_count:
          type: integer
        doctor_count:
          type: integer
      required:
      - bed_count
      - doctor_count
      - ot_room_count
      - price_item_count
      - staff_count
      - ward_count
      - ward_type_count
    Staff:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        user_id:
          type: string
          format: uuid
          readOnly: true
        facility_id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        mobile:
          type: string
          nullable: true
        role:
          enum:
          - admin
          - doctor
          - nurse
          - staff
          type: string
          readOnly: true
        registration_no:
          type: string
          readOnly: true
        is_clinician:
          type: boolean
          readOnly: true
        is_treating_doctor:
          type: boolean
          description: Whether this person can be a primary doctor or a surgeon.
          readOnly: true
        active:
          type: boolean
          readOnly: true
        joined_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - active
      - facility_id
      - id
      - is_clinician
      - is_treating_doctor
      - joined_at
      - mobile
      - name
      - registration_no
      - role
      - user_id
    Token:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    Transfer:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        visit_id:
          type: string
          format: uuid
          readOnly: true
        patient:
          $ref: '#/components/schemas/PatientSummary'
        from_ward_id:
          type: string
          format: uuid
          readOnly: true
        from_ward_name:
          type: string
        from_bed_label:
          type: string
        target_kind:
          enum:
          - icu
          - ventilator
          - ot
          - dialysis
          - ward
          type: string
          readOnly: true
        target_ward_id:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        target_ward_name:
          type: string
          nullable: true
        target_bed_label:
          type: string
          nullable: true
        reason:
          type: string
          readOnly: true
        urgency:
          enum:
          - routine
          - urgent
          type: string
          readOnly: true
        status:
          enum:
          - pending
          - accepted
          - rejected
          - cancelled
          - handed_off
          type: string
          readOnly: true
        requested_by_id:
          type: string
          format: uuid
        requested_by_name:
          type: string
        created_at:
          type: string
          format: date-time
          readOnly: true
        approved_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        decided_by_id:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        decided_by_name:
          type: string
          nullable: true
        decided_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        decision_reason:
          type: string
          readOnly: true
      required:
      - approved_at
      - created_at
      - decided_at
      - decided_by_id
      - decided_by_name
      - decision_reason
      - from_bed_label
      - from_ward_id
      - from_ward_name
      - id
      - patient
      - reason
      - requested_by_id
      - requested_by_name
      - status
      - target_bed_label
      - target_kind
      - target_ward_id
      - target_ward_name
      - urgency
      - visit_id
    UpdateFacilitySettingsRequest:
      type: object
      properties:
        vitals_interval_hours:
          type: integer
          maximum: 24
          minimum: 1
        session_timeout_hours:
          type: integer
          maximum: 24
          minimum: 1
        temperature_unit:
          enum:
          - celsius
          - fahrenheit
          type: string
        summary_email:
          oneOf:
          - type: string
            format: email
            maxLength: 254
          - type: string
            maxLength: 0
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        mobile:
          type: string
          readOnly: true
          nullable: true
        name:
          type: string
          readOnly: true
        role:
          enum:
          - admin
          - doctor
          - nurse
          - staff
          type: string
          readOnly: true
        registration_no:
          type: string
          readOnly: true
      required:
      - id
      - mobile
      - name
      - registration_no
      - role
    VerifyOtpRequest:
      type: object
      properties:
        mobile:
          type: string
          minLength: 1
        code:
          type: string
          minLength: 1
      required:
      - code
      - mobile
    Visit:
      type: object
      description: A visit with its care team and discharge details.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          enum:
          - active
          - discharged
          - cancelled
          type: string
          readOnly: true
          default: active
        patient_id:
          type: string
          format: uuid
          readOnly: true
        patient:
          $ref: '#/components/schemas/PatientSummary'
        bed_id:
          type: string
          format: uuid
          readOnly: true
        bed_label:
          type: string
        ward_id:
          type: string
          format: uuid
          readOnly: true
        ward_name:
          type: string
        primary_doctor_id:
          type: string
          format: uuid
          readOnly: true
        primary_doctor_name:
          type: string
        admitted_at:
          type: string
          format: date-time
          readOnly: true
        discharged_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        day_count:
          type: integer
          description: 'The number of calendar dates of the stay: "Day N" on screen.'
          readOnly: true
        care_team:
          type: array
          items:
            $ref: '#/components/schemas/CareTeamMember'
          readOnly: true
        diagnosis:
          type: string
        is_mlc:
          type: boolean
          readOnly: true
        discharge_advised_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        discharge_recorded_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        discharge_type:
          enum:
          - routine
          - against_advice
          - referred
          - death
          - null
          type: string
          readOnly: true
          nullable: true
        discharge_notes:
          type: string
        discharge_advice:
          type: string
        follow_up_date:
          type: string
          format: date
          readOnly: true
          nullable: true
        cancel_reason:
          type: string
          readOnly: true
      required:
      - admitted_at
      - bed_id
      - bed_label
      - cancel_reason
      - care_team
      - day_count
      - discharge_advised_at
      - discharge_recorded_at
      - discharge_type
      - discharged_at
      - follow_up_date
      - id
      - is_mlc
      - patient
      - patient_id
      - primary_doctor_id
      - primary_doctor_name
      - status
      - ward_id
      - ward_name
    VisitCharges:
      type: object
      description: All lines of a visit, so `next` is always null.
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChargeLine'
        next:
          type: string
          format: uri
          nullable: true
        total_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
      required:
      - next
      - results
      - total_amount
    Ward:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        facility_id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        ward_type_id:
          type: string
          format: uuid
          readOnly: true
        ward_type:
          $ref: '#/components/schemas/WardType'
        active:
          type: boolean
          readOnly: true
      required:
      - active
      - facility_id
      - id
      - name
      - ward_type
      - ward_type_id
    WardType:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        facility_id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        kind:
          enum:
          - general
          - icu
          - ventilator
          type: string
          readOnly: true
        daily_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,2})?$
          readOnly: true
        vitals_interval_hours:
          type: integer
          readOnly: true
          nullable: true
      required:
      - daily_rate
      - facility_id
      - id
      - kind
      - name
      - vitals_interval_hours
    WardTypeDetail:
      type: object
      description: A ward type with its rate history, oldest first.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        facility_id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        kind:
          enum:
          - general
          - icu
          - ventilator
          type: string
          readOnly: true
        daily_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,2})?$
          readOnly: true
        vitals_interval_hours:
          type: integer
          readOnly: true
          nullable: true
        rates:
          type: array
          items:
            $ref: '#/components/schemas/WardTypeRate'
      required:
      - daily_rate
      - facility_id
      - id
      - kind
      - name
      - rates
      - vitals_interval_hours
    WardTypeRate:
      type: object
      properties:
        daily_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,2})?$
          readOnly: true
        effective_from:
          type: string
          format: date-time
          readOnly: true
      required:
      - daily_rate
      - effective_from
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
