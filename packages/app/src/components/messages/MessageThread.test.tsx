import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import type { EventScope } from "@turncard/lib/schema/eventScope";
import type { Message } from "@turncard/lib/schema/message";
import { getMessagesSource } from "@/api/messageSources";
import { chatMessageWrite } from "@/api/writes/messageWrites";
import { FIRST_PAGE_SIZE } from "@/hooks/useThread";
import type { Session } from "@/stores/session";
import { getQueuedPayloads, renderWithSession } from "@/testing/renderWithSession";
import { MessageThread } from "./MessageThread";

jest.mock("expo-crypto", () => ({ randomUUID: () => "new-message" }));

const SCOPE: EventScope = { kind: "trip", id: "trip" };
const SOURCE = getMessagesSource(SCOPE, FIRST_PAGE_SIZE);

function renderThread(messages: Message[] = []): Promise<Session> {
  return renderWithSession(<MessageThread scope={SCOPE} isCaptain={false} />, { liveValues: [[SOURCE, messages]] });
}

async function sendMessage(text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText("Message"), text);
  await userEvent.press(screen.getByRole("button", { name: "Send" }));
}

test("queues a message without its surrounding whitespace", async () => {
  const session = await renderThread();

  await sendMessage("  Dinner at 7\n");

  expect(getQueuedPayloads(session)).toMatchObject([{ scope: SCOPE, text: "Dinner at 7" }]);
});

test.each([
  ["a blank message", " \n "],
  ["501 characters", "a".repeat(501)],
  ["emoji of 502 UTF-16 code units", "😀".repeat(251)],
])("does not send %s", async (_, text) => {
  const session = await renderThread();

  await sendMessage(text);

  expect(getQueuedPayloads(session)).toEqual([]);
});

test("names the limit when a message is too long", async () => {
  await renderThread();

  await sendMessage("a".repeat(503));

  expect(screen.getByText("Use 500 characters or fewer. That's 3 too many.")).toBeOnTheScreen();
});

test("offers a player no way to pin or delete another's message", async () => {
  await renderThread([{ id: "message", ownerId: "maya", authorName: "Maya", text: "Fore", kind: "chat", sentAt: 1 }]);

  await userEvent.press(screen.getByRole("button", { name: "Maya: Fore" }));

  expect(screen.getByRole("button", { name: "Report to the captains" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Pin|Delete/ })).toBeNull();
});

test("queues a rejected message again on request", async () => {
  const { writeQueue } = await renderThread();
  const write = chatMessageWrite.createWrite({ scope: SCOPE, messageId: "message", text: "Fore", queuedAt: 1 }, "Fore");
  act(() => writeQueue.store.setState({ writes: [{ ...write, state: "rejected", rejectionCode: "notAllowed" }] }));

  await userEvent.press(screen.getByRole("button", { name: "You: Fore" }));
  await userEvent.press(screen.getByRole("button", { name: "Try again" }));

  expect(writeQueue.store.getState().writes).toMatchObject([{ state: "pending" }]);
});

test("explains the thread to a member who may not read it", async () => {
  const { liveData } = await renderThread();

  act(() => liveData.store.setState({ [SOURCE.key]: { errorCode: "notMember" } }));

  expect(screen.getByText("Only this trip's players and captains can read its messages.")).toBeOnTheScreen();
});
