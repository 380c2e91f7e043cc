import { expect, test } from "vitest";
import { buildOuting } from "../testing/buildDocuments";
import { groupHomeOutings } from "./homeOutings";

const TODAY = "2027-05-15";
const YESTERDAY_OUTING = buildOuting({ id: "yesterday", date: "2027-05-14" });
const TODAY_OUTING = buildOuting({ id: "today", date: TODAY });
const TOMORROW_OUTING = buildOuting({ id: "tomorrow", date: "2027-05-16" });

test("today's open outing is current", () => {
  expect(groupHomeOutings([TOMORROW_OUTING, TODAY_OUTING, YESTERDAY_OUTING], TODAY).current?.id).toBe("today");
});

test("an unfinished outing stays current after midnight", () => {
  expect(groupHomeOutings([TOMORROW_OUTING, YESTERDAY_OUTING], TODAY).current?.id).toBe("yesterday");
});

test("a future outing is featured but not current", () => {
  const homeOutings = groupHomeOutings([TOMORROW_OUTING], TODAY);

  expect(homeOutings).toMatchObject({ current: undefined, featured: { id: "tomorrow" }, open: [] });
});

test("today's finished outing is featured before a future one", () => {
  const homeOutings = groupHomeOutings([TOMORROW_OUTING, { ...TODAY_OUTING, status: "finished" }], TODAY);

  expect(homeOutings).toMatchObject({ featured: { id: "today" }, open: [{ id: "tomorrow" }] });
});

test("yesterday's finished outing is not featured", () => {
  expect(groupHomeOutings([{ ...YESTERDAY_OUTING, status: "finished" }], TODAY).featured).toBeUndefined();
});
