import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEventAsync, renderAsync, screen } from "@testing-library/react-native";
import { repeatScore } from "@turncard/lib/testing/buildRound";
import { buildWatchSnapshot } from "@turncard/lib/testing/buildWatchSnapshot";
import { createTransportPair } from "@turncard/lib/testing/createTransportPair";
import { sendMessage, subscribeToMessages, type WatchScore, type WatchSnapshot } from "@turncard/lib/watch/protocol";
import { REPLY_TIMEOUT_MS } from "@turncard/lib/watch/WatchEndpoint";
import PagerView from "react-native-pager-view";
import { WatchApp } from "./WatchApp";

jest.useFakeTimers();

interface PhoneStub {
  /** The scores that the watch has sent. The phone never acknowledges them. */
  sentScores: WatchScore[];
  sendSnapshot(snapshot: WatchSnapshot | null): Promise<void>;
}

async function renderWatch(initialSnapshot: WatchSnapshot | null): Promise<PhoneStub> {
  const { phone, watch } = createTransportPair((deliver) => deliver());
  const sentScores: WatchScore[] = [];
  subscribeToMessages(phone, (message) => message.kind === "scores" && sentScores.push(...message.scores));
  await AsyncStorage.clear();
  await renderAsync(<WatchApp transport={watch} Pager={PagerView} diameter={192} />);
  const sendSnapshot: PhoneStub["sendSnapshot"] = (snapshot) =>
    act(async () => sendMessage(phone, { kind: "snapshot", serverTime: Date.now(), snapshot }));
  await sendSnapshot(initialSnapshot);
  return { sentScores, sendSnapshot };
}

function pressButton(label: string): Promise<void> {
  return fireEventAsync.press(screen.getByLabelText(label));
}

test("sends the adjusted score for the first unscored hole", async () => {
  const { sentScores } = await renderWatch(buildWatchSnapshot([5, 5]));

  await pressButton("One less");
  await pressButton("Save");

  expect(sentScores).toMatchObject([{ hole: 3, strokes: 3, source: "watch" }]);
});

test("starts the next hole at par after Save", async () => {
  await renderWatch(buildWatchSnapshot());

  await pressButton("One more");
  await pressButton("Save");

  expect(screen.getByText("Hole 2 · Par 4")).toBeOnTheScreen();
  expect(screen.getByLabelText("Score 4")).toBeOnTheScreen();
});

test("corrects a hole that is tapped on the card", async () => {
  const { sentScores } = await renderWatch(buildWatchSnapshot([7, 5]));

  await pressButton("Hole 1: 7");
  await pressButton("One less");
  await pressButton("Save");

  expect(sentScores).toMatchObject([{ hole: 1, strokes: 6 }]);
});

test("counts held scores while the phone does not reply", async () => {
  await renderWatch(buildWatchSnapshot());
  await pressButton("Save");

  await act(() => jest.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS));

  expect(screen.getByText("Phone out of reach · 1 held")).toBeOnTheScreen();
});

test("shows a hole's second rejection after the first was dismissed", async () => {
  const rejectedSnapshot = buildWatchSnapshot([], { rejection: { hole: 7, code: "outingFinished" } });
  const { sendSnapshot } = await renderWatch(rejectedSnapshot);
  await pressButton("OK");
  await sendSnapshot(buildWatchSnapshot());

  await sendSnapshot(rejectedSnapshot);

  expect(screen.getByText("Hole 7 didn't post")).toBeOnTheScreen();
});

test("marks all four pages of a simulator round", async () => {
  await renderWatch(buildWatchSnapshot([], { isSim: true }));

  expect(screen.getAllByText("SIM")).toHaveLength(4);
});

test.each([
  ["No outing", null],
  ["Round complete", buildWatchSnapshot(repeatScore(4, 18))],
  ["Hole 7 didn't post", buildWatchSnapshot([], { rejection: { hole: 7, code: "outingFinished" } })],
])("shows the state %j", async (expectedText, snapshot) => {
  await renderWatch(snapshot);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
