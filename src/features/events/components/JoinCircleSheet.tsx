import { buildCard, SHAREABLE_FIELDS, type ShareableField } from "@kithline/domain/profile/card";
import { updateProfile } from "@kithline/domain/profile/commands";
import { shortenUrl } from "@kithline/domain/profile/social-links";
import type { User } from "@kithline/domain/profile/user";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { toggleSharedField, UnreachableCardNotice } from "features/profile";
import { Avatar } from "shared/components/Avatar";
import { Button } from "shared/components/Button";
import { Notice } from "shared/components/Notice";
import { Panel } from "shared/components/Panel";
import { Sheet } from "shared/components/Sheet";
import { Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { showErrorToast } from "shared/components/Toast";
import { Toggle } from "shared/components/Toggle";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { useUser } from "store/session/use-user";
import { submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { useJoinEvent } from "../hooks/use-join-event";

const FIELD_LABELS: Record<ShareableField, string> = {
  title: "Title",
  company: "Company",
  phone: "Phone",
  email: "Email",
  bio: "Bio",
  photoUrl: "Photo",
  socialLinks: "Links",
};

function formatFieldValue(user: User, field: ShareableField): string | null {
  if (field === "socialLinks") return user.socialLinks.map(({ url }) => shortenUrl(url)).join("\n");
  return field === "photoUrl" ? user.photoUrl && "Your profile photo" : user[field];
}

interface JoinCircleSheetProps {
  /** A join code or a ticket code. */
  code: string;
  /** Replaces closing the sheet. */
  onJoined?: () => void;
}

/** Shows exactly what joining shares. The button is not pinned, so every field comes before it. */
export function JoinCircleSheet({ code, onJoined }: JoinCircleSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const { closeDrawer } = useDrawer();
  const user = useUser();
  const card = buildCard(user, "full");
  const joinEvent = useJoinEvent(code);
  const join = useAsyncAction(() => joinEvent({ joinCircle: true }).then(onJoined ?? closeDrawer));

  function setFieldShared(field: ShareableField, isShared: boolean, email?: string): void {
    const sharedFields = toggleSharedField(user.sharedFields, field, isShared);
    dispatch(submitCommand(updateProfile, { sharedFields, email })).catch(showErrorToast);
  }

  return (
    <Sheet
      title="What you'll share"
      description="The organizer and everyone in this event's circle, now or later, can save this card. You get the cards they share. Other guests see at most your name, role and photo."
    >
      <Panel>
        <Row gap="md">
          <Avatar person={card} />
          <Text weight="semibold">{card.name}</Text>
        </Row>
        {SHAREABLE_FIELDS.map((field) => {
          const value = formatFieldValue(user, field);
          return value ? (
            <Toggle
              key={field}
              label={FIELD_LABELS[field]}
              description={field in card ? value : "Not shared, here or anywhere else"}
              value={field in card}
              onChange={(isShared) => setFieldShared(field, isShared)}
            />
          ) : null;
        })}
      </Panel>
      <UnreachableCardNotice
        profile={user}
        onUseEmail={(email) => setFieldShared("email", true, email)}
      />
      <Notice message={join.errorMessage} />
      <Button label="Share and join" isLoading={join.isPending} onPress={() => join.run()} />
    </Sheet>
  );
}
