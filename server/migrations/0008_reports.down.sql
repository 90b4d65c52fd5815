DROP TABLE escalations, report_followers, status_events, task_releases, tasks, reports;
DROP FUNCTION generate_report_reference, list_search_terms;
DROP SEQUENCE report_reference_sequence;
