CREATE TABLE "processed_mutations" (
	"user_id" uuid NOT NULL,
	"mutation_id" uuid NOT NULL,
	"result" jsonb NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	CONSTRAINT "processed_mutations_user_id_mutation_id_pk" PRIMARY KEY("user_id","mutation_id")
);
--> statement-breakpoint
CREATE TABLE "password_reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"parent_hash" text
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"revoked_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "throttle_counters" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "batch_events" (
	"batch_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"type" text NOT NULL,
	"user_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"quantity" numeric,
	"reason" text,
	"successor_id" uuid,
	"known_event_ids" uuid[],
	"copies" integer,
	"printed_code" text,
	"printed_expires_at" timestamp with time zone,
	"corrected_allergens" text[],
	"applied_quantity" numeric NOT NULL,
	"is_superseded" boolean NOT NULL,
	CONSTRAINT "batch_events_batch_id_id_pk" PRIMARY KEY("batch_id","id"),
	CONSTRAINT "batch_events_type_check" CHECK ("batch_events"."type" = any('{printed,received,used,partialUse,discarded,partialDiscard,adjusted,reprinted,opened,frozen,thawed}'::text[])),
	CONSTRAINT "batch_events_reason_check" CHECK ("batch_events"."reason" = any('{expired,spoiled,dropped,other,recalled,alreadyUsed,misprint}'::text[])),
	CONSTRAINT "batch_events_quantity_check" CHECK ("batch_events"."quantity" >= 0)
);
--> statement-breakpoint
CREATE TABLE "batches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"item_id" uuid NOT NULL,
	"item_name_snapshot" text NOT NULL,
	"allergens_snapshot" text[] NOT NULL,
	"label_code" text NOT NULL,
	"source" text NOT NULL,
	"storage" text NOT NULL,
	"quantity" numeric NOT NULL,
	"unit" text NOT NULL,
	"container_count" integer NOT NULL,
	"prepared_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"is_expiry_overridden" boolean NOT NULL,
	"latest_use_by" timestamp with time zone,
	"supplier_code" text,
	"supplier_code_key" text,
	"supplier_name" text,
	"supplier_name_key" text,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"parent_id" uuid,
	"root_id" uuid,
	"first_prepared_at" timestamp with time zone NOT NULL,
	"reprint_count" integer NOT NULL,
	"stage" text,
	"time_left_at_freezing_ms" bigint,
	"has_been_thawed" boolean NOT NULL,
	"inherited_state" jsonb,
	"status" text NOT NULL,
	"remaining" numeric NOT NULL,
	"print_count" integer NOT NULL,
	"discard_reason" text,
	"replaced_by_id" uuid,
	"closed_at" timestamp with time zone,
	"closed_by" uuid,
	CONSTRAINT "batches_quantity_check" CHECK ("batches"."quantity" >= 0 and "batches"."remaining" >= 0),
	CONSTRAINT "batches_count_check" CHECK ("batches"."container_count" > 0 and "batches"."print_count" >= 0),
	CONSTRAINT "batches_label_code_check" CHECK ("batches"."label_code" ~ '^[0-9A-HJKMNP-TV-Z]{10}$'),
	CONSTRAINT "batches_allergens_check" CHECK ("batches"."allergens_snapshot" <@ '{celery,gluten,crustaceans,eggs,fish,lupin,milk,molluscs,mustard,peanuts,sesame,soya,sulphites,treeNuts}'::text[]),
	CONSTRAINT "batches_source_check" CHECK ("batches"."source" = any('{prep,delivery}'::text[])),
	CONSTRAINT "batches_storage_check" CHECK ("batches"."storage" = any('{ambient,chilled,frozen}'::text[])),
	CONSTRAINT "batches_unit_check" CHECK ("batches"."unit" = any('{g,kg,ml,l,portion,each}'::text[])),
	CONSTRAINT "batches_stage_check" CHECK ("batches"."stage" = any('{opened,frozen,thawed}'::text[])),
	CONSTRAINT "batches_status_check" CHECK ("batches"."status" = any('{active,expired,used,discarded,replaced}'::text[])),
	CONSTRAINT "batches_discard_reason_check" CHECK ("batches"."discard_reason" = any('{expired,spoiled,dropped,other,recalled,alreadyUsed,misprint}'::text[]))
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"category" text NOT NULL,
	"shelf_life_minutes" integer NOT NULL,
	"opened_shelf_life_minutes" integer,
	"frozen_shelf_life_minutes" integer,
	"thawed_shelf_life_minutes" integer,
	"allergens" text[] NOT NULL,
	"storage" text NOT NULL,
	"unit" text NOT NULL,
	"low_stock_threshold" numeric,
	"archived" boolean NOT NULL,
	"custom" boolean NOT NULL,
	CONSTRAINT "items_name_check" CHECK ("items"."name" <> ''),
	CONSTRAINT "items_shelf_life_check" CHECK ("items"."shelf_life_minutes" > 0),
	CONSTRAINT "items_threshold_check" CHECK ("items"."low_stock_threshold" >= 0),
	CONSTRAINT "items_allergens_check" CHECK ("items"."allergens" <@ '{celery,gluten,crustaceans,eggs,fish,lupin,milk,molluscs,mustard,peanuts,sesame,soya,sulphites,treeNuts}'::text[]),
	CONSTRAINT "items_storage_check" CHECK ("items"."storage" = any('{ambient,chilled,frozen}'::text[])),
	CONSTRAINT "items_unit_check" CHECK ("items"."unit" = any('{g,kg,ml,l,portion,each}'::text[]))
);
--> statement-breakpoint
CREATE TABLE "prep_runs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"name" text NOT NULL,
	"lines" jsonb NOT NULL,
	"deleted" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "organizations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"licence_number" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"sync_version" bigint DEFAULT 0 NOT NULL,
	"account_version" bigint DEFAULT 0 NOT NULL,
	"epoch" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"earlier_timezones" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"currency" text NOT NULL,
	"temperature_unit" text NOT NULL,
	CONSTRAINT "sites_org_id_id_unique" UNIQUE("org_id","id"),
	CONSTRAINT "sites_currency_check" CHECK ("sites"."currency" ~ '^[A-Z]{3}$'),
	CONSTRAINT "sites_temperature_unit_check" CHECK ("sites"."temperature_unit" = any('{C,F}'::text[]))
);
--> statement-breakpoint
CREATE TABLE "cooling_logs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"batch_id" uuid,
	"name" text NOT NULL,
	"rule" text NOT NULL,
	"temperature_unit" text NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"readings" jsonb NOT NULL,
	"result" text,
	"finished_at" timestamp with time zone,
	"latest_correction" jsonb,
	CONSTRAINT "cooling_logs_rule_check" CHECK ("cooling_logs"."rule" = any('{singleStage,twoStage}'::text[])),
	CONSTRAINT "cooling_logs_temperature_unit_check" CHECK ("cooling_logs"."temperature_unit" = any('{C,F}'::text[])),
	CONSTRAINT "cooling_logs_result_check" CHECK ("cooling_logs"."result" = any('{pass,fail}'::text[]))
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"uploaded_at" timestamp with time zone NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"type" text NOT NULL,
	"target" text NOT NULL,
	"value" numeric,
	"min_c" numeric,
	"max_c" numeric,
	"result" text NOT NULL,
	"note" text NOT NULL,
	"photo_id" uuid,
	"schedule_id" uuid,
	"scheduled_at" timestamp with time zone,
	"batch_id" uuid,
	"corrects_id" uuid,
	"correction_reason" text,
	"user_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	CONSTRAINT "records_type_check" CHECK ("records"."type" = any('{temperature,cleaning,delivery,cooling}'::text[])),
	CONSTRAINT "records_result_check" CHECK ("records"."result" = any('{pass,fail}'::text[]))
);
--> statement-breakpoint
CREATE TABLE "schedules" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"type" text NOT NULL,
	"revisions" jsonb NOT NULL,
	CONSTRAINT "schedules_type_check" CHECK ("schedules"."type" = any('{temperature,cleaning,delivery}'::text[]))
);
--> statement-breakpoint
CREATE TABLE "sent_check_alerts" (
	"user_id" uuid NOT NULL,
	"alert_key" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sent_check_alerts_user_id_alert_key_pk" PRIMARY KEY("user_id","alert_key")
);
--> statement-breakpoint
CREATE TABLE "shopping_lines" (
	"list_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"item_id" uuid,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"category" text NOT NULL,
	"qty" numeric NOT NULL,
	"unit" text NOT NULL,
	"checked" boolean NOT NULL,
	"purchased_qty" numeric,
	"price" numeric,
	"checked_by" uuid,
	"checked_at" timestamp with time zone,
	"batch_id" uuid,
	CONSTRAINT "shopping_lines_list_id_id_pk" PRIMARY KEY("list_id","id"),
	CONSTRAINT "shopping_lines_quantity_check" CHECK ("shopping_lines"."qty" > 0 and "shopping_lines"."purchased_qty" > 0),
	CONSTRAINT "shopping_lines_price_check" CHECK ("shopping_lines"."price" >= 0),
	CONSTRAINT "shopping_lines_unit_check" CHECK ("shopping_lines"."unit" = any('{g,kg,ml,l,portion,each}'::text[]))
);
--> statement-breakpoint
CREATE TABLE "shopping_lists" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"title" text NOT NULL,
	"status" text NOT NULL,
	"deleted" boolean NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"completed_at" timestamp with time zone,
	CONSTRAINT "shopping_lists_status_check" CHECK ("shopping_lists"."status" = any('{open,completed}'::text[]))
);
--> statement-breakpoint
CREATE TABLE "site_settings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"dating_mode" text NOT NULL,
	"cooling_rule" text NOT NULL,
	"previous_cooling_rule" jsonb,
	"working_day_end" text NOT NULL,
	"earlier_day_ends" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"closed_dates" date[] NOT NULL,
	CONSTRAINT "site_settings_id_check" CHECK ("site_settings"."id" = "site_settings"."site_id"),
	CONSTRAINT "site_settings_dating_mode_check" CHECK ("site_settings"."dating_mode" = any('{elapsed,dayCount}'::text[])),
	CONSTRAINT "site_settings_cooling_rule_check" CHECK ("site_settings"."cooling_rule" = any('{singleStage,twoStage}'::text[]))
);
--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"requested_at" timestamp with time zone NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"completed_at" timestamp with time zone,
	CONSTRAINT "deletion_requests_status_check" CHECK ("deletion_requests"."status" = any('{pending,done}'::text[]))
);
--> statement-breakpoint
CREATE TABLE "site_members" (
	"user_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"is_current" boolean DEFAULT true NOT NULL,
	CONSTRAINT "site_members_user_id_site_id_pk" PRIMARY KEY("user_id","site_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" uuid NOT NULL,
	"display_name" text NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"role" text NOT NULL,
	"was_administrator" boolean DEFAULT false NOT NULL,
	"permissions" text[] NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"must_change_password" boolean NOT NULL,
	"receives_check_alerts" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"anonymised_at" timestamp with time zone,
	CONSTRAINT "users_role_check" CHECK ("users"."role" = any('{admin,manager,staff}'::text[])),
	CONSTRAINT "users_status_check" CHECK ("users"."status" = any('{active,disabled}'::text[])),
	CONSTRAINT "users_permissions_check" CHECK ("users"."permissions" <@ '{editCatalog,overrideExpiry,exportReports,manageTeam}'::text[])
);
--> statement-breakpoint
ALTER TABLE "processed_mutations" ADD CONSTRAINT "processed_mutations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_reset_codes" ADD CONSTRAINT "password_reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "batch_events" ADD CONSTRAINT "batch_events_batch_id_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "batch_events" ADD CONSTRAINT "batch_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "batches" ADD CONSTRAINT "batches_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "batches" ADD CONSTRAINT "batches_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "batches" ADD CONSTRAINT "batches_closed_by_users_id_fk" FOREIGN KEY ("closed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "batches" ADD CONSTRAINT "batches_site_fk" FOREIGN KEY ("org_id","site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_site_fk" FOREIGN KEY ("org_id","site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "prep_runs" ADD CONSTRAINT "prep_runs_site_fk" FOREIGN KEY ("org_id","site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cooling_logs" ADD CONSTRAINT "cooling_logs_site_fk" FOREIGN KEY ("org_id","site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_schedule_id_schedules_id_fk" FOREIGN KEY ("schedule_id") REFERENCES "public"."schedules"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_site_fk" FOREIGN KEY ("org_id","site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_site_fk" FOREIGN KEY ("org_id","site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_check_alerts" ADD CONSTRAINT "sent_check_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shopping_lines" ADD CONSTRAINT "shopping_lines_list_id_shopping_lists_id_fk" FOREIGN KEY ("list_id") REFERENCES "public"."shopping_lists"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shopping_lines" ADD CONSTRAINT "shopping_lines_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shopping_lines" ADD CONSTRAINT "shopping_lines_checked_by_users_id_fk" FOREIGN KEY ("checked_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shopping_lists" ADD CONSTRAINT "shopping_lists_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shopping_lists" ADD CONSTRAINT "shopping_lists_site_fk" FOREIGN KEY ("org_id","site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_settings" ADD CONSTRAINT "site_settings_site_fk" FOREIGN KEY ("org_id","site_id") REFERENCES "public"."sites"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_members" ADD CONSTRAINT "site_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_members" ADD CONSTRAINT "site_members_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expiry_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "batch_events_report_index" ON "batch_events" USING btree ("site_id","type","at","id");--> statement-breakpoint
CREATE INDEX "batches_pull_index" ON "batches" USING btree ("site_id","version");--> statement-breakpoint
CREATE UNIQUE INDEX "batches_label_code_unique" ON "batches" USING btree ("org_id","label_code");--> statement-breakpoint
CREATE INDEX "batches_item_index" ON "batches" USING btree ("item_id","created_at","id");--> statement-breakpoint
CREATE INDEX "batches_created_index" ON "batches" USING btree ("site_id","created_at","id");--> statement-breakpoint
CREATE INDEX "batches_open_pull_index" ON "batches" USING btree ("site_id","version") WHERE "batches"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "batches_closed_index" ON "batches" USING btree ("site_id","updated_at") WHERE "batches"."closed_at" is not null;--> statement-breakpoint
CREATE INDEX "batches_closed_recall_index" ON "batches" USING btree ("org_id","created_at","id") WHERE "batches"."closed_at" is not null;--> statement-breakpoint
CREATE INDEX "batches_open_recall_index" ON "batches" USING btree ("org_id","created_at","id") WHERE "batches"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "batches_parent_index" ON "batches" USING btree ("parent_id") WHERE "batches"."parent_id" is not null;--> statement-breakpoint
CREATE INDEX "batches_open_index" ON "batches" USING btree ("site_id","expires_at","item_id") WHERE "batches"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "batches_open_item_index" ON "batches" USING btree ("item_id") WHERE "batches"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "batches_sweep_index" ON "batches" USING btree ("org_id","expires_at") WHERE "batches"."status" = 'active';--> statement-breakpoint
CREATE INDEX "batches_supplier_code_index" ON "batches" USING gin ("supplier_code_key" gin_trgm_ops) WHERE "batches"."supplier_code_key" is not null;--> statement-breakpoint
CREATE INDEX "batches_supplier_name_index" ON "batches" USING gin ("supplier_name_key" gin_trgm_ops) WHERE "batches"."supplier_name_key" is not null;--> statement-breakpoint
CREATE INDEX "items_pull_index" ON "items" USING btree ("site_id","version");--> statement-breakpoint
CREATE INDEX "items_name_index" ON "items" USING gin ("name_key" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "prep_runs_pull_index" ON "prep_runs" USING btree ("site_id","version");--> statement-breakpoint
CREATE INDEX "cooling_logs_pull_index" ON "cooling_logs" USING btree ("site_id","version");--> statement-breakpoint
CREATE INDEX "cooling_logs_time_index" ON "cooling_logs" USING btree ("site_id","started_at","id");--> statement-breakpoint
CREATE INDEX "cooling_logs_batch_index" ON "cooling_logs" USING btree ("batch_id");--> statement-breakpoint
CREATE INDEX "photos_uploaded_index" ON "photos" USING btree ("uploaded_at");--> statement-breakpoint
CREATE INDEX "records_pull_index" ON "records" USING btree ("site_id","version");--> statement-breakpoint
CREATE INDEX "records_time_index" ON "records" USING btree ("site_id","at","id");--> statement-breakpoint
CREATE INDEX "records_updated_index" ON "records" USING btree ("site_id","updated_at");--> statement-breakpoint
CREATE INDEX "records_scheduled_index" ON "records" USING btree ("site_id","scheduled_at") WHERE "records"."scheduled_at" is not null;--> statement-breakpoint
CREATE INDEX "records_correction_index" ON "records" USING btree ("corrects_id") WHERE "records"."corrects_id" is not null;--> statement-breakpoint
CREATE INDEX "records_photo_index" ON "records" USING btree ("photo_id") WHERE "records"."photo_id" is not null;--> statement-breakpoint
CREATE INDEX "schedules_pull_index" ON "schedules" USING btree ("site_id","version");--> statement-breakpoint
CREATE INDEX "shopping_lines_name_index" ON "shopping_lines" USING gin ("name_key" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "shopping_lists_pull_index" ON "shopping_lists" USING btree ("site_id","version");--> statement-breakpoint
CREATE INDEX "shopping_lists_completed_index" ON "shopping_lists" USING btree ("site_id","completed_at","id");--> statement-breakpoint
CREATE INDEX "site_settings_pull_index" ON "site_settings" USING btree ("site_id","version");--> statement-breakpoint
CREATE UNIQUE INDEX "deletion_requests_pending_unique" ON "deletion_requests" USING btree ("user_id") WHERE "deletion_requests"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "site_members_site_index" ON "site_members" USING btree ("site_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email_unique" ON "users" USING btree ("email");--> statement-breakpoint
CREATE INDEX "users_org_index" ON "users" USING btree ("org_id");