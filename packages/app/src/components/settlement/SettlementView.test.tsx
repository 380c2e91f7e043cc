import Clipboard from "@react-native-clipboard/clipboard";
import { fireEventAsync, screen } from "@testing-library/react-native";
import type { Ledger } from "@turncard/lib/schema/ledger";
import { openURL } from "expo-linking";
import { getLedgerSource } from "@/api/gameSources";
import { getSettingsSource } from "@/api/userSources";
import { useConnectivityStore } from "@/stores/connectivityStore";
import type { Session } from "@/stores/session";
import { TEST_USER } from "@/testing/buildOutingState";
import { renderWithSession } from "@/testing/renderWithSession";
import { SettlementView } from "./SettlementView";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));

const SAM_OWES_MAYA: Ledger = {
  id: "final",
  scope: { kind: "outing", id: "outing" },
  groupId: "group",
  tripId: null,
  days: [],
  accounts: [
    { id: "sam", entryId: null, userId: TEST_USER.id, name: "Sam Whitlock", balanceCents: -1250, items: [] },
    { id: "maya", entryId: null, userId: "maya", name: "Maya Ortiz", balanceCents: 1250, items: [] },
  ],
  transfers: [{ fromId: "sam", toId: "maya", amountCents: 1250, paymentId: null }],
  payees: [{ accountId: "maya", venmoUsername: "maya-o" }],
  memberIds: [],
  owedMemberIds: [],
  owedUserIds: [],
};

function renderSettlement(overrides: Partial<Ledger> = {}): Promise<Session> {
  const { scope } = SAM_OWES_MAYA;
  return renderWithSession(<SettlementView scope={scope} eventName="Saturday Skins" isCaptain={false} />, {
    liveValues: [
      [getLedgerSource(scope), { ...SAM_OWES_MAYA, ...overrides }],
      [getSettingsSource(TEST_USER.id), null],
    ],
  });
}

function pressButton(name: string): Promise<void> {
  return fireEventAsync.press(screen.getByRole("button", { name }));
}

beforeEach(() => {
  useConnectivityStore.setState({ isOnline: true });
  jest.mocked(openURL).mockReset().mockResolvedValue(true);
});

test("opens the Venmo app with the payee, the amount and the note", async () => {
  await renderSettlement();

  await pressButton("Pay with Venmo");

  expect(jest.mocked(openURL).mock.calls).toEqual([
    ["venmo://paycharge?txn=pay&recipients=maya-o&amount=12.50&note=Saturday%20Skins"],
  ]);
});

test("opens Venmo's website when the app link is rejected", async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error("no app handles venmo://"));
  await renderSettlement();

  await pressButton("Pay with Venmo");

  expect(openURL).toHaveBeenLastCalledWith("https://venmo.com/maya-o?txn=pay&amount=12.50&note=Saturday%20Skins");
});

test("marks nothing as paid by opening Venmo", async () => {
  const session = await renderSettlement();

  await pressButton("Pay with Venmo");

  expect(screen.getByText("Mark as paid")).toBeOnTheScreen();
  expect(session.callFunction).not.toHaveBeenCalled();
});

test("lets the payer type a username that the payee has not given", async () => {
  await renderSettlement({ payees: [] });
  await pressButton("Pay with Venmo");

  await fireEventAsync.changeText(screen.getByLabelText("Venmo username"), "@typed");
  await pressButton("Open Venmo");

  expect(openURL).toHaveBeenCalledWith(expect.stringContaining("recipients=typed&"));
});

test("copies the amount", async () => {
  await renderSettlement({ payees: [] });
  await pressButton("Pay with Venmo");

  await pressButton("Copy amount");

  expect(Clipboard.setString).toHaveBeenCalledWith("12.50");
});

test("tells an offline payer to come back with signal", async () => {
  useConnectivityStore.setState({ isOnline: false });

  await renderSettlement();

  expect(screen.getByText("Come back with signal to pay with Venmo or mark this paid.")).toBeOnTheScreen();
});

test("disables marking a listed payment while offline", async () => {
  useConnectivityStore.setState({ isOnline: false });
  await renderSettlement();

  await pressButton("Sam Whitlock pays Maya Ortiz $12.50");

  expect(screen.getByRole("button", { name: "Mark as paid" })).toBeDisabled();
});

test("stops asking a winner for a username once they decline", async () => {
  await renderSettlement({ transfers: [{ fromId: "maya", toId: "sam", amountCents: 500, paymentId: null }] });

  await pressButton("No thanks");

  expect(screen.queryByLabelText("Your Venmo username")).toBeNull();
});
