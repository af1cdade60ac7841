export { TextBubble } from "./components/TextBubble";
export { useMessageContact } from "./hooks/use-message-contact";
