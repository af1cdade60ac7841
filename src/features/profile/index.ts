export { SocialLinksEditor } from "./components/SocialLinksEditor";
export { ProfileSetupPage } from "./pages/ProfileSetupPage";
export { describeSharedFields } from "./shared-fields";
