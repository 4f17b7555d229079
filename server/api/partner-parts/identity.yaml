paths:
  /accounts/{id}:
    parameters:
      - $ref: '#/components/parameters/ID'
    put:
      operationId: issueAccountNumber
      tags: [accounts]
      summary: Issue the account number of a user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountNumberRequest' }
      responses:
        '200':
          description: An IBAN and BIC for EUR, or a sort code and account number for GBP.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IssuedAccountNumber' }
components:
  schemas:
    AccountNumberRequest:
      type: object
      required: [holderName, currency, residenceCountry]
      properties:
        holderName: { type: string }
        currency: { type: string }
        residenceCountry: { type: string }
    IssuedAccountNumber:
      type: object
      properties:
        iban: { type: string }
        bic: { type: string }
        sortCode: { type: string }
        accountNumber: { type: string }
