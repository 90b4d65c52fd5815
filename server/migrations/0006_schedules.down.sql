DROP TABLE schedule_changes, collection_slots;
