import { type Contact, CONTACT_SOURCES, FOLLOWED_FIELDS } from "@kithline/domain/contacts/contact";
import { isNotNull } from "drizzle-orm";
import { index, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../db/columns";
import { userReference, usersTable } from "../profile/tables";

export const contactsTable = pgTable(
  "contacts",
  {
    id: uuid("id").primaryKey(),
    ownerId: userReference("owner_id"),
    linkedUserId: uuid("linked_user_id").references(() => usersTable.id, { onDelete: "set null" }),
    name: text("name").notNull(),
    title: text("title"),
    company: text("company"),
    phone: text("phone"),
    otherPhones: text("other_phones").array().notNull(),
    email: text("email"),
    otherEmails: text("other_emails").array().notNull(),
    bio: text("bio"),
    photoMediaId: uuid("photo_media_id"),
    socialLinks: jsonb("social_links").$type<Contact["socialLinks"]>().notNull(),
    notes: text("notes").notNull(),
    connectedAt: instant("connected_at").notNull(),
    source: text("source", { enum: CONTACT_SOURCES }).notNull(),
    place: text("place"),
    eventId: uuid("event_id"),
    introducedById: uuid("introduced_by_id"),
    originEntryId: uuid("origin_entry_id"),
    circleIds: uuid("circle_ids").array().notNull(),
    lastInteractionAt: instant("last_interaction_at"),
    lastSpokeAt: instant("last_spoke_at"),
    editedFields: text("edited_fields", { enum: FOLLOWED_FIELDS }).array().notNull(),
    cardRole: jsonb("card_role").$type<Contact["cardRole"]>(),
    deletedAt: instant("deleted_at"),
  },
  (table) => [
    index().on(table.ownerId, table.id),
    uniqueIndex().on(table.linkedUserId, table.ownerId).where(isNotNull(table.linkedUserId)),
    index().on(table.introducedById).where(isNotNull(table.introducedById)),
    index().on(table.photoMediaId).where(isNotNull(table.photoMediaId)),
    index().on(table.deletedAt).where(isNotNull(table.deletedAt)),
  ],
);

export const contactAliasesTable = pgTable(
  "contact_aliases",
  {
    id: uuid("id").primaryKey(),
    ownerId: userReference("owner_id"),
    contactId: uuid("contact_id").notNull(),
  },
  (table) => [index().on(table.ownerId, table.contactId)],
);
