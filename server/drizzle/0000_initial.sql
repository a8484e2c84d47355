CREATE TYPE "public"."audit_category" AS ENUM('deletion', 'access', 'partner', 'integration');--> statement-breakpoint
CREATE TYPE "public"."incident_source" AS ENUM('manual', 'cad', 'simulation');--> statement-breakpoint
CREATE TYPE "public"."incident_status" AS ENUM('closed', 'active');--> statement-breakpoint
CREATE TYPE "public"."integration_error_code" AS ENUM('invalidKey', 'invalidMessage', 'addressNotAllowed', 'unreachable', 'timedOut', 'redirected', 'keyRefused', 'keyUnreadable', 'errorResponse');--> statement-breakpoint
CREATE TYPE "public"."integration_kind" AS ENUM('cad', 'eoc');--> statement-breakpoint
CREATE TYPE "public"."member_role" AS ENUM('admin', 'officer', 'member');--> statement-breakpoint
CREATE TYPE "public"."overlay_type" AS ENUM('streets', 'buildings', 'parks', 'addresses', 'other');--> statement-breakpoint
CREATE TYPE "public"."preplan_kind" AS ENUM('hydrants', 'plan', 'overlay');--> statement-breakpoint
CREATE TYPE "public"."checklist_trigger_kind" AS ENUM('elapsed', 'benchmark', 'unitCount', 'mayday');--> statement-breakpoint
CREATE TYPE "public"."neris_code" AS ENUM('command_established', 'completed_sizeup', 'rapid_intervention_established', 'primary_search_begin', 'primary_search_complete', 'water_on_fire', 'fire_knocked_down', 'fire_under_control', 'suppression_complete', 'extrication_complete');--> statement-breakpoint
CREATE TYPE "public"."risk_level" AS ENUM('normal', 'high');--> statement-breakpoint
CREATE TYPE "public"."template_category" AS ENUM('fire', 'crash', 'brush', 'hazmat', 'medical', 'other');--> statement-breakpoint
CREATE TYPE "public"."unit_type" AS ENUM('engine', 'ladder', 'rescue', 'medic', 'chief', 'tender', 'brush', 'other');--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"department_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"actor_member_id" uuid,
	"category" "audit_category" NOT NULL,
	"text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "failed_attempts" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"failure_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_code_hash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"device_id" text,
	"device_name" text,
	"was_subscribed_at_sign_in" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "departments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"subscription_active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"department_id" uuid NOT NULL,
	"content_type" text NOT NULL,
	"content" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hydrants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"department_id" uuid NOT NULL,
	"preplan_id" uuid NOT NULL,
	"import_key" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"gpm" integer,
	"label" text NOT NULL,
	"address" text NOT NULL,
	"normalized_address" text NOT NULL,
	"comment" text NOT NULL,
	"is_in_service" boolean NOT NULL,
	"is_marked_out_of_service" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "incidents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"department_id" uuid NOT NULL,
	"type" text NOT NULL,
	"category" text NOT NULL,
	"template_id" uuid,
	"address" text NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"started_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"status" "incident_status" NOT NULL,
	"ic_member_id" uuid,
	"ic_name" text,
	"source" "incident_source" NOT NULL,
	"is_simulation" boolean NOT NULL,
	"is_shared" boolean NOT NULL,
	"created_by_member_id" uuid,
	"closed_sequence" bigint,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "cad_call_types" (
	"department_id" uuid NOT NULL,
	"call_type" text NOT NULL,
	"template_id" uuid,
	CONSTRAINT "cad_call_types_department_id_call_type_pk" PRIMARY KEY("department_id","call_type")
);
--> statement-breakpoint
CREATE TABLE "integrations" (
	"department_id" uuid NOT NULL,
	"kind" "integration_kind" NOT NULL,
	"key_hash" text NOT NULL,
	"encrypted_key" text,
	"url" text,
	"key_set_at" timestamp (3) with time zone NOT NULL,
	"last_message_at" timestamp (3) with time zone,
	"last_message_text" text,
	"last_error_at" timestamp (3) with time zone,
	"last_error_code" "integration_error_code",
	"last_error_detail" text,
	CONSTRAINT "integrations_department_id_kind_pk" PRIMARY KEY("department_id","kind")
);
--> statement-breakpoint
CREATE TABLE "resource_requests" (
	"department_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"incident_id" uuid NOT NULL,
	CONSTRAINT "resource_requests_department_id_id_pk" PRIMARY KEY("department_id","id")
);
--> statement-breakpoint
CREATE TABLE "inventory_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"department_id" uuid NOT NULL,
	"name" text NOT NULL,
	"qty" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inventory_shares" (
	"item_id" uuid NOT NULL,
	"partnership_id" uuid NOT NULL,
	"partner_department_id" uuid NOT NULL,
	CONSTRAINT "inventory_shares_item_id_partner_department_id_pk" PRIMARY KEY("item_id","partner_department_id")
);
--> statement-breakpoint
CREATE TABLE "lesson_views" (
	"member_id" uuid NOT NULL,
	"lesson_id" uuid NOT NULL,
	"watched_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "lesson_views_member_id_lesson_id_pk" PRIMARY KEY("member_id","lesson_id")
);
--> statement-breakpoint
CREATE TABLE "lessons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"video_id" text NOT NULL,
	"title" text NOT NULL,
	"summary" text NOT NULL,
	"built_in_position" integer,
	"duration_sec" integer NOT NULL,
	"video" "bytea" NOT NULL,
	"video_checksum" text NOT NULL,
	"thumbnail" "bytea",
	"captions" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "lessons_videoId_unique" UNIQUE("video_id")
);
--> statement-breakpoint
CREATE TABLE "log_entries" (
	"department_id" uuid NOT NULL,
	"sequence" bigint NOT NULL,
	"id" uuid NOT NULL,
	"incident_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"device_time" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"member_id" uuid,
	"member_name" text,
	"uploader_member_id" uuid,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"changes" jsonb NOT NULL,
	"undoes_entry_id" uuid,
	"is_late" boolean NOT NULL,
	"is_recovered" boolean NOT NULL,
	"signature" text NOT NULL,
	CONSTRAINT "log_entries_department_id_sequence_pk" PRIMARY KEY("department_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"department_id" uuid NOT NULL,
	"name" text NOT NULL,
	"rank" text DEFAULT '' NOT NULL,
	"role" "member_role" DEFAULT 'member' NOT NULL,
	"email" text,
	"password_hash" text,
	"is_active" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "partner_codes" (
	"department_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "partner_codes_codeHash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "partnerships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"issuer_department_id" uuid NOT NULL,
	"requester_department_id" uuid NOT NULL,
	"confirmed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "photo_images" (
	"incident_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	CONSTRAINT "photo_images_incident_id_photo_id_pk" PRIMARY KEY("incident_id","photo_id")
);
--> statement-breakpoint
CREATE TABLE "overlay_addresses" (
	"preplan_id" uuid NOT NULL,
	"address" text NOT NULL,
	"normalized_address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "preplans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"department_id" uuid NOT NULL,
	"kind" "preplan_kind" NOT NULL,
	"name" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"normalized_address" text DEFAULT '' NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"hazard_note" text DEFAULT '' NOT NULL,
	"overlay_type" "overlay_type",
	"file_id" uuid NOT NULL,
	"byte_count" integer NOT NULL,
	"item_count" integer NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "share_links" (
	"incident_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "share_links_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "platoon_assignments" (
	"platoon_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"unit_id" uuid,
	"position" integer NOT NULL,
	CONSTRAINT "platoon_assignments_platoon_id_member_id_pk" PRIMARY KEY("platoon_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "platoons" (
	"id" uuid PRIMARY KEY NOT NULL,
	"department_id" uuid NOT NULL,
	"label" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shift_assignments" (
	"shift_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"unit_id" uuid,
	"position" integer NOT NULL,
	CONSTRAINT "shift_assignments_shift_id_member_id_pk" PRIMARY KEY("shift_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"department_id" uuid NOT NULL,
	"label" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"platoon_id" uuid,
	"has_own_assignments" boolean NOT NULL,
	CONSTRAINT "shifts_end_after_start" CHECK ("shifts"."ends_at" > "shifts"."starts_at")
);
--> statement-breakpoint
CREATE TABLE "sync_states" (
	"department_id" uuid PRIMARY KEY NOT NULL,
	"last_sequence" bigint DEFAULT 0 NOT NULL,
	"resource_versions" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "template_benchmarks" (
	"template_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"neris_code" "neris_code",
	CONSTRAINT "template_benchmarks_template_id_id_pk" PRIMARY KEY("template_id","id")
);
--> statement-breakpoint
CREATE TABLE "template_checklists" (
	"template_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"items" text[] NOT NULL,
	"trigger_kind" "checklist_trigger_kind" NOT NULL,
	"trigger_value" text NOT NULL,
	CONSTRAINT "template_checklists_template_id_id_pk" PRIMARY KEY("template_id","id")
);
--> statement-breakpoint
CREATE TABLE "template_tasks" (
	"template_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"risk_level" "risk_level" NOT NULL,
	"is_rit" boolean NOT NULL,
	CONSTRAINT "template_tasks_template_id_id_pk" PRIMARY KEY("template_id","id")
);
--> statement-breakpoint
CREATE TABLE "templates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"department_id" uuid NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "templates_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"incident_type" text NOT NULL,
	"category" "template_category" NOT NULL,
	"par_interval_min" integer NOT NULL,
	"unit_timer_warn_min" integer NOT NULL,
	"unit_timer_alarm_min" integer NOT NULL,
	"is_retired" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unit_default_crew" (
	"unit_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "unit_default_crew_unit_id_member_id_pk" PRIMARY KEY("unit_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "units" (
	"id" uuid PRIMARY KEY NOT NULL,
	"department_id" uuid NOT NULL,
	"call_sign" text NOT NULL,
	"type" "unit_type" NOT NULL,
	"capacity" integer NOT NULL,
	"is_retired" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_events" ADD CONSTRAINT "audit_events_actor_member_id_members_id_fk" FOREIGN KEY ("actor_member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hydrants" ADD CONSTRAINT "hydrants_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hydrants" ADD CONSTRAINT "hydrants_preplan_id_preplans_id_fk" FOREIGN KEY ("preplan_id") REFERENCES "public"."preplans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incidents" ADD CONSTRAINT "incidents_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cad_call_types" ADD CONSTRAINT "cad_call_types_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cad_call_types" ADD CONSTRAINT "cad_call_types_template_id_templates_id_fk" FOREIGN KEY ("template_id") REFERENCES "public"."templates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "integrations" ADD CONSTRAINT "integrations_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resource_requests" ADD CONSTRAINT "resource_requests_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resource_requests" ADD CONSTRAINT "resource_requests_incident_id_incidents_id_fk" FOREIGN KEY ("incident_id") REFERENCES "public"."incidents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_items" ADD CONSTRAINT "inventory_items_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_shares" ADD CONSTRAINT "inventory_shares_item_id_inventory_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."inventory_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_shares" ADD CONSTRAINT "inventory_shares_partnership_id_partnerships_id_fk" FOREIGN KEY ("partnership_id") REFERENCES "public"."partnerships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inventory_shares" ADD CONSTRAINT "inventory_shares_partner_department_id_departments_id_fk" FOREIGN KEY ("partner_department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_views" ADD CONSTRAINT "lesson_views_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_views" ADD CONSTRAINT "lesson_views_lesson_id_lessons_id_fk" FOREIGN KEY ("lesson_id") REFERENCES "public"."lessons"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_entries" ADD CONSTRAINT "log_entries_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "log_entries" ADD CONSTRAINT "log_entries_incident_id_incidents_id_fk" FOREIGN KEY ("incident_id") REFERENCES "public"."incidents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partner_codes" ADD CONSTRAINT "partner_codes_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partnerships" ADD CONSTRAINT "partnerships_issuer_department_id_departments_id_fk" FOREIGN KEY ("issuer_department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "partnerships" ADD CONSTRAINT "partnerships_requester_department_id_departments_id_fk" FOREIGN KEY ("requester_department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_images" ADD CONSTRAINT "photo_images_incident_id_incidents_id_fk" FOREIGN KEY ("incident_id") REFERENCES "public"."incidents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_images" ADD CONSTRAINT "photo_images_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "overlay_addresses" ADD CONSTRAINT "overlay_addresses_preplan_id_preplans_id_fk" FOREIGN KEY ("preplan_id") REFERENCES "public"."preplans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "preplans" ADD CONSTRAINT "preplans_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "preplans" ADD CONSTRAINT "preplans_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "share_links" ADD CONSTRAINT "share_links_incident_id_incidents_id_fk" FOREIGN KEY ("incident_id") REFERENCES "public"."incidents"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "platoon_assignments" ADD CONSTRAINT "platoon_assignments_platoon_id_platoons_id_fk" FOREIGN KEY ("platoon_id") REFERENCES "public"."platoons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "platoon_assignments" ADD CONSTRAINT "platoon_assignments_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "platoon_assignments" ADD CONSTRAINT "platoon_assignments_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "platoons" ADD CONSTRAINT "platoons_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_assignments" ADD CONSTRAINT "shift_assignments_shift_id_shifts_id_fk" FOREIGN KEY ("shift_id") REFERENCES "public"."shifts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_assignments" ADD CONSTRAINT "shift_assignments_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shift_assignments" ADD CONSTRAINT "shift_assignments_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_platoon_id_platoons_id_fk" FOREIGN KEY ("platoon_id") REFERENCES "public"."platoons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_states" ADD CONSTRAINT "sync_states_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "template_benchmarks" ADD CONSTRAINT "template_benchmarks_template_id_templates_id_fk" FOREIGN KEY ("template_id") REFERENCES "public"."templates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "template_checklists" ADD CONSTRAINT "template_checklists_template_id_templates_id_fk" FOREIGN KEY ("template_id") REFERENCES "public"."templates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "template_tasks" ADD CONSTRAINT "template_tasks_template_id_templates_id_fk" FOREIGN KEY ("template_id") REFERENCES "public"."templates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unit_default_crew" ADD CONSTRAINT "unit_default_crew_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unit_default_crew" ADD CONSTRAINT "unit_default_crew_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "units" ADD CONSTRAINT "units_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_events_department_index" ON "audit_events" USING btree ("department_id","id");--> statement-breakpoint
CREATE INDEX "failed_attempts_expiry_index" ON "failed_attempts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sessions_member_index" ON "sessions" USING btree ("member_id");--> statement-breakpoint
CREATE UNIQUE INDEX "hydrants_import_key_idx" ON "hydrants" USING btree ("department_id","import_key");--> statement-breakpoint
CREATE INDEX "hydrants_preplan_idx" ON "hydrants" USING btree ("preplan_id");--> statement-breakpoint
CREATE INDEX "incidents_list_index" ON "incidents" USING btree ("department_id","status","started_at","id");--> statement-breakpoint
CREATE INDEX "inventory_items_department_index" ON "inventory_items" USING btree ("department_id");--> statement-breakpoint
CREATE INDEX "inventory_shares_partner_index" ON "inventory_shares" USING btree ("partner_department_id");--> statement-breakpoint
CREATE UNIQUE INDEX "log_entries_id_index" ON "log_entries" USING btree ("id","department_id");--> statement-breakpoint
CREATE INDEX "log_entries_incident_index" ON "log_entries" USING btree ("incident_id","sequence");--> statement-breakpoint
CREATE INDEX "log_entries_incident_record_index" ON "log_entries" USING btree ("incident_id") WHERE changes @> '[{"recordType": "incident"}]';--> statement-breakpoint
CREATE INDEX "members_department_index" ON "members" USING btree ("department_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_active_email_index" ON "members" USING btree ("email") WHERE is_active;--> statement-breakpoint
CREATE INDEX "partnerships_issuer_index" ON "partnerships" USING btree ("issuer_department_id");--> statement-breakpoint
CREATE INDEX "partnerships_requester_index" ON "partnerships" USING btree ("requester_department_id");--> statement-breakpoint
CREATE INDEX "overlay_addresses_preplan_idx" ON "overlay_addresses" USING btree ("preplan_id");--> statement-breakpoint
CREATE INDEX "preplans_department_idx" ON "preplans" USING btree ("department_id");--> statement-breakpoint
CREATE INDEX "platoons_department_index" ON "platoons" USING btree ("department_id");--> statement-breakpoint
CREATE INDEX "shifts_department_end_index" ON "shifts" USING btree ("department_id","ends_at");--> statement-breakpoint
CREATE INDEX "templates_department_index" ON "templates" USING btree ("department_id");--> statement-breakpoint
CREATE INDEX "units_department_index" ON "units" USING btree ("department_id");--> statement-breakpoint
CREATE UNIQUE INDEX "units_active_call_sign_index" ON "units" USING btree ("department_id",lower("call_sign")) WHERE not "units"."is_retired";