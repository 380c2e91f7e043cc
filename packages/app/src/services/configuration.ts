import { z } from "zod";

const baseUrlSchema = z.url().transform((url) => url.replace(/\/+$/, ""));

const configurationSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_APP_ID: z.string().min(1),
  EXPO_PUBLIC_FUNCTIONS_URL: baseUrlSchema,
  EXPO_PUBLIC_WEB_URL: baseUrlSchema,
  EXPO_PUBLIC_SENTRY_DSN: z.url(),
});

type Configuration = z.infer<typeof configurationSchema>;

/** Throws an error that names every missing or malformed variable. */
export function parseConfiguration(variables: Partial<Configuration>): Configuration {
  const result = configurationSchema.safeParse(variables);
  if (!result.success) throw new Error(`Invalid configuration; see .env.example.\n${z.prettifyError(result.error)}`);
  return result.data;
}
