import { act } from "@testing-library/react-native";
import { deletePushTokenCallable, savePushTokenCallable } from "@turncard/lib/callables/alerts";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { noop } from "es-toolkit";
import { AppState } from "react-native";
import { AlertListener } from "@/components/alerts/AlertListener";
import { AuthNavigator } from "@/navigators/AuthNavigator";
import type { PushGateway } from "@/services/alertServices";
import { useConnectivityStore } from "@/stores/connectivityStore";
import { renderWithSession } from "@/testing/renderWithSession";

const DEVICE_TOKEN = { token: "first", platform: "android" } as const;

function buildPushGateway(): jest.Mocked<PushGateway> {
  return {
    getPermission: jest.fn().mockResolvedValue("granted"),
    requestPermission: jest.fn(),
    openSettings: jest.fn(),
    register: jest.fn().mockResolvedValue(DEVICE_TOKEN),
    unregister: jest.fn().mockResolvedValue(undefined),
    onTokenChange: jest.fn().mockReturnValue(noop),
    onReceive: jest.fn().mockReturnValue(noop),
  };
}

async function reconnectPhone(): Promise<void> {
  await act(async () => useConnectivityStore.setState({ isOnline: false }));
  await act(async () => useConnectivityStore.setState({ isOnline: true }));
}

async function returnToForeground(): Promise<void> {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
    await act(async () => listener("active"));
}

beforeEach(() => jest.clearAllMocks());

describe("signed in", () => {
  test("saves the token again in the foreground after a failure", async () => {
    const callFunction = jest.fn().mockRejectedValueOnce(new RequestError("unreachable", "request timed out"));
    await renderWithSession(<AlertListener />, { callFunction, services: { pushGateway: buildPushGateway() } });

    await returnToForeground();

    expect(callFunction.mock.calls).toEqual([
      [savePushTokenCallable, DEVICE_TOKEN],
      [savePushTokenCallable, DEVICE_TOKEN],
    ]);
  });

  test("replaces the saved token when the system issues another", async () => {
    const pushGateway = buildPushGateway();
    const callFunction = jest.fn();
    await renderWithSession(<AlertListener />, { callFunction, services: { pushGateway } });

    await act(async () => pushGateway.onTokenChange.mock.lastCall?.[0]({ token: "second", platform: "android" }));

    expect(callFunction.mock.calls.slice(1)).toEqual([
      [savePushTokenCallable, { token: "second", platform: "android" }],
      [deletePushTokenCallable, { token: "first" }],
    ]);
  });
});

describe("signed out", () => {
  test("unregisters the phone once", async () => {
    const pushGateway = buildPushGateway();
    await renderWithSession(<AuthNavigator />, { services: { pushGateway } });

    await reconnectPhone();

    expect(pushGateway.unregister).toHaveBeenCalledTimes(1);
  });

  test("unregisters the phone again on reconnection after a failure", async () => {
    const pushGateway = buildPushGateway();
    pushGateway.unregister.mockRejectedValueOnce(new Error("SERVICE_NOT_AVAILABLE"));
    await renderWithSession(<AuthNavigator />, { services: { pushGateway } });

    await reconnectPhone();

    expect(pushGateway.unregister).toHaveBeenCalledTimes(2);
  });
});
