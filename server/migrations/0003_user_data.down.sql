DROP TABLE notifications, idempotent_responses, audit_entries, user_zones;
ALTER TABLE users DROP COLUMN home_area_id;
