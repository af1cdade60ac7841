import type { ReactNode } from "react";
import { View } from "react-native";
import { useDrawer } from "core/drawer/use-drawer";
import { ListRow } from "shared/components/ListRow";
import { buildCheckboxRowProps } from "shared/components/PersonRow";
import { Sheet } from "shared/components/Sheet";
import { usePreference } from "store/preferences/use-preference";
import type { ContactOrder } from "store/search/contact-order";
import { CONTACT_ORDER } from "../preferences";

export const ORDER_LABELS: Record<ContactOrder, { long: string; short: string }> = {
  name: { long: "Name", short: "A–Z" },
  connectedAt: { long: "Recently connected", short: "Newest" },
  lastContactAt: { long: "Longest without contact", short: "Out of touch" },
};

const ORDERS = Object.keys(ORDER_LABELS) as ContactOrder[];

export function SortSheet(): ReactNode {
  const { closeDrawer } = useDrawer();
  const [selectedOrder, setOrder] = usePreference(CONTACT_ORDER);
  return (
    <Sheet isList title="Sort by">
      <View role="radiogroup" aria-label="Sort by">
        {ORDERS.map((order) => (
          <ListRow
            key={order}
            title={ORDER_LABELS[order].long}
            hasDivider={false}
            {...buildCheckboxRowProps(order === selectedOrder)}
            role="radio"
            onPress={() => {
              closeDrawer();
              setOrder(order);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
