paths:
  /citations:
    get:
      operationId: listCitations
      summary: List the source citations, newest first
      tags: [citations]
      security: []
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CitationList'}
        default: {$ref: '#/components/responses/Problem'}
    post:
      operationId: createCitation
      summary: Create a citation
      tags: [citations]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CitationInput'}
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Citation'}
        default: {$ref: '#/components/responses/Problem'}
  /citations/{id}:
    put:
      operationId: updateCitation
      summary: Edit a citation
      tags: [citations]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CitationInput'}
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Citation'}
        default: {$ref: '#/components/responses/Problem'}
    delete:
      operationId: deleteCitation
      summary: Delete a citation
      description: >-
        Fails with `in_use` while facilities, collection slots or help centers
        cite it.
      tags: [citations]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    CitationInput:
      type: object
      required: [title, issuer, publishedOn]
      properties:
        title: {type: string, minLength: 1, maxLength: 200}
        issuer: {type: string, minLength: 1, maxLength: 200}
        publishedOn: {type: string, format: date}
        reference:
          type: string
          maxLength: 500
          description: A URL or a document number.
    Citation:
      type: object
      required: [id, title, issuer, publishedOn, reference]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        title: {type: string}
        issuer: {type: string}
        publishedOn: {type: string, format: date}
        reference:
          type: string
          description: A URL or a document number. It may be empty.
    CitationList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Citation'}}
