DROP TABLE alerts, help_centers;
