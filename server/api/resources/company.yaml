paths:
  /company:
    get:
      operationId: getCompany
      summary: The caller's company and its settings
      x-roles: [admin, office, field]
      responses:
        '200':
          description: The company
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Company'}
    patch:
      operationId: updateCompany
      summary: Changes the settings
      x-roles: [admin]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CompanyPatch'}
      responses:
        '200':
          description: The company
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Company'}
components:
  schemas:
    DailyThreshold:
      description: Hours a day above which time is overtime; null switches the rule off
      type: number
      format: double
      nullable: true
      minimum: 1
      maximum: 24
    WeeklyThreshold:
      description: Regular hours a workweek above which time is overtime
      type: number
      format: double
      minimum: 1
      maximum: 168
    PayPeriodDays: {type: integer, enum: [7, 14]}
    Company:
      type: object
      required:
        - id
        - name
        - address
        - phone
        - email
        - timeZone
        - currency
        - defaultTaxRate
        - quoteTerms
        - periodAnchor
        - payPeriodDays
        - overtimeDailyHours
        - overtimeWeeklyHours
        - isEmailConfigured
        - version
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {type: string}
        address: {type: string}
        phone: {type: string}
        email: {type: string}
        timeZone: {type: string, description: IANA name}
        currency: {type: string, description: ISO 4217 code}
        defaultTaxRate: {$ref: '#/components/schemas/TaxRate'}
        quoteTerms: {type: string}
        periodAnchor: {$ref: '#/components/schemas/Date'}
        payPeriodDays: {$ref: '#/components/schemas/PayPeriodDays'}
        overtimeDailyHours: {$ref: '#/components/schemas/DailyThreshold'}
        overtimeWeeklyHours: {$ref: '#/components/schemas/WeeklyThreshold'}
        isEmailConfigured: {type: boolean}
        version: {$ref: '#/components/schemas/Version'}
    CompanyPatch:
      type: object
      required: [version]
      properties:
        version: {$ref: '#/components/schemas/Version'}
        name: {$ref: '#/components/schemas/Name'}
        address: {$ref: '#/components/schemas/OptionalLongText'}
        phone: {$ref: '#/components/schemas/OptionalShortText'}
        email: {$ref: '#/components/schemas/OptionalEmailAddress'}
        timeZone: {$ref: '#/components/schemas/Name'}
        currency: {type: string, pattern: '^[A-Z]{3}$'}
        defaultTaxRate: {$ref: '#/components/schemas/TaxRate'}
        quoteTerms: {$ref: '#/components/schemas/OptionalLongText'}
        periodAnchor: {$ref: '#/components/schemas/Date'}
        payPeriodDays: {$ref: '#/components/schemas/PayPeriodDays'}
        overtimeDailyHours: {$ref: '#/components/schemas/DailyThreshold'}
        overtimeWeeklyHours: {$ref: '#/components/schemas/WeeklyThreshold'}
