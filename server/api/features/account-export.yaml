paths:
  /me/export:
    get:
      operationId: exportAccount
      summary: Returns the caller's account and personal records, from current and former bands.
      responses:
        '200':
          description: The export.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/AccountExport'}
        default: {$ref: '#/components/responses/Error'}
components:
  schemas:
    AccountExport:
      type: object
      required: [exportedAt, account, records]
      properties:
        exportedAt: {type: string, format: date-time}
        account: {$ref: '#/components/schemas/User'}
        records:
          type: object
          description: One array per kind of record. docs/guide/account.md lists the kinds.
          x-go-type: json.RawMessage
          additionalProperties: {type: array, items: {type: object}}
