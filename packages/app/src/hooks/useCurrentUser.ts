import type { User } from "@turncard/lib/schema/user";
import { createContext, use } from "react";

export const CurrentUserContext = createContext<User | null>(null);

export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error("useCurrentUser requires a CurrentUserContext provider");
  return user;
}
