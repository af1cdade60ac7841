import type { ReportTarget } from "@kithline/domain/safety/report";
import { useDrawer } from "core/drawer/use-drawer";
import { ReportSheet } from "../components/ReportSheet";

/** Returns a function that opens the report form for a member, a message or a post. */
export function useReportSheet(): (target: ReportTarget) => void {
  const { openDrawer } = useDrawer();
  return (target) => openDrawer(<ReportSheet target={target} />);
}
