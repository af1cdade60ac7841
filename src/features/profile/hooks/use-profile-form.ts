import { pickChangedFields } from "@kithline/domain/objects";
import type { ShareableField } from "@kithline/domain/profile/card";
import { updateProfile } from "@kithline/domain/profile/commands";
import { profileInputSchema } from "@kithline/domain/profile/routes";
import type { SocialLink } from "@kithline/domain/profile/social-links";
import { useState } from "react";
import { type Form, useForm } from "shared/hooks/use-form";
import { useUser } from "store/session/use-user";
import { buildCommandCall, type CommandCall } from "store/sync/command-call";
import { submitCommands } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

export interface ProfileFormValues {
  name: string;
  title: string;
  company: string;
  phone: string;
  email: string;
  bio: string;
  photoUrl: string | null;
  socialLinks: SocialLink[];
  sharedFields: ShareableField[];
  discoverable: boolean;
}

/** A new photo is a second write, so that the text reaches the server without waiting for it. */
function buildPhotoCall(uri: string): CommandCall {
  const attachment = { field: "photoUrl", media: { uri, mediaType: "image" } } as const;
  return buildCommandCall(updateProfile, { photoUrl: uri }, { attachment });
}

export function useProfileForm(onSaved?: () => void): Form<ProfileFormValues> {
  const dispatch = useAppDispatch();
  // Comparing with the user as first shown keeps another device's edits out of this patch.
  const [user] = useState(useUser());
  const initialValues: ProfileFormValues = {
    name: user.name || (user.suggestedName ?? ""),
    title: user.title ?? "",
    company: user.company ?? "",
    phone: user.phone ?? "",
    email: user.email ?? "",
    bio: user.bio ?? "",
    photoUrl: user.photoUrl,
    socialLinks: user.socialLinks,
    sharedFields: user.sharedFields,
    discoverable: user.discoverable,
  };

  return useForm({
    initialValues,
    schema: profileInputSchema,
    async onSubmit(profile) {
      const patch = pickChangedFields(user, profile);
      const calls = patch.photoUrl
        ? [
            buildCommandCall(updateProfile, { ...patch, photoUrl: undefined }),
            buildPhotoCall(patch.photoUrl),
          ]
        : [buildCommandCall(updateProfile, patch)];
      await dispatch(submitCommands(calls));
      onSaved?.();
    },
  });
}
