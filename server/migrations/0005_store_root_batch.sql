ALTER TABLE "batches" ADD COLUMN "root_id" uuid;--> statement-breakpoint
CREATE INDEX "cooling_logs_batch_index" ON "cooling_logs" USING btree ("batch_id");