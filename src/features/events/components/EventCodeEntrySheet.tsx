import { createCodeSchema } from "@kithline/domain/codes/schemas";
import type { ReactNode } from "react";
import * as z from "zod";
import { useDrawer } from "core/drawer/use-drawer";
import { CodeForm } from "shared/components/CodeForm";
import { Sheet } from "shared/components/Sheet";
import { EventCodeSheet } from "./EventCodeSheet";

const eventCodeSchema = z.union(
  [createCodeSchema("event"), createCodeSchema("ticket")],
  "An event's code is E or T and four groups of four.",
);

export function EventCodeEntrySheet(): ReactNode {
  const { openDrawer, closeDrawer } = useDrawer();

  // The form stays underneath, so that a mistyped code can be corrected.
  function openInvitation(code: string): void {
    openDrawer(<EventCodeSheet code={code} onOpenEvent={closeDrawer} />);
  }

  return (
    <Sheet title="Join with a code" description="Type the organizer's code, or paste their link.">
      <CodeForm codeSchema={eventCodeSchema} onSubmit={openInvitation} />
    </Sheet>
  );
}
