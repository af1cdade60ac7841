import type { Circle } from "@kithline/domain/circles/circle";
import type { ReactElement } from "react";

/** Each section of a circle's page is its own list, which scrolls `header` away with it. */
export interface SectionProps {
  circle: Circle;
  header: ReactElement;
}
