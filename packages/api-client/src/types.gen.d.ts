// Generated from server/api/parts by "npm run generate". Do not edit.
export type paths = Record<string, never>;
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** Format: uuid */
        Id: string;
        /** Format: double */
        Latitude: number;
        /** Format: double */
        Longitude: number;
        /** @description The cursor of the next page, or null on the last page. */
        NextCursor: string | null;
        /** @enum {string} */
        Role: "citizen" | "worker" | "supervisor" | "admin";
        /** @enum {string} */
        ErrorCode: "validation_failed" | "unauthenticated" | "forbidden" | "not_found" | "in_use" | "payload_too_large" | "unsupported_media_type" | "rate_limited" | "unavailable" | "internal";
        /** @enum {string} */
        FieldErrorCode: "required" | "invalid" | "too_short" | "too_long" | "too_many" | "out_of_range" | "duplicate";
        FieldError: {
            /** @description The parameter name, or the dotted path in the body. */
            field: string;
            code: components["schemas"]["FieldErrorCode"];
            params?: {
                [key: string]: unknown;
            };
        };
        Problem: {
            title: string;
            status: number;
            code: components["schemas"]["ErrorCode"];
            detail: string;
            /** @description Values for the translated message, such as `distanceMeters`. */
            params?: {
                [key: string]: unknown;
            };
            errors?: components["schemas"]["FieldError"][];
        };
    };
    responses: {
        /** @description The request failed. */
        Problem: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/problem+json": components["schemas"]["Problem"];
            };
        };
    };
    parameters: {
        Id: components["schemas"]["Id"];
        /** @description A repeated key returns the caller's stored 2xx response. */
        IdempotencyKey: string;
        /** @description The `nextCursor` of the previous page. */
        Cursor: string;
        /** @description The page size. The default is 50. */
        Limit: number;
    };
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;

export type Schemas = components["schemas"];
