paths:
  /facilities/{id}/ratings:
    post:
      operationId: rateFacility
      summary: Rate the cleanliness of a facility
      description: >-
        A second rating within 24 hours gets 429 `rating_limit_reached` with
        `params.nextRatingAt`. A deleted facility gets 404 `facility_removed`.
      tags: [ratings]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RatingInput'}
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Rating'}
        default: {$ref: '#/components/responses/Problem'}
  /comments/{id}/flag:
    post:
      operationId: flagComment
      summary: Flag a rating comment for review
      description: >-
        The id is that of the rating. Flagging it again changes nothing.
      tags: [ratings]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Problem'}
  /comments:
    get:
      operationId: listComments
      summary: List rating comments for moderation, newest first
      tags: [ratings]
      x-roles: [admin]
      parameters:
        - name: filter
          in: query
          description: The default is `all`.
          schema: {$ref: '#/components/schemas/CommentFilter'}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CommentTable'}
        default: {$ref: '#/components/responses/Problem'}
  /comments/{id}/visibility:
    put:
      operationId: setCommentVisibility
      summary: Hide or keep a comment, and clear its flags
      tags: [ratings]
      x-roles: [admin]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CommentVisibilityInput'}
      responses:
        '204':
          description: Done.
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    ErrorCode:
      enum: [rating_limit_reached, facility_removed]
    RatingInput:
      type: object
      required: [stars]
      properties:
        stars: {type: integer, minimum: 1, maximum: 5}
        comment: {type: string, maxLength: 500}
        photoUrls:
          type: array
          maxItems: 2
          items: {$ref: '#/components/schemas/MediaUrl'}
          description: URLs returned by `POST /media`.
    Rating:
      type: object
      required:
        [id, facilityId, stars, photoUrls, createdAt, nextRatingAt, facility]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        facilityId: {$ref: '#/components/schemas/Id'}
        stars: {type: integer, minimum: 1, maximum: 5}
        comment: {type: string}
        photoUrls: {type: array, items: {$ref: '#/components/schemas/MediaUrl'}}
        createdAt: {type: string, format: date-time}
        nextRatingAt: {type: string, format: date-time}
        facility: {$ref: '#/components/schemas/Facility'}
    FacilityComment:
      type: object
      required: [id, stars, comment, photoUrls, createdAt, isOwn, isFlagged]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        stars: {type: integer, minimum: 1, maximum: 5}
        comment: {type: string}
        photoUrls: {type: array, items: {$ref: '#/components/schemas/MediaUrl'}}
        createdAt: {type: string, format: date-time}
        isOwn:
          type: boolean
          description: Whether the caller wrote it.
        isFlagged:
          type: boolean
          description: Whether the caller flagged it.
    CommentFilter: {type: string, enum: [all, flagged, hidden]}
    CommentRecord:
      type: object
      required:
        [
          id,
          facilityId,
          facilityName,
          stars,
          comment,
          photoUrls,
          flagCount,
          isHidden,
          createdAt,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        facilityId: {$ref: '#/components/schemas/Id'}
        facilityName: {type: string}
        authorId: {$ref: '#/components/schemas/Id'}
        stars: {type: integer, minimum: 1, maximum: 5}
        comment: {type: string}
        photoUrls: {type: array, items: {$ref: '#/components/schemas/MediaUrl'}}
        flagCount:
          type: integer
          description: Flags since the last review.
        isHidden: {type: boolean}
        createdAt: {type: string, format: date-time}
    CommentTable:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items:
          type: array
          items: {$ref: '#/components/schemas/CommentRecord'}
        nextCursor: {$ref: '#/components/schemas/NextCursor'}
        totalCount: {type: integer}
    CommentVisibilityInput:
      type: object
      required: [isHidden]
      properties:
        isHidden: {type: boolean}
