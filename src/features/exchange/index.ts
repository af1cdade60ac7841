export { CardSummary } from "./components/CardSummary";
export { LinkedCodeOpener } from "./components/LinkedCodeOpener";
export { ScanMessage } from "./components/ScanMessage";
export { ScannerView } from "./components/ScannerView";
export { useExchangeNotices } from "./hooks/use-exchange-notices";
export { useFullBrightness } from "./hooks/use-full-brightness";
export { useLinkedCode } from "./hooks/use-linked-code";
