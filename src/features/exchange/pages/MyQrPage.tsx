import { buildAppLink, formatCode } from "@kithline/domain/codes/codes";
import { buildCard } from "@kithline/domain/profile/card";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { useFocusEffect } from "@react-navigation/native";
import CopyIcon from "lucide-react-native/icons/copy";
import EyeIcon from "lucide-react-native/icons/eye";
import RefreshIcon from "lucide-react-native/icons/refresh-cw";
import ScanLineIcon from "lucide-react-native/icons/scan-line";
import ShareIcon from "lucide-react-native/icons/share";
import { type ReactNode, useCallback, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { useServices } from "core/services/use-services";
import { layout } from "core/theme/theme";
import { describeSharedFields } from "features/profile";
import { Button } from "shared/components/Button";
import { DetailLine } from "shared/components/DetailLine";
import { Icon } from "shared/components/Icon";
import { IconButton } from "shared/components/IconButton";
import { ScrollPage } from "shared/components/ScrollPage";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { showErrorToast, showToast } from "shared/components/Toast";
import { Touchable } from "shared/components/Touchable";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { useConfirm } from "shared/hooks/use-confirm";
import { useUser } from "store/session/use-user";
import { callRouteAndPull } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { QrCard } from "../components/QrCard";

export function MyQrPage(): ReactNode {
  const user = useUser();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { display, sharing } = useServices();
  const { openPage, replacePage } = useAppNavigation();
  const cardRef = useRef<View>(null);
  const card = buildCard(user, "full");
  const formattedCode = formatCode(user.shareToken);

  useFocusEffect(
    useCallback(() => {
      void display.setFullBrightness(true);
      return () => void display.setFullBrightness(false);
    }, [display]),
  );

  const shareImage = useAsyncAction(async () => {
    await sharing.sharePng(await captureRef(cardRef, { result: "base64" }), "kithline-card.png");
  }, showErrorToast);

  const copyCode = useAsyncAction(async () => {
    await sharing.copyText(formattedCode);
    showToast("Code copied.");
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
      <Column gutter gap="xs">
        <View ref={cardRef} collapsable={false}>
          <QrCard card={card} qrValue={buildAppLink(user.shareToken)}>
            <Touchable aria-label={`Copy code ${formattedCode}`} onPress={() => copyCode.run()}>
              <Row gap="sm" style={styles.code}>
                <Text variant="small" color="secondary">
                  {formattedCode}
                </Text>
                <Icon icon={CopyIcon} size={16} color="hint" />
              </Row>
            </Touchable>
          </QrCard>
        </View>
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
      </Column>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({ code: { minHeight: layout.touchTarget } });
