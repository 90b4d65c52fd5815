// Generated from server/api/parts by "npm run generate". Do not edit.
export interface paths {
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
        /** Assign several reports, each in its own transaction */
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
        /** Reject several reports, each in its own transaction */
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
         * @description Each duplicate must be submitted or assigned, and in the same zone (422 `merge_across_zones`). Its task is cancelled, and its status follows this report from then on.
         */
        post: operations["mergeReports"];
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
        ErrorCode: "validation_failed" | "unauthenticated" | "forbidden" | "not_found" | "in_use" | "payload_too_large" | "unsupported_media_type" | "rate_limited" | "unavailable" | "internal" | "worker_not_assignable" | "merge_across_zones" | "media_invalid" | "media_expired" | "voice_note_too_long" | "report_empty" | "pin_too_far" | "invalid_transition" | "reopen_period_expired" | "reopen_limit_reached" | "shift_already_open" | "shift_not_open" | "task_taken" | "task_cancelled" | "too_far_from_task" | "duplicate_photo";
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
        /** @description A reference, or a part of the address. */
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
                /** @description A reference, or a part of the address. */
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
                /** @description A reference, or a part of the address. */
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
            header?: never;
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
            /** @description The cached copy is current. */
            304: {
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
}

export type Schemas = components["schemas"];
