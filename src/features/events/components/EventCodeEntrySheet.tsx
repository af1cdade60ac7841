import { createCodeSchema } from "@kithline/domain/codes/schemas";
import { type ReactNode, useState } from "react";
import * as z from "zod";
import { CodeForm } from "shared/components/CodeForm";
import { Sheet } from "shared/components/Sheet";
import { EventCodeSheet } from "./EventCodeSheet";

const eventCodeSchema = z.union(
  [createCodeSchema("event"), createCodeSchema("ticket")],
  "An event's code is E or T and four groups of four.",
);

export function EventCodeEntrySheet(): ReactNode {
  const [code, setCode] = useState<string>();
  if (code) return <EventCodeSheet code={code} />;
  return (
    <Sheet title="Join with a code" description="Type the organizer's code, or paste their link.">
      <CodeForm codeSchema={eventCodeSchema} onSubmit={setCode} />
    </Sheet>
  );
}
