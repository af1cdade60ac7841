import type { Circle } from "@kithline/domain/circles/circle";
import { createPost } from "@kithline/domain/circles/commands";
import { createId } from "@kithline/domain/ids";
import ImagePlusIcon from "lucide-react-native/icons/image-plus";
import type { ReactNode } from "react";
import { DrawerFooter } from "core/drawer/DrawerFooter";
import { useDrawer } from "core/drawer/use-drawer";
import type { PickedMedia } from "core/services/data-services";
import { useServices } from "core/services/use-services";
import { MediaTile } from "features/media";
import { Button } from "shared/components/Button";
import { Notice } from "shared/components/Notice";
import { Sheet } from "shared/components/Sheet";
import { TextField } from "shared/components/TextField";
import { showErrorToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { useSheetDiscardGuard } from "shared/hooks/use-discard-guard";
import { useForm } from "shared/hooks/use-form";
import { submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { POST_ASPECT_RATIO } from "./PostItem";
import { SectionAction } from "./SectionAction";

const postFormSchema = createPost.route.body.pick({ caption: true });

function PostSheet({ circle, media }: { circle: Circle; media: PickedMedia }): ReactNode {
  const dispatch = useAppDispatch();
  const { closeDrawer } = useDrawer();
  const mediaFields = { mediaUrl: media.uri, mediaType: media.mediaType };
  const form = useForm({
    initialValues: { caption: "" },
    schema: postFormSchema,
    async onSubmit({ caption }) {
      const post = { id: createId(), circleId: circle.id, caption, ...mediaFields };
      await dispatch(submitCommand(createPost, post, { attachment: { field: "mediaUrl", media } }));
      closeDrawer();
    },
  });
  useSheetDiscardGuard(form.hasUnsavedChanges);

  return (
    <Sheet title="New post" description={`Everyone in ${circle.name} will see it.`}>
      <MediaTile media={mediaFields} aspectRatio={POST_ASPECT_RATIO} />
      <TextField
        multiline
        label="Caption"
        placeholder="Say something about it"
        {...form.getTextFieldProps("caption")}
      />
      <DrawerFooter>
        <Notice message={form.submitError} />
        <Button label="Share post" isLoading={form.isSubmitting} onPress={form.submit} />
      </DrawerFooter>
    </Sheet>
  );
}

export function PostButton({ circle }: { circle: Circle }): ReactNode {
  const { mediaPicker } = useServices();
  const { openDrawer } = useDrawer();
  const pickMedia = useAsyncAction(async () => {
    const media = await mediaPicker.pickMedia({ mediaTypes: ["image", "video"] });
    if (media) openDrawer(<PostSheet circle={circle} media={media} />);
  }, showErrorToast);
  return <SectionAction icon={ImagePlusIcon} label="Post" onPress={() => pickMedia.run()} />;
}
