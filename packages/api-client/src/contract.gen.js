// Generated from server/api/parts by "npm run generate". Do not edit.

/** The method and path template of each operationId. */
export const operations = {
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
  "uploadMedia": {
    "method": "post",
    "path": "/media"
  },
  "downloadMedia": {
    "method": "get",
    "path": "/media/{id}"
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
    "worker_not_assignable",
    "merge_across_zones",
    "media_invalid",
    "media_expired",
    "voice_note_too_long",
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
    "duplicate_photo"
  ],
  "FieldErrorCode": [
    "required",
    "invalid",
    "too_short",
    "too_long",
    "too_many",
    "out_of_range",
    "duplicate"
  ],
  "ReportQueue": [
    "needs_action",
    "overdue",
    "blocked",
    "reopened",
    "review"
  ],
  "MediaSize": [
    "full",
    "thumbnail"
  ],
  "MediaKind": [
    "photo",
    "voice"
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
  ]
};

/** The length and range limits of each schema property. */
export const constraints = {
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
  "Media": {
    "url": {
      "maxLength": 512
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
  }
};
