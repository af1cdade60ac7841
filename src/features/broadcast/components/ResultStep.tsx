import type { LucideIcon } from "lucide-react-native";
import CheckIcon from "lucide-react-native/icons/check";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import MegaphoneIcon from "lucide-react-native/icons/megaphone";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import type { Tone } from "core/theme/theme";
import { Button } from "shared/components/Button";
import { IconBadge } from "shared/components/IconBadge";
import { Page } from "shared/components/Page";
import { Panel } from "shared/components/Panel";
import { ProgressBar } from "shared/components/ProgressBar";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { showErrorToast } from "shared/components/Toast";
import { selectIsOnline } from "store/network/slice";
import { selectOutboxEntries } from "store/sync/selectors";
import { retryOutboxEntries } from "store/sync/thunks";
import { useAppDispatch, useAppSelector } from "store/use-store";
import type { UnreachablePerson } from "../audience";
import { buildDeliveryReport, type Delivery, type DeliveryReport } from "../deliveries";
import { useUnreachableSection } from "../hooks/use-unreachable-section";
import { PeopleSections } from "./PeopleSections";

function describeReport(
  { waiting, failed }: DeliveryReport,
  isOnline: boolean,
): { icon: LucideIcon; tone: Tone; title: string } {
  if (waiting.length > 0) {
    return isOnline
      ? { icon: MegaphoneIcon, tone: "blue", title: "Sending" }
      : { icon: CloudOffIcon, tone: "amber", title: "Waiting for a signal" };
  }
  return failed.length > 0
    ? { icon: CircleAlertIcon, tone: "red", title: "Not everyone got it" }
    : { icon: CheckIcon, tone: "accent", title: "Broadcast sent" };
}

function ReportSummary({ report }: { report: DeliveryReport }): ReactNode {
  const { icon, tone, title } = describeReport(report, useAppSelector(selectIsOnline));
  const { sent, failed, waiting } = report;
  const settledCount = sent.length + failed.length;
  return (
    <Column gutter>
      <Panel>
        <Row gap="md">
          <IconBadge icon={icon} tone={tone} size={48} />
          <Column fill>
            <Text variant="title" role="heading">
              {title}
            </Text>
            <Text variant="small" color="secondary" role="status">
              {`${sent.length} sent · ${failed.length} failed`}
            </Text>
          </Column>
        </Row>
        {waiting.length > 0 && (
          <>
            <ProgressBar
              label="Broadcast progress"
              fraction={settledCount / (settledCount + waiting.length)}
            />
            <Text variant="small" color="secondary">
              You can leave this page. Sending continues whenever the app is open and online.
            </Text>
          </>
        )}
      </Panel>
    </Column>
  );
}

interface ResultStepProps {
  deliveries: readonly Delivery[];
  unreachable: readonly UnreachablePerson[];
  text: string;
}

export function ResultStep({ deliveries, unreachable, text }: ResultStepProps): ReactNode {
  const dispatch = useAppDispatch();
  const { goBack } = useAppNavigation();
  const unreachableSection = useUnreachableSection(unreachable, text);
  const report = buildDeliveryReport(deliveries, useAppSelector(selectOutboxEntries));
  const { sent, failed, waiting } = report;

  function retryFailed(): void {
    dispatch(retryOutboxEntries(failed.map(({ entryId }) => entryId))).catch(showErrorToast);
  }

  return (
    <Page
      title="Broadcast"
      footer={
        <Row gap="sm">
          {failed.length > 0 && (
            <Button fill variant="secondary" label="Retry" onPress={retryFailed} />
          )}
          <Button fill label="Done" onPress={goBack} />
        </Row>
      }
    >
      <PeopleSections
        header={<ReportSummary report={report} />}
        sections={[
          {
            title: "Failed",
            rows: failed.map(({ recipient, reason }) => ({ person: recipient, subtitle: reason })),
          },
          { title: "Sent", rows: sent.map((person) => ({ person })) },
          { title: "Sending", rows: waiting.map((person) => ({ person })) },
          unreachableSection,
        ]}
      />
    </Page>
  );
}
