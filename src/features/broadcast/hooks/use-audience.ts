import { type Circle, isContactInCircle, isContactMember } from "@kithline/domain/circles/circle";
import type { Contact } from "@kithline/domain/contacts/contact";
import type { Card } from "@kithline/domain/profile/card";
import { blockedMemberCollection } from "@kithline/domain/safety/blocked-member";
import { useMemo } from "react";
import { useCircles } from "features/circles";
import { useTable } from "store/records/use-records";
import { selectSortedContacts } from "store/search/contact-order";
import { useUser } from "store/session/use-user";
import { useAppSelector } from "store/use-store";
import { type Audience, buildAudience } from "../audience";
import { type CircleMembers, useCircleMembers } from "./use-circle-members";

export interface AudienceSelection {
  contactIds: readonly string[];
  circleIds: readonly string[];
  /** Members handed in by the page that opened the composer, such as an event's guests. */
  members: readonly Card[];
}

/** The device knows only the members who are contacts. `memberCount` includes the viewer. */
function hasUnknownMembers(circle: Circle, contacts: readonly Contact[]): boolean {
  const knownCount = contacts.filter((contact) => isContactMember(contact, circle)).length;
  return knownCount < circle.memberCount - 1;
}

export function useAudience({ contactIds, circleIds, members }: AudienceSelection): {
  audience: Audience;
  circleMembers: CircleMembers;
} {
  const senderId = useUser().id;
  const allCircles = useCircles();
  const allContacts = useAppSelector((state) => selectSortedContacts(state, "name"));
  const blocks = useTable(blockedMemberCollection);

  const { contacts, incompleteCircles } = useMemo(() => {
    const circles = allCircles.filter(({ id }) => circleIds.includes(id));
    const chosenIds = new Set(contactIds);
    const chosenContacts = allContacts.filter(
      (contact) =>
        chosenIds.has(contact.id) || circles.some((circle) => isContactInCircle(contact, circle)),
    );
    return {
      contacts: chosenContacts,
      incompleteCircles: circles.filter((circle) => hasUnknownMembers(circle, chosenContacts)),
    };
  }, [allCircles, allContacts, circleIds, contactIds]);
  const circleMembers = useCircleMembers(incompleteCircles);

  const audience = useMemo(() => {
    const blockedIds = new Set(blocks.list().map((block) => block.memberId));
    const allMembers = [...members, ...circleMembers.cards];
    return buildAudience({ senderId, contacts, members: allMembers, blockedIds });
  }, [blocks, circleMembers.cards, contacts, members, senderId]);
  return { audience, circleMembers };
}
