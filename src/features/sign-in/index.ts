export { CodeInput } from "./components/CodeInput";
export { useSignOut } from "./hooks/use-sign-out";
export { SignInPage } from "./pages/SignInPage";
export { VerifyCodePage } from "./pages/VerifyCodePage";
