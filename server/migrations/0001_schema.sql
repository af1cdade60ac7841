CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"subject_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"conversation_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"client_id" text NOT NULL,
	"sender_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"media_id" uuid,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "participants" (
	"user_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"other_user_id" uuid NOT NULL,
	"read_sequence" integer DEFAULT 0 NOT NULL,
	"card_before_block" jsonb,
	CONSTRAINT "participants_user_id_conversation_id_pk" PRIMARY KEY("user_id","conversation_id")
);
--> statement-breakpoint
CREATE TABLE "unread_email_settings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"is_enabled" boolean NOT NULL,
	CONSTRAINT "unread_email_settings_owner_id_unique" UNIQUE("owner_id")
);
--> statement-breakpoint
CREATE TABLE "unread_emails" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"sent_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "circle_members" (
	"circle_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"shares_card" boolean DEFAULT false NOT NULL,
	"inviter_id" uuid,
	"was_removed" boolean DEFAULT false NOT NULL,
	"joined_at" timestamp with time zone NOT NULL,
	CONSTRAINT "circle_members_user_id_circle_id_pk" PRIMARY KEY("user_id","circle_id")
);
--> statement-breakpoint
CREATE TABLE "circle_posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"circle_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"media_id" uuid NOT NULL,
	"media_type" text NOT NULL,
	"caption" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "circles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"visibility" text DEFAULT 'private' NOT NULL,
	"event_id" uuid,
	"invite_code" text,
	"search_text" text,
	"member_count" integer DEFAULT 1 NOT NULL,
	"feed_version" integer DEFAULT 0 NOT NULL,
	"members_version" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "circles_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "detached_circles" (
	"id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"description" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "detached_circles_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "contact_aliases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"contact_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"linked_user_id" uuid,
	"name" text NOT NULL,
	"title" text,
	"company" text,
	"phone" text,
	"other_phones" text[] NOT NULL,
	"email" text,
	"other_emails" text[] NOT NULL,
	"bio" text,
	"photo_media_id" uuid,
	"social_links" jsonb NOT NULL,
	"notes" text NOT NULL,
	"connected_at" timestamp with time zone NOT NULL,
	"source" text NOT NULL,
	"place" text,
	"event_id" uuid,
	"introduced_by_id" uuid,
	"origin_entry_id" uuid,
	"circle_ids" uuid[] NOT NULL,
	"last_interaction_at" timestamp with time zone,
	"last_spoke_at" timestamp with time zone,
	"edited_fields" text[] NOT NULL,
	"card_role" jsonb,
	"deleted_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "ticket_scans" (
	"event_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"code" text NOT NULL,
	"ticket_id" uuid,
	"reported_at" timestamp with time zone NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"outcome" text NOT NULL,
	"reason" text,
	"is_admitted" boolean NOT NULL,
	"undone_at" timestamp with time zone,
	CONSTRAINT "ticket_scans_event_id_id_pk" PRIMARY KEY("event_id","id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"organizer_id" uuid NOT NULL,
	"title" text NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone NOT NULL,
	"venue" text NOT NULL,
	"capacity" integer,
	"description" text NOT NULL,
	"circle_id" uuid NOT NULL,
	"join_code" text NOT NULL,
	"is_join_open" boolean NOT NULL,
	"cancelled_at" timestamp with time zone,
	CONSTRAINT "events_join_code_unique" UNIQUE("join_code")
);
--> statement-breakpoint
CREATE TABLE "shared_events" (
	"event_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	CONSTRAINT "shared_events_event_id_owner_id_member_id_pk" PRIMARY KEY("event_id","owner_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"holder_user_id" uuid,
	"holder_name" text NOT NULL,
	"code" text NOT NULL,
	"status" text NOT NULL,
	"checked_in_at" timestamp with time zone,
	"voided_at" timestamp with time zone,
	"voided_by" text,
	"dismissed_at" timestamp with time zone,
	"contact_id" uuid,
	"email" text,
	"email_status" text,
	"delivered_email" text,
	CONSTRAINT "tickets_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "suggestions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"member_id" uuid,
	"form_details" jsonb,
	"message" text DEFAULT '' NOT NULL,
	"met_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"every_days" integer NOT NULL,
	"active" boolean NOT NULL,
	"last_met_at" timestamp with time zone,
	"last_entry_id" uuid,
	"baseline_at" timestamp with time zone,
	"counted_contact_ids" uuid[] NOT NULL,
	"ignored_entry_ids" uuid[] NOT NULL,
	"skipped_at" timestamp with time zone,
	"due_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"media_type" text NOT NULL,
	"mime_type" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "card_grants" (
	"viewer_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	CONSTRAINT "card_grants_viewer_id_member_id_pk" PRIMARY KEY("viewer_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sign_in_email" text,
	"apple_subject" text,
	"apple_refresh_token" text,
	"suggested_name" text,
	"name" text DEFAULT '' NOT NULL,
	"title" text,
	"company" text,
	"phone" text,
	"email" text,
	"bio" text,
	"photo_media_id" uuid,
	"social_links" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"share_token" text NOT NULL,
	"shared_fields" text[] DEFAULT '{"title","company","phone","email","bio","photoUrl","socialLinks"}' NOT NULL,
	"discoverable" boolean DEFAULT true NOT NULL,
	"search_text" text,
	"theme_pref" text DEFAULT 'system' NOT NULL,
	"region" text,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_sign_in_email_unique" UNIQUE("sign_in_email"),
	CONSTRAINT "users_apple_subject_unique" UNIQUE("apple_subject"),
	CONSTRAINT "users_share_token_unique" UNIQUE("share_token")
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"contact_id" uuid,
	"event_id" uuid,
	"event_title" text,
	"interaction_id" uuid,
	"title" text NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"status" text NOT NULL,
	"snoozed_until" timestamp with time zone,
	"closed_at" timestamp with time zone,
	"goal_id" uuid,
	"round_start_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "blocked_members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"name" text NOT NULL,
	"blocked_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reported_user_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"details" text NOT NULL,
	"content" text NOT NULL,
	"media_id" uuid,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "timeline_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"contact_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"summary" text NOT NULL,
	"place" text
);
--> statement-breakpoint
CREATE TABLE "applied_writes" (
	"user_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	"command" text NOT NULL,
	"result" jsonb NOT NULL,
	CONSTRAINT "applied_writes_user_id_key_command_pk" PRIMARY KEY("user_id","key","command")
);
--> statement-breakpoint
CREATE TABLE "feed_changes" (
	"user_id" uuid NOT NULL,
	"collection" text NOT NULL,
	"record_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "feed_changes_record_id_user_id_collection_pk" PRIMARY KEY("record_id","user_id","collection")
);
--> statement-breakpoint
CREATE TABLE "feed_versions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL,
	"epoch" bigint DEFAULT 0 NOT NULL,
	"final_versions_by_epoch" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "record_counts" (
	"user_id" uuid NOT NULL,
	"collection" text NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "record_counts_user_id_collection_pk" PRIMARY KEY("user_id","collection")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_recipient_id_users_id_fk" FOREIGN KEY ("recipient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participants" ADD CONSTRAINT "participants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participants" ADD CONSTRAINT "participants_other_user_id_users_id_fk" FOREIGN KEY ("other_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unread_email_settings" ADD CONSTRAINT "unread_email_settings_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unread_emails" ADD CONSTRAINT "unread_emails_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_members" ADD CONSTRAINT "circle_members_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_members" ADD CONSTRAINT "circle_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_members" ADD CONSTRAINT "circle_members_inviter_id_users_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_posts" ADD CONSTRAINT "circle_posts_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circle_posts" ADD CONSTRAINT "circle_posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circles" ADD CONSTRAINT "circles_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "detached_circles" ADD CONSTRAINT "detached_circles_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contact_aliases" ADD CONSTRAINT "contact_aliases_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_linked_user_id_users_id_fk" FOREIGN KEY ("linked_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_scans" ADD CONSTRAINT "ticket_scans_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_scans" ADD CONSTRAINT "ticket_scans_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_organizer_id_users_id_fk" FOREIGN KEY ("organizer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shared_events" ADD CONSTRAINT "shared_events_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shared_events" ADD CONSTRAINT "shared_events_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shared_events" ADD CONSTRAINT "shared_events_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_holder_user_id_users_id_fk" FOREIGN KEY ("holder_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suggestions" ADD CONSTRAINT "suggestions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suggestions" ADD CONSTRAINT "suggestions_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_grants" ADD CONSTRAINT "card_grants_viewer_id_users_id_fk" FOREIGN KEY ("viewer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_grants" ADD CONSTRAINT "card_grants_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocked_members" ADD CONSTRAINT "blocked_members_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocked_members" ADD CONSTRAINT "blocked_members_member_id_users_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reported_user_id_users_id_fk" FOREIGN KEY ("reported_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timeline_entries" ADD CONSTRAINT "timeline_entries_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_writes" ADD CONSTRAINT "applied_writes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_versions" ADD CONSTRAINT "feed_versions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "record_counts" ADD CONSTRAINT "record_counts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_conversation_id_sequence_index" ON "messages" USING btree ("conversation_id","sequence");--> statement-breakpoint
CREATE INDEX "messages_sender_id_index" ON "messages" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "messages_recipient_id_index" ON "messages" USING btree ("recipient_id");--> statement-breakpoint
CREATE INDEX "messages_media_id_index" ON "messages" USING btree ("media_id") WHERE "messages"."media_id" is not null;--> statement-breakpoint
CREATE INDEX "participants_other_user_id_index" ON "participants" USING btree ("other_user_id");--> statement-breakpoint
CREATE INDEX "circle_members_circle_id_status_user_id_index" ON "circle_members" USING btree ("circle_id","status","user_id");--> statement-breakpoint
CREATE INDEX "circle_members_inviter_id_index" ON "circle_members" USING btree ("inviter_id");--> statement-breakpoint
CREATE INDEX "circle_posts_circle_id_created_at_id_index" ON "circle_posts" USING btree ("circle_id","created_at","id");--> statement-breakpoint
CREATE INDEX "circle_posts_author_id_index" ON "circle_posts" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "circle_posts_media_id_index" ON "circle_posts" USING btree ("media_id");--> statement-breakpoint
CREATE INDEX "circles_owner_id_index" ON "circles" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "circles_search_text_index" ON "circles" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "detached_circles_id_index" ON "detached_circles" USING btree ("id");--> statement-breakpoint
CREATE INDEX "contact_aliases_owner_id_contact_id_index" ON "contact_aliases" USING btree ("owner_id","contact_id");--> statement-breakpoint
CREATE INDEX "contacts_owner_id_id_index" ON "contacts" USING btree ("owner_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "contacts_linked_user_id_owner_id_index" ON "contacts" USING btree ("linked_user_id","owner_id") WHERE "contacts"."linked_user_id" is not null;--> statement-breakpoint
CREATE INDEX "contacts_introduced_by_id_index" ON "contacts" USING btree ("introduced_by_id") WHERE "contacts"."introduced_by_id" is not null;--> statement-breakpoint
CREATE INDEX "contacts_photo_media_id_index" ON "contacts" USING btree ("photo_media_id") WHERE "contacts"."photo_media_id" is not null;--> statement-breakpoint
CREATE INDEX "contacts_deleted_at_index" ON "contacts" USING btree ("deleted_at") WHERE "contacts"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "ticket_scans_ticket_id_index" ON "ticket_scans" USING btree ("ticket_id");--> statement-breakpoint
CREATE INDEX "events_organizer_id_index" ON "events" USING btree ("organizer_id");--> statement-breakpoint
CREATE INDEX "events_end_at_index" ON "events" USING btree ("end_at");--> statement-breakpoint
CREATE INDEX "shared_events_owner_id_index" ON "shared_events" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "shared_events_member_id_index" ON "shared_events" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "tickets_event_id_id_index" ON "tickets" USING btree ("event_id","id");--> statement-breakpoint
CREATE INDEX "tickets_holder_user_id_event_id_index" ON "tickets" USING btree ("holder_user_id","event_id");--> statement-breakpoint
CREATE UNIQUE INDEX "tickets_active_holder_index" ON "tickets" USING btree ("event_id","holder_user_id") WHERE "tickets"."status" <> 'void';--> statement-breakpoint
CREATE UNIQUE INDEX "suggestions_owner_id_member_id_index" ON "suggestions" USING btree ("owner_id","member_id");--> statement-breakpoint
CREATE INDEX "suggestions_member_id_index" ON "suggestions" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "goals_owner_id_id_index" ON "goals" USING btree ("owner_id","id");--> statement-breakpoint
CREATE INDEX "goals_owner_id_target_type_index" ON "goals" USING btree ("owner_id","target_type");--> statement-breakpoint
CREATE UNIQUE INDEX "goals_target_id_owner_id_index" ON "goals" USING btree ("target_id","owner_id");--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "card_grants_member_id_index" ON "card_grants" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "users_search_text_index" ON "users" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "users_photo_media_id_index" ON "users" USING btree ("photo_media_id");--> statement-breakpoint
CREATE INDEX "reminders_owner_id_id_index" ON "reminders" USING btree ("owner_id","id");--> statement-breakpoint
CREATE INDEX "reminders_owner_id_contact_id_index" ON "reminders" USING btree ("owner_id","contact_id");--> statement-breakpoint
CREATE INDEX "reminders_owner_id_goal_id_index" ON "reminders" USING btree ("owner_id","goal_id");--> statement-breakpoint
CREATE INDEX "blocked_members_owner_id_index" ON "blocked_members" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "blocked_members_member_id_index" ON "blocked_members" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_reported_user_id_index" ON "reports" USING btree ("reported_user_id");--> statement-breakpoint
CREATE INDEX "reports_media_id_index" ON "reports" USING btree ("media_id");--> statement-breakpoint
CREATE INDEX "timeline_entries_owner_id_contact_id_index" ON "timeline_entries" USING btree ("owner_id","contact_id");--> statement-breakpoint
CREATE INDEX "timeline_entries_owner_id_id_index" ON "timeline_entries" USING btree ("owner_id","id");--> statement-breakpoint
CREATE INDEX "feed_changes_user_id_version_index" ON "feed_changes" USING btree ("user_id","version");