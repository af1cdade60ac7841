import { applyPatch } from "../objects";
import { defineCommand } from "../sync/command";
import { profileRoutes } from "./routes";
import { userCollection } from "./user";

export const updateProfile = defineCommand({
  name: "updateProfile",
  route: profileRoutes.updateProfile,
  async apply(records, patch) {
    const user = await records.getOrThrow(userCollection, records.ownerId);
    records.put(userCollection, applyPatch(user, patch));
    return user.id;
  },
  describe: ({ name, title, company, phone, email, bio, socialLinks = [] }) => ({
    title: "Change to your profile",
    typedValues: [name, title, company, phone, email, bio, ...socialLinks.map(({ url }) => url)],
  }),
});
