import { formatCode } from "@kithline/domain/codes/codes";
import { buildCard } from "@kithline/domain/profile/card";
import { profileRoutes } from "@kithline/domain/profile/routes";
import CopyIcon from "lucide-react-native/icons/copy";
import EyeIcon from "lucide-react-native/icons/eye";
import InfoIcon from "lucide-react-native/icons/info";
import RefreshIcon from "lucide-react-native/icons/refresh-cw";
import ScanLineIcon from "lucide-react-native/icons/scan-line";
import ShareIcon from "lucide-react-native/icons/share";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { useServices } from "core/services/use-services";
import { layout } from "core/theme/theme";
import { describeSharedFields } from "features/profile";
import { Button } from "shared/components/Button";
import { DetailLine } from "shared/components/DetailLine";
import { Icon } from "shared/components/Icon";
import { IconButton } from "shared/components/IconButton";
import { Notice } from "shared/components/Notice";
import { PillTabs } from "shared/components/PillTabs";
import { ScrollPage } from "shared/components/ScrollPage";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { showErrorToast, showToast } from "shared/components/Toast";
import { Touchable } from "shared/components/Touchable";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { useConfirm } from "shared/hooks/use-confirm";
import { selectIsOnline } from "store/network/slice";
import { usePreference } from "store/preferences/use-preference";
import { useUser } from "store/session/use-user";
import { callRouteAndPull } from "store/sync/thunks";
import { useAppDispatch, useAppSelector } from "store/use-store";
import { QrCard } from "../components/QrCard";
import { useFullBrightness } from "../hooks/use-full-brightness";
import { buildQrContent, QR_FORM_OPTIONS, QR_FORM_PREFERENCE, type QrForm } from "../qr-forms";

export function MyQrPage(): ReactNode {
  const user = useUser();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { serverUrl, sharing } = useServices();
  const { openPage, replacePage } = useAppNavigation();
  const cardRef = useRef<View>(null);
  const card = buildCard(user, "full");
  const formattedCode = formatCode(user.shareToken);
  useFullBrightness();

  const isOnline = useAppSelector(selectIsOnline);
  const [preferredForm, setPreferredForm] = usePreference(QR_FORM_PREFERENCE);
  // A form picked for one person without the app is not remembered.
  const [temporaryForm, setTemporaryForm] = useState<QrForm>();
  const form = temporaryForm ?? preferredForm;
  const { qrValue, clipboard, explanation } = buildQrContent(
    form,
    card,
    user.shareToken,
    serverUrl,
  );

  function selectForm(selectedForm: QrForm): void {
    setTemporaryForm(undefined);
    setPreferredForm(selectedForm);
  }

  const shareImage = useAsyncAction(async () => {
    // In a browser this library brings html2canvas, which nothing else needs.
    const { captureRef } = await import("react-native-view-shot");
    await sharing.sharePng(await captureRef(cardRef, { result: "base64" }), "kithline-card.png");
  }, showErrorToast);

  const copyCode = useAsyncAction(async () => {
    await sharing.copyText(clipboard.text);
    showToast(`${clipboard.label} copied.`);
  }, showErrorToast);

  function confirmRefresh(): void {
    confirm({
      title: "Refresh your code?",
      message:
        "Your current code and any pictures of it stop working. People who already have your card keep it.",
      confirmLabel: "Get a new code",
      onConfirm: () => dispatch(callRouteAndPull(profileRoutes.refreshShareToken, {})),
    });
  }

  return (
    <ScrollPage
      title="My QR"
      right={<IconButton icon={ScanLineIcon} label="Scan" onPress={() => replacePage("Scanner")} />}
    >
      <Column gutter gap="sm">
        <Row justify="center">
          <PillTabs
            label="Kind of code"
            options={QR_FORM_OPTIONS}
            value={form}
            onChange={selectForm}
          />
        </Row>
        <View ref={cardRef} collapsable={false}>
          <QrCard card={card} qrValue={qrValue} isDense={form === "offline"}>
            <Touchable
              aria-label={`Copy ${clipboard.label.toLowerCase()} ${formattedCode}`}
              onPress={() => copyCode.run()}
            >
              <Row gap="sm" style={styles.code}>
                <Text variant="small" color="secondary">
                  {formattedCode}
                </Text>
                <Icon icon={CopyIcon} size={16} color="hint" />
              </Row>
            </Touchable>
          </QrCard>
        </View>
        <Notice
          icon={InfoIcon}
          tone={form === "offline" ? "amber" : "accent"}
          message={explanation}
        />
        <DetailLine
          icon={EyeIcon}
          text={`Shares ${describeSharedFields(card)}`}
          action={{ label: "Change", onPress: () => openPage("Profile") }}
        />
        <Row gap="sm">
          <Button
            fill
            variant="secondary"
            icon={RefreshIcon}
            label="Refresh code"
            onPress={confirmRefresh}
          />
          <Button
            fill
            icon={ShareIcon}
            label="Share image"
            isLoading={shareImage.isPending}
            onPress={() => shareImage.run()}
          />
        </Row>
        {form === "app" && (
          <Button
            variant="link"
            label="They don't have Kithline?"
            onPress={() => setTemporaryForm(isOnline ? "web" : "offline")}
          />
        )}
      </Column>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({ code: { minHeight: layout.touchTarget } });
