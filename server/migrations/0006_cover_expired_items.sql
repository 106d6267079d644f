DROP INDEX "batches_open_index";--> statement-breakpoint
CREATE INDEX "batches_open_index" ON "batches" USING btree ("site_id","expires_at","item_id") WHERE "batches"."closed_at" is null;