import type { ReactNode } from "react";
import { Column } from "./Stack";
import { Text } from "./Text";

interface SheetProps {
  title: string;
  description?: string;
  /** For full-width rows, which bring their own gutter. */
  isList?: boolean;
  children: ReactNode;
}

/** The standard layout of drawer content. */
export function Sheet({ title, description, isList = false, children }: SheetProps): ReactNode {
  return (
    <Column gap={isList ? "sm" : "lg"}>
      <Column gutter gap="xs">
        <Text variant="title" role="heading">
          {title}
        </Text>
        {description ? (
          <Text variant="small" color="secondary">
            {description}
          </Text>
        ) : null}
      </Column>
      <Column gutter={!isList} gap={isList ? undefined : "md"}>
        {children}
      </Column>
    </Column>
  );
}
