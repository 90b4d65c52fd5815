// Generated from server/api/parts by "npm run generate". Do not edit.

/** The method and path template of each operationId. */
export const operations = {};

/** The values of each enum schema. */
export const enums = {
  "Role": [
    "citizen",
    "worker",
    "supervisor",
    "admin"
  ],
  "ErrorCode": [
    "validation_failed",
    "unauthenticated",
    "forbidden",
    "not_found",
    "in_use",
    "payload_too_large",
    "unsupported_media_type",
    "rate_limited",
    "unavailable",
    "internal"
  ],
  "FieldErrorCode": [
    "required",
    "invalid",
    "too_short",
    "too_long",
    "too_many",
    "out_of_range",
    "duplicate"
  ]
};

/** The length and range limits of each schema property. */
export const constraints = {};
