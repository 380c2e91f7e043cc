import type { AlertServices } from "@turncard/functions/alerts/alertServices";

// SLOT(day)
export function createDevelopmentAlertServices(): AlertServices {
  return {};
}
