import { type Circle, circleCollection, isContactInCircle } from "@kithline/domain/circles/circle";
import type { Contact } from "@kithline/domain/contacts/contact";
import { formatGoalReminderTitle, goalCollection } from "@kithline/domain/goals/goal";
import type { Reminder } from "@kithline/domain/reminders/reminder";
import { joinNonEmpty } from "@kithline/domain/text";
import { getLastSpokeAt } from "@kithline/domain/timeline/origin";
import { createSelector } from "@reduxjs/toolkit";
import type { DateTime } from "luxon";
import { formatTimeAgo } from "shared/utils/dates";
import { getFirstName } from "shared/utils/format";
import { selectActiveContacts } from "store/records/selectors";
import { useContact, useRecord } from "store/records/use-records";
import type { RootState } from "store/types";
import { useAppSelector } from "store/use-store";
import { formatLastSpoke } from "../reminder-text";

interface ReminderSubject {
  title: string;
  subtitle: string;
  /** For a circle's open reminder, the suggested person. */
  contact?: Contact;
  circle?: Circle;
}

/** The contact in `circle` whom the owner has not spoken to for longest. */
const selectSuggestedContact = createSelector(
  selectActiveContacts,
  (_state: RootState, circle: Circle) => circle,
  (contacts, circle) => {
    let suggested: Contact | undefined;
    for (const contact of contacts) {
      if (!isContactInCircle(contact, circle)) continue;
      const isEarlier =
        !suggested || (getLastSpokeAt(contact) ?? "") < (getLastSpokeAt(suggested) ?? "");
      if (isEarlier) suggested = contact;
    }
    return suggested;
  },
);

/** Resolves what a reminder is about. A goal's reminder follows its target's current name. */
export function useReminderSubject(reminder: Reminder, now: DateTime): ReminderSubject {
  const contact = useContact(reminder.contactId);
  const goal = useRecord(goalCollection, reminder.goalId);
  const circle = useRecord(circleCollection, goal?.targetType === "circle" ? goal.targetId : null);
  const suggested = useAppSelector((state) => circle && selectSuggestedContact(state, circle));

  if (circle) {
    const title = formatGoalReminderTitle(circle.name);
    if (reminder.closedAt) return { title, subtitle: "Circle", circle };
    const subtitle = suggested ? `How about ${suggested.name}?` : "No contacts in this circle yet";
    return { title, subtitle, circle, contact: suggested };
  }
  if (goal && contact) {
    const title = formatGoalReminderTitle(getFirstName(contact.name));
    if (reminder.closedAt) return { title, subtitle: contact.name, contact };
    const subtitle =
      goal.baselineAt && !goal.lastEntryId
        ? `Last in touch ${formatTimeAgo(goal.baselineAt, now)}`
        : formatLastSpoke(contact, now);
    return { title, subtitle, contact };
  }
  const subtitle = joinNonEmpty([contact?.name, reminder.eventTitle], " · ");
  return { title: reminder.title, subtitle, contact };
}
