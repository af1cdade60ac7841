import CameraIcon from "lucide-react-native/icons/camera";
import TrashIcon from "lucide-react-native/icons/trash";
import UserIcon from "lucide-react-native/icons/user";
import type { ReactNode } from "react";
import { useServices } from "core/services/use-services";
import { Avatar } from "shared/components/Avatar";
import { Button } from "shared/components/Button";
import { IconBadge } from "shared/components/IconBadge";
import { IconButton } from "shared/components/IconButton";
import { Row } from "shared/components/Stack";
import { showErrorToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";

const PHOTO_SIZE = 64;

interface PhotoFieldProps {
  person: { name: string; photoUrl: string | null };
  onChange: (photoUri: string | null) => void;
  accessory: ReactNode;
}

export function PhotoField({ person, onChange, accessory }: PhotoFieldProps): ReactNode {
  const { mediaPicker } = useServices();
  const pickPhoto = useAsyncAction(async () => {
    const photo = await mediaPicker.pickMedia({ mediaTypes: ["image"], isSquare: true });
    if (photo) onChange(photo.uri);
  }, showErrorToast);

  return (
    <Row gap="md">
      {person.name || person.photoUrl ? (
        <Avatar person={person} size={PHOTO_SIZE} />
      ) : (
        <IconBadge icon={UserIcon} size={PHOTO_SIZE} />
      )}
      <Row fill wrap gap="sm">
        {person.photoUrl ? (
          <>
            <IconButton icon={CameraIcon} label="Change photo" onPress={() => pickPhoto.run()} />
            <IconButton icon={TrashIcon} label="Remove photo" onPress={() => onChange(null)} />
          </>
        ) : (
          <Button
            variant="secondary"
            size="small"
            icon={CameraIcon}
            label="Add photo"
            onPress={() => pickPhoto.run()}
          />
        )}
      </Row>
      {accessory}
    </Row>
  );
}
