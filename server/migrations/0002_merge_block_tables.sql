-- The server wrote both tables together. This keeps in force a block that an operator added by hand.
INSERT INTO "blocked_members" ("id", "owner_id", "member_id", "name", "blocked_at")
SELECT gen_random_uuid(), "blocker_id", "blocked_id", 'Blocked member', now() FROM "blocks"
WHERE NOT EXISTS (
	SELECT FROM "blocked_members" WHERE "owner_id" = "blocker_id" AND "member_id" = "blocked_id"
);--> statement-breakpoint
DROP TABLE "blocks" CASCADE;--> statement-breakpoint
DROP INDEX "blocked_members_owner_id_index";--> statement-breakpoint
CREATE INDEX "blocked_members_owner_id_member_id_index" ON "blocked_members" USING btree ("owner_id","member_id");
