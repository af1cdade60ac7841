export { SocialLinksEditor } from "./components/SocialLinksEditor";
export { UnreachableCardNotice } from "./components/UnreachableCardNotice";
export { ProfileSetupPage } from "./pages/ProfileSetupPage";
export { describeSharedFields, toggleSharedField } from "./shared-fields";
