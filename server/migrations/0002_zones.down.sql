DROP TABLE citations, areas;
DROP FUNCTION find_zone_id, repair_polygon;
DROP TABLE zones;
