DROP INDEX shifts_attendance_index;
DROP FUNCTION record_task_change, record_report_change CASCADE;
DROP TABLE report_changes, report_rollups;
