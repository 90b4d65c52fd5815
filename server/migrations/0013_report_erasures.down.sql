DROP TABLE pending_report_erasures;
