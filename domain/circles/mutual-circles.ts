import { contactCollection } from "../contacts/contact";
import { groupBy } from "../objects";
import type { Collection } from "../sync/collection";
import type { Trigger } from "../sync/module";
import { circleCollection } from "./circle";

/** The circles that I share with the member whose user id is `id`. */
export interface MutualCircles {
  id: string;
  circleIds: string[];
}

/** A lookup that the server answers. It never enters the change feed, so a device finds nothing. */
export const mutualCirclesCollection: Collection<MutualCircles, never> = {
  name: "mutualCircles",
  label: "member",
  indexes: [],
  bucketCount: 1,
};

/** Adds newly linked contacts to `contactUserIds` of the circles that they are members of. */
export const updateContactUserIds: Trigger = async (records) => {
  const linkedUserIds = records
    .listChanges(contactCollection)
    .flatMap(({ before, after }) => (before?.linkedUserId ? [] : (after?.linkedUserId ?? [])));
  const mutualCircles = await records.getMany(mutualCirclesCollection, linkedUserIds);
  const membershipsByCircleId = groupBy(
    mutualCircles.flatMap(({ id, circleIds }) =>
      circleIds.map((circleId) => ({ circleId, userId: id })),
    ),
    (membership) => membership.circleId,
  );

  for (const circle of await records.getMany(circleCollection, [...membershipsByCircleId.keys()])) {
    const addedUserIds = membershipsByCircleId.get(circle.id)?.map(({ userId }) => userId) ?? [];
    const contactUserIds = [...new Set([...circle.contactUserIds, ...addedUserIds])];
    records.put(circleCollection, { ...circle, contactUserIds });
  }
};
