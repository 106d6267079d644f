DROP INDEX "batches_updated_index";--> statement-breakpoint
CREATE INDEX "batches_open_pull_index" ON "batches" USING btree ("site_id","version") WHERE "batches"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "batches_closed_index" ON "batches" USING btree ("site_id","updated_at") WHERE "batches"."closed_at" is not null;