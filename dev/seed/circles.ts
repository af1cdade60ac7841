import type { Circle } from "@kithline/domain/circles/circle";
import { circleRoutes } from "@kithline/domain/circles/routes";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import type { ApiMember } from "../api-member";
import { askToJoin, putCircle, putPost } from "../circle-actions";
import { drawLandscape } from "./landscapes";
import type { SeedStep } from "./seed-step";

/** Files one in every `interval` of the member's contacts. */
async function fileContactSample(
  { api }: ApiMember,
  circle: Circle,
  interval: number,
): Promise<void> {
  const { items } = await api.call(contactRoutes.listContacts, {});
  const contactIds = items
    .toSorted((first, second) => first.name.localeCompare(second.name))
    .filter((_contact, index) => index % interval === 0)
    .map((contact) => contact.id);
  await api.call(circleRoutes.fileContacts, { id: circle.id, contactIds });
}

async function inviteMember({ api }: ApiMember, circle: Circle, invitee: ApiMember): Promise<void> {
  const { items } = await api.call(contactRoutes.listContacts, {});
  const contactIds = items.flatMap(({ id, linkedUserId }) =>
    linkedUserId === invitee.id ? id : [],
  );
  await api.call(circleRoutes.inviteContacts, { id: circle.id, contactIds });
}

export const seedCircles: SeedStep = async ({ ana, tomas, ivy, omar, priya, lena }) => {
  const founders = await putCircle(ana, [tomas, ivy, omar], {
    name: "Founders",
    description: "Early-stage founders who meet monthly",
  });
  await putPost(ana, founders, await drawLandscape("morning"), "The venue for our spring offsite.");
  await putPost(omar, founders, await drawLandscape("harbour"), "The walk back after the mixer.");
  await putPost(
    ivy,
    founders,
    await drawLandscape("sunset"),
    "Demo night, from the roof. Thanks to everyone who came.",
  );

  const investors = await putCircle(ana, [], { name: "Investors" });
  await fileContactSample(ana, investors, 12);
  await inviteMember(ana, investors, omar);

  const productLeaders = await putCircle(tomas, [ana, priya, lena], {
    name: "Product Leaders",
    description: "Roadmaps, pricing and hiring, from people who do it every day",
    visibility: "public",
  });
  await putPost(ana, productLeaders, await drawLandscape("harbour"), "Planning week, by the sea.");

  await putCircle(priya, [tomas, lena], {
    name: "Data Council",
    description: "Analysts and data engineers comparing notes",
    visibility: "public",
  });
  const designers = await putCircle(ivy, [omar], {
    name: "Design Partners",
    description: "The first teams to try Loomwork",
  });
  await askToJoin(ana, designers);

  // Leaving a circle with filed contacts keeps a private copy of it.
  const alumni = await putCircle(omar, [ana], { name: "Summit Alumni" });
  await fileContactSample(ana, alumni, 25);
  await ana.api.call(circleRoutes.leaveCircle, { id: alumni.id });
};
