// Generated from server/api/parts by "npm run generate". Do not edit.
export interface paths {
    "/alerts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List alerts for the dashboard, newest first
         * @description Supervisors get the alerts of their zones and those outside every zone.
         */
        get: operations["listAlerts"];
        put?: never;
        /**
         * Raise an emergency alert
         * @description The alert starts as `pending`; poll it until `deliveryStatus` is `sent` or `failed`. A fourth alert in 10 minutes gets 429 `alert_limit_reached` with `params.alertId` (the latest one) and `params.retryAt`. Without a position, a home area or `helpCenterId`, the answer is 422 `help_center_required`.
         */
        post: operations["createAlert"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/alerts/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get one of the caller's own alerts */
        get: operations["getAlert"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/alerts/{id}/acknowledge": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Acknowledge an alert
         * @description Acknowledging it again changes nothing.
         */
        post: operations["acknowledgeAlert"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api-keys": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the Open311 API keys, newest first */
        get: operations["listApiKeys"];
        put?: never;
        /**
         * Issue an Open311 API key
         * @description Only this response holds the key. It takes no Idempotency-Key, since a stored response would hold the key too.
         */
        post: operations["createApiKey"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/api-keys/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke an Open311 API key */
        delete: operations["revokeApiKey"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/areas": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List areas, nearest first with a position, else by name */
        get: operations["listAreas"];
        put?: never;
        /**
         * Create an area
         * @description The center point sets the zone. A point outside every zone gets 422 `outside_coverage`.
         */
        post: operations["createArea"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/areas/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an area */
        get: operations["getArea"];
        /** Edit an area */
        put: operations["updateArea"];
        post?: never;
        /**
         * Delete an area
         * @description Fails with `in_use` while collection slots or residents refer to it.
         */
        delete: operations["deleteArea"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/audit-log": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the audit log, newest first */
        get: operations["listAuditEntries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/otp/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Send a sign-in code by SMS or e-mail
         * @description Known and unknown accounts get the same response. Errors: `validation_failed` (`destination` is `invalid` or `unsupported_country`), `rate_limited` (`retryAfterSeconds`), `otp_channel_unavailable` (`channel`) and `otp_send_failed`.
         */
        post: operations["requestOtp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/otp/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Exchange a sign-in code for a session token
         * @description The first sign-in creates a citizen account. Errors: `otp_incorrect` (422, `attemptsLeft`), `otp_expired` (422), `otp_attempts_exceeded` (429) and `account_suspended` (403).
         */
        post: operations["verifyOtp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/citations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the source citations, newest first */
        get: operations["listCitations"];
        put?: never;
        /** Create a citation */
        post: operations["createCitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/citations/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Edit a citation */
        put: operations["updateCitation"];
        post?: never;
        /**
         * Delete a citation
         * @description Fails with `in_use` while facilities, collection slots or help centers cite it.
         */
        delete: operations["deleteCitation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the reports of the caller's zones, newest first
         * @description A report that was merged into another is not listed.
         */
        get: operations["listReports"];
        put?: never;
        /**
         * Submit a report
         * @description Refused with 422 `outside_coverage`, `report_empty`, `pin_too_far` or `media_expired`.
         */
        post: operations["createReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/queue-counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the matching reports in each queue */
        get: operations["getQueueCounts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}/assign": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Assign or reassign a report
         * @description Refused with 422 `worker_not_assignable` unless `workerId` is an active worker of the report's zone.
         */
        post: operations["assignReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}/reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reject a report with a reason */
        post: operations["rejectReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/bulk-assign": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Assign several reports, each independently of the others */
        post: operations["assignReports"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/bulk-reject": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reject several reports, each independently of the others */
        post: operations["rejectReports"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}/move-pin": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Correct the location of an unresolved report
         * @description A move into another zone makes the active task an open task of that zone.
         */
        post: operations["moveReportPin"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}/clear-review": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Remove a report from the Review queue */
        post: operations["clearReportReview"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}/workers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the workers of a report's zone, best candidate first */
        get: operations["listAssignableWorkers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/facilities/{id}/cleaning-report": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create a system report and its cleaning task for a facility
         * @description Returns the facility's unresolved system report if it has one.
         */
        post: operations["createCleaningReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/config": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the deployment's public settings */
        get: operations["getConfig"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Check that the server process responds
         * @description HEAD works too. The check touches no database.
         */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the server can reach its database */
        get: operations["getReadiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/nearby": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List unresolved reports of a category within 50 m, nearest first */
        get: operations["listNearbyReports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}/follow": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Follow a nearby report ("Me too") */
        post: operations["followReport"];
        /** Stop following a report */
        delete: operations["unfollowReport"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}/duplicates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the unresolved reports of the same category and zone within 50 m */
        get: operations["listDuplicateReports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}/merge": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Merge duplicates into this report
         * @description Each duplicate must be unresolved, and in the same zone (422 `merge_across_zones`). Its task is cancelled, and its status follows this report from then on.
         */
        post: operations["mergeReports"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/reports.csv": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Stream the matching reports as CSV, oldest first
         * @description Takes the filter of `listReports`, and is audited. docs/metrics.md lists the columns. A failure after the first byte aborts the connection.
         */
        get: operations["exportReportsCsv"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record in the audit log a PDF that the dashboard built from the metrics */
        post: operations["recordPdfExport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/facilities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List facilities, nearest first with a position, else by name
         * @description There is no radius limit. Send the same position with each cursor.
         */
        get: operations["listFacilities"];
        put?: never;
        /**
         * Create a facility
         * @description The position sets the zone. A point outside every zone gets 422 `outside_coverage`.
         */
        post: operations["createFacility"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/facilities/map": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get the facilities in a viewport, clustered
         * @description Returns about 100 markers at most, however many facilities the viewport holds. Cluster ids are stable while the map pans. `lat` and `lon` only add distances.
         */
        get: operations["getFacilityMap"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/facilities/table": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List facilities by name for the dashboard
         * @description Supervisors get only their own zones.
         */
        get: operations["listFacilityRecords"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/facilities/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a facility with its source and latest comments */
        get: operations["getFacility"];
        /** Edit a facility */
        put: operations["updateFacility"];
        post?: never;
        /**
         * Delete a facility
         * @description Fails with `in_use` while it has an unresolved cleaning report. A facility with ratings is archived.
         */
        delete: operations["deleteFacility"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/facilities/{id}/status": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set or clear the manual cleanliness status */
        put: operations["setFacilityStatus"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/help-centers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List every help center by name */
        get: operations["listHelpCenters"];
        put?: never;
        /** Create a help center */
        post: operations["createHelpCenter"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/help-centers/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Edit a help center */
        put: operations["updateHelpCenter"];
        post?: never;
        /**
         * Delete a help center
         * @description Fails with `in_use` while an alert to it is being delivered. A center that past alerts refer to is archived.
         */
        delete: operations["deleteHelpCenter"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/help-centers/{id}/test-sms": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Send a test SMS to a help center
         * @description Fails with `test_sms_failed` if the gateway does not accept it.
         */
        post: operations["sendHelpCenterTestSms"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Upload a data file and get its columns with a suggested mapping
         * @description Accepts GeoJSON, KML, KMZ, CSV and XLSX, by the extension of `fileName`, up to 50 MB and 200,000 rows. The upload is kept for 24 hours.
         */
        post: operations["uploadImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/{id}/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Check every row and change nothing */
        post: operations["previewImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/{id}/commit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Write the valid rows in one transaction
         * @description A row that matches a stored record updates it, so a repeated commit adds nothing.
         */
        post: operations["commitImport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/{id}/progress": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the progress of a running commit */
        get: operations["getImportProgress"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the caller's profile */
        get: operations["getMe"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Change the caller's profile
         * @description Absent fields keep their values.
         */
        patch: operations["updateMe"];
        trace?: never;
    };
    "/me/deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Request the deletion of the caller's data
         * @description The caller's tokens stop working at once, and a job erases the data within 24 hours. The last administrator gets 409 `last_admin`.
         */
        post: operations["requestDeletion"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Upload one photo or voice note
         * @description Takes one part named `file`: a JPEG or PNG photo, or AAC audio of at most 120 s in an MP4 container. The limit is 2 MiB. The type is detected from the content. Only the uploader can attach the file, and an unattached file expires after 7 days.
         */
        post: operations["uploadMedia"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a file by its signed URL */
        get: operations["downloadMedia"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/heatmap": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the matching reports in each cell of a square grid */
        get: operations["getHeatmap"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/metrics/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Summarize the matching reports */
        get: operations["getReportMetrics"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/metrics/workers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the 10 workers who completed the most tasks of the matching reports */
        get: operations["getWorkerMetrics"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/metrics/facilities": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Summarize the current ratings and cleanliness of facilities */
        get: operations["getFacilityMetrics"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/metrics/attendance": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Count the workers who started a shift on each day
         * @description Covers at most the last 31 days of the period, from the first shift ever to today.
         */
        get: operations["getAttendanceMetrics"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's notifications, newest first */
        get: operations["listNotifications"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/feed": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get the unread notifications after a feed position, oldest first
         * @description A notification gets its position after its transaction commits, so a client that persists `position` sees each one exactly once.
         */
        get: operations["getNotificationFeed"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark notifications as read */
        post: operations["markNotificationsRead"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/facilities/{id}/ratings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Rate the cleanliness of a facility
         * @description A second rating within 24 hours gets 429 `rating_limit_reached` with `params.nextRatingAt`. A deleted facility gets 404 `facility_removed`.
         */
        post: operations["rateFacility"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/comments/{id}/flag": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Flag a rating comment for review
         * @description The id is that of the rating. Flagging it again changes nothing.
         */
        post: operations["flagComment"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/comments": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List rating comments for moderation, newest first */
        get: operations["listComments"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/comments/{id}/visibility": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Hide or keep a comment, and clear its flags */
        put: operations["setCommentVisibility"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/mine": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the reports that the caller wrote or follows, newest first */
        get: operations["listMyReports"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a report with its timeline */
        get: operations["getReport"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}/withdraw": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Withdraw a submitted report as its author */
        post: operations["withdrawReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}/reopen": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Reopen a resolved report as its author
         * @description Refused with 409 `reopen_period_expired` after 7 days, and `reopen_limit_reached` after 3 reopens.
         */
        post: operations["reopenReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports/{id}/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm as the author that a resolved report is fixed */
        post: operations["confirmReport"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/schedule": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an area's collections for 14 days, starting today */
        get: operations["getSchedule"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/slots": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List collection slots by area, weekday and time */
        get: operations["listCollectionSlots"];
        put?: never;
        /** Create a collection slot */
        post: operations["createCollectionSlot"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/slots/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Edit a collection slot */
        put: operations["updateCollectionSlot"];
        post?: never;
        /** Delete a collection slot */
        delete: operations["deleteCollectionSlot"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/schedule-changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List holiday changes, latest date first */
        get: operations["listScheduleChanges"];
        put?: never;
        /** Create a holiday change */
        post: operations["createScheduleChange"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/schedule-changes/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Edit a holiday change */
        put: operations["updateScheduleChange"];
        post?: never;
        /** Delete a holiday change */
        delete: operations["deleteScheduleChange"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/setup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count what a new deployment needs */
        get: operations["getSetupChecklist"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's shifts of the last 30 days, newest first */
        get: operations["listMyShifts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts/start": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Start a shift
         * @description Refused with 409 `shift_already_open`.
         */
        post: operations["startShift"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/shifts/end": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * End the open shift
         * @description Refused with 409 `shift_not_open`. An end that was captured before the shift closed itself replaces the automatic end.
         */
        post: operations["endShift"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the caller's tasks, then the open tasks of their zones
         * @description Returns every accepted and started task of the caller, then at most 200 open tasks. Each group is nearest first, or earliest due first without `lat` and `lon`. The items are complete, so that they can be worked offline.
         */
        get: operations["listTasks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a task */
        get: operations["getTask"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Accept an open task
         * @description Refused with 409 `task_taken` or `task_cancelled`.
         */
        post: operations["acceptTask"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{id}/start": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Start a task with a before-photo
         * @description Refused with 422 `too_far_from_task` (`distanceMeters`, `maxDistanceMeters`) beyond 100 m, 422 `duplicate_photo`, and 409 `task_taken` or `task_cancelled`.
         */
        post: operations["startTask"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{id}/complete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Complete a task with an after-photo
         * @description A missing fix, a fix beyond 100 m or a mocked one puts the report in the Review queue. The report still resolves.
         */
        post: operations["completeTask"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/tasks/{id}/block": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark a task as blocked */
        post: operations["blockTask"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List accounts, newest first */
        get: operations["listUsers"];
        put?: never;
        /**
         * Register staff before their first sign-in
         * @description A `destination` that has an account gets the field error `duplicate`.
         */
        post: operations["registerUser"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get one account */
        get: operations["getUser"];
        /**
         * Change an account's name, role, zones or suspension
         * @description Demoting or suspending the last administrator gets 409 `last_admin`.
         */
        put: operations["updateUser"];
        post?: never;
        /** Request the deletion of an account on its holder's behalf */
        delete: operations["deleteUser"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the active workers of the caller's zones by name, with their work in a period */
        get: operations["listWorkers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/workers/{id}/shifts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the shifts that a worker started in a period, newest first */
        get: operations["listWorkerShifts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/zones": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the zones by name, without polygons
         * @description Supervisors and workers get only their own zones.
         */
        get: operations["listZones"];
        put?: never;
        /**
         * Create a zone
         * @description Z coordinates are dropped and an invalid polygon is repaired. Areas and facilities move to the smallest zone that covers them.
         */
        post: operations["createZone"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/zones/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a zone with its full polygon */
        get: operations["getZone"];
        /** Edit a zone */
        put: operations["updateZone"];
        post?: never;
        /**
         * Delete a zone
         * @description Fails with `in_use` while staff, unresolved reports, or areas or facilities that no other zone covers refer to it. A zone that only history refers to is archived.
         */
        delete: operations["deleteZone"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/zones/outlines": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get simplified zone outlines as GeoJSON
         * @description Supervisors and workers get only their own zones.
         */
        get: operations["listZoneOutlines"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/geocode/reverse": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get the zone and address label of a point
         * @description A point outside every zone gets 422 `outside_coverage`.
         */
        get: operations["reverseGeocode"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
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
        ErrorCode: "validation_failed" | "unauthenticated" | "forbidden" | "not_found" | "in_use" | "payload_too_large" | "unsupported_media_type" | "rate_limited" | "unavailable" | "internal" | "alert_limit_reached" | "help_center_required" | "otp_incorrect" | "otp_expired" | "otp_attempts_exceeded" | "otp_send_failed" | "otp_channel_unavailable" | "account_suspended" | "worker_not_assignable" | "merge_across_zones" | "test_sms_failed" | "file_format_unsupported" | "file_not_utf8" | "file_malformed" | "file_empty" | "file_too_many_rows" | "file_not_degrees" | "media_invalid" | "media_expired" | "voice_note_too_long" | "rating_limit_reached" | "facility_removed" | "report_empty" | "pin_too_far" | "invalid_transition" | "reopen_period_expired" | "reopen_limit_reached" | "shift_already_open" | "shift_not_open" | "task_taken" | "task_cancelled" | "too_far_from_task" | "duplicate_photo" | "last_admin" | "outside_coverage";
        /** @enum {string} */
        FieldErrorCode: "required" | "invalid" | "too_short" | "too_long" | "too_many" | "out_of_range" | "duplicate" | "unsupported_country" | "before_start" | "same_date" | "invalid_polygon" | "not_degrees" | "unknown_reference";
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
        /** @enum {string} */
        AlertChannel: "online" | "sms";
        /**
         * @description `acknowledged` once a supervisor has, else the delivery status.
         * @enum {string}
         */
        AlertStatus: "pending" | "sent" | "failed" | "acknowledged";
        /** @enum {string} */
        AlertDeliveryStatus: "pending" | "sent" | "failed";
        /** @description Omit `lat` and `lon` if there has never been a fix. `helpCenterId` is used only then. */
        AlertInput: {
            lat?: components["schemas"]["Latitude"];
            lon?: components["schemas"]["Longitude"];
            /** Format: double */
            accuracyM?: number;
            /** @description Whether the position is the last known fix. */
            isApproximate?: boolean;
            helpCenterId?: components["schemas"]["Id"];
        };
        /** @description `helpCenter` is absent, and delivery has failed, if the deployment has no help center. */
        Alert: {
            id: components["schemas"]["Id"];
            lat?: components["schemas"]["Latitude"];
            lon?: components["schemas"]["Longitude"];
            /** Format: double */
            accuracyM?: number;
            isApproximate: boolean;
            helpCenterId?: components["schemas"]["Id"];
            helpCenter?: components["schemas"]["HelpCenter"];
            /**
             * Format: double
             * @description From the caller to the help center.
             */
            distanceMeters?: number;
            channel: components["schemas"]["AlertChannel"];
            status: components["schemas"]["AlertStatus"];
            deliveryStatus: components["schemas"]["AlertDeliveryStatus"];
            /** Format: date-time */
            createdAt: string;
            /**
             * Format: date-time
             * @description When the gateway accepted the SMS.
             */
            sentAt?: string;
            /** Format: date-time */
            acknowledgedAt?: string;
        };
        AlertRecord: {
            id: components["schemas"]["Id"];
            lat?: components["schemas"]["Latitude"];
            lon?: components["schemas"]["Longitude"];
            /** Format: double */
            accuracyM?: number;
            isApproximate: boolean;
            helpCenterId?: components["schemas"]["Id"];
            helpCenter?: components["schemas"]["HelpCenter"];
            /**
             * Format: double
             * @description From the caller to the help center.
             */
            distanceMeters?: number;
            channel: components["schemas"]["AlertChannel"];
            status: components["schemas"]["AlertStatus"];
            deliveryStatus: components["schemas"]["AlertDeliveryStatus"];
            /** Format: date-time */
            createdAt: string;
            /**
             * Format: date-time
             * @description When the gateway accepted the SMS.
             */
            sentAt?: string;
            /** Format: date-time */
            acknowledgedAt?: string;
            callerName: string;
            callerPhone?: string;
            callerEmail?: string;
            zoneId?: components["schemas"]["Id"];
            zoneName?: string;
            address?: string;
            acknowledgedByName?: string;
        };
        AlertTable: {
            items: components["schemas"]["AlertRecord"][];
            nextCursor: components["schemas"]["NextCursor"];
            totalCount: number;
            unacknowledgedCount: number;
        };
        ApiKeyInput: {
            name: string;
        };
        ApiKey: {
            id: components["schemas"]["Id"];
            name: string;
            keyPrefix: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            lastUsedAt?: string;
            /** Format: date-time */
            revokedAt?: string;
        };
        IssuedApiKey: {
            id: components["schemas"]["Id"];
            name: string;
            key: string;
        };
        ApiKeyList: {
            items: components["schemas"]["ApiKey"][];
            /** @description The Open311 discovery document. */
            discoveryUrl: string;
        };
        AreaInput: {
            name: string;
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
        };
        Area: {
            id: components["schemas"]["Id"];
            name: string;
            zoneId: components["schemas"]["Id"];
            zoneName: string;
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
            /**
             * Format: double
             * @description From `lat` and `lon` in the request; absent without them.
             */
            distanceMeters?: number;
        };
        AreaPage: {
            items: components["schemas"]["Area"][];
            nextCursor: components["schemas"]["NextCursor"];
            totalCount: number;
        };
        /** @enum {string} */
        AuditAction: "user_registered" | "role_changed" | "zones_changed" | "user_suspended" | "user_reinstated" | "deletion_requested" | "user_deleted" | "data_exported" | "data_imported" | "record_deleted" | "comment_hidden" | "comment_restored" | "api_key_created" | "api_key_revoked";
        AuditEntry: {
            id: components["schemas"]["Id"];
            action: components["schemas"]["AuditAction"];
            actorId?: components["schemas"]["Id"];
            /** @description Absent for the system and for a deleted account. */
            actorName?: string;
            targetId?: components["schemas"]["Id"];
            /** @description The name of the target, if it is an existing account. */
            targetName?: string;
            /** @description Values of the action, such as `from` and `to`, or `type` and `name`. */
            details: {
                [key: string]: unknown;
            };
            /** Format: date-time */
            createdAt: string;
        };
        AuditEntryPage: {
            items: components["schemas"]["AuditEntry"][];
            nextCursor: components["schemas"]["NextCursor"];
            totalCount: number;
        };
        /** @description A phone number, as people type it, or an e-mail address. */
        Destination: string;
        /** @enum {string} */
        OtpChannel: "sms" | "email";
        /**
         * @description A token lasts 30 days for `phone`, the default, and 12 hours for `dashboard`.
         * @enum {string}
         */
        ClientKind: "phone" | "dashboard";
        OtpRequest: {
            destination: components["schemas"]["Destination"];
            language?: components["schemas"]["Language"];
        };
        OtpChallenge: {
            /** @description The E.164 number or the lower-case address. */
            destination: string;
            channel: components["schemas"]["OtpChannel"];
            expiresInSeconds: number;
            resendAfterSeconds: number;
        };
        OtpVerification: {
            destination: components["schemas"]["Destination"];
            code: string;
            client?: components["schemas"]["ClientKind"];
        };
        Session: {
            token: string;
            /** Format: date-time */
            expiresAt: string;
            user: components["schemas"]["User"];
        };
        CitationInput: {
            title: string;
            issuer: string;
            /** Format: date */
            publishedOn: string;
            /** @description A URL or a document number. */
            reference?: string;
        };
        Citation: {
            id: components["schemas"]["Id"];
            title: string;
            issuer: string;
            /** Format: date */
            publishedOn: string;
            /** @description A URL or a document number. It may be empty. */
            reference: string;
        };
        CitationList: {
            items: components["schemas"]["Citation"][];
        };
        /**
         * @description `needs_action` is submitted or blocked. `overdue` and `reopened` hold unresolved reports only. `review` holds flagged resolutions.
         * @enum {string}
         */
        ReportQueue: "needs_action" | "overdue" | "blocked" | "reopened" | "review";
        ReportPage: {
            items: components["schemas"]["Report"][];
            nextCursor: components["schemas"]["NextCursor"];
            totalCount: number;
            /** @description True when more than `totalCount` reports match. */
            isTotalCountCapped: boolean;
        };
        QueueCounts: {
            needsAction: number;
            overdue: number;
            blocked: number;
            reopened: number;
            review: number;
            all: number;
            /** @description A count equal to `cap` means at least that many. */
            cap: number;
        };
        /** @description Without `workerId`, any worker of the zone can accept the task. */
        AssignInput: {
            workerId?: components["schemas"]["Id"];
        };
        RejectInput: {
            reason: string;
        };
        BulkAssignInput: {
            reportIds: components["schemas"]["Id"][];
            workerId?: components["schemas"]["Id"];
        };
        BulkRejectInput: {
            reportIds: components["schemas"]["Id"][];
            reason: string;
        };
        BulkResult: {
            reportId: components["schemas"]["Id"];
            isSuccess: boolean;
            code?: components["schemas"]["ErrorCode"];
            params?: {
                [key: string]: unknown;
            };
        };
        BulkResultList: {
            items: components["schemas"]["BulkResult"][];
        };
        MovePinInput: {
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
            note?: string;
        };
        AssignableWorker: {
            id: components["schemas"]["Id"];
            displayName: string;
            isOnShift: boolean;
            activeTaskCount: number;
            /** @description From the worker's last shift or task event, while on shift. */
            distanceMeters?: number;
            isSuggested: boolean;
        };
        AssignableWorkerList: {
            items: components["schemas"]["AssignableWorker"][];
        };
        PublicConfig: {
            /** @description The IANA time zone. */
            timeZone: string;
            /** @description The current offset of `timeZone`. */
            utcOffsetMinutes: number;
            emergencyNumber: string;
            /** @description The origin of the public pages, such as `/privacy` and `/delete-account`. */
            publicUrl: string;
            otpChannels: components["schemas"]["OtpChannel"][];
            /** @description A MapLibre style for the dashboard. */
            mapStyleUrl?: string;
            supportEmail?: string;
        };
        NearbyReport: {
            id: components["schemas"]["Id"];
            category: components["schemas"]["ReportCategory"];
            distanceMeters: number;
            /** Format: date-time */
            createdAt: string;
            isAuthor: boolean;
            isFollowing: boolean;
        };
        NearbyReportList: {
            items: components["schemas"]["NearbyReport"][];
        };
        /** @description The caller's pin, which must be within 50 m of the report. */
        FollowInput: {
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
        };
        MergeInput: {
            duplicateIds: components["schemas"]["Id"][];
        };
        /** @enum {string} */
        FacilityType: "toilet" | "water_point" | "urinal" | "medical_booth" | "helpdesk";
        /** @enum {string} */
        AccessibilityFeature: "wheelchair" | "ramp" | "braille" | "female_attendant";
        /** @enum {string} */
        CleanlinessStatus: "clean" | "needs_attention" | "dirty" | "unknown";
        FacilityInput: {
            type: components["schemas"]["FacilityType"];
            name: string;
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
            hours?: string;
            accessibility?: components["schemas"]["AccessibilityFeature"][];
            sourceId?: components["schemas"]["Id"];
        };
        /** @description `unknown` clears the manual status. So does the next rating. */
        FacilityStatusInput: {
            cleanlinessStatus: components["schemas"]["CleanlinessStatus"];
        };
        Facility: {
            id: components["schemas"]["Id"];
            type: components["schemas"]["FacilityType"];
            name: string;
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
            zoneId: components["schemas"]["Id"];
            /** @description Free text. It is empty if unknown. */
            hours: string;
            accessibility: components["schemas"]["AccessibilityFeature"][];
            cleanlinessStatus: components["schemas"]["CleanlinessStatus"];
            /**
             * Format: double
             * @description 0 while `ratingCount` is 0.
             */
            avgRating: number;
            ratingCount: number;
            sourceId?: components["schemas"]["Id"];
            /**
             * Format: double
             * @description From `lat` and `lon` in the request; absent without them.
             */
            distanceMeters?: number;
        };
        FacilityPage: {
            items: components["schemas"]["Facility"][];
            nextCursor: components["schemas"]["NextCursor"];
        };
        FacilityDetail: {
            id: components["schemas"]["Id"];
            type: components["schemas"]["FacilityType"];
            name: string;
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
            zoneId: components["schemas"]["Id"];
            /** @description Free text. It is empty if unknown. */
            hours: string;
            accessibility: components["schemas"]["AccessibilityFeature"][];
            cleanlinessStatus: components["schemas"]["CleanlinessStatus"];
            /**
             * Format: double
             * @description 0 while `ratingCount` is 0.
             */
            avgRating: number;
            ratingCount: number;
            sourceId?: components["schemas"]["Id"];
            /**
             * Format: double
             * @description From `lat` and `lon` in the request; absent without them.
             */
            distanceMeters?: number;
            zoneName: string;
            source?: components["schemas"]["Citation"];
            /** @description The latest 10 that are not hidden. */
            comments: components["schemas"]["FacilityComment"][];
            /**
             * Format: date-time
             * @description Present while the caller may not rate this facility again.
             */
            nextRatingAt?: string;
        };
        FacilityRecord: {
            id: components["schemas"]["Id"];
            type: components["schemas"]["FacilityType"];
            name: string;
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
            zoneId: components["schemas"]["Id"];
            /** @description Free text. It is empty if unknown. */
            hours: string;
            accessibility: components["schemas"]["AccessibilityFeature"][];
            cleanlinessStatus: components["schemas"]["CleanlinessStatus"];
            /**
             * Format: double
             * @description 0 while `ratingCount` is 0.
             */
            avgRating: number;
            ratingCount: number;
            sourceId?: components["schemas"]["Id"];
            zoneName: string;
            isStatusManual: boolean;
            /** @description The URL that the QR code of this facility holds. */
            publicUrl: string;
            cleaningReportId?: components["schemas"]["Id"];
        };
        FacilityTable: {
            items: components["schemas"]["FacilityRecord"][];
            nextCursor: components["schemas"]["NextCursor"];
            totalCount: number;
        };
        FacilityCluster: {
            id: string;
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
            count: number;
            /** @description West, south, east and north of its members, in degrees. */
            bounds: number[];
        };
        FacilityMap: {
            facilities: components["schemas"]["Facility"][];
            clusters: components["schemas"]["FacilityCluster"][];
        };
        HelpCenterInput: {
            name: string;
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
            /** @description A phone number or a short code. */
            phone: string;
            /** @description Stored as E.164. */
            smsNumber: string;
            sourceId?: components["schemas"]["Id"];
        };
        HelpCenter: {
            id: components["schemas"]["Id"];
            name: string;
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
            phone: string;
            smsNumber: string;
            sourceId?: components["schemas"]["Id"];
        };
        HelpCenterList: {
            items: components["schemas"]["HelpCenter"][];
        };
        /** @enum {string} */
        ImportKind: "zones" | "areas" | "facilities" | "help_centers" | "schedules" | "staff";
        /** @enum {string} */
        ImportField: "name" | "number" | "lat" | "lon" | "location" | "sla_hours" | "type" | "hours" | "wheelchair" | "ramp" | "braille" | "female_attendant" | "phone" | "sms_number" | "email" | "role" | "zone" | "area" | "weekday" | "start_time" | "waste_type" | "valid_from" | "valid_to";
        ImportColumn: {
            name: string;
            samples: string[];
        };
        /** @description The index in `columns` of each mapped ImportField. */
        ImportMapping: {
            [key: string]: number;
        };
        ImportFile: {
            id: components["schemas"]["Id"];
            rowCount: number;
            columns: components["schemas"]["ImportColumn"][];
            /** @description The fields that this kind of import reads from columns. */
            fields: components["schemas"]["ImportField"][];
            suggestedMapping: components["schemas"]["ImportMapping"];
            /** @description The sheet that was read, if other sheets also hold data. */
            sheetName?: string;
            /** @description The line from which the file is not JSON and was not read. */
            unreadFromLine?: number;
        };
        ImportSettings: {
            mapping: components["schemas"]["ImportMapping"];
            facilityType?: components["schemas"]["FacilityType"];
            sourceId?: components["schemas"]["Id"];
        };
        ImportCounts: {
            createdCount: number;
            updatedCount: number;
            skippedCount: number;
        };
        /** @enum {string} */
        ImportIssueCode: "missing_value" | "invalid_value" | "too_long" | "extra_cells" | "missing_location" | "not_degrees" | "swapped_coordinates" | "outside_coverage" | "not_a_point" | "not_a_polygon" | "unknown_reference" | "ambiguous_reference" | "ambiguous_date" | "duplicate_row" | "conflicting_accounts" | "protected_account" | "polygon_repaired" | "name_generated" | "name_repeated" | "location_repeated" | "value_ignored" | "default_type_used";
        ImportIssue: {
            /** @description The line or sheet row, or the position of the feature. */
            row: number;
            name: string;
            code: components["schemas"]["ImportIssueCode"];
            field?: components["schemas"]["ImportField"];
            value?: string;
            /** @description False for a warning about a row that is imported. */
            isSkipped: boolean;
        };
        ImportIssueCount: {
            code: components["schemas"]["ImportIssueCode"];
            count: number;
            isSkipped: boolean;
        };
        /** @enum {string} */
        ImportOutcome: "created" | "updated" | "skipped";
        ImportRow: {
            row: number;
            outcome: components["schemas"]["ImportOutcome"];
            /** @description Each ImportField as it was understood. */
            values: {
                [key: string]: string;
            };
            /** @description A GeoJSON geometry, simplified for display. */
            geometry?: unknown;
        };
        ImportPreview: {
            counts: components["schemas"]["ImportCounts"];
            issueCounts: components["schemas"]["ImportIssueCount"][];
            /** @description The first 10,000 issues of each code. */
            issues: components["schemas"]["ImportIssue"][];
            /** @description Every row, or an even sample of 12,000. */
            rows: components["schemas"]["ImportRow"][];
        };
        ImportProgress: {
            percent: number;
        };
        /** @description The first message on the WebSocket at `/live`, within 10 seconds of connecting. The server answers with a `ready` event, or closes with code 4401 if the token is invalid, expires or is revoked. After any other close, reconnect. */
        LiveAuthentication: {
            /** @description Always `authenticate`. */
            type: string;
            token: string;
        };
        /**
         * @description `ready` follows authentication; refetch then, because events are not replayed. `notification` goes to its recipient, who then reads `/notifications/feed`. The others go to administrators, to the supervisors of `zoneId` (all of them if it is absent), and to the users that the change concerns.
         * @enum {string}
         */
        LiveEventType: "ready" | "notification" | "report_changed" | "alert_changed";
        /** @description A message from the server on `/live`, sent after the change commits. */
        LiveEvent: {
            type: components["schemas"]["LiveEventType"];
            id?: components["schemas"]["Id"];
            zoneId?: components["schemas"]["Id"];
        };
        /** @enum {string} */
        Language: "en" | "hi" | "kn" | "mr" | "ta" | "bn";
        /** @enum {string} */
        TextSize: "standard" | "large" | "largest";
        DisplayName: string;
        User: {
            id: components["schemas"]["Id"];
            /** @description The phone number or e-mail address that signs in. */
            authSubject: string;
            role: components["schemas"]["Role"];
            displayName: components["schemas"]["DisplayName"];
            phone?: string;
            email?: string;
            language: components["schemas"]["Language"];
            highContrast: boolean;
            textSize: components["schemas"]["TextSize"];
            homeAreaId?: components["schemas"]["Id"];
            zoneIds: components["schemas"]["Id"][];
            pushToken?: string;
            reminderHour: number;
            remindersEnabled: boolean;
            isSuspended: boolean;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            lastSignInAt?: string;
        };
        ProfileUpdate: {
            displayName?: components["schemas"]["DisplayName"];
            language?: components["schemas"]["Language"];
            highContrast?: boolean;
            textSize?: components["schemas"]["TextSize"];
            homeAreaId?: components["schemas"]["Id"];
            pushToken?: string;
            reminderHour?: number;
            remindersEnabled?: boolean;
        };
        /** @description An absolute signed URL. It is constant for a day and valid for 2 to 3 days. Its path identifies the file: cache by the path. An expired URL can still be attached. Append `&size=thumbnail` for a photo's thumbnail. */
        MediaUrl: string;
        /** @enum {string} */
        MediaSize: "full" | "thumbnail";
        /** @enum {string} */
        MediaKind: "photo" | "voice";
        MediaUpload: {
            /** Format: binary */
            file: string;
        };
        Media: {
            id: components["schemas"]["Id"];
            kind: components["schemas"]["MediaKind"];
            url: components["schemas"]["MediaUrl"];
        };
        /**
         * Format: double
         * @description A fraction, omitted when its denominator is 0.
         */
        Rate: number;
        Heatmap: {
            /**
             * Format: double
             * @description A power of two, from 1/1024 up. It grows to keep the cells at most 20,000.
             */
            cellSizeDegrees: number;
            reportCount: number;
            cells: components["schemas"]["HeatmapCell"][];
        };
        /** @description The west and south edges are `x` and `y` times `cellSizeDegrees`. */
        HeatmapCell: {
            x: number;
            y: number;
            count: number;
        };
        StatusCounts: {
            submitted: number;
            assigned: number;
            in_progress: number;
            resolved: number;
            rejected: number;
            withdrawn: number;
        };
        /** @description docs/metrics.md defines each figure. */
        ReportSummary: {
            reportCount: number;
            statusCounts: components["schemas"]["StatusCounts"];
            dueCount: number;
            metCount: number;
            overdueCount: number;
            everResolvedCount: number;
            reopenedCount: number;
            confirmedCount: number;
            complianceRate?: components["schemas"]["Rate"];
            reopenRate?: components["schemas"]["Rate"];
            confirmationRate?: components["schemas"]["Rate"];
            rejectionRate?: components["schemas"]["Rate"];
            /** @description Omitted when nothing is resolved, and for a category. */
            medianResolutionSeconds?: number;
        };
        /** @enum {string} */
        TrendInterval: "day" | "month";
        TrendPoint: {
            /**
             * Format: date
             * @description The first day of the interval.
             */
            date: string;
            reportCount: number;
            /** @description How many of this interval's reports are resolved. */
            resolvedCount: number;
            complianceRate?: components["schemas"]["Rate"];
        };
        ZoneMetrics: {
            id: components["schemas"]["Id"];
            name: string;
            summary: components["schemas"]["ReportSummary"];
        };
        CategoryMetrics: {
            category: components["schemas"]["ReportCategory"];
            summary: components["schemas"]["ReportSummary"];
        };
        /** @description A worker's done tasks, and the authors' answers to them. */
        Completions: {
            completedCount: number;
            confirmedCount: number;
            reopenedCount: number;
            confirmationRate?: components["schemas"]["Rate"];
            reopenRate?: components["schemas"]["Rate"];
        };
        WorkerMetrics: {
            id: components["schemas"]["Id"];
            displayName: string;
            completions: components["schemas"]["Completions"];
        };
        ReportMetrics: {
            /** Format: date-time */
            generatedAt: string;
            summary: components["schemas"]["ReportSummary"];
            previousSummary?: components["schemas"]["ReportSummary"];
            /** @description `previousSummary` covers this many days before `from`: the length of the period. Both are omitted without `from`. */
            previousDayCount?: number;
            trendInterval: components["schemas"]["TrendInterval"];
            trend: components["schemas"]["TrendPoint"][];
            /** @description The zones that have a report, lowest compliance first. */
            zones: components["schemas"]["ZoneMetrics"][];
            /** @description The categories that have a report, most reports first. */
            categories: components["schemas"]["CategoryMetrics"][];
        };
        WorkerRanking: {
            items: components["schemas"]["WorkerMetrics"][];
        };
        CleanlinessCounts: {
            clean: number;
            needs_attention: number;
            dirty: number;
            unknown: number;
        };
        FacilityTypeMetrics: {
            type: components["schemas"]["FacilityType"];
            facilityCount: number;
            ratingCount: number;
            /** Format: double */
            avgRating?: number;
        };
        RatedFacility: {
            id: components["schemas"]["Id"];
            name: string;
            zoneName: string;
            ratingCount: number;
            /** Format: double */
            avgRating: number;
            cleanlinessStatus: components["schemas"]["CleanlinessStatus"];
        };
        FacilityMetrics: {
            facilityCount: number;
            ratingCount: number;
            /** Format: double */
            avgRating?: number;
            statusCounts: components["schemas"]["CleanlinessCounts"];
            types: components["schemas"]["FacilityTypeMetrics"][];
            /** @description The 10 lowest averages among facilities with at least 3 ratings. */
            lowestRated: components["schemas"]["RatedFacility"][];
        };
        AttendanceDay: {
            /** Format: date */
            date: string;
            presentCount: number;
        };
        AttendanceMetrics: {
            workerCount: number;
            onShiftCount: number;
            attendanceRate?: components["schemas"]["Rate"];
            days: components["schemas"]["AttendanceDay"][];
        };
        /**
         * @description Clients translate the kind with `params`. Kinds about a report or task have `reportId`, `reference` and `category`; kinds about a task have `taskId` too; kinds about an alert have `alertId`; kinds about a facility have `facilityId` and `facilityName`.
         * @enum {string}
         */
        NotificationKind: "report_assigned" | "report_in_progress" | "report_resolved" | "report_rejected" | "report_reopened" | "report_withdrawn" | "task_assigned" | "task_cancelled" | "alert_acknowledged" | "alert_escalated" | "facility_dirty" | "report_merged" | "report_escalated" | "task_released";
        Notification: {
            id: components["schemas"]["Id"];
            kind: components["schemas"]["NotificationKind"];
            params: {
                [key: string]: unknown;
            };
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            readAt?: string;
        };
        NotificationPage: {
            items: components["schemas"]["Notification"][];
            nextCursor: components["schemas"]["NextCursor"];
            unreadCount: number;
        };
        NotificationFeed: {
            items: components["schemas"]["Notification"][];
            /** Format: int64 */
            position: number;
            hasMore: boolean;
        };
        NotificationSelection: {
            /** @description Absent means all of the caller's notifications. */
            ids?: components["schemas"]["Id"][];
        };
        RatingInput: {
            stars: number;
            comment?: string;
            /** @description URLs returned by `POST /media`. */
            photoUrls?: components["schemas"]["MediaUrl"][];
        };
        Rating: {
            id: components["schemas"]["Id"];
            facilityId: components["schemas"]["Id"];
            stars: number;
            comment?: string;
            photoUrls: components["schemas"]["MediaUrl"][];
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            nextRatingAt: string;
            facility: components["schemas"]["Facility"];
        };
        FacilityComment: {
            id: components["schemas"]["Id"];
            stars: number;
            comment: string;
            photoUrls: components["schemas"]["MediaUrl"][];
            /** Format: date-time */
            createdAt: string;
            /** @description Whether the caller wrote it. */
            isOwn: boolean;
            /** @description Whether the caller flagged it. */
            isFlagged: boolean;
        };
        /** @enum {string} */
        CommentFilter: "all" | "flagged" | "hidden";
        CommentRecord: {
            id: components["schemas"]["Id"];
            facilityId: components["schemas"]["Id"];
            facilityName: string;
            authorId?: components["schemas"]["Id"];
            stars: number;
            comment: string;
            photoUrls: components["schemas"]["MediaUrl"][];
            /** @description Flags since the last review. */
            flagCount: number;
            isHidden: boolean;
            /** Format: date-time */
            createdAt: string;
        };
        CommentTable: {
            items: components["schemas"]["CommentRecord"][];
            nextCursor: components["schemas"]["NextCursor"];
            totalCount: number;
        };
        CommentVisibilityInput: {
            isHidden: boolean;
        };
        /** @enum {string} */
        ReportCategory: "garbage_pile" | "overflowing_bin" | "dirty_toilet" | "water_leak" | "blocked_drain" | "other";
        /** @enum {string} */
        ReportStatus: "submitted" | "assigned" | "in_progress" | "resolved" | "rejected" | "withdrawn";
        /** @enum {string} */
        ReportSource: "citizen" | "system" | "open311";
        /**
         * @description A step in a report's history, or one that the caller may take.
         * @enum {string}
         */
        ReportAction: "submit" | "assign" | "reassign" | "start" | "complete" | "block" | "release" | "reject" | "withdraw" | "reopen" | "confirm" | "move_pin" | "merge" | "clear_review";
        /** @enum {string} */
        ReviewReason: "copied_photo" | "far_from_task" | "mocked_location" | "missing_location";
        /** @enum {string} */
        EscalationLevel: "supervisor" | "admin";
        /** @description Needs a photo, a voice note or a description of 10 characters. */
        ReportInput: {
            category: components["schemas"]["ReportCategory"];
            description?: string;
            photoUrls?: components["schemas"]["MediaUrl"][];
            voiceUrl?: components["schemas"]["MediaUrl"];
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
            fixLat?: components["schemas"]["Latitude"];
            fixLon?: components["schemas"]["Longitude"];
        };
        ReopenInput: {
            note?: string;
        };
        StatusEvent: {
            id: components["schemas"]["Id"];
            action: components["schemas"]["ReportAction"];
            from?: components["schemas"]["ReportStatus"];
            to: components["schemas"]["ReportStatus"];
            /** Format: date-time */
            at: string;
            note?: string;
            blockReason?: components["schemas"]["BlockReason"];
            /** @description The staff member who acted. For supervisors and admins only. */
            byName?: string;
            /** @description The task's worker. For supervisors and admins only. */
            workerName?: string;
        };
        /** @description The report's latest task. For supervisors and admins only. */
        ReportTask: {
            id: components["schemas"]["Id"];
            status: components["schemas"]["TaskStatus"];
            isAutomatic: boolean;
            workerId?: components["schemas"]["Id"];
            workerName?: string;
            blockReason?: components["schemas"]["BlockReason"];
            note?: string;
            /** @description The distance between the after-photo and the report. */
            endDistanceMeters?: number;
        };
        /** @description A follower receives no description, photos or voice note. */
        Report: {
            id: components["schemas"]["Id"];
            /** @example 7K3M9Q */
            reference: string;
            /** @description The Idempotency-Key that created the report. For the author only. */
            clientId?: string;
            source: components["schemas"]["ReportSource"];
            facilityId?: components["schemas"]["Id"];
            category: components["schemas"]["ReportCategory"];
            description: string;
            photoUrls: components["schemas"]["MediaUrl"][];
            thumbnailUrl?: components["schemas"]["MediaUrl"];
            voiceUrl?: components["schemas"]["MediaUrl"];
            voiceDurationSeconds?: number;
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
            address: string;
            zoneId: components["schemas"]["Id"];
            zoneName: string;
            status: components["schemas"]["ReportStatus"];
            rejectReason?: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            assignedAt?: string;
            /** Format: date-time */
            resolvedAt?: string;
            /** Format: date-time */
            confirmedAt?: string;
            /** Format: date-time */
            dueAt: string;
            slaHours: number;
            resolutionSeconds?: number;
            reopenCount: number;
            /**
             * Format: date-time
             * @description Present while the caller may reopen the report.
             */
            reopenDeadline?: string;
            beforePhotoUrl?: components["schemas"]["MediaUrl"];
            afterPhotoUrl?: components["schemas"]["MediaUrl"];
            /** @description The number of followers and merged reports, without the author. */
            affectedCount: number;
            mergedIntoId?: components["schemas"]["Id"];
            isAuthor: boolean;
            isFollowing: boolean;
            availableActions: components["schemas"]["ReportAction"][];
            task?: components["schemas"]["ReportTask"];
            /** @description Present while the report is in the Review queue. For supervisors and admins only. */
            reviewReasons?: components["schemas"]["ReviewReason"][];
            escalationLevel?: components["schemas"]["EscalationLevel"];
            /** @description Oldest first. The complaint lists omit it. */
            timeline?: components["schemas"]["StatusEvent"][];
            /** @description Photos of refused late task updates. For supervisors and admins only. */
            latePhotoUrls?: components["schemas"]["MediaUrl"][];
        };
        ReportList: {
            items: components["schemas"]["Report"][];
            nextCursor: components["schemas"]["NextCursor"];
        };
        /** @enum {string} */
        WasteType: "wet" | "dry" | "mixed" | "hazardous";
        /**
         * @description `every_other_week` counts from the first matching weekday on or after `validFrom`.
         * @enum {string}
         */
        Recurrence: "weekly" | "every_other_week" | "nth_weekday";
        /** @description HH:mm in the deployment's time zone. */
        TimeOfDay: string;
        /** @description `movedFrom` and `reason` are present if a holiday change moved it to this day. */
        Collection: {
            slotId: components["schemas"]["Id"];
            wasteType: components["schemas"]["WasteType"];
            startTime: components["schemas"]["TimeOfDay"];
            /** Format: date-time */
            startsAt: string;
            /** Format: date */
            movedFrom?: string;
            reason?: string;
        };
        /** @description A collection that does not take place on its regular day. */
        CancelledCollection: {
            slotId: components["schemas"]["Id"];
            wasteType: components["schemas"]["WasteType"];
            startTime: components["schemas"]["TimeOfDay"];
            /** Format: date */
            movedTo?: string;
            reason: string;
        };
        ScheduleDay: {
            /** Format: date */
            date: string;
            /** @description 0 is Sunday. */
            weekday: number;
            /**
             * Format: date-time
             * @description 00:00 of the previous day. This day's reminder fires `reminderHour` hours later.
             */
            reminderBaseAt: string;
            collections: components["schemas"]["Collection"][];
            cancellations: components["schemas"]["CancelledCollection"][];
        };
        Schedule: {
            area: components["schemas"]["Area"];
            timeZone: string;
            /** @description All 14 days, those without a collection included. */
            days: components["schemas"]["ScheduleDay"][];
            sources: components["schemas"]["Citation"][];
            /** @description The public iCalendar feed of this area. */
            calendarUrl: string;
        };
        CollectionSlotInput: {
            areaId: components["schemas"]["Id"];
            /** @description 0 is Sunday. */
            weekday: number;
            startTime: components["schemas"]["TimeOfDay"];
            wasteType: components["schemas"]["WasteType"];
            recurrence?: components["schemas"]["Recurrence"];
            /** @description For `nth_weekday`: 1 to 4, and 5 for the last one of the month. */
            weeksOfMonth?: number[];
            /** Format: date */
            validFrom: string;
            /** Format: date */
            validTo?: string;
            sourceId?: components["schemas"]["Id"];
        };
        CollectionSlot: {
            id: components["schemas"]["Id"];
            areaId: components["schemas"]["Id"];
            areaName: string;
            zoneName: string;
            /** @description 0 is Sunday. */
            weekday: number;
            startTime: components["schemas"]["TimeOfDay"];
            wasteType: components["schemas"]["WasteType"];
            recurrence: components["schemas"]["Recurrence"];
            /** @description For `nth_weekday`: 1 to 4, and 5 for the last one of the month. */
            weeksOfMonth: number[];
            /** Format: date */
            validFrom: string;
            /** Format: date */
            validTo?: string;
            sourceId?: components["schemas"]["Id"];
        };
        CollectionSlotTable: {
            items: components["schemas"]["CollectionSlot"][];
            nextCursor: components["schemas"]["NextCursor"];
            totalCount: number;
        };
        /** @description Cancels the collections of `date`, or moves them to `movedTo`. It applies to `areaId`, to `zoneId`, or with neither to the whole city. The narrowest change for a date wins. */
        ScheduleChangeInput: {
            /** Format: date */
            date: string;
            /** Format: date */
            movedTo?: string;
            reason: string;
            zoneId?: components["schemas"]["Id"];
            areaId?: components["schemas"]["Id"];
        };
        ScheduleChange: {
            id: components["schemas"]["Id"];
            /** Format: date */
            date: string;
            /** Format: date */
            movedTo?: string;
            reason: string;
            zoneId?: components["schemas"]["Id"];
            zoneName?: string;
            areaId?: components["schemas"]["Id"];
            areaName?: string;
        };
        ScheduleChangeTable: {
            items: components["schemas"]["ScheduleChange"][];
            nextCursor: components["schemas"]["NextCursor"];
            totalCount: number;
        };
        SetupChecklist: {
            citationCount: number;
            zoneCount: number;
            areaCount: number;
            facilityCount: number;
            slotCount: number;
            helpCenterCount: number;
            supervisorCount: number;
            workerCount: number;
        };
        ShiftEventInput: {
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
            capturedAt?: components["schemas"]["CapturedAt"];
        };
        Shift: {
            id: components["schemas"]["Id"];
            workerId: components["schemas"]["Id"];
            /** Format: date-time */
            startAt: string;
            startLat: components["schemas"]["Latitude"];
            startLon: components["schemas"]["Longitude"];
            /** Format: date-time */
            endAt?: string;
            endLat?: components["schemas"]["Latitude"];
            endLon?: components["schemas"]["Longitude"];
            /** @description True when the shift closed itself after 16 hours. */
            isAutoClosed: boolean;
            completedTaskCount: number;
        };
        ShiftList: {
            items: components["schemas"]["Shift"][];
            nextCursor: components["schemas"]["NextCursor"];
        };
        /** @enum {string} */
        TaskStatus: "open" | "accepted" | "started" | "done" | "blocked" | "cancelled";
        /** @enum {string} */
        TaskAction: "accept" | "start" | "complete" | "block";
        /** @enum {string} */
        BlockReason: "no_access" | "needs_equipment" | "needs_more_workers" | "unsafe" | "not_found" | "other";
        /**
         * Format: date-time
         * @description When the user acted, corrected by the client for its clock offset. The server limits it to the 7 days before receipt. The default is the time of receipt.
         */
        CapturedAt: string;
        TaskReport: {
            reference: string;
            category: components["schemas"]["ReportCategory"];
            description: string;
            photoUrls: components["schemas"]["MediaUrl"][];
            thumbnailUrl?: components["schemas"]["MediaUrl"];
            voiceUrl?: components["schemas"]["MediaUrl"];
            voiceDurationSeconds?: number;
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
            address: string;
            facilityId?: components["schemas"]["Id"];
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            dueAt: string;
            reopenCount: number;
            affectedCount: number;
        };
        Task: {
            id: components["schemas"]["Id"];
            reportId: components["schemas"]["Id"];
            zoneId: components["schemas"]["Id"];
            workerId?: components["schemas"]["Id"];
            status: components["schemas"]["TaskStatus"];
            beforePhotoUrl?: components["schemas"]["MediaUrl"];
            afterPhotoUrl?: components["schemas"]["MediaUrl"];
            note?: string;
            blockReason?: components["schemas"]["BlockReason"];
            /** Format: date-time */
            createdAt: string;
            /**
             * Format: date-time
             * @description The task becomes open again unless it is started by then.
             */
            startDeadline?: string;
            /** Format: date-time */
            startedAt?: string;
            /** Format: date-time */
            doneAt?: string;
            distanceMeters?: number;
            availableActions: components["schemas"]["TaskAction"][];
            report: components["schemas"]["TaskReport"];
        };
        TaskList: {
            items: components["schemas"]["Task"][];
            nextCursor: components["schemas"]["NextCursor"];
        };
        /** @description An acceptance takes effect on receipt, whenever it was captured. */
        AcceptTaskInput: {
            capturedAt?: components["schemas"]["CapturedAt"];
        };
        /** @description `lat` and `lon` are the fix taken with the photo. */
        StartTaskInput: {
            beforePhotoUrl: components["schemas"]["MediaUrl"];
            lat: components["schemas"]["Latitude"];
            lon: components["schemas"]["Longitude"];
            isMocked?: boolean;
            capturedAt?: components["schemas"]["CapturedAt"];
        };
        /** @description `lat` and `lon` are the fix taken with the photo. */
        CompleteTaskInput: {
            afterPhotoUrl: components["schemas"]["MediaUrl"];
            note?: string;
            lat?: components["schemas"]["Latitude"];
            lon?: components["schemas"]["Longitude"];
            isMocked?: boolean;
            capturedAt?: components["schemas"]["CapturedAt"];
        };
        /** @description The reason `other` needs a note. */
        BlockTaskInput: {
            reason: components["schemas"]["BlockReason"];
            note?: string;
            lat?: components["schemas"]["Latitude"];
            lon?: components["schemas"]["Longitude"];
            capturedAt?: components["schemas"]["CapturedAt"];
        };
        /** @description The zones of a worker or supervisor. Other roles keep none. */
        UserZoneIds: components["schemas"]["Id"][];
        UserRegistration: {
            destination: components["schemas"]["Destination"];
            displayName: components["schemas"]["DisplayName"];
            role: components["schemas"]["Role"];
            zoneIds: components["schemas"]["UserZoneIds"];
        };
        UserUpdate: {
            displayName: components["schemas"]["DisplayName"];
            role: components["schemas"]["Role"];
            zoneIds: components["schemas"]["UserZoneIds"];
            isSuspended: boolean;
        };
        UserPage: {
            items: components["schemas"]["User"][];
            nextCursor: components["schemas"]["NextCursor"];
            totalCount: number;
        };
        Worker: {
            id: components["schemas"]["Id"];
            displayName: string;
            zoneNames: string[];
            /** Format: date-time */
            onShiftSince?: string;
            presentDayCount: number;
            /** @description The length of the shifts that the worker ended. */
            shiftSeconds: number;
            completions: components["schemas"]["Completions"];
        };
        WorkerPage: {
            items: components["schemas"]["Worker"][];
            nextCursor: components["schemas"]["NextCursor"];
            totalCount: number;
        };
        WorkerShift: {
            id: components["schemas"]["Id"];
            /** Format: date-time */
            startAt: string;
            /** @description Omitted outside every zone. */
            startAddress?: string;
            /** Format: date-time */
            endAt?: string;
            isAutoClosed: boolean;
        };
        WorkerShiftPage: {
            items: components["schemas"]["WorkerShift"][];
            nextCursor: components["schemas"]["NextCursor"];
            totalCount: number;
        };
        /** @enum {string} */
        PolygonType: "Polygon" | "MultiPolygon";
        /** @description A GeoJSON Polygon or MultiPolygon in WGS 84 degrees. */
        Polygon: {
            type: components["schemas"]["PolygonType"];
            coordinates: unknown[];
        };
        /** @description An omitted setting takes its default on create, and keeps its value on edit. `polygon` is required on create. */
        ZoneInput: {
            name: string;
            polygon?: components["schemas"]["Polygon"];
            /** @description The default is 48. */
            slaHours?: number;
            /** @description Whether new reports are assigned automatically. The default is false. */
            autoAssign?: boolean;
            /** @description The active tasks that automatic assignment gives one worker. The default is 5. */
            maxTasksPerWorker?: number;
            /** @description When an automatically assigned task that was not started becomes open. The default is 120. */
            startTimeoutMinutes?: number;
        };
        ZoneSummary: {
            id: components["schemas"]["Id"];
            name: string;
            slaHours: number;
            autoAssign: boolean;
            maxTasksPerWorker: number;
            startTimeoutMinutes: number;
            /** Format: double */
            areaSquareMeters: number;
            /** @description West, south, east and north, in degrees. */
            bounds: number[];
        };
        ZoneList: {
            items: components["schemas"]["ZoneSummary"][];
        };
        Zone: {
            id: components["schemas"]["Id"];
            name: string;
            slaHours: number;
            autoAssign: boolean;
            maxTasksPerWorker: number;
            startTimeoutMinutes: number;
            /** Format: double */
            areaSquareMeters: number;
            /** @description West, south, east and north, in degrees. */
            bounds: number[];
            polygon: components["schemas"]["Polygon"];
            /** @description On create and edit: whether the submitted polygon was invalid. */
            wasRepaired?: boolean;
        };
        ZoneOutlineProperties: {
            id: components["schemas"]["Id"];
            name: string;
        };
        ZoneOutline: {
            /** @description Always `Feature`. */
            type: string;
            geometry: components["schemas"]["Polygon"];
            properties: components["schemas"]["ZoneOutlineProperties"];
        };
        ZoneOutlineCollection: {
            /** @description Always `FeatureCollection`. */
            type: string;
            features: components["schemas"]["ZoneOutline"][];
        };
        GeocodedPoint: {
            zoneId: components["schemas"]["Id"];
            zoneName: string;
            address: string;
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
        /** @description Repeatable. The default is every zone in the caller's scope. */
        ReportZoneIds: components["schemas"]["Id"][];
        /** @description Repeatable. */
        ReportStatuses: components["schemas"]["ReportStatus"][];
        /** @description Repeatable. */
        ReportCategories: components["schemas"]["ReportCategory"][];
        /** @description The first day of `createdAt`, in the deployment's time zone. */
        ReportFromDate: string;
        /** @description The last day of `createdAt`, inclusive, in the deployment's time zone. */
        ReportToDate: string;
        /** @description A reference, or words of the address. The last word can be incomplete. */
        ReportSearch: string;
        ReportQueueName: components["schemas"]["ReportQueue"];
        /** @description `west,south,east,north` in degrees. The east and north edges are exclusive. */
        ReportBoundingBox: string;
    };
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    listAlerts: {
        parameters: {
            query?: {
                isAcknowledged?: boolean;
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. The default is 50. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlertTable"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createAlert: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AlertInput"];
            };
        };
        responses: {
            /** @description Created. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Alert"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getAlert: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Alert"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    acknowledgeAlert: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlertRecord"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listApiKeys: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ApiKeyList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createApiKey: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ApiKeyInput"];
            };
        };
        responses: {
            /** @description Created. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["IssuedApiKey"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    revokeApiKey: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Done. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    listAreas: {
        parameters: {
            query?: {
                /** @description Part of the area or zone name, in any case. */
                search?: string;
                zoneId?: components["schemas"]["Id"];
                lat?: components["schemas"]["Latitude"];
                lon?: components["schemas"]["Longitude"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. The default is 50. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AreaPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createArea: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AreaInput"];
            };
        };
        responses: {
            /** @description Created. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Area"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getArea: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Area"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateArea: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AreaInput"];
            };
        };
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Area"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteArea: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Done. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    listAuditEntries: {
        parameters: {
            query?: {
                action?: components["schemas"]["AuditAction"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. The default is 50. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of entries. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuditEntryPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    requestOtp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OtpRequest"];
            };
        };
        responses: {
            /** @description The gateway accepted the message. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OtpChallenge"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    verifyOtp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OtpVerification"];
            };
        };
        responses: {
            /** @description The session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listCitations: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CitationList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createCitation: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CitationInput"];
            };
        };
        responses: {
            /** @description Created. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Citation"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateCitation: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CitationInput"];
            };
        };
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Citation"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteCitation: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Done. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    listReports: {
        parameters: {
            query?: {
                /** @description Repeatable. The default is every zone in the caller's scope. */
                zoneId?: components["parameters"]["ReportZoneIds"];
                /** @description Repeatable. */
                status?: components["parameters"]["ReportStatuses"];
                /** @description Repeatable. */
                category?: components["parameters"]["ReportCategories"];
                /** @description The first day of `createdAt`, in the deployment's time zone. */
                from?: components["parameters"]["ReportFromDate"];
                /** @description The last day of `createdAt`, inclusive, in the deployment's time zone. */
                to?: components["parameters"]["ReportToDate"];
                /** @description A reference, or words of the address. The last word can be incomplete. */
                search?: components["parameters"]["ReportSearch"];
                /** @description `west,south,east,north` in degrees. The east and north edges are exclusive. */
                bbox?: components["parameters"]["ReportBoundingBox"];
                queue?: components["parameters"]["ReportQueueName"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. The default is 50. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createReport: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ReportInput"];
            };
        };
        responses: {
            /** @description The new report. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getQueueCounts: {
        parameters: {
            query?: {
                /** @description Repeatable. The default is every zone in the caller's scope. */
                zoneId?: components["parameters"]["ReportZoneIds"];
                /** @description Repeatable. */
                status?: components["parameters"]["ReportStatuses"];
                /** @description Repeatable. */
                category?: components["parameters"]["ReportCategories"];
                /** @description The first day of `createdAt`, in the deployment's time zone. */
                from?: components["parameters"]["ReportFromDate"];
                /** @description The last day of `createdAt`, inclusive, in the deployment's time zone. */
                to?: components["parameters"]["ReportToDate"];
                /** @description A reference, or words of the address. The last word can be incomplete. */
                search?: components["parameters"]["ReportSearch"];
                /** @description `west,south,east,north` in degrees. The east and north edges are exclusive. */
                bbox?: components["parameters"]["ReportBoundingBox"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The counts. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QueueCounts"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    assignReport: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AssignInput"];
            };
        };
        responses: {
            /** @description The assigned report. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    rejectReport: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RejectInput"];
            };
        };
        responses: {
            /** @description The rejected report. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    assignReports: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BulkAssignInput"];
            };
        };
        responses: {
            /** @description One result per report, in request order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BulkResultList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    rejectReports: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BulkRejectInput"];
            };
        };
        responses: {
            /** @description One result per report, in request order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BulkResultList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    moveReportPin: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MovePinInput"];
            };
        };
        responses: {
            /** @description The report with its new address and zone. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    clearReportReview: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The reviewed report. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listAssignableWorkers: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The workers. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssignableWorkerList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createCleaningReport: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The assigned report. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getConfig: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The settings. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PublicConfig"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The server responds. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    getReadiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The server can take requests. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    listNearbyReports: {
        parameters: {
            query: {
                category: components["schemas"]["ReportCategory"];
                lat: components["schemas"]["Latitude"];
                lon: components["schemas"]["Longitude"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description At most 5 reports. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NearbyReportList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    followReport: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FollowInput"];
            };
        };
        responses: {
            /** @description The followed report. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    unfollowReport: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The caller does not follow the report. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    listDuplicateReports: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description At most 50 reports, nearest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    mergeReports: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MergeInput"];
            };
        };
        responses: {
            /** @description The report that remains. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    exportReportsCsv: {
        parameters: {
            query?: {
                /** @description Repeatable. The default is every zone in the caller's scope. */
                zoneId?: components["parameters"]["ReportZoneIds"];
                /** @description Repeatable. */
                status?: components["parameters"]["ReportStatuses"];
                /** @description Repeatable. */
                category?: components["parameters"]["ReportCategories"];
                /** @description The first day of `createdAt`, in the deployment's time zone. */
                from?: components["parameters"]["ReportFromDate"];
                /** @description The last day of `createdAt`, inclusive, in the deployment's time zone. */
                to?: components["parameters"]["ReportToDate"];
                /** @description A reference, or words of the address. The last word can be incomplete. */
                search?: components["parameters"]["ReportSearch"];
                /** @description `west,south,east,north` in degrees. The east and north edges are exclusive. */
                bbox?: components["parameters"]["ReportBoundingBox"];
                queue?: components["parameters"]["ReportQueueName"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description UTF-8 with a byte order mark. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    recordPdfExport: {
        parameters: {
            query?: {
                /** @description Repeatable. The default is every zone in the caller's scope. */
                zoneId?: components["parameters"]["ReportZoneIds"];
                /** @description Repeatable. */
                category?: components["parameters"]["ReportCategories"];
                /** @description The first day of `createdAt`, in the deployment's time zone. */
                from?: components["parameters"]["ReportFromDate"];
                /** @description The last day of `createdAt`, inclusive, in the deployment's time zone. */
                to?: components["parameters"]["ReportToDate"];
            };
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Recorded. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    listFacilities: {
        parameters: {
            query?: {
                lat?: components["schemas"]["Latitude"];
                lon?: components["schemas"]["Longitude"];
                /** @description Repeat it to match any of several types. */
                type?: components["schemas"]["FacilityType"][];
                /** @description If true, only wheelchair-accessible facilities. */
                wheelchair?: boolean;
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. The default is 50. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FacilityPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createFacility: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FacilityInput"];
            };
        };
        responses: {
            /** @description Created. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Facility"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getFacilityMap: {
        parameters: {
            query: {
                minLat: components["schemas"]["Latitude"];
                minLon: components["schemas"]["Longitude"];
                maxLat: components["schemas"]["Latitude"];
                maxLon: components["schemas"]["Longitude"];
                lat?: components["schemas"]["Latitude"];
                lon?: components["schemas"]["Longitude"];
                /** @description Repeat it to match any of several types. */
                type?: components["schemas"]["FacilityType"][];
                /** @description If true, only wheelchair-accessible facilities. */
                wheelchair?: boolean;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FacilityMap"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listFacilityRecords: {
        parameters: {
            query?: {
                /** @description Part of the name, in any case. */
                search?: string;
                zoneId?: components["schemas"]["Id"];
                /** @description Repeat it to match any of several types. */
                type?: components["schemas"]["FacilityType"][];
                status?: components["schemas"]["CleanlinessStatus"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. The default is 50. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FacilityTable"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getFacility: {
        parameters: {
            query?: {
                lat?: components["schemas"]["Latitude"];
                lon?: components["schemas"]["Longitude"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FacilityDetail"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateFacility: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FacilityInput"];
            };
        };
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Facility"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteFacility: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Done. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    setFacilityStatus: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["FacilityStatusInput"];
            };
        };
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Facility"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listHelpCenters: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HelpCenterList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createHelpCenter: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["HelpCenterInput"];
            };
        };
        responses: {
            /** @description Created. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HelpCenter"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateHelpCenter: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["HelpCenterInput"];
            };
        };
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HelpCenter"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteHelpCenter: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Done. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    sendHelpCenterTestSms: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Done. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    uploadImport: {
        parameters: {
            query: {
                kind: components["schemas"]["ImportKind"];
                fileName: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description The file was read. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportFile"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    previewImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ImportSettings"];
            };
        };
        responses: {
            /** @description What a commit with these settings would do. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportPreview"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    commitImport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ImportSettings"];
            };
        };
        responses: {
            /** @description The rows were written. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportCounts"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getImportProgress: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The progress. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportProgress"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getMe: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The profile. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateMe: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileUpdate"];
            };
        };
        responses: {
            /** @description The changed profile. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    requestDeletion: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The deletion is scheduled. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    uploadMedia: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["MediaUpload"];
            };
        };
        responses: {
            /** @description The stored file. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Media"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    downloadMedia: {
        parameters: {
            query: {
                expires: number;
                signature: string;
                size?: components["schemas"]["MediaSize"];
            };
            header?: {
                Range?: string;
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                    "audio/mp4": string;
                };
            };
            /** @description The byte range that the `Range` header names. */
            206: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    getHeatmap: {
        parameters: {
            query?: {
                /** @description Repeatable. The default is every zone in the caller's scope. */
                zoneId?: components["parameters"]["ReportZoneIds"];
                /** @description Repeatable. */
                category?: components["parameters"]["ReportCategories"];
                /** @description The first day of `createdAt`, in the deployment's time zone. */
                from?: components["parameters"]["ReportFromDate"];
                /** @description The last day of `createdAt`, inclusive, in the deployment's time zone. */
                to?: components["parameters"]["ReportToDate"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The cells that have a report. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Heatmap"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getReportMetrics: {
        parameters: {
            query?: {
                /** @description Repeatable. The default is every zone in the caller's scope. */
                zoneId?: components["parameters"]["ReportZoneIds"];
                /** @description Repeatable. */
                category?: components["parameters"]["ReportCategories"];
                /** @description The first day of `createdAt`, in the deployment's time zone. */
                from?: components["parameters"]["ReportFromDate"];
                /** @description The last day of `createdAt`, inclusive, in the deployment's time zone. */
                to?: components["parameters"]["ReportToDate"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The metrics. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportMetrics"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getWorkerMetrics: {
        parameters: {
            query?: {
                /** @description Repeatable. The default is every zone in the caller's scope. */
                zoneId?: components["parameters"]["ReportZoneIds"];
                /** @description Repeatable. */
                category?: components["parameters"]["ReportCategories"];
                /** @description The first day of `createdAt`, in the deployment's time zone. */
                from?: components["parameters"]["ReportFromDate"];
                /** @description The last day of `createdAt`, inclusive, in the deployment's time zone. */
                to?: components["parameters"]["ReportToDate"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The workers, most completions first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WorkerRanking"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getFacilityMetrics: {
        parameters: {
            query?: {
                /** @description Repeatable. The default is every zone in the caller's scope. */
                zoneId?: components["parameters"]["ReportZoneIds"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The metrics. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["FacilityMetrics"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getAttendanceMetrics: {
        parameters: {
            query?: {
                /** @description Repeatable. The default is every zone in the caller's scope. */
                zoneId?: components["parameters"]["ReportZoneIds"];
                /** @description The first day of `createdAt`, in the deployment's time zone. */
                from?: components["parameters"]["ReportFromDate"];
                /** @description The last day of `createdAt`, inclusive, in the deployment's time zone. */
                to?: components["parameters"]["ReportToDate"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The metrics. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AttendanceMetrics"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listNotifications: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. The default is 50. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of notifications. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getNotificationFeed: {
        parameters: {
            query?: {
                /** @description The `position` of the previous response. The default is 0. */
                after?: number;
                /** @description The page size. The default is 50. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The notifications. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationFeed"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    markNotificationsRead: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NotificationSelection"];
            };
        };
        responses: {
            /** @description The notifications are read. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    rateFacility: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RatingInput"];
            };
        };
        responses: {
            /** @description Created. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Rating"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    flagComment: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Done. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    listComments: {
        parameters: {
            query?: {
                /** @description The default is `all`. */
                filter?: components["schemas"]["CommentFilter"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. The default is 50. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CommentTable"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    setCommentVisibility: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CommentVisibilityInput"];
            };
        };
        responses: {
            /** @description Done. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    listMyReports: {
        parameters: {
            query?: {
                /** @description Repeatable. */
                status?: components["parameters"]["ReportStatuses"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. The default is 50. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReportList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getReport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The report. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    withdrawReport: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The withdrawn report. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    reopenReport: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["ReopenInput"];
            };
        };
        responses: {
            /** @description The reopened report. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    confirmReport: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The confirmed report. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Report"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getSchedule: {
        parameters: {
            query: {
                areaId: components["schemas"]["Id"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Schedule"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listCollectionSlots: {
        parameters: {
            query?: {
                /** @description Part of the area name, in any case. */
                search?: string;
                areaId?: components["schemas"]["Id"];
                zoneId?: components["schemas"]["Id"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. The default is 50. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CollectionSlotTable"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createCollectionSlot: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CollectionSlotInput"];
            };
        };
        responses: {
            /** @description Created. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CollectionSlot"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateCollectionSlot: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CollectionSlotInput"];
            };
        };
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CollectionSlot"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteCollectionSlot: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Done. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    listScheduleChanges: {
        parameters: {
            query?: {
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. The default is 50. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScheduleChangeTable"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createScheduleChange: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ScheduleChangeInput"];
            };
        };
        responses: {
            /** @description Created. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScheduleChange"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateScheduleChange: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ScheduleChangeInput"];
            };
        };
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ScheduleChange"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteScheduleChange: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Done. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    getSetupChecklist: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SetupChecklist"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listMyShifts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page; `nextCursor` is null. The open shift has no `endAt`. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ShiftList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    startShift: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShiftEventInput"];
            };
        };
        responses: {
            /** @description The open shift. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Shift"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    endShift: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ShiftEventInput"];
            };
        };
        responses: {
            /** @description The ended shift. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Shift"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listTasks: {
        parameters: {
            query?: {
                lat?: components["schemas"]["Latitude"];
                lon?: components["schemas"]["Longitude"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page; `nextCursor` is null. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TaskList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getTask: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The task. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Task"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    acceptTask: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: {
            content: {
                "application/json": components["schemas"]["AcceptTaskInput"];
            };
        };
        responses: {
            /** @description The accepted task. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Task"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    startTask: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StartTaskInput"];
            };
        };
        responses: {
            /** @description The started task. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Task"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    completeTask: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CompleteTaskInput"];
            };
        };
        responses: {
            /** @description The completed task. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Task"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    blockTask: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BlockTaskInput"];
            };
        };
        responses: {
            /** @description The blocked task. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Task"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listUsers: {
        parameters: {
            query?: {
                /** @description Part of a name, phone number or e-mail address. */
                search?: string;
                role?: components["schemas"]["Role"];
                zoneId?: components["schemas"]["Id"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. The default is 50. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page of accounts. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    registerUser: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UserRegistration"];
            };
        };
        responses: {
            /** @description The account. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getUser: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The account. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateUser: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UserUpdate"];
            };
        };
        responses: {
            /** @description The changed account. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteUser: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The deletion is scheduled. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    listWorkers: {
        parameters: {
            query?: {
                /** @description Repeatable. The default is every zone in the caller's scope. */
                zoneId?: components["parameters"]["ReportZoneIds"];
                /** @description The first day of `createdAt`, in the deployment's time zone. */
                from?: components["parameters"]["ReportFromDate"];
                /** @description The last day of `createdAt`, inclusive, in the deployment's time zone. */
                to?: components["parameters"]["ReportToDate"];
                /** @description A part of the name. */
                search?: string;
                isOnShift?: boolean;
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. The default is 50. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WorkerPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listWorkerShifts: {
        parameters: {
            query?: {
                /** @description The first day of `createdAt`, in the deployment's time zone. */
                from?: components["parameters"]["ReportFromDate"];
                /** @description The last day of `createdAt`, inclusive, in the deployment's time zone. */
                to?: components["parameters"]["ReportToDate"];
                /** @description The `nextCursor` of the previous page. */
                cursor?: components["parameters"]["Cursor"];
                /** @description The page size. The default is 50. */
                limit?: components["parameters"]["Limit"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description One page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["WorkerShiftPage"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    listZones: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ZoneList"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createZone: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ZoneInput"];
            };
        };
        responses: {
            /** @description Created. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Zone"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getZone: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Zone"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    updateZone: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ZoneInput"];
            };
        };
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Zone"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteZone: {
        parameters: {
            query?: never;
            header?: {
                /** @description A repeated key returns the caller's stored 2xx response. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Done. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    listZoneOutlines: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ZoneOutlineCollection"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    reverseGeocode: {
        parameters: {
            query: {
                lat: components["schemas"]["Latitude"];
                lon: components["schemas"]["Longitude"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description OK. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GeocodedPoint"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
}

export type Schemas = components["schemas"];
