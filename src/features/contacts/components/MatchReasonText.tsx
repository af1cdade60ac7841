import type { ReactNode } from "react";
import { Text } from "shared/components/Text";
import type { MatchReason } from "store/search/match-reason";

const FIELD_LABELS: Record<MatchReason["field"], string> = {
  company: "Company",
  title: "Title",
  email: "Email",
  phone: "Phone",
  place: "Place",
  notes: "Notes",
  timeline: "Timeline",
};

/** Inline text: render it inside a `Text`. */
export function MatchReasonText({ reason }: { reason: MatchReason }): ReactNode {
  return (
    <>
      {`${FIELD_LABELS[reason.field]}:`}
      {reason.excerpt.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} variant="small" weight="semibold" color="accent">
            {` ${text}`}
          </Text>
        ) : (
          ` ${text}`
        ),
      )}
    </>
  );
}
