paths:
  /media:
    post:
      operationId: uploadMedia
      summary: Upload one photo or voice note
      description: >-
        Takes one part named `file`: a JPEG or PNG photo, or AAC audio of at
        most 120 s in an MP4 container. The limit is 2 MiB. The type is
        detected from the content. Only the uploader can attach the file, and
        an unattached file expires after 7 days.
      tags: [media]
      x-roles: [citizen, worker, supervisor, admin]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: {$ref: '#/components/schemas/MediaUpload'}
      responses:
        '201':
          description: The stored file.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Media'}
        default: {$ref: '#/components/responses/Problem'}
  /media/{id}:
    get:
      operationId: downloadMedia
      summary: Download a file by its signed URL
      tags: [media]
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: expires
          in: query
          required: true
          schema: {type: integer, format: int64}
        - name: signature
          in: query
          required: true
          schema: {type: string, maxLength: 64}
        - name: size
          in: query
          schema: {$ref: '#/components/schemas/MediaSize'}
        - name: Range
          in: header
          schema: {type: string, maxLength: 64}
      responses:
        '200':
          description: The file.
          content:
            image/jpeg:
              schema: {type: string, format: binary}
            audio/mp4:
              schema: {type: string, format: binary}
        '206':
          description: The byte range that the `Range` header names.
        default: {$ref: '#/components/responses/Problem'}
components:
  schemas:
    ErrorCode:
      enum:
        - media_invalid
        - media_expired
        - voice_note_too_long
    MediaUrl:
      type: string
      maxLength: 512
      description: >-
        An absolute signed URL. It is constant for a day and valid for 2 to 3
        days. Its path identifies the file: cache by the path. An expired URL
        can still be attached. Append `&size=thumbnail` for a photo's thumbnail.
    MediaSize:
      type: string
      enum: [full, thumbnail]
    MediaKind:
      type: string
      enum: [photo, voice]
    MediaUpload:
      type: object
      required: [file]
      properties:
        file: {type: string, format: binary}
    Media:
      type: object
      required: [id, kind, url]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        kind: {$ref: '#/components/schemas/MediaKind'}
        url: {$ref: '#/components/schemas/MediaUrl'}
