DROP TABLE photo_hashes, media;
