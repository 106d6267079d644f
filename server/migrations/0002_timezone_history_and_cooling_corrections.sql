ALTER TABLE "sites" ADD COLUMN "earlier_timezones" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "cooling_logs" ADD COLUMN "temperature_unit" text;--> statement-breakpoint
ALTER TABLE "cooling_logs" ADD COLUMN "latest_correction" jsonb;--> statement-breakpoint
ALTER TABLE "cooling_logs" ADD CONSTRAINT "cooling_logs_temperature_unit_check" CHECK ("cooling_logs"."temperature_unit" = any('{C,F}'::text[]));