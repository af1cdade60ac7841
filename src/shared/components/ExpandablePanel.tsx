import { Fragment, type ReactElement, type ReactNode, useState } from "react";
import { Button } from "./Button";
import { Divider } from "./Divider";
import { Panel } from "./Panel";
import { Row } from "./Stack";

const COLLAPSED_ROW_COUNT = 2;
const PAGE_SIZE = 20;

/** Shows the first of the keyed `rows` and the others on request, so what follows stays in view. */
export function ExpandablePanel({ rows }: { rows: readonly ReactElement[] }): ReactNode {
  const [rowLimit, setRowLimit] = useState(COLLAPSED_ROW_COUNT);
  if (rows.length === 0) return null;

  return (
    <Panel isPadded={false}>
      {rows.slice(0, rowLimit).map((row, index) => (
        <Fragment key={row.key}>
          {row}
          {index < rows.length - 1 && <Divider />}
        </Fragment>
      ))}
      {rows.length > COLLAPSED_ROW_COUNT && (
        <Row>
          {rowLimit > COLLAPSED_ROW_COUNT && (
            <Button
              fill
              variant="link"
              label="Show fewer"
              onPress={() => setRowLimit(COLLAPSED_ROW_COUNT)}
            />
          )}
          {rows.length > rowLimit && (
            <Button
              fill
              variant="link"
              label={`Show ${Math.min(rows.length - rowLimit, PAGE_SIZE)} more`}
              onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
            />
          )}
        </Row>
      )}
    </Panel>
  );
}
