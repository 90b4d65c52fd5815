DROP FUNCTION reassign_zones, get_address_label, get_cleanliness_status;
DROP TABLE comment_flags, ratings, facilities;
