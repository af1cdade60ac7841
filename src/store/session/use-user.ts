import type { User } from "@kithline/domain/profile/user";
import { useAppSelector } from "store/use-store";
import { selectUser } from "./slice";

/** Returns the signed-in member. Only for components that unmount when the session ends. */
export function useUser(): User {
  const user = useAppSelector(selectUser);
  if (!user) throw new Error("useUser was called without a session");
  return user;
}
