import { updateEvent } from "@kithline/domain/events/commands";
import type { EventRecord } from "@kithline/domain/events/event";
import { isActiveTicket, ticketCollection } from "@kithline/domain/events/ticket";
import { pickChangedFields } from "@kithline/domain/objects";
import { type ReactNode, useState } from "react";
import type { PageProps } from "core/navigation/routes";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { useRecordsBy } from "store/records/use-records";
import { submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { type EventFields, EventForm } from "../components/EventForm";
import { EventLoader } from "../components/EventLoader";

function EventEditor({ event }: { event: EventRecord }): ReactNode {
  const dispatch = useAppDispatch();
  const { goBack } = useAppNavigation();
  const [original] = useState(event);
  const activeTickets = useRecordsBy(ticketCollection, "eventId", event.id).filter(isActiveTicket);

  async function saveChanges(fields: EventFields): Promise<void> {
    const patch = pickChangedFields(original, fields);
    await dispatch(submitCommand(updateEvent, { ...patch, id: event.id }));
    goBack();
  }

  return (
    <EventForm
      title="Edit event"
      initialFields={original}
      activeTicketCount={activeTickets.length}
      hint={activeTickets.length > 0 ? "Guests are emailed a new time or venue." : undefined}
      onSubmit={saveChanges}
    />
  );
}

export function EditEventPage({ route }: PageProps<"EditEvent">): ReactNode {
  return <EventLoader {...route.params}>{(event) => <EventEditor event={event} />}</EventLoader>;
}
