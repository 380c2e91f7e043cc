import type { ComponentType, ReactElement } from "react";
import type { AlertServices } from "./alertServices";
import type { WatchServices } from "./watchServices";
import type { WriteServices } from "./writeServices";

export interface PagerProps {
  pageIndex: number;
  onPageChange(pageIndex: number): void;
  children: ReactElement[];
}

export interface DatePickerProps {
  /** `YYYY-MM-DD`. */
  date: string;
  onPick(date: string): void;
  onCancel(): void;
}

/** What an entry point passes to `App`. */
export interface AppServices extends WriteServices, AlertServices, WatchServices {
  /** The base address of the public pages and join links, with no trailing slash. */
  webUrl: string;
  Pager: ComponentType<PagerProps>;
  /** Open while mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
