import BookUserIcon from "lucide-react-native/icons/book-user";
import FileUpIcon from "lucide-react-native/icons/file-up";
import ImportIcon from "lucide-react-native/icons/import";
import type { ReactNode } from "react";
import { useServices } from "core/services/use-services";
import { Button } from "shared/components/Button";
import { IconBadge } from "shared/components/IconBadge";
import { Notice } from "shared/components/Notice";
import { ScrollPage } from "shared/components/ScrollPage";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { type ChosenSource, useImportSources } from "../hooks/use-import-sources";
import { LastImportPanel } from "./LastImportPanel";
import { SourceGuides } from "./SourceGuides";

export function SourceChooser({
  onChosen,
}: {
  onChosen: (chosen: ChosenSource) => void;
}): ReactNode {
  const { externalApps } = useServices();
  const sources = useImportSources(onChosen);

  const footer = (
    <>
      <Notice message={sources.errorMessage} />
      {sources.isAccessDenied && (
        <Notice
          tone="amber"
          message="Kithline isn't allowed to see your phone's contacts."
          action={{ label: "Open settings", onPress: externalApps.openSystemSettings }}
        />
      )}
      <Button
        icon={FileUpIcon}
        label={sources.isReading ? "Reading contacts" : "Choose a file"}
        isLoading={sources.isReading}
        onPress={sources.chooseFile}
      />
      {sources.chooseAddressBook && (
        <Button
          variant="secondary"
          icon={BookUserIcon}
          label="Pick from my phone"
          disabled={sources.isReading}
          onPress={sources.chooseAddressBook}
        />
      )}
    </>
  );

  return (
    <ScrollPage title="Import" footer={footer}>
      <Column gutter gap="xl">
        <LastImportPanel />
        <Column align="center" gap="md">
          <IconBadge icon={ImportIcon} tone="accent" size={64} />
          <Column gap="xs">
            <Text variant="title" align="center" role="heading">
              Bring your network in
            </Text>
            <Text variant="small" color="secondary" align="center">
              Choose a CSV or vCard file. You see who is in it before anyone is added.
            </Text>
          </Column>
        </Column>
        <SourceGuides />
      </Column>
    </ScrollPage>
  );
}
