CREATE TABLE "children" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"creator_id" uuid NOT NULL,
	"request_id" uuid,
	"login_id" text NOT NULL,
	"password_hash" text NOT NULL,
	"first_name" text NOT NULL,
	"language" text NOT NULL,
	"grade" smallint NOT NULL,
	"grade_year" smallint NOT NULL,
	"city_id" uuid NOT NULL,
	"district_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"school" text NOT NULL,
	"class_letter" text NOT NULL,
	"access_plan" text,
	"access_expires_at" timestamp (3) with time zone,
	"streak" jsonb NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "children_loginId_unique" UNIQUE("login_id"),
	CONSTRAINT "children_by_request" UNIQUE("creator_id","request_id")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"is_the_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"secret" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "link_codes" (
	"child_id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "link_codes_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "parent_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"parent_id" uuid NOT NULL,
	"child_id" uuid NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone,
	CONSTRAINT "parent_links_once" UNIQUE("parent_id","child_id")
);
--> statement-breakpoint
CREATE TABLE "parents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"phone" text NOT NULL,
	"language" text NOT NULL,
	"password_hash" text NOT NULL,
	"recovery_code_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "parents_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"transaction_id" text PRIMARY KEY NOT NULL,
	"child_id" uuid,
	"parent_id" uuid,
	"days" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"generation" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "schools" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"city_id" uuid NOT NULL,
	"key" text NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "schools_in_city" UNIQUE("city_id","key")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"parent_id" uuid,
	"child_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_one_owner" CHECK (num_nonnulls(parent_id, child_id) = 1)
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key" text PRIMARY KEY NOT NULL,
	"failures" jsonb NOT NULL,
	"locked_until" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bank_state" (
	"is_the_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"starter_version" text
);
--> statement-breakpoint
CREATE TABLE "packs" (
	"number" integer PRIMARY KEY NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"origin" text NOT NULL,
	"key" text NOT NULL,
	"subject" text NOT NULL,
	"grade_from" smallint NOT NULL,
	"grade_to" smallint NOT NULL,
	"title" jsonb NOT NULL,
	CONSTRAINT "packs_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "question_versions" (
	"number" integer PRIMARY KEY NOT NULL,
	"question" integer NOT NULL,
	"topic" integer NOT NULL,
	"pack" integer,
	"difficulty" smallint NOT NULL,
	"kind" text NOT NULL,
	"keep_order" boolean NOT NULL,
	"correct_index" smallint NOT NULL,
	"az" text NOT NULL,
	"en" text NOT NULL,
	"ru" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"number" integer PRIMARY KEY NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"origin" text NOT NULL,
	"key" text NOT NULL,
	"version" integer NOT NULL,
	"digest" text NOT NULL,
	"retired" boolean NOT NULL,
	"changed_in" integer NOT NULL,
	CONSTRAINT "questions_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "topics" (
	"number" integer PRIMARY KEY NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"origin" text NOT NULL,
	"subject" text NOT NULL,
	"grade" smallint NOT NULL,
	"key" text NOT NULL,
	"term" smallint NOT NULL,
	"name" jsonb NOT NULL,
	CONSTRAINT "topics_by_key" UNIQUE("subject","grade","key")
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"child_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"subject" text NOT NULL,
	"day" date NOT NULL,
	"status" text NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	"deadline" timestamp(3) with time zone,
	"finished_at" timestamp(3) with time zone,
	"source" text NOT NULL,
	"pack" integer,
	"cycle" integer,
	"completes_pack" boolean NOT NULL,
	"topics" integer[] NOT NULL,
	"questions" integer[] NOT NULL,
	"versions" integer[] NOT NULL,
	"option_orders" smallint[] NOT NULL,
	"chosen" smallint[] NOT NULL,
	"seqs" bigint[] NOT NULL,
	"late_places" smallint[] NOT NULL,
	"correct" smallint NOT NULL,
	"total" smallint NOT NULL,
	"level" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "board_bands" (
	"region_id" uuid NOT NULL,
	"term" integer NOT NULL,
	"band" smallint NOT NULL,
	"pupils" integer NOT NULL,
	CONSTRAINT "board_bands_region_id_term_band_pk" PRIMARY KEY("region_id","term","band")
);
--> statement-breakpoint
CREATE TABLE "standings" (
	"child_id" uuid NOT NULL,
	"term" integer NOT NULL,
	"city_id" uuid NOT NULL,
	"district_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"class_name" text NOT NULL,
	"rounds" integer NOT NULL,
	"correct" integer NOT NULL,
	"total" integer NOT NULL,
	"merit" bigint GENERATED ALWAYS AS (correct * 10000000000 / total * 10000 + rounds) STORED NOT NULL,
	CONSTRAINT "standings_child_id_term_pk" PRIMARY KEY("child_id","term")
);
--> statement-breakpoint
CREATE TABLE "topic_mastery" (
	"child_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"grade" smallint NOT NULL,
	"topic" integer NOT NULL,
	"answered" integer NOT NULL,
	"correct" integer NOT NULL,
	"level" double precision NOT NULL,
	"trail" text NOT NULL,
	"daily_level" double precision NOT NULL,
	"daily_trail" text NOT NULL,
	"last_day" date NOT NULL,
	CONSTRAINT "topic_mastery_child_id_subject_grade_topic_pk" PRIMARY KEY("child_id","subject","grade","topic")
);
--> statement-breakpoint
ALTER TABLE "children" ADD CONSTRAINT "children_creator_id_parents_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."parents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "children" ADD CONSTRAINT "children_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_codes" ADD CONSTRAINT "link_codes_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parent_links" ADD CONSTRAINT "parent_links_parent_id_parents_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."parents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parent_links" ADD CONSTRAINT "parent_links_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_parent_id_parents_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."parents"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_parent_id_parents_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."parents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_versions" ADD CONSTRAINT "question_versions_question_questions_number_fk" FOREIGN KEY ("question") REFERENCES "public"."questions"("number") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_versions" ADD CONSTRAINT "question_versions_topic_topics_number_fk" FOREIGN KEY ("topic") REFERENCES "public"."topics"("number") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_versions" ADD CONSTRAINT "question_versions_pack_packs_number_fk" FOREIGN KEY ("pack") REFERENCES "public"."packs"("number") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "standings" ADD CONSTRAINT "standings_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "topic_mastery" ADD CONSTRAINT "topic_mastery_child_id_children_id_fk" FOREIGN KEY ("child_id") REFERENCES "public"."children"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "children_by_school" ON "children" USING btree ("school_id");--> statement-breakpoint
CREATE INDEX "parent_links_by_child" ON "parent_links" USING btree ("child_id");--> statement-breakpoint
CREATE INDEX "purchases_by_child" ON "purchases" USING btree ("child_id");--> statement-breakpoint
CREATE INDEX "purchases_by_parent" ON "purchases" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_by_session" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_by_parent" ON "sessions" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "sessions_by_child" ON "sessions" USING btree ("child_id");--> statement-breakpoint
CREATE UNIQUE INDEX "attempts_one_daily" ON "attempts" USING btree ("child_id","subject","day") WHERE kind = 'daily';--> statement-breakpoint
CREATE INDEX "attempts_recent" ON "attempts" USING btree ("child_id","subject","started_at");--> statement-breakpoint
CREATE UNIQUE INDEX "attempts_open" ON "attempts" USING btree ("child_id","source") WHERE status = 'in_progress';--> statement-breakpoint
CREATE INDEX "attempts_due" ON "attempts" USING btree ("deadline") WHERE status = 'in_progress' and deadline is not null;--> statement-breakpoint
CREATE INDEX "attempts_in_pack" ON "attempts" USING btree ("child_id","pack","cycle") WHERE pack is not null;--> statement-breakpoint
CREATE INDEX "standings_of_city" ON "standings" USING btree ("city_id","term","merit","child_id") WHERE rounds >= 3;--> statement-breakpoint
CREATE INDEX "standings_of_district" ON "standings" USING btree ("district_id","term","merit","child_id") WHERE rounds >= 3;--> statement-breakpoint
CREATE INDEX "standings_of_school" ON "standings" USING btree ("school_id","term","merit","child_id") WHERE rounds >= 3;