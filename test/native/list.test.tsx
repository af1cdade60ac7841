import { act, render, renderHook, screen } from "@testing-library/react-native";
import { List } from "shared/components/List";
import { useGradualItems } from "shared/hooks/use-gradual-items";

describe("a late layout event", () => {
  function renderCell(onLayout) {
    const Cell = List({ data: [], renderItem: () => null }).props.CellRendererComponent;
    render(<Cell testID="cell" onLayout={onLayout} />);
    return { Cell, sendLateEvent: screen.getByTestId("cell").props.onLayout };
  }

  test("is dropped once its row is removed", () => {
    const onLayout = jest.fn();
    const { sendLateEvent } = renderCell(onLayout);
    screen.unmount();
    sendLateEvent("event");
    expect(onLayout).not.toHaveBeenCalled();
  });

  test("goes to the callback for the row's new index", () => {
    const [oldOnLayout, newOnLayout] = [jest.fn(), jest.fn()];
    const { Cell, sendLateEvent } = renderCell(oldOnLayout);
    screen.rerender(<Cell testID="cell" onLayout={newOnLayout} />);
    sendLateEvent("event");
    expect([oldOnLayout.mock.calls, newOnLayout.mock.calls]).toEqual([[], [["event"]]]);
  });
});

describe("search results", () => {
  const items = Array.from({ length: 100 }, (_unused, index) => index);
  beforeEach(() => void jest.useFakeTimers());
  afterEach(() => void jest.useRealTimers());

  function typeSearchText(results: number[]) {
    const hook = renderHook((text: string) => useGradualItems(results, text), { initialProps: "" });
    hook.rerender("a");
    return hook.result;
  }

  test("stop at eight items during typing", () => {
    expect(typeSearchText(items).current).toEqual(items.slice(0, 8));
  });

  test.each([0, 9, 100])("show all %i items after a pause", (itemCount) => {
    const results = items.slice(0, itemCount);
    const shownItems = typeSearchText(results);
    while (jest.getTimerCount() > 0) act(() => jest.runAllTimers());
    expect(shownItems.current).toBe(results);
  });
});
