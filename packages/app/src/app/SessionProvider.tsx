import { type ReactNode, useEffect, useState } from "react";
import { useServices } from "@/hooks/useServices";
import { SessionContext } from "@/hooks/useSession";
import { openSession, type Session } from "@/stores/session";

interface SessionProviderProps {
  userId: string;
  children: ReactNode;
}

export function SessionProvider({ userId, children }: SessionProviderProps): ReactNode {
  const services = useServices();
  const [session, setSession] = useState<Session | null>(null);
  useEffect(() => {
    const openedSession = openSession(userId, services);
    setSession(openedSession);
    return openedSession.close;
  }, [userId, services]);

  return session && <SessionContext value={session}>{children}</SessionContext>;
}
