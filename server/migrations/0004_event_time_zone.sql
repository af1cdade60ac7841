ALTER TABLE "events" ADD COLUMN "time_zone" text DEFAULT 'UTC' NOT NULL;--> statement-breakpoint
UPDATE "events" SET "time_zone" = "users"."time_zone" FROM "users" WHERE "users"."id" = "events"."organizer_id";
