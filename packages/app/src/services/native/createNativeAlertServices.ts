import type { AlertServices } from "@/services/alertServices";

// SLOT(day)
export function createNativeAlertServices(): AlertServices {
  return {};
}
