-- Moves a pupil between score bands in one upsert, in key order: two updates would deadlock.
-- Outside Baku a place is its own district, and UNION counts the pupil there once.
CREATE FUNCTION keep_board_bands() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO board_bands AS bands (region_id, term, band, pupils)
  SELECT region_id, term, merit / 100000000000, sum(change)
  FROM (
    SELECT unnest(ARRAY[OLD.city_id, OLD.district_id]), OLD.term, OLD.merit, -1 WHERE OLD.rounds >= 3
    UNION
    SELECT unnest(ARRAY[NEW.city_id, NEW.district_id]), NEW.term, NEW.merit, 1 WHERE NEW.rounds >= 3
  ) AS changes (region_id, term, merit, change)
  GROUP BY 1, 2, 3
  HAVING sum(change) <> 0
  ORDER BY 1, 2, 3
  ON CONFLICT (region_id, term, band) DO UPDATE SET pupils = bands.pupils + excluded.pupils;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER keep_board_bands AFTER INSERT OR UPDATE OR DELETE ON standings
FOR EACH ROW EXECUTE FUNCTION keep_board_bands();
--> statement-breakpoint
-- Room on each page lets the frequent updates stay there and leave the indexes alone.
ALTER TABLE attempts SET (fillfactor = 75);
--> statement-breakpoint
ALTER TABLE topic_mastery SET (fillfactor = 80);
--> statement-breakpoint
ALTER TABLE children SET (fillfactor = 85);
--> statement-breakpoint
ALTER TABLE board_bands SET (fillfactor = 50);
--> statement-breakpoint
INSERT INTO bank_state DEFAULT VALUES;
