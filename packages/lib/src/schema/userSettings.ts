import { z } from "zod";
import type { CollectionDefinition } from "./collection";
import { idSchema } from "./primitives";

/** Every field is optional in storage, so that a write changes only the fields it names. */
export const settingValuesSchema = z
  .object({
    isPersonalHandicapEnabled: z.boolean(),
    venmoUsername: z.string().nullable(),
    hasAnsweredVenmoPrompt: z.boolean(),
    hiddenUserIds: z.array(z.string()),
  })
  .partial();
export type SettingValues = z.infer<typeof settingValuesSchema>;

export const DEFAULT_SETTINGS: Required<SettingValues> = {
  isPersonalHandicapEnabled: false,
  venmoUsername: null,
  hasAnsweredVenmoPrompt: false,
  hiddenUserIds: [],
};

export const userSettingsSchema = settingValuesSchema.extend({ id: z.string(), ownerId: idSchema });
export type UserSettings = z.infer<typeof userSettingsSchema>;

export const SETTINGS_DOCUMENT_ID = "preferences";

export function getSettingsCollection(userId: string): CollectionDefinition<UserSettings> {
  return { path: `users/${userId}/settings`, schema: userSettingsSchema };
}
