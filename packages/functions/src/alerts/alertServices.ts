export type AlertServices = Record<never, never>; // SLOT(day)

export function createProductionAlertServices(): AlertServices {
  return {};
}
