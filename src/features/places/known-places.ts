import { compareNewestFirst } from "@kithline/domain/instants";
import { deduplicateBy } from "@kithline/domain/objects";
import { foldText } from "@kithline/domain/text";
import { createSelector } from "@reduxjs/toolkit";
import { selectActiveContacts } from "store/records/selectors";

const MAX_SUGGESTION_COUNT = 6;

interface KnownPlace {
  name: string;
  foldedName: string;
}

/** The places where I met my contacts, most recent first, each in its most recent spelling. */
export const selectKnownPlaces = createSelector(selectActiveContacts, (contacts): KnownPlace[] => {
  const lastInstants = new Map<string, string>();
  for (const { place, connectedAt } of contacts) {
    if (place && connectedAt > (lastInstants.get(place) ?? "")) {
      lastInstants.set(place, connectedAt);
    }
  }
  const places = [...lastInstants]
    .sort((first, second) => compareNewestFirst(first[1], second[1]))
    .map(([name]) => ({ name, foldedName: foldText(name) }));
  return deduplicateBy(places, (place) => place.foldedName);
});

export function suggestPlaces(places: readonly KnownPlace[], text: string): string[] {
  const foldedText = foldText(text.trim());
  return places
    .filter(({ name, foldedName }) => name !== text && foldedName.includes(foldedText))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((place) => place.name);
}
