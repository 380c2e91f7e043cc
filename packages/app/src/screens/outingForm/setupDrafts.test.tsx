import { fireEventAsync, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { getUserGroupsSource } from "@/api/groupSources";
import { AddPlayersBar } from "@/components/roster/AddPlayersBar";
import { SessionContext } from "@/hooks/useSession";
import type { RootScreenProps } from "@/navigators/rootStack";
import { TEST_USER } from "@/testing/buildOutingState";
import { renderWithSession } from "@/testing/renderWithSession";
import { EditCourseScreen } from "../course/EditCourseScreen";
import { CreateOutingScreen } from "./CreateOutingScreen";

jest.mock("expo-crypto", () => ({ randomUUID: () => "generated-id" }));

/** Renders `element`. The returned function mounts it again in a new session, which has only what was stored. */
async function renderRestartable(element: ReactElement): Promise<(userId?: string) => Promise<void>> {
  const session = await renderWithSession(element, { liveValues: [[getUserGroupsSource(TEST_USER.id), []]] });
  let restartCount = 0;
  return (userId = TEST_USER.id) => {
    restartCount += 1;
    return screen.rerenderAsync(
      <SessionContext key={restartCount} value={{ ...session, userId }}>
        {element}
      </SessionContext>,
    );
  };
}

function pressButton(label: string): Promise<unknown> {
  return fireEventAsync.press(screen.getByRole("button", { name: label }));
}

describe("Create Outing", () => {
  const element = <CreateOutingScreen {...({ route: {} } as RootScreenProps<"CreateOuting">)} />;

  test("resumes the entered name after a restart", async () => {
    const restartApp = await renderRestartable(element);
    await fireEventAsync.changeText(screen.getByLabelText("Outing name"), "Spring Open");

    await restartApp();
    await pressButton("Continue setting up");

    expect(screen.getByLabelText("Outing name")).toHaveDisplayValue("Spring Open");
  });

  test("offers no draft when nothing was entered", async () => {
    const restartApp = await renderRestartable(element);

    await restartApp();

    expect(screen.getByLabelText("Outing name")).toBeOnTheScreen();
  });

  test("does not offer a discarded draft again", async () => {
    const restartApp = await renderRestartable(element);
    await fireEventAsync.changeText(screen.getByLabelText("Outing name"), "Spring Open");
    await restartApp();

    await pressButton("Discard and start over");
    await restartApp();

    expect(screen.getByLabelText("Outing name")).toHaveDisplayValue(/day Golf$/);
  });
});

describe("Add a course", () => {
  test("resumes a partly entered card after a restart", async () => {
    const restartApp = await renderRestartable(<EditCourseScreen />);
    await pressButton("Par 4");
    await pressButton("Par 5");

    await restartApp();

    expect(screen.getByLabelText("Hole 2 par: 5")).toBeOnTheScreen();
  });

  test("does not show one account's card to another", async () => {
    const restartApp = await renderRestartable(<EditCourseScreen />);
    await pressButton("Par 4");

    await restartApp("other-user");

    expect(screen.getByLabelText("Hole 1 par: empty")).toBeOnTheScreen();
  });
});

describe("Paste a list", () => {
  async function renderPastedList(): Promise<() => Promise<void>> {
    const restartApp = await renderRestartable(
      <AddPlayersBar groupId={null} isSim={false} players={[]} onAdd={jest.fn()} />,
    );
    await pressButton("Paste a list");
    await fireEventAsync.changeText(screen.getByLabelText("Players"), "Cal Foster 8");
    return restartApp;
  }

  test("resumes the text after a restart", async () => {
    const restartApp = await renderPastedList();

    await restartApp();
    await pressButton("Paste a list");

    expect(screen.getByLabelText("Players")).toHaveDisplayValue("Cal Foster 8");
  });

  test("starts empty after its players were added", async () => {
    await renderPastedList();

    await pressButton("Add 1 player");
    await pressButton("Paste a list");

    expect(screen.getByLabelText("Players")).toHaveDisplayValue("");
  });
});
