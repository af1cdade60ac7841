import type { ContactDraft } from "@kithline/domain/formats/contact-draft";
import type { ImportCandidate, ImportPlan } from "@kithline/domain/transfer/import-plan";
import { useMemo, useState } from "react";

export interface ImportSelection {
  selectedPeople: ReadonlySet<ImportCandidate>;
  hasChoices: boolean;
  setSelected: (people: readonly ImportCandidate[], isSelected: boolean) => void;
  listDrafts: () => ContactDraft[];
}

/** Choices are kept by location, so that they survive a change of columns or of date order. */
export function useImportSelection(
  plan: ImportPlan | undefined,
  selectsNewPeople: boolean,
): ImportSelection {
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(new Map());
  const selectedPeople = useMemo(() => {
    const { newPeople = [], existingPeople = [] } = plan ?? {};
    return new Set([
      ...newPeople.filter(({ location }) => choices.get(location) ?? selectsNewPeople),
      ...existingPeople.filter(({ location }) => choices.get(location)),
    ]);
  }, [plan, choices, selectsNewPeople]);

  return {
    selectedPeople,
    hasChoices: choices.size > 0,
    setSelected(people, isSelected) {
      const newChoices = people.map(({ location }) => [location, isSelected] as const);
      setChoices((previousChoices) => new Map([...previousChoices, ...newChoices]));
    },
    listDrafts: () => [...selectedPeople].map((person) => person.draft),
  };
}
