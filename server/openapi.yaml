openapi: 3.0.3
info:
  title: Wardbook API
  version: 0.1.0
paths:
  /audit-events:
    get:
      operationId: audit_events_list
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: actor_id
        schema:
          type: string
          format: uuid
      - in: query
        name: from
        schema:
          type: string
          format: date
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
        name: patient_id
        schema:
          type: string
          format: uuid
      - in: query
        name: to
        schema:
          type: string
          format: date
      tags:
      - audit-events
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAuditEventList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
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
  /auth/sso/callback:
    get:
      operationId: auth_sso_callback_retrieve
      parameters:
      - in: query
        name: code
        schema:
          type: string
          default: ''
        description: Absent after a refusal.
      - in: query
        name: state
        schema:
          type: string
          minLength: 1
        required: true
      tags:
      - auth
      security:
      - {}
      responses:
        '302':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sso/exchange:
    post:
      operationId: auth_sso_exchange_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExchangeSsoCodeRequest'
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
  /auth/sso/link-mobile:
    post:
      operationId: auth_sso_link_mobile_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyOtpRequest'
        required: true
      security:
      - jwtAuth: []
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
  /auth/sso/start:
    post:
      operationId: auth_sso_start_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StartSsoRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SsoStarted'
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
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Bed'
          description: ''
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
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBedList'
          description: ''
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
  /facilities/{id}/dashboard:
    get:
      operationId: facilities_dashboard_retrieve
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
                $ref: '#/components/schemas/Dashboard'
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
  /logo:
    get:
      operationId: logo_retrieve
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - logo
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Logo'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: logo_update
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - logo
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Logo'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: logo_destroy
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - logo
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Logo'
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
  /ot-cases:
    get:
      operationId: ot_cases_list
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: date
        schema:
          type: string
          format: date
      - in: query
        name: is_open
        schema:
          type: boolean
        description: Whether the status is requested, scheduled or in_progress.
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
        name: ot_room_id
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          enum:
          - requested
          - scheduled
          - in_progress
          - completed
          - cancelled
          type: string
          minLength: 1
      - in: query
        name: visit_id
        schema:
          type: string
          format: uuid
      tags:
      - ot-cases
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOtCaseList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: ot_cases_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ot-cases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookOtCaseRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OtCase'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OtCase'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ot-cases/{id}:
    get:
      operationId: ot_cases_retrieve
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
      - ot-cases
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OtCase'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: ot_cases_partial_update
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
      - ot-cases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateOtCaseRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OtCase'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ot-cases/{id}/cancel:
    post:
      operationId: ot_cases_cancel_create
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
      - ot-cases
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
                $ref: '#/components/schemas/OtCase'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ot-cases/{id}/complete:
    post:
      operationId: ot_cases_complete_create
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
      - ot-cases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CompleteOtCaseRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OtCase'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ot-cases/{id}/room-charge:
    get:
      operationId: ot_cases_room_charge_retrieve
      description: The room charge that `complete` bills for the same `started_at`
        and `ended_at`.
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: ended_at
        schema:
          type: string
          format: date-time
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: started_at
        schema:
          type: string
          format: date-time
      tags:
      - ot-cases
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OtRoomCharge'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ot-cases/{id}/schedule:
    post:
      operationId: ot_cases_schedule_create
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
      - ot-cases
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScheduleOtCaseRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OtCase'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ot-cases/{id}/start:
    post:
      operationId: ot_cases_start_create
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
      - ot-cases
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OtCase'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ot-rooms:
    get:
      operationId: ot_rooms_list
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ot-rooms
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOtRoomList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: ot_rooms_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ot-rooms
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateOtRoomRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OtRoom'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OtRoom'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ot-rooms/{id}:
    get:
      operationId: ot_rooms_retrieve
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
      - ot-rooms
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OtRoom'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: ot_rooms_partial_update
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
      - ot-rooms
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateOtRoomRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OtRoom'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ot-rooms/{id}/block:
    post:
      operationId: ot_rooms_block_create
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
      - ot-rooms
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
                $ref: '#/components/schemas/OtRoom'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /ot-rooms/{id}/unblock:
    post:
      operationId: ot_rooms_unblock_create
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
      - ot-rooms
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OtRoom'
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
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Patient'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Patient'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{id}:
    get:
      operationId: patients_retrieve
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
      - patients
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Patient'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: patients_partial_update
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
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdatePatientRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Patient'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/{id}/visits:
    get:
      operationId: patients_visits_list
      description: List the patient's visits, newest first.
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
      tags:
      - patients
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPatientVisitList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /patients/search:
    post:
      operationId: patients_search_create
      description: List the matches, admitted patients first. POST keeps `query` out
        of access logs.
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
      tags:
      - patients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SearchPatientsRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPatientList'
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
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PriceItem'
          description: ''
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
  /reports/encounters:
    get:
      operationId: reports_encounters_retrieve
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: to
        schema:
          type: string
          format: date
        required: true
      tags:
      - reports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EncounterReport'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/encounters/rows:
    get:
      operationId: reports_encounters_rows_retrieve
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: after_id
        schema:
          type: string
          format: uuid
        description: The id of the last row of the previous page.
      - in: query
        name: from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: is_export
        schema:
          type: boolean
          default: false
        description: Returns large pages; the first one writes an audit event.
      - in: query
        name: to
        schema:
          type: string
          format: date
        required: true
      tags:
      - reports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EncounterReportPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/revenue:
    get:
      operationId: reports_revenue_retrieve
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: to
        schema:
          type: string
          format: date
        required: true
      tags:
      - reports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RevenueReport'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/revenue/rows:
    get:
      operationId: reports_revenue_rows_retrieve
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: after_id
        schema:
          type: string
          format: uuid
        description: The id of the last row of the previous page.
      - in: query
        name: from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: is_export
        schema:
          type: boolean
          default: false
        description: Returns large pages; the first one writes an audit event.
      - in: query
        name: to
        schema:
          type: string
          format: date
        required: true
      tags:
      - reports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RevenueReportPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/transfers:
    get:
      operationId: reports_transfers_retrieve
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: to
        schema:
          type: string
          format: date
        required: true
      tags:
      - reports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TransferReport'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/transfers/rows:
    get:
      operationId: reports_transfers_rows_retrieve
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: after_id
        schema:
          type: string
          format: uuid
        description: The id of the last row of the previous page.
      - in: query
        name: from
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: is_export
        schema:
          type: boolean
          default: false
        description: Returns large pages; the first one writes an audit event.
      - in: query
        name: to
        schema:
          type: string
          format: date
        required: true
      tags:
      - reports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TransferReportPage'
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
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Staff'
          description: ''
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
    get:
      operationId: visits_list
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: abnormal
        schema:
          type: boolean
        description: A red flag, or a NEWS2 score of 5 or more.
      - in: query
        name: admitted_today
        schema:
          type: boolean
      - in: query
        name: discharged_today
        schema:
          type: boolean
      - in: query
        name: doctor_id
        schema:
          type: string
          format: uuid
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: my_patients
        schema:
          type: boolean
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      - in: query
        name: ordering
        schema:
          enum:
          - bed
          - risk
          type: string
          default: bed
          minLength: 1
      - in: query
        name: patient_id
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          enum:
          - active
          - discharge_advised
          - discharged
          type: string
          minLength: 1
        description: Defaults to active, unless admitted_today or discharged_today
          is set.
      - in: query
        name: visit_id
        schema:
          type: string
          format: uuid
      - in: query
        name: vitals_overdue
        schema:
          type: boolean
      - in: query
        name: ward_id
        schema:
          type: string
          format: uuid
      - in: query
        name: ward_kind
        schema:
          enum:
          - general
          - icu
          - ventilator
          type: string
          minLength: 1
      tags:
      - visits
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVisitRowList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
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
    patch:
      operationId: visits_partial_update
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
              $ref: '#/components/schemas/PatchedUpdateClinicalDetailsRequest'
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
  /visits/{id}/care-team:
    post:
      operationId: visits_care_team_create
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
              $ref: '#/components/schemas/CareTeamRequest'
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
  /visits/{id}/discharge-preview:
    get:
      operationId: visits_discharge_preview_retrieve
      description: The final charges for a discharge at `discharged_at`, which defaults
        to now.
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: discharged_at
        schema:
          type: string
          format: date-time
          nullable: true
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
  /visits/{id}/documents/discharge-summary:
    get:
      operationId: visits_documents_discharge_summary_retrieve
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
                $ref: '#/components/schemas/Document'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /visits/{id}/documents/statement:
    get:
      operationId: visits_documents_statement_retrieve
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
                $ref: '#/components/schemas/Document'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /visits/{id}/documents/wristband:
    get:
      operationId: visits_documents_wristband_retrieve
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
                $ref: '#/components/schemas/Document'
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
  /visits/{id}/timeline:
    get:
      operationId: visits_timeline_list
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
      - in: query
        name: include_vitals
        schema:
          type: boolean
          default: true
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
      tags:
      - visits
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTimelineEventList'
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
  /visits/{visit_id}/complaints:
    get:
      operationId: visits_complaints_list
      description: List the visit's entries, newest first.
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
      - in: path
        name: visit_id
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
                $ref: '#/components/schemas/PaginatedComplaintList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: visits_complaints_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: visit_id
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
              $ref: '#/components/schemas/AddComplaintRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Complaint'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Complaint'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /visits/{visit_id}/notes:
    get:
      operationId: visits_notes_list
      description: List the visit's entries, newest first.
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
      - in: path
        name: visit_id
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
                $ref: '#/components/schemas/PaginatedClinicalNoteList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: visits_notes_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: visit_id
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
              $ref: '#/components/schemas/AddNoteRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClinicalNote'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClinicalNote'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /visits/{visit_id}/notes/{id}:
    patch:
      operationId: visits_notes_partial_update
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
      - in: path
        name: visit_id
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
              $ref: '#/components/schemas/PatchedEditNoteRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClinicalNote'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /visits/{visit_id}/vitals:
    get:
      operationId: visits_vitals_list
      description: List the visit's entries, newest first.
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
      - in: path
        name: visit_id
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
                $ref: '#/components/schemas/PaginatedVitalsList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: visits_vitals_create
      parameters:
      - in: header
        name: X-Facility-Id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: visit_id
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
              $ref: '#/components/schemas/RecordVitalsRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vitals'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Vitals'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /visits/{visit_id}/vitals/{id}/mark-in-error:
    post:
      operationId: visits_vitals_mark_in_error_create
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
      - in: path
        name: visit_id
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
                $ref: '#/components/schemas/Vitals'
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
              $ref: '#/components/schemas/CreateWardTypeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WardType'
          description: ''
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
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ward'
          description: ''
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
  /wards/{id}/charts:
    get:
      operationId: wards_charts_retrieve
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
                $ref: '#/components/schemas/WardCharts'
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
    AddComplaintRequest:
      type: object
      description: Base of a create request that the client can retry under the same
        `id`.
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 10000
        onset:
          type: string
          format: date
          nullable: true
      required:
      - text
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
    AddNoteRequest:
      type: object
      description: Base of a create request that the client can retry under the same
        `id`.
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 10000
        kind:
          enum:
          - progress
          - procedure
          - transfer
          - discharge
          type: string
        written_at:
          type: string
          format: date-time
          nullable: true
        corrects_note_id:
          type: string
          format: uuid
          nullable: true
      required:
      - text
    AdmitPatientRequest:
      type: object
      description: Base of a create request that the client can retry under the same
        `id`.
      properties:
        id:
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
        patient_id:
          type: string
          format: uuid
        bed_id:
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
    AuditEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        facility_id:
          type: string
          format: uuid
        actor_id:
          type: string
          format: uuid
        actor_name:
          type: string
        patient_id:
          type: string
          format: uuid
          nullable: true
        patient_name:
          type: string
          nullable: true
        org_patient_id:
          type: string
          nullable: true
        entity:
          type: string
          readOnly: true
        entity_id:
          type: string
          format: uuid
          readOnly: true
        action:
          type: string
          readOnly: true
        details:
          type: object
          additionalProperties: {}
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - action
      - actor_id
      - actor_name
      - created_at
      - details
      - entity
      - entity_id
      - facility_id
      - id
      - org_patient_id
      - patient_id
      - patient_name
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
    BookOtCaseRequest:
      type: object
      description: Without `ot_room_id` and `scheduled_at`, the case is `requested`
        and waits for a slot.
      properties:
        id:
          type: string
          format: uuid
        procedure:
          type: string
          minLength: 1
          maxLength: 200
        surgeon_id:
          type: string
          format: uuid
        ot_room_id:
          type: string
          format: uuid
          nullable: true
        scheduled_at:
          type: string
          format: date-time
          nullable: true
        duration_minutes:
          type: integer
          maximum: 1440
          minimum: 1
        visit_id:
          type: string
          format: uuid
      required:
      - procedure
      - visit_id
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
    CareTeamRequest:
      type: object
      properties:
        primary_doctor_id:
          type: string
          format: uuid
        nurse_ids:
          type: array
          items:
            type: string
            format: uuid
      required:
      - primary_doctor_id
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
    ClinicalNote:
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
        kind:
          enum:
          - progress
          - procedure
          - transfer
          - discharge
          type: string
          readOnly: true
        text:
          type: string
          readOnly: true
        author_id:
          type: string
          format: uuid
          readOnly: true
        author_name:
          type: string
        written_at:
          type: string
          format: date-time
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        editable_until:
          type: string
          format: date-time
        edited_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        revisions:
          type: array
          items:
            $ref: '#/components/schemas/NoteRevision'
        corrects_note_id:
          type: string
          format: uuid
          nullable: true
        corrects_note_written_at:
          type: string
          format: date-time
          nullable: true
      required:
      - author_id
      - author_name
      - corrects_note_id
      - corrects_note_written_at
      - created_at
      - editable_until
      - edited_at
      - id
      - kind
      - revisions
      - text
      - visit_id
      - written_at
    Complaint:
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
        text:
          type: string
          readOnly: true
        onset:
          type: string
          format: date
          readOnly: true
          nullable: true
        author_id:
          type: string
          format: uuid
          readOnly: true
        author_name:
          type: string
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - author_id
      - author_name
      - created_at
      - id
      - onset
      - text
      - visit_id
    CompleteOtCaseRequest:
      type: object
      properties:
        started_at:
          type: string
          format: date-time
        ended_at:
          type: string
          format: date-time
        notes:
          type: string
          minLength: 1
          maxLength: 10000
        room_charge_override:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
          nullable: true
        charge_items:
          type: array
          items:
            $ref: '#/components/schemas/OtChargeItemRequest'
      required:
      - notes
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
      description: '`id` becomes the id of the first bed. A retry under it returns
        the whole range.'
      properties:
        id:
          type: string
          format: uuid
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
      description: Base of a create request that the client can retry under the same
        `id`.
      properties:
        id:
          type: string
          format: uuid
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
    CreateOtRoomRequest:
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
        hourly_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
      required:
      - hourly_rate
      - name
    CreatePriceItemRequest:
      type: object
      description: Base of a create request that the client can retry under the same
        `id`.
      properties:
        id:
          type: string
          format: uuid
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
        ward_type_id:
          type: string
          format: uuid
      required:
      - name
      - ward_type_id
    CreateWardTypeRequest:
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
    Dashboard:
      type: object
      properties:
        occupancy:
          $ref: '#/components/schemas/Occupancy'
        units:
          $ref: '#/components/schemas/UnitOccupancies'
        active_visit_count:
          type: integer
        admitted_today_count:
          type: integer
        discharged_today_count:
          type: integer
        discharge_advised_count:
          type: integer
        pending_transfer_count:
          type: integer
        urgent_transfer_count:
          type: integer
        overdue_count:
          type: integer
        earliest_vitals_due_at:
          type: string
          format: date-time
          nullable: true
        abnormal_count:
          type: integer
        abnormal_bed_labels:
          type: array
          items:
            type: string
          description: The first few, in risk order.
      required:
      - active_visit_count
      - admitted_today_count
      - discharge_advised_count
      - discharged_today_count
      - earliest_vitals_due_at
      - occupancy
      - overdue_count
      - pending_transfer_count
      - units
      - urgent_transfer_count
    DischargePatientRequest:
      type: object
      properties:
        discharged_at:
          type: string
          format: date-time
          nullable: true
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
        expected_total_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
          nullable: true
      required:
      - discharge_type
    DischargeTypeCount:
      type: object
      properties:
        discharge_type:
          enum:
          - routine
          - against_advice
          - referred
          - death
          type: string
        count:
          type: integer
      required:
      - count
      - discharge_type
    Document:
      type: object
      properties:
        file_name:
          type: string
        html:
          type: string
        page:
          $ref: '#/components/schemas/PageLayout'
      required:
      - file_name
      - html
      - page
    EncounterDay:
      type: object
      properties:
        date:
          type: string
          format: date
        admission_count:
          type: integer
        discharge_count:
          type: integer
      required:
      - admission_count
      - date
      - discharge_count
    EncounterReport:
      type: object
      properties:
        row_count:
          type: integer
        admission_count:
          type: integer
        discharge_count:
          type: integer
        spanning_stay_count:
          type: integer
        average_stay_days:
          type: number
          format: double
          nullable: true
        occupancy_percent:
          type: integer
          nullable: true
        icu_return_count:
          type: integer
        by_day:
          type: array
          items:
            $ref: '#/components/schemas/EncounterDay'
        by_discharge_type:
          type: array
          items:
            $ref: '#/components/schemas/DischargeTypeCount'
      required:
      - admission_count
      - average_stay_days
      - by_day
      - by_discharge_type
      - discharge_count
      - icu_return_count
      - occupancy_percent
      - row_count
      - spanning_stay_count
    EncounterReportPage:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/EncounterReportRow'
      required:
      - next
      - results
    EncounterReportRow:
      type: object
      properties:
        id:
          type: string
          format: uuid
        visit_id:
          type: string
          format: uuid
        patient_name:
          type: string
        org_patient_id:
          type: string
        ward_name:
          type: string
        bed_label:
          type: string
        primary_doctor_name:
          type: string
        admitted_at:
          type: string
          format: date-time
        discharged_at:
          type: string
          format: date-time
          nullable: true
        discharge_type:
          enum:
          - routine
          - against_advice
          - referred
          - death
          - null
          type: string
          nullable: true
        stay_days:
          type: number
          format: double
          nullable: true
        is_mlc:
          type: boolean
      required:
      - admitted_at
      - bed_label
      - discharge_type
      - discharged_at
      - id
      - is_mlc
      - org_patient_id
      - patient_name
      - primary_doctor_name
      - stay_days
      - visit_id
      - ward_name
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
    ExchangeSsoCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
        code_verifier:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9._~-]{43,128}$
      required:
      - code
      - code_verifier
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
        vitals_rules:
          allOf:
          - $ref: '#/components/schemas/VitalsRules'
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
      - vitals_rules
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
    LatestVitals:
      type: object
      description: The latest value of each measurement, and the score of the latest
        complete entry.
      properties:
        taken_at:
          type: string
          format: date-time
          readOnly: true
        older_value_times:
          type: object
          additionalProperties:
            type: string
            format: date-time
        pulse:
          type: integer
          readOnly: true
          nullable: true
        sys_bp:
          type: integer
          readOnly: true
          nullable: true
        dia_bp:
          type: integer
          readOnly: true
          nullable: true
        temp_c:
          type: string
          format: decimal
          pattern: ^-?\d{0,2}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        spo2:
          type: integer
          readOnly: true
          nullable: true
        resp_rate:
          type: integer
          readOnly: true
          nullable: true
        is_on_oxygen:
          type: boolean
          readOnly: true
          nullable: true
        consciousness_level:
          enum:
          - alert
          - confused
          - voice
          - pain
          - unresponsive
          - null
          type: string
          readOnly: true
          nullable: true
        flags:
          type: object
          additionalProperties:
            enum:
            - red
            - amber
            type: string
        flag:
          enum:
          - red
          - amber
          - null
          type: string
          readOnly: true
          nullable: true
        news2_score:
          type: integer
          readOnly: true
          nullable: true
        news2_risk:
          enum:
          - low
          - low_medium
          - medium
          - high
          - null
          type: string
          readOnly: true
          nullable: true
        news2_taken_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        previous_news2_score:
          type: integer
          readOnly: true
          nullable: true
      required:
      - consciousness_level
      - dia_bp
      - flag
      - flags
      - is_on_oxygen
      - news2_risk
      - news2_score
      - news2_taken_at
      - older_value_times
      - previous_news2_score
      - pulse
      - resp_rate
      - spo2
      - sys_bp
      - taken_at
      - temp_c
    Logo:
      type: object
      properties:
        data_uri:
          type: string
          nullable: true
      required:
      - data_uri
    NamedRevenue:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
      required:
      - amount
      - id
      - name
    NoteRevision:
      type: object
      description: The text that a note had until the edit at `created_at`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        text:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - id
      - text
    Occupancy:
      type: object
      properties:
        total_count:
          type: integer
        usable_count:
          type: integer
          description: Beds or rooms that are not blocked.
        occupied_count:
          type: integer
        free_count:
          type: integer
        percent:
          type: integer
          nullable: true
          description: Null if usable_count is 0.
      required:
      - free_count
      - occupied_count
      - percent
      - total_count
      - usable_count
    OtCase:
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
        visit:
          $ref: '#/components/schemas/VisitSummary'
        procedure:
          type: string
          readOnly: true
        surgeon_id:
          type: string
          format: uuid
          readOnly: true
        surgeon_name:
          type: string
        status:
          enum:
          - requested
          - scheduled
          - in_progress
          - completed
          - cancelled
          type: string
          readOnly: true
          default: requested
        ot_room_id:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        ot_room:
          allOf:
          - $ref: '#/components/schemas/OtRoom'
          nullable: true
        scheduled_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        duration_minutes:
          type: integer
          readOnly: true
        scheduled_end_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        started_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        ended_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        notes:
          type: string
        charge_items:
          type: array
          items:
            $ref: '#/components/schemas/ChargeLine'
        total_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
          readOnly: true
        cancelled_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        cancel_reason:
          type: string
          readOnly: true
        author_id:
          type: string
          format: uuid
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - author_id
      - cancel_reason
      - cancelled_at
      - charge_items
      - created_at
      - duration_minutes
      - ended_at
      - id
      - ot_room
      - ot_room_id
      - procedure
      - scheduled_at
      - scheduled_end_at
      - started_at
      - status
      - surgeon_id
      - surgeon_name
      - total_amount
      - visit
      - visit_id
    OtChargeItemRequest:
      type: object
      description: Either `price_item_id`, billed as listed, or a typed `description`
        and `amount`.
      properties:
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
          default: 1
    OtRoom:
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
        status:
          enum:
          - free
          - in_use
          - blocked
          type: string
          readOnly: true
        block_reason:
          type: string
          readOnly: true
        hourly_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,7}(?:\.\d{0,2})?$
          readOnly: true
        active:
          type: boolean
          readOnly: true
      required:
      - active
      - block_reason
      - facility_id
      - hourly_rate
      - id
      - name
      - status
    OtRoomCharge:
      type: object
      properties:
        started_at:
          type: string
          format: date-time
        ended_at:
          type: string
          format: date-time
        duration_minutes:
          type: integer
        hourly_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
      required:
      - amount
      - duration_minutes
      - ended_at
      - hourly_rate
      - started_at
    OtpSent:
      type: object
      properties:
        resend_after_seconds:
          type: integer
      required:
      - resend_after_seconds
    PageLayout:
      type: object
      description: Sizes in points, 72 to the inch.
      properties:
        width:
          type: integer
        height:
          type: integer
        margin:
          type: integer
      required:
      - height
      - margin
      - width
    PaginatedAuditEventList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AuditEvent'
        next:
          type: string
          format: uri
          nullable: true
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
    PaginatedClinicalNoteList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ClinicalNote'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedComplaintList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Complaint'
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
    PaginatedOtCaseList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OtCase'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedOtRoomList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OtRoom'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedPatientList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Patient'
        next:
          type: string
          format: uri
          nullable: true
    PaginatedPatientVisitList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PatientVisit'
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
    PaginatedTimelineEventList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TimelineEvent'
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
    PaginatedVisitRowList:
      type: object
      required:
      - results
      - next
      - total_count
      - overdue_count
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/VisitRow'
        next:
          type: string
          format: uri
          nullable: true
        total_count:
          type: integer
          nullable: true
        overdue_count:
          type: integer
    PaginatedVitalsList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Vitals'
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
    PatchedEditNoteRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 10000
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
    PatchedUpdateClinicalDetailsRequest:
      type: object
      properties:
        diagnosis:
          type: string
          maxLength: 1000
        is_mlc:
          type: boolean
        spo2_scale:
          enum:
          - 1
          - 2
          type: integer
        is_news2_excluded:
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
    PatchedUpdateOtCaseRequest:
      type: object
      properties:
        procedure:
          type: string
          minLength: 1
          maxLength: 200
        surgeon_id:
          type: string
          format: uuid
    PatchedUpdateOtRoomRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        hourly_rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        active:
          type: boolean
    PatchedUpdatePatientRequest:
      type: object
      properties:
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
          description: Takes precedence over `age_years`.
        age_years:
          type: integer
          maximum: 125
          minimum: 0
          nullable: true
        mobile:
          type: string
          nullable: true
          minLength: 1
          description: Null for a patient who is unidentified or has no phone.
        abha:
          type: string
          nullable: true
        org_patient_id:
          type: string
          minLength: 1
          maxLength: 50
        address:
          type: string
          maxLength: 1000
        allergies:
          type: string
          maxLength: 1000
        allow_duplicate:
          type: boolean
          description: Overrides the 409 `possible_duplicate`.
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
    Patient:
      type: object
      description: A patient's whole record, with the active visit if there is one.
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
        facility_id:
          type: string
          format: uuid
          readOnly: true
        dob:
          type: string
          format: date
          nullable: true
          readOnly: true
        age_years:
          type: integer
          readOnly: true
        mobile:
          type: string
          readOnly: true
          nullable: true
        abha:
          type: string
          readOnly: true
          nullable: true
        address:
          type: string
          readOnly: true
        allergies:
          type: string
          readOnly: true
        is_incomplete:
          type: boolean
          readOnly: true
        is_deceased:
          type: boolean
        active_visit:
          allOf:
          - $ref: '#/components/schemas/PatientVisit'
          readOnly: true
          nullable: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - abha
      - active_visit
      - address
      - age
      - age_years
      - allergies
      - created_at
      - dob
      - facility_id
      - id
      - is_deceased
      - is_incomplete
      - mobile
      - name
      - org_patient_id
      - sex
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
    PatientVisit:
      type: object
      description: A visit within its patient's record.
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
        bed_label:
          type: string
        ward_name:
          type: string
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
        day_count:
          type: integer
          description: 'The number of calendar dates of the stay: "Day N" on screen.'
          readOnly: true
        diagnosis:
          type: string
      required:
      - admitted_at
      - bed_label
      - day_count
      - discharge_type
      - discharged_at
      - id
      - primary_doctor_name
      - status
      - ward_name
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
    ReceivingUnit:
      type: object
      description: '`ward_name` is set only for the target kind `ward`.'
      properties:
        target_kind:
          enum:
          - icu
          - ventilator
          - ot
          - dialysis
          - ward
          type: string
        ward_name:
          type: string
          nullable: true
        count:
          type: integer
        accepted_count:
          type: integer
        rejected_count:
          type: integer
        average_decision_minutes:
          type: number
          format: double
          nullable: true
      required:
      - accepted_count
      - average_decision_minutes
      - count
      - rejected_count
      - target_kind
      - ward_name
    RecordVitalsRequest:
      type: object
      description: Base of a create request that the client can retry under the same
        `id`.
      properties:
        id:
          type: string
          format: uuid
        taken_at:
          type: string
          format: date-time
          nullable: true
        pulse:
          type: integer
          maximum: 250
          minimum: 20
          nullable: true
        sys_bp:
          type: integer
          maximum: 260
          minimum: 50
          nullable: true
        dia_bp:
          type: integer
          maximum: 160
          minimum: 20
          nullable: true
        temp_c:
          type: string
          format: decimal
          nullable: true
        spo2:
          type: integer
          maximum: 100
          minimum: 50
          nullable: true
        resp_rate:
          type: integer
          maximum: 60
          minimum: 4
          nullable: true
        is_on_oxygen:
          type: boolean
          nullable: true
        consciousness_level:
          enum:
          - alert
          - confused
          - voice
          - pain
          - unresponsive
          - null
          type: string
          nullable: true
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
          description: Takes precedence over `age_years`.
        age_years:
          type: integer
          maximum: 125
          minimum: 0
          nullable: true
        mobile:
          type: string
          nullable: true
          minLength: 1
          description: Null for a patient who is unidentified or has no phone.
        abha:
          type: string
          nullable: true
        org_patient_id:
          type: string
          nullable: true
          description: Generated when empty.
          maxLength: 50
        address:
          type: string
          maxLength: 1000
        allergies:
          type: string
          maxLength: 1000
        allow_duplicate:
          type: boolean
          description: Overrides the 409 `possible_duplicate`.
      required:
      - mobile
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
    RevenueDay:
      type: object
      properties:
        date:
          type: string
          format: date
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
      required:
      - amount
      - date
    RevenueReport:
      type: object
      properties:
        row_count:
          type: integer
        total_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        by_day:
          type: array
          items:
            $ref: '#/components/schemas/RevenueDay'
        by_source:
          type: array
          items:
            $ref: '#/components/schemas/SourceRevenue'
        by_ward:
          type: array
          items:
            $ref: '#/components/schemas/NamedRevenue'
        by_doctor:
          type: array
          items:
            $ref: '#/components/schemas/NamedRevenue'
      required:
      - by_day
      - by_doctor
      - by_source
      - by_ward
      - row_count
      - total_amount
    RevenueReportPage:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/RevenueReportRow'
      required:
      - next
      - results
    RevenueReportRow:
      type: object
      properties:
        id:
          type: string
          format: uuid
        visit_id:
          type: string
          format: uuid
        patient_name:
          type: string
        org_patient_id:
          type: string
        service_date:
          type: string
          format: date
        source:
          enum:
          - admission
          - bed_day
          - ot
          - manual
          type: string
        description:
          type: string
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        quantity:
          type: integer
        total_amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
        ward_name:
          type: string
        primary_doctor_name:
          type: string
      required:
      - amount
      - description
      - id
      - org_patient_id
      - patient_name
      - primary_doctor_name
      - quantity
      - service_date
      - source
      - total_amount
      - visit_id
      - ward_name
    RowOtCase:
      type: object
      properties:
        status:
          enum:
          - requested
          - scheduled
          - in_progress
          - completed
          - cancelled
          type: string
        scheduled_at:
          type: string
          format: date-time
          nullable: true
      required:
      - scheduled_at
      - status
    RowPatient:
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
        org_patient_id:
          type: string
      required:
      - age
      - name
      - org_patient_id
      - sex
    RowTransfer:
      type: object
      properties:
        target_kind:
          enum:
          - icu
          - ventilator
          - ot
          - dialysis
          - ward
          type: string
        urgency:
          enum:
          - routine
          - urgent
          type: string
      required:
      - target_kind
      - urgency
    RowVitals:
      type: object
      properties:
        pulse:
          type: integer
        sys_bp:
          type: integer
        dia_bp:
          type: integer
        temp_c:
          type: string
          format: decimal
          pattern: ^-?\d{0,2}(?:\.\d{0,2})?$
        spo2:
          type: integer
        resp_rate:
          type: integer
        is_on_oxygen:
          type: boolean
        consciousness_level:
          enum:
          - alert
          - confused
          - voice
          - pain
          - unresponsive
          type: string
        flags:
          type: object
          additionalProperties:
            enum:
            - red
            - amber
            type: string
        older_value_times:
          type: object
          additionalProperties:
            type: string
            format: date-time
        news2_score:
          type: integer
        news2_risk:
          enum:
          - low
          - low_medium
          - medium
          - high
          type: string
        news2_taken_at:
          type: string
          format: date-time
          description: Present if the score is older than last_vitals_at.
      required:
      - flags
    ScheduleOtCaseRequest:
      type: object
      properties:
        ot_room_id:
          type: string
          format: uuid
        scheduled_at:
          type: string
          format: date-time
        duration_minutes:
          type: integer
          maximum: 1440
          minimum: 1
      required:
      - ot_room_id
      - scheduled_at
    ScoreBand:
      type: object
      description: Applies from `min_value` up to the `min_value` of the next band.
      properties:
        min_value:
          type: number
          format: double
        score:
          type: integer
      required:
      - min_value
      - score
    ScoreBands:
      type: object
      properties:
        resp_rate:
          type: array
          items:
            $ref: '#/components/schemas/ScoreBand'
        spo2_scale_1:
          type: array
          items:
            $ref: '#/components/schemas/ScoreBand'
        spo2_scale_2_on_air:
          type: array
          items:
            $ref: '#/components/schemas/ScoreBand'
        spo2_scale_2_on_oxygen:
          type: array
          items:
            $ref: '#/components/schemas/ScoreBand'
        sys_bp:
          type: array
          items:
            $ref: '#/components/schemas/ScoreBand'
        pulse:
          type: array
          items:
            $ref: '#/components/schemas/ScoreBand'
        temp_c:
          type: array
          items:
            $ref: '#/components/schemas/ScoreBand'
      required:
      - pulse
      - resp_rate
      - spo2_scale_1
      - spo2_scale_2_on_air
      - spo2_scale_2_on_oxygen
      - sys_bp
      - temp_c
    SearchPatientsRequest:
      type: object
      properties:
        mode:
          enum:
          - mobile
          - patient_id
          - abha
          - name
          type: string
        query:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - mode
      - query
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
    SourceRevenue:
      type: object
      properties:
        source:
          enum:
          - admission
          - bed_day
          - ot
          - manual
          - discount
          type: string
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,18}(?:\.\d{0,2})?$
      required:
      - amount
      - source
    SsoStarted:
      type: object
      properties:
        authorization_url:
          type: string
          format: uri
      required:
      - authorization_url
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
    StartSsoRequest:
      type: object
      properties:
        code_challenge:
          type: string
          minLength: 1
          description: The S256 challenge of `code_verifier` (RFC 7636).
          pattern: ^[A-Za-z0-9_-]{43}$
        return_url:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - code_challenge
      - return_url
    TimelineEvent:
      type: object
      properties:
        kind:
          enum:
          - admitted
          - discharged
          - complaint
          - note
          - vitals
          - visit.discharge_advised
          - visit.advice_withdrawn
          - visit.cancelled
          - visit.reopened
          - visit.discharge_type_corrected
          - transfer.requested
          - transfer.approved
          - transfer.accepted
          - transfer.rejected
          - transfer.cancelled
          - transfer.handed_off
          - ot_case.booked
          - ot_case.scheduled
          - ot_case.started
          - ot_case.completed
          - ot_case.cancelled
          type: string
        occurred_at:
          type: string
          format: date-time
        author_name:
          type: string
        subject:
          type: string
        reason:
          type: string
        target_kind:
          enum:
          - icu
          - ventilator
          - ot
          - dialysis
          - ward
          - null
          type: string
          nullable: true
        discharge_type:
          enum:
          - routine
          - against_advice
          - referred
          - death
          - null
          type: string
          nullable: true
        ot_case_id:
          type: string
          format: uuid
          nullable: true
        clinical_text:
          type: string
        vitals:
          allOf:
          - $ref: '#/components/schemas/Vitals'
          nullable: true
      required:
      - author_name
      - discharge_type
      - kind
      - occurred_at
      - ot_case_id
      - reason
      - subject
      - target_kind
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
        target_bed_id:
          type: string
          format: uuid
          nullable: true
          readOnly: true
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
      - target_bed_id
      - target_bed_label
      - target_kind
      - target_ward_id
      - target_ward_name
      - urgency
      - visit_id
    TransferDay:
      type: object
      properties:
        date:
          type: string
          format: date
        count:
          type: integer
      required:
      - count
      - date
    TransferReport:
      type: object
      properties:
        row_count:
          type: integer
        urgent_count:
          type: integer
        average_decision_minutes:
          type: number
          format: double
          nullable: true
        by_day:
          type: array
          items:
            $ref: '#/components/schemas/TransferDay'
        by_status:
          type: array
          items:
            $ref: '#/components/schemas/TransferStatusCount'
        by_unit:
          type: array
          items:
            $ref: '#/components/schemas/ReceivingUnit'
      required:
      - average_decision_minutes
      - by_day
      - by_status
      - by_unit
      - row_count
      - urgent_count
    TransferReportPage:
      type: object
      properties:
        next:
          type: string
          format: uri
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/TransferReportRow'
      required:
      - next
      - results
    TransferReportRow:
      type: object
      properties:
        id:
          type: string
          format: uuid
        visit_id:
          type: string
          format: uuid
        patient_name:
          type: string
        org_patient_id:
          type: string
        created_at:
          type: string
          format: date-time
        from_ward_name:
          type: string
        target_kind:
          enum:
          - icu
          - ventilator
          - ot
          - dialysis
          - ward
          type: string
        target_ward_name:
          type: string
          nullable: true
        urgency:
          enum:
          - routine
          - urgent
          type: string
        status:
          enum:
          - pending
          - accepted
          - rejected
          - cancelled
          - handed_off
          type: string
        reason:
          type: string
        decided_at:
          type: string
          format: date-time
          nullable: true
        decision_minutes:
          type: number
          format: double
          nullable: true
        decision_reason:
          type: string
      required:
      - created_at
      - decided_at
      - decision_minutes
      - decision_reason
      - from_ward_name
      - id
      - org_patient_id
      - patient_name
      - reason
      - status
      - target_kind
      - target_ward_name
      - urgency
      - visit_id
    TransferStatusCount:
      type: object
      properties:
        status:
          enum:
          - pending
          - accepted
          - rejected
          - cancelled
          - handed_off
          type: string
        count:
          type: integer
      required:
      - count
      - status
    UnitOccupancies:
      type: object
      properties:
        general:
          $ref: '#/components/schemas/Occupancy'
        icu:
          $ref: '#/components/schemas/Occupancy'
        ventilator:
          $ref: '#/components/schemas/Occupancy'
        ot:
          $ref: '#/components/schemas/Occupancy'
      required:
      - general
      - icu
      - ot
      - ventilator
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
        sso_subject:
          type: string
          readOnly: true
        name:
          type: string
          readOnly: true
        role:
          enum:
          - admin
          - doctor
          - nurse
          - staff
          - ''
          type: string
          readOnly: true
        registration_no:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - id
      - mobile
      - name
      - registration_no
      - role
      - sso_subject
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
      description: The header of a patient's chart.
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
          $ref: '#/components/schemas/VisitPatient'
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
        last_vitals_at:
          type: string
          format: date-time
          nullable: true
          readOnly: true
        vitals_due_at:
          type: string
          format: date-time
          nullable: true
          readOnly: true
        vitals_interval_hours:
          type: integer
          readOnly: true
        latest_vitals:
          allOf:
          - $ref: '#/components/schemas/LatestVitals'
          nullable: true
        spo2_scale:
          enum:
          - 1
          - 2
          type: integer
        is_news2_excluded:
          type: boolean
        facility_id:
          type: string
          format: uuid
          readOnly: true
        ward_kind:
          enum:
          - general
          - icu
          - ventilator
          type: string
        care_team:
          type: array
          items:
            $ref: '#/components/schemas/CareTeamMember'
        needs_doctor:
          type: boolean
          description: Whether the primary doctor of an active visit was deactivated
            or given another role.
          readOnly: true
        diagnosis:
          type: string
        is_mlc:
          type: boolean
          readOnly: true
        pending_transfers:
          type: array
          items:
            $ref: '#/components/schemas/VisitTransfer'
        open_ot_cases:
          type: array
          items:
            $ref: '#/components/schemas/VisitOtCase'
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
        cancelled_at:
          type: string
          format: date-time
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
      - cancelled_at
      - care_team
      - day_count
      - discharge_advised_at
      - discharge_recorded_at
      - discharge_type
      - discharged_at
      - facility_id
      - follow_up_date
      - id
      - is_mlc
      - last_vitals_at
      - needs_doctor
      - open_ot_cases
      - patient
      - patient_id
      - pending_transfers
      - primary_doctor_id
      - primary_doctor_name
      - status
      - vitals_due_at
      - vitals_interval_hours
      - ward_id
      - ward_kind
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
    VisitOtCase:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        procedure:
          type: string
          readOnly: true
        status:
          enum:
          - requested
          - scheduled
          - in_progress
          - completed
          - cancelled
          type: string
          readOnly: true
        scheduled_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - id
      - procedure
      - scheduled_at
      - status
    VisitPatient:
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
        mobile:
          type: string
          readOnly: true
          nullable: true
        abha:
          type: string
          readOnly: true
          nullable: true
        allergies:
          type: string
          readOnly: true
        is_incomplete:
          type: boolean
          readOnly: true
      required:
      - abha
      - age
      - allergies
      - id
      - is_incomplete
      - mobile
      - name
      - org_patient_id
      - sex
    VisitRow:
      type: object
      description: A row of the ward list. Null and false values are omitted.
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - active
          - discharged
          - cancelled
          type: string
        patient_id:
          type: string
          format: uuid
        patient:
          $ref: '#/components/schemas/RowPatient'
        bed_id:
          type: string
          format: uuid
        bed_label:
          type: string
        ward_id:
          type: string
          format: uuid
        ward_name:
          type: string
        primary_doctor_id:
          type: string
          format: uuid
        primary_doctor_name:
          type: string
        needs_doctor:
          type: boolean
        is_my_patient:
          type: boolean
        admitted_at:
          type: string
          format: date-time
        day_count:
          type: integer
        discharge_advised_at:
          type: string
          format: date-time
        discharged_at:
          type: string
          format: date-time
        discharge_type:
          enum:
          - routine
          - against_advice
          - referred
          - death
          type: string
        last_vitals_at:
          type: string
          format: date-time
        vitals_due_at:
          type: string
          format: date-time
        latest_vitals:
          $ref: '#/components/schemas/RowVitals'
        spo2_scale:
          enum:
          - 1
          - 2
          type: integer
          description: Omitted for scale 1.
        is_news2_excluded:
          type: boolean
        pending_transfer:
          $ref: '#/components/schemas/RowTransfer'
        open_ot_case:
          $ref: '#/components/schemas/RowOtCase'
      required:
      - admitted_at
      - bed_id
      - bed_label
      - day_count
      - id
      - patient
      - patient_id
      - primary_doctor_id
      - primary_doctor_name
      - status
      - ward_id
      - ward_name
    VisitSummary:
      type: object
      description: Identifies a visit in a list. Every role may read it.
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
      required:
      - admitted_at
      - bed_id
      - bed_label
      - day_count
      - discharged_at
      - id
      - patient
      - patient_id
      - primary_doctor_id
      - primary_doctor_name
      - status
      - ward_id
      - ward_name
    VisitTransfer:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        target_kind:
          enum:
          - icu
          - ventilator
          - ot
          - dialysis
          - ward
          type: string
          readOnly: true
        urgency:
          enum:
          - routine
          - urgent
          type: string
          readOnly: true
        approved_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - approved_at
      - id
      - target_kind
      - urgency
    Vitals:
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
        taken_at:
          type: string
          format: date-time
          readOnly: true
        pulse:
          type: integer
          readOnly: true
          nullable: true
        sys_bp:
          type: integer
          readOnly: true
          nullable: true
        dia_bp:
          type: integer
          readOnly: true
          nullable: true
        temp_c:
          type: string
          format: decimal
          pattern: ^-?\d{0,2}(?:\.\d{0,2})?$
          readOnly: true
          nullable: true
        spo2:
          type: integer
          readOnly: true
          nullable: true
        resp_rate:
          type: integer
          readOnly: true
          nullable: true
        is_on_oxygen:
          type: boolean
          readOnly: true
          nullable: true
        consciousness_level:
          enum:
          - alert
          - confused
          - voice
          - pain
          - unresponsive
          - null
          type: string
          readOnly: true
          nullable: true
        author_id:
          type: string
          format: uuid
          readOnly: true
        author_name:
          type: string
        created_at:
          type: string
          format: date-time
          readOnly: true
        entered_in_error_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        entered_in_error_by_name:
          type: string
          nullable: true
        entered_in_error_reason:
          type: string
          readOnly: true
        flags:
          type: object
          additionalProperties:
            enum:
            - red
            - amber
            type: string
          readOnly: true
        news2_score:
          type: integer
          readOnly: true
          nullable: true
        news2_risk:
          enum:
          - low
          - low_medium
          - medium
          - high
          - null
          type: string
          readOnly: true
          nullable: true
        news2_missing:
          type: array
          items:
            enum:
            - pulse
            - spo2
            - sys_bp
            - temp_c
            - resp_rate
            - is_on_oxygen
            - consciousness_level
            type: string
          readOnly: true
      required:
      - author_id
      - author_name
      - consciousness_level
      - created_at
      - dia_bp
      - entered_in_error_at
      - entered_in_error_by_name
      - entered_in_error_reason
      - flags
      - id
      - is_on_oxygen
      - news2_missing
      - news2_risk
      - news2_score
      - pulse
      - resp_rate
      - spo2
      - sys_bp
      - taken_at
      - temp_c
      - visit_id
    VitalsLimit:
      type: object
      properties:
        min_value:
          type: integer
        max_value:
          type: integer
      required:
      - max_value
      - min_value
    VitalsLimits:
      type: object
      properties:
        pulse:
          $ref: '#/components/schemas/VitalsLimit'
        sys_bp:
          $ref: '#/components/schemas/VitalsLimit'
        dia_bp:
          $ref: '#/components/schemas/VitalsLimit'
        temp_c:
          $ref: '#/components/schemas/VitalsLimit'
        spo2:
          $ref: '#/components/schemas/VitalsLimit'
        resp_rate:
          $ref: '#/components/schemas/VitalsLimit'
      required:
      - dia_bp
      - pulse
      - resp_rate
      - spo2
      - sys_bp
      - temp_c
    VitalsRules:
      type: object
      description: What the app needs to validate, flag and score vitals with no network.
      properties:
        limits:
          $ref: '#/components/schemas/VitalsLimits'
        score_bands:
          $ref: '#/components/schemas/ScoreBands'
        oxygen_score:
          type: integer
        altered_consciousness_score:
          type: integer
        min_scored_age_years:
          type: integer
        red_spo2_below:
          type: integer
        red_pulse_above:
          type: integer
        red_score:
          type: integer
        amber_score:
          type: integer
        medium_risk_score:
          type: integer
        high_risk_score:
          type: integer
        max_hours_before_admission:
          type: integer
        max_minutes_ahead:
          type: integer
      required:
      - altered_consciousness_score
      - amber_score
      - high_risk_score
      - limits
      - max_hours_before_admission
      - max_minutes_ahead
      - medium_risk_score
      - min_scored_age_years
      - oxygen_score
      - red_pulse_above
      - red_score
      - red_spo2_below
      - score_bands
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
        bed_count:
          type: integer
          description: The number of active beds.
        active:
          type: boolean
          readOnly: true
      required:
      - active
      - bed_count
      - facility_id
      - id
      - name
      - ward_type
      - ward_type_id
    WardChart:
      type: object
      description: A visit's header, complaints, and most recent vitals and notes.
        Lists are latest first.
      properties:
        visit:
          $ref: '#/components/schemas/Visit'
        vitals:
          type: array
          items:
            $ref: '#/components/schemas/Vitals'
        complaints:
          type: array
          items:
            $ref: '#/components/schemas/Complaint'
        notes:
          type: array
          items:
            $ref: '#/components/schemas/ClinicalNote'
      required:
      - complaints
      - notes
      - visit
      - vitals
    WardCharts:
      type: object
      description: The charts of a ward in bed order. `next` is always null.
      properties:
        ward_id:
          type: string
          format: uuid
        ward_name:
          type: string
        results:
          type: array
          items:
            $ref: '#/components/schemas/WardChart'
        next:
          type: string
          format: uri
          nullable: true
      required:
      - next
      - results
      - ward_id
      - ward_name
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
