// Generated from server/api/parts by "npm run generate". Do not edit.

/** The method and path template of each operationId. */
export const operations = {
  "createAlert": {
    "method": "post",
    "path": "/alerts"
  },
  "listAlerts": {
    "method": "get",
    "path": "/alerts"
  },
  "getAlert": {
    "method": "get",
    "path": "/alerts/{id}"
  },
  "acknowledgeAlert": {
    "method": "post",
    "path": "/alerts/{id}/acknowledge"
  },
  "listApiKeys": {
    "method": "get",
    "path": "/api-keys"
  },
  "createApiKey": {
    "method": "post",
    "path": "/api-keys"
  },
  "revokeApiKey": {
    "method": "delete",
    "path": "/api-keys/{id}"
  },
  "listAreas": {
    "method": "get",
    "path": "/areas"
  },
  "createArea": {
    "method": "post",
    "path": "/areas"
  },
  "getArea": {
    "method": "get",
    "path": "/areas/{id}"
  },
  "updateArea": {
    "method": "put",
    "path": "/areas/{id}"
  },
  "deleteArea": {
    "method": "delete",
    "path": "/areas/{id}"
  },
  "listAuditEntries": {
    "method": "get",
    "path": "/audit-log"
  },
  "requestOtp": {
    "method": "post",
    "path": "/auth/otp/request"
  },
  "verifyOtp": {
    "method": "post",
    "path": "/auth/otp/verify"
  },
  "listCitations": {
    "method": "get",
    "path": "/citations"
  },
  "createCitation": {
    "method": "post",
    "path": "/citations"
  },
  "updateCitation": {
    "method": "put",
    "path": "/citations/{id}"
  },
  "deleteCitation": {
    "method": "delete",
    "path": "/citations/{id}"
  },
  "listReports": {
    "method": "get",
    "path": "/reports"
  },
  "createReport": {
    "method": "post",
    "path": "/reports"
  },
  "getQueueCounts": {
    "method": "get",
    "path": "/reports/queue-counts"
  },
  "assignReport": {
    "method": "post",
    "path": "/reports/{id}/assign"
  },
  "rejectReport": {
    "method": "post",
    "path": "/reports/{id}/reject"
  },
  "assignReports": {
    "method": "post",
    "path": "/reports/bulk-assign"
  },
  "rejectReports": {
    "method": "post",
    "path": "/reports/bulk-reject"
  },
  "moveReportPin": {
    "method": "post",
    "path": "/reports/{id}/move-pin"
  },
  "clearReportReview": {
    "method": "post",
    "path": "/reports/{id}/clear-review"
  },
  "listAssignableWorkers": {
    "method": "get",
    "path": "/reports/{id}/workers"
  },
  "createCleaningReport": {
    "method": "post",
    "path": "/facilities/{id}/cleaning-report"
  },
  "getConfig": {
    "method": "get",
    "path": "/config"
  },
  "getHealth": {
    "method": "get",
    "path": "/health"
  },
  "getReadiness": {
    "method": "get",
    "path": "/ready"
  },
  "listNearbyReports": {
    "method": "get",
    "path": "/reports/nearby"
  },
  "followReport": {
    "method": "post",
    "path": "/reports/{id}/follow"
  },
  "unfollowReport": {
    "method": "delete",
    "path": "/reports/{id}/follow"
  },
  "listDuplicateReports": {
    "method": "get",
    "path": "/reports/{id}/duplicates"
  },
  "mergeReports": {
    "method": "post",
    "path": "/reports/{id}/merge"
  },
  "exportReportsCsv": {
    "method": "get",
    "path": "/exports/reports.csv"
  },
  "recordPdfExport": {
    "method": "post",
    "path": "/exports/pdf"
  },
  "listFacilities": {
    "method": "get",
    "path": "/facilities"
  },
  "createFacility": {
    "method": "post",
    "path": "/facilities"
  },
  "getFacilityMap": {
    "method": "get",
    "path": "/facilities/map"
  },
  "listFacilityRecords": {
    "method": "get",
    "path": "/facilities/table"
  },
  "getFacility": {
    "method": "get",
    "path": "/facilities/{id}"
  },
  "updateFacility": {
    "method": "put",
    "path": "/facilities/{id}"
  },
  "deleteFacility": {
    "method": "delete",
    "path": "/facilities/{id}"
  },
  "setFacilityStatus": {
    "method": "put",
    "path": "/facilities/{id}/status"
  },
  "listHelpCenters": {
    "method": "get",
    "path": "/help-centers"
  },
  "createHelpCenter": {
    "method": "post",
    "path": "/help-centers"
  },
  "updateHelpCenter": {
    "method": "put",
    "path": "/help-centers/{id}"
  },
  "deleteHelpCenter": {
    "method": "delete",
    "path": "/help-centers/{id}"
  },
  "sendHelpCenterTestSms": {
    "method": "post",
    "path": "/help-centers/{id}/test-sms"
  },
  "uploadImport": {
    "method": "post",
    "path": "/imports"
  },
  "previewImport": {
    "method": "post",
    "path": "/imports/{id}/preview"
  },
  "commitImport": {
    "method": "post",
    "path": "/imports/{id}/commit"
  },
  "getImportProgress": {
    "method": "get",
    "path": "/imports/{id}/progress"
  },
  "getMe": {
    "method": "get",
    "path": "/me"
  },
  "updateMe": {
    "method": "patch",
    "path": "/me"
  },
  "requestDeletion": {
    "method": "post",
    "path": "/me/deletion"
  },
  "uploadMedia": {
    "method": "post",
    "path": "/media"
  },
  "downloadMedia": {
    "method": "get",
    "path": "/media/{id}"
  },
  "getHeatmap": {
    "method": "get",
    "path": "/heatmap"
  },
  "getReportMetrics": {
    "method": "get",
    "path": "/metrics/reports"
  },
  "getWorkerMetrics": {
    "method": "get",
    "path": "/metrics/workers"
  },
  "getFacilityMetrics": {
    "method": "get",
    "path": "/metrics/facilities"
  },
  "getAttendanceMetrics": {
    "method": "get",
    "path": "/metrics/attendance"
  },
  "listNotifications": {
    "method": "get",
    "path": "/notifications"
  },
  "getNotificationFeed": {
    "method": "get",
    "path": "/notifications/feed"
  },
  "markNotificationsRead": {
    "method": "post",
    "path": "/notifications/read"
  },
  "rateFacility": {
    "method": "post",
    "path": "/facilities/{id}/ratings"
  },
  "flagComment": {
    "method": "post",
    "path": "/comments/{id}/flag"
  },
  "listComments": {
    "method": "get",
    "path": "/comments"
  },
  "setCommentVisibility": {
    "method": "put",
    "path": "/comments/{id}/visibility"
  },
  "listMyReports": {
    "method": "get",
    "path": "/reports/mine"
  },
  "getReport": {
    "method": "get",
    "path": "/reports/{id}"
  },
  "withdrawReport": {
    "method": "post",
    "path": "/reports/{id}/withdraw"
  },
  "reopenReport": {
    "method": "post",
    "path": "/reports/{id}/reopen"
  },
  "confirmReport": {
    "method": "post",
    "path": "/reports/{id}/confirm"
  },
  "getSchedule": {
    "method": "get",
    "path": "/schedule"
  },
  "listCollectionSlots": {
    "method": "get",
    "path": "/slots"
  },
  "createCollectionSlot": {
    "method": "post",
    "path": "/slots"
  },
  "updateCollectionSlot": {
    "method": "put",
    "path": "/slots/{id}"
  },
  "deleteCollectionSlot": {
    "method": "delete",
    "path": "/slots/{id}"
  },
  "listScheduleChanges": {
    "method": "get",
    "path": "/schedule-changes"
  },
  "createScheduleChange": {
    "method": "post",
    "path": "/schedule-changes"
  },
  "updateScheduleChange": {
    "method": "put",
    "path": "/schedule-changes/{id}"
  },
  "deleteScheduleChange": {
    "method": "delete",
    "path": "/schedule-changes/{id}"
  },
  "getSetupChecklist": {
    "method": "get",
    "path": "/setup"
  },
  "listMyShifts": {
    "method": "get",
    "path": "/shifts"
  },
  "startShift": {
    "method": "post",
    "path": "/shifts/start"
  },
  "endShift": {
    "method": "post",
    "path": "/shifts/end"
  },
  "listTasks": {
    "method": "get",
    "path": "/tasks"
  },
  "getTask": {
    "method": "get",
    "path": "/tasks/{id}"
  },
  "acceptTask": {
    "method": "post",
    "path": "/tasks/{id}/accept"
  },
  "startTask": {
    "method": "post",
    "path": "/tasks/{id}/start"
  },
  "completeTask": {
    "method": "post",
    "path": "/tasks/{id}/complete"
  },
  "blockTask": {
    "method": "post",
    "path": "/tasks/{id}/block"
  },
  "listUsers": {
    "method": "get",
    "path": "/users"
  },
  "registerUser": {
    "method": "post",
    "path": "/users"
  },
  "getUser": {
    "method": "get",
    "path": "/users/{id}"
  },
  "updateUser": {
    "method": "put",
    "path": "/users/{id}"
  },
  "deleteUser": {
    "method": "delete",
    "path": "/users/{id}"
  },
  "listWorkers": {
    "method": "get",
    "path": "/workers"
  },
  "listWorkerShifts": {
    "method": "get",
    "path": "/workers/{id}/shifts"
  },
  "listZones": {
    "method": "get",
    "path": "/zones"
  },
  "createZone": {
    "method": "post",
    "path": "/zones"
  },
  "updateZone": {
    "method": "put",
    "path": "/zones/{id}"
  },
  "deleteZone": {
    "method": "delete",
    "path": "/zones/{id}"
  },
  "getZone": {
    "method": "get",
    "path": "/zones/{id}"
  },
  "listZoneOutlines": {
    "method": "get",
    "path": "/zones/outlines"
  },
  "reverseGeocode": {
    "method": "get",
    "path": "/geocode/reverse"
  }
};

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
    "internal",
    "alert_limit_reached",
    "help_center_required",
    "otp_incorrect",
    "otp_expired",
    "otp_attempts_exceeded",
    "otp_send_failed",
    "otp_channel_unavailable",
    "account_suspended",
    "worker_not_assignable",
    "merge_across_zones",
    "test_sms_failed",
    "file_format_unsupported",
    "file_not_utf8",
    "file_malformed",
    "file_empty",
    "file_too_many_rows",
    "file_not_degrees",
    "media_invalid",
    "media_expired",
    "voice_note_too_long",
    "rating_limit_reached",
    "facility_removed",
    "report_empty",
    "pin_too_far",
    "invalid_transition",
    "reopen_period_expired",
    "reopen_limit_reached",
    "shift_already_open",
    "shift_not_open",
    "task_taken",
    "task_cancelled",
    "too_far_from_task",
    "duplicate_photo",
    "last_admin",
    "outside_coverage"
  ],
  "FieldErrorCode": [
    "required",
    "invalid",
    "too_short",
    "too_long",
    "too_many",
    "out_of_range",
    "duplicate",
    "unsupported_country",
    "before_start",
    "same_date",
    "invalid_polygon",
    "not_degrees",
    "unknown_reference"
  ],
  "AlertChannel": [
    "online",
    "sms"
  ],
  "AlertStatus": [
    "pending",
    "sent",
    "failed",
    "acknowledged"
  ],
  "AlertDeliveryStatus": [
    "pending",
    "sent",
    "failed"
  ],
  "AuditAction": [
    "user_registered",
    "role_changed",
    "zones_changed",
    "user_suspended",
    "user_reinstated",
    "deletion_requested",
    "user_deleted",
    "data_exported",
    "data_imported",
    "record_deleted",
    "comment_hidden",
    "comment_restored",
    "api_key_created",
    "api_key_revoked"
  ],
  "OtpChannel": [
    "sms",
    "email"
  ],
  "ClientKind": [
    "phone",
    "dashboard"
  ],
  "ReportQueue": [
    "needs_action",
    "overdue",
    "blocked",
    "reopened",
    "review"
  ],
  "FacilityType": [
    "toilet",
    "water_point",
    "urinal",
    "medical_booth",
    "helpdesk"
  ],
  "AccessibilityFeature": [
    "wheelchair",
    "ramp",
    "braille",
    "female_attendant"
  ],
  "CleanlinessStatus": [
    "clean",
    "needs_attention",
    "dirty",
    "unknown"
  ],
  "ImportKind": [
    "zones",
    "areas",
    "facilities",
    "help_centers",
    "schedules",
    "staff"
  ],
  "ImportField": [
    "name",
    "number",
    "lat",
    "lon",
    "location",
    "sla_hours",
    "type",
    "hours",
    "wheelchair",
    "ramp",
    "braille",
    "female_attendant",
    "phone",
    "sms_number",
    "email",
    "role",
    "zone",
    "area",
    "weekday",
    "start_time",
    "waste_type",
    "valid_from",
    "valid_to"
  ],
  "ImportIssueCode": [
    "missing_value",
    "invalid_value",
    "too_long",
    "extra_cells",
    "missing_location",
    "not_degrees",
    "swapped_coordinates",
    "outside_coverage",
    "not_a_point",
    "not_a_polygon",
    "unknown_reference",
    "ambiguous_reference",
    "ambiguous_date",
    "duplicate_row",
    "conflicting_accounts",
    "protected_account",
    "polygon_repaired",
    "name_generated",
    "name_repeated",
    "location_repeated",
    "value_ignored",
    "default_type_used"
  ],
  "ImportOutcome": [
    "created",
    "updated",
    "skipped"
  ],
  "LiveEventType": [
    "ready",
    "notification",
    "report_changed",
    "alert_changed"
  ],
  "Language": [
    "en",
    "hi",
    "kn",
    "mr",
    "ta",
    "bn"
  ],
  "TextSize": [
    "standard",
    "large",
    "largest"
  ],
  "MediaSize": [
    "full",
    "thumbnail"
  ],
  "MediaKind": [
    "photo",
    "voice"
  ],
  "TrendInterval": [
    "day",
    "month"
  ],
  "NotificationKind": [
    "report_assigned",
    "report_in_progress",
    "report_resolved",
    "report_rejected",
    "report_reopened",
    "report_withdrawn",
    "task_assigned",
    "task_cancelled",
    "alert_acknowledged",
    "alert_escalated",
    "facility_dirty",
    "report_merged",
    "report_escalated",
    "task_released"
  ],
  "CommentFilter": [
    "all",
    "flagged",
    "hidden"
  ],
  "ReportCategory": [
    "garbage_pile",
    "overflowing_bin",
    "dirty_toilet",
    "water_leak",
    "blocked_drain",
    "other"
  ],
  "ReportStatus": [
    "submitted",
    "assigned",
    "in_progress",
    "resolved",
    "rejected",
    "withdrawn"
  ],
  "ReportSource": [
    "citizen",
    "system",
    "open311"
  ],
  "ReportAction": [
    "submit",
    "assign",
    "reassign",
    "start",
    "complete",
    "block",
    "release",
    "reject",
    "withdraw",
    "reopen",
    "confirm",
    "move_pin",
    "merge",
    "clear_review"
  ],
  "ReviewReason": [
    "copied_photo",
    "far_from_task",
    "mocked_location",
    "missing_location"
  ],
  "EscalationLevel": [
    "supervisor",
    "admin"
  ],
  "WasteType": [
    "wet",
    "dry",
    "mixed",
    "hazardous"
  ],
  "Recurrence": [
    "weekly",
    "every_other_week",
    "nth_weekday"
  ],
  "TaskStatus": [
    "open",
    "accepted",
    "started",
    "done",
    "blocked",
    "cancelled"
  ],
  "TaskAction": [
    "accept",
    "start",
    "complete",
    "block"
  ],
  "BlockReason": [
    "no_access",
    "needs_equipment",
    "needs_more_workers",
    "unsafe",
    "not_found",
    "other"
  ],
  "PolygonType": [
    "Polygon",
    "MultiPolygon"
  ]
};

