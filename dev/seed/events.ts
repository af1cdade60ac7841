import type { RouteInput } from "@kithline/domain/api/route";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import type { EventRecord } from "@kithline/domain/events/event";
import { eventRoutes } from "@kithline/domain/events/routes";
import { createId } from "@kithline/domain/ids";
import type { ApiMember } from "../api-member";
import { getInstantDaysAgo, type SeedStep } from "./seed-step";

const INVITED_CONTACT_COUNT = 12;

async function createAttendedEvent(
  organizer: ApiMember,
  attendees: readonly ApiMember[],
  fields: Omit<RouteInput<typeof eventRoutes.createEvent>, "id">,
): Promise<EventRecord & { joinCode: string }> {
  const event = await organizer.api.call(eventRoutes.createEvent, { id: createId(), ...fields });
  const joinCode = event.joinCode ?? "";
  for (const { api } of [organizer, ...attendees]) {
    await api.call(eventRoutes.joinEvent, { joinCode, joinCircle: true });
  }
  return { ...event, joinCode };
}

export const seedEvents: SeedStep = async ({ ana, ivy, lena, omar, priya, tomas }) => {
  await createAttendedEvent(omar, [ana, ivy, lena, tomas], {
    title: "Harbour Mixer",
    startAt: getInstantDaysAgo(4, 18),
    endAt: getInstantDaysAgo(4, 21),
    venue: "Pier 4 Boathouse",
    description: "Founders and investors from the harbour district, with no slides.",
  });

  const dinner = await createAttendedEvent(tomas, [ivy, lena, priya], {
    title: "Product Leaders Dinner",
    startAt: getInstantDaysAgo(0, 18, 30),
    endAt: getInstantDaysAgo(0, 23, 30),
    venue: "The Glasshouse, 12 Canal Street",
    capacity: 40,
    description: "One long table, and one question: what did you stop building this year?",
  });
  await ana.api.call(eventRoutes.joinEvent, { joinCode: dinner.joinCode });

  const { id } = await createAttendedEvent(ana, [ivy, omar, tomas], {
    title: "Fieldnote Partner Breakfast",
    startAt: getInstantDaysAgo(-9, 8, 30),
    endAt: getInstantDaysAgo(-9, 10),
    venue: "Fieldnote, 3rd floor",
    capacity: 24,
    description: "A first look at the spring roadmap, over coffee.",
  });
  const { items: contacts } = await ana.api.call(contactRoutes.listContacts, {});
  const tickets = contacts
    .filter((contact) => !contact.linkedUserId)
    .slice(0, INVITED_CONTACT_COUNT)
    .map((contact) => ({ id: createId(), contactId: contact.id }));
  await ana.api.call(eventRoutes.issueTickets, { id, tickets, sendEmail: false });
};
