import { test as baseTest, expect, type Page } from "@playwright/test";
import { launchPhone, type PhoneOptions } from "../../../dev/fixtures/phones";

interface Fixtures {
  /** Opens a phone. The test fails if the app throws or reports an error on it. */
  openPhone(options?: PhoneOptions): Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  openPhone: async ({ browser }, provideFixture) => {
    const errors: string[] = [];
    const phones: Page[] = [];
    await provideFixture(({ preparePage, ...options } = {}) =>
      launchPhone(browser, {
        ...options,
        async preparePage(page) {
          phones.push(page);
          page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
          await preparePage?.(page);
        },
      }),
    );
    await Promise.all(phones.map((phone) => phone.context().close()));
    expect(errors).toEqual([]);
  },
});

export { expect };
