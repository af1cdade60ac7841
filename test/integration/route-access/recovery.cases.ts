import { buildContact } from "@kithline/domain/contacts/contact";
import { createId } from "@kithline/domain/ids";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { recoveryRoutes } from "@kithline/domain/recovery/routes";
import { defineRouteCase, PRIVATE_TEXT } from "./route-case";

export const cases = [
  defineRouteCase(recoveryRoutes.recoverRecords, 204, async ({ owner, outsider }) => {
    await owner.api.call(profileRoutes.updateProfile, { bio: PRIVATE_TEXT, phone: PRIVATE_TEXT });
    const contact = buildContact(
      { ownerId: outsider.id, now: new Date().toISOString() },
      { id: createId(), name: "Olive Owner", linkedUserId: owner.id, source: "qr" },
    );
    return { contacts: [contact] };
  }),
];
