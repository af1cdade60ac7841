import { createEvent } from "@kithline/domain/events/commands";
import { createId } from "@kithline/domain/ids";
import type { DateTime } from "luxon";
import { type ReactNode, useState } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { useNow } from "shared/hooks/use-now";
import { formatInstant } from "shared/utils/dates";
import { submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { type EventFields, EventForm } from "../components/EventForm";

function buildInitialFields(now: DateTime): EventFields {
  const start = now.startOf("hour").plus({ hours: 1 });
  return {
    title: "",
    startAt: formatInstant(start),
    endAt: formatInstant(start.plus({ hours: 2 })),
    venue: "",
    capacity: null,
    description: "",
  };
}

export function NewEventPage(): ReactNode {
  const dispatch = useAppDispatch();
  const { replacePage } = useAppNavigation();
  const now = useNow();
  const [id] = useState(createId);
  const [initialFields] = useState(() => buildInitialFields(now));

  async function saveEvent(fields: EventFields): Promise<void> {
    await dispatch(submitCommand(createEvent, { ...fields, id }));
    replacePage("Event", { eventId: id });
  }

  return (
    <EventForm
      title="New event"
      initialFields={initialFields}
      hint="Saving also creates the event circle, where guests can swap cards."
      onSubmit={saveEvent}
    />
  );
}