/** The length and range limits of each schema property. */
export const constraints = {
  "AlertInput": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    },
    "accuracyM": {
      "minimum": 0
    }
  },
  "Alert": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "AlertRecord": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "ApiKeyInput": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    }
  },
  "AreaInput": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "Area": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "OtpRequest": {
    "destination": {
      "minLength": 1,
      "maxLength": 254
    }
  },
  "OtpVerification": {
    "destination": {
      "minLength": 1,
      "maxLength": 254
    },
    "code": {
      "minLength": 6,
      "maxLength": 6
    }
  },
  "CitationInput": {
    "title": {
      "minLength": 1,
      "maxLength": 200
    },
    "issuer": {
      "minLength": 1,
      "maxLength": 200
    },
    "reference": {
      "maxLength": 500
    }
  },
  "RejectInput": {
    "reason": {
      "minLength": 1,
      "maxLength": 500
    }
  },
  "BulkAssignInput": {
    "reportIds": {
      "minItems": 1,
      "maxItems": 200
    }
  },
  "BulkRejectInput": {
    "reportIds": {
      "minItems": 1,
      "maxItems": 200
    },
    "reason": {
      "minLength": 1,
      "maxLength": 500
    }
  },
  "MovePinInput": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    },
    "note": {
      "maxLength": 500
    }
  },
  "FollowInput": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "MergeInput": {
    "duplicateIds": {
      "minItems": 1,
      "maxItems": 50
    }
  },
  "FacilityInput": {
    "name": {
      "minLength": 1,
      "maxLength": 200
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    },
    "hours": {
      "maxLength": 200
    },
    "accessibility": {
      "maxItems": 4
    }
  },
  "Facility": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "FacilityDetail": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "FacilityRecord": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "FacilityCluster": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    },
    "bounds": {
      "minItems": 4,
      "maxItems": 4
    }
  },
  "HelpCenterInput": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    },
    "phone": {
      "minLength": 1,
      "maxLength": 32
    },
    "smsNumber": {
      "minLength": 1,
      "maxLength": 32
    }
  },
  "HelpCenter": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "ImportProgress": {
    "percent": {
      "minimum": 0,
      "maximum": 100
    }
  },
  "User": {
    "displayName": {
      "maxLength": 80
    },
    "reminderHour": {
      "minimum": 0,
      "maximum": 23
    }
  },
  "ProfileUpdate": {
    "displayName": {
      "maxLength": 80
    },
    "pushToken": {
      "maxLength": 512
    },
    "reminderHour": {
      "minimum": 0,
      "maximum": 23
    }
  },
  "Media": {
    "url": {
      "maxLength": 512
    }
  },
  "ReportSummary": {
    "complianceRate": {
      "minimum": 0,
      "maximum": 1
    },
    "reopenRate": {
      "minimum": 0,
      "maximum": 1
    },
    "confirmationRate": {
      "minimum": 0,
      "maximum": 1
    },
    "rejectionRate": {
      "minimum": 0,
      "maximum": 1
    }
  },
  "TrendPoint": {
    "complianceRate": {
      "minimum": 0,
      "maximum": 1
    }
  },
  "Completions": {
    "confirmationRate": {
      "minimum": 0,
      "maximum": 1
    },
    "reopenRate": {
      "minimum": 0,
      "maximum": 1
    }
  },
  "AttendanceMetrics": {
    "attendanceRate": {
      "minimum": 0,
      "maximum": 1
    }
  },
  "NotificationSelection": {
    "ids": {
      "maxItems": 200
    }
  },
  "RatingInput": {
    "stars": {
      "minimum": 1,
      "maximum": 5
    },
    "comment": {
      "maxLength": 500
    },
    "photoUrls": {
      "maxItems": 2
    }
  },
  "Rating": {
    "stars": {
      "minimum": 1,
      "maximum": 5
    }
  },
  "FacilityComment": {
    "stars": {
      "minimum": 1,
      "maximum": 5
    }
  },
  "CommentRecord": {
    "stars": {
      "minimum": 1,
      "maximum": 5
    }
  },
  "ReportInput": {
    "description": {
      "maxLength": 1000
    },
    "photoUrls": {
      "maxItems": 4
    },
    "voiceUrl": {
      "maxLength": 512
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    },
    "fixLat": {
      "minimum": -90,
      "maximum": 90
    },
    "fixLon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "ReopenInput": {
    "note": {
      "maxLength": 500
    }
  },
  "Report": {
    "thumbnailUrl": {
      "maxLength": 512
    },
    "voiceUrl": {
      "maxLength": 512
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    },
    "beforePhotoUrl": {
      "maxLength": 512
    },
    "afterPhotoUrl": {
      "maxLength": 512
    }
  },
  "ScheduleDay": {
    "weekday": {
      "minimum": 0,
      "maximum": 6
    }
  },
  "CollectionSlotInput": {
    "weekday": {
      "minimum": 0,
      "maximum": 6
    },
    "weeksOfMonth": {
      "maxItems": 5
    }
  },
  "CollectionSlot": {
    "weekday": {
      "minimum": 0,
      "maximum": 6
    },
    "weeksOfMonth": {
      "maxItems": 5
    }
  },
  "ScheduleChangeInput": {
    "reason": {
      "minLength": 1,
      "maxLength": 120
    }
  },
  "ShiftEventInput": {
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "Shift": {
    "startLat": {
      "minimum": -90,
      "maximum": 90
    },
    "startLon": {
      "minimum": -180,
      "maximum": 180
    },
    "endLat": {
      "minimum": -90,
      "maximum": 90
    },
    "endLon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "TaskReport": {
    "thumbnailUrl": {
      "maxLength": 512
    },
    "voiceUrl": {
      "maxLength": 512
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "Task": {
    "beforePhotoUrl": {
      "maxLength": 512
    },
    "afterPhotoUrl": {
      "maxLength": 512
    }
  },
  "StartTaskInput": {
    "beforePhotoUrl": {
      "maxLength": 512
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "CompleteTaskInput": {
    "afterPhotoUrl": {
      "maxLength": 512
    },
    "note": {
      "maxLength": 500
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "BlockTaskInput": {
    "note": {
      "maxLength": 500
    },
    "lat": {
      "minimum": -90,
      "maximum": 90
    },
    "lon": {
      "minimum": -180,
      "maximum": 180
    }
  },
  "UserRegistration": {
    "destination": {
      "minLength": 1,
      "maxLength": 254
    },
    "displayName": {
      "maxLength": 80
    },
    "zoneIds": {
      "maxItems": 1000
    }
  },
  "UserUpdate": {
    "displayName": {
      "maxLength": 80
    },
    "zoneIds": {
      "maxItems": 1000
    }
  },
  "Polygon": {
    "coordinates": {
      "minItems": 1
    }
  },
  "ZoneInput": {
    "name": {
      "minLength": 1,
      "maxLength": 120
    },
    "slaHours": {
      "minimum": 1,
      "maximum": 8760
    },
    "maxTasksPerWorker": {
      "minimum": 1,
      "maximum": 100
    },
    "startTimeoutMinutes": {
      "minimum": 5,
      "maximum": 10080
    }
  },
  "ZoneSummary": {
    "bounds": {
      "minItems": 4,
      "maxItems": 4
    }
  },
  "Zone": {
    "bounds": {
      "minItems": 4,
      "maxItems": 4
    }
  }
};
