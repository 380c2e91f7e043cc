import AsyncStorage from "@react-native-async-storage/async-storage";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { renderAsync } from "@testing-library/react-native";
import { WriteQueue } from "@turncard/lib/sync/writeQueue";
import { createMemoryStorage } from "@turncard/lib/testing/createMemoryStorage";
import { noop } from "es-toolkit";
import type { ReactElement, ReactNode } from "react";
import type { LiveSource } from "@/api/liveSource";
import { ServerClock } from "@/api/ServerClock";
import { CurrentUserContext } from "@/hooks/useCurrentUser";
import { ServicesContext } from "@/hooks/useServices";
import { SessionContext } from "@/hooks/useSession";
import type { AppServices, PagerProps } from "@/services/appServices";
import { LiveDataCache } from "@/stores/LiveDataCache";
import type { Session } from "@/stores/session";
import { DialogHost } from "@/ui/Dialog";
import { TEST_USER } from "./buildOutingState";

const TestStack = createNativeStackNavigator();

interface RenderOptions {
  /** The value of each live source that has loaded. */
  liveValues?: readonly [source: LiveSource<unknown>, value: unknown][];
  /** Answers every callable; receives its definition and request. */
  callFunction?: jest.Mock;
  services?: Partial<AppServices>;
}

function SinglePagePager({ pageIndex, children }: PagerProps): ReactNode {
  return children[pageIndex];
}

function throwError(error: unknown): never {
  throw error;
}

/** Renders `element` as a screen of `TEST_USER`. The returned session's queue never sends, so tests can inspect it. */
export async function renderWithSession(element: ReactElement, options: RenderOptions = {}): Promise<Session> {
  const { liveValues = [], callFunction = jest.fn() } = options;
  const services = {
    webUrl: "https://turncard.test",
    Pager: SinglePagePager,
    reportError: throwError,
    ...options.services,
  } as AppServices;
  const session: Session = {
    userId: TEST_USER.id,
    clock: new ServerClock(services.firebase),
    liveData: new LiveDataCache(TEST_USER.id, services),
    writeQueue: new WriteQueue({
      storage: createMemoryStorage(),
      storageKey: "queue",
      isOnline: () => false,
      sendBatch: jest.fn(),
      reportError: throwError,
    }),
    callFunction,
    close: noop,
  };
  jest.spyOn(session.liveData, "retainSource").mockReturnValue(noop);
  session.liveData.store.setState(Object.fromEntries(liveValues.map(([source, value]) => [source.key, { value }])));
  await AsyncStorage.clear();

  await renderAsync(element, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <SessionContext value={session}>
          <CurrentUserContext value={TEST_USER}>
            <NavigationContainer>
              <TestStack.Navigator screenOptions={{ headerShown: false }}>
                <TestStack.Screen name="Test">{() => children}</TestStack.Screen>
              </TestStack.Navigator>
            </NavigationContainer>
            <DialogHost />
          </CurrentUserContext>
        </SessionContext>
      </ServicesContext>
    ),
  });
  return session;
}

export function getQueuedPayloads({ writeQueue }: Session): unknown[] {
  return writeQueue.store.getState().writes.map((write) => write.payload);
}
