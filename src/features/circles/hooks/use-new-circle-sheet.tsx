import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { CircleFormSheet } from "../components/CircleFormSheet";

/** Returns a function that opens the form, and then the circle that it creates. */
export function useNewCircleSheet(): () => void {
  const { openDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  return () =>
    openDrawer(<CircleFormSheet onSaved={(circleId) => openPage("Circle", { circleId })} />);
}
