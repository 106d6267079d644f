ALTER TABLE "site_settings" ADD COLUMN "previous_cooling_rule" jsonb;--> statement-breakpoint
ALTER TABLE "site_settings" ADD COLUMN "earlier_day_ends" jsonb DEFAULT '[]'::jsonb NOT NULL;