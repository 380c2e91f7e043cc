import { z } from "zod";
import { emailSchema } from "../schema/primitives";
import { personNameSchema } from "../schema/user";
import { defineCallable } from "./defineCallable";

export const SIGN_IN_CODE_LENGTH = 6;

export const signUpSchema = personNameSchema.safeExtend({ email: emailSchema });
export type SignUp = z.infer<typeof signUpSchema>;

export const requestCodeCallable = defineCallable({
  name: "requestCode",
  isStandalone: true,
  requestSchema: signUpSchema,
  responseSchema: z.null(),
});

export const verifyCodeCallable = defineCallable({
  name: "verifyCode",
  isStandalone: true,
  requestSchema: z.object({
    email: emailSchema,
    code: z.string().regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), "Enter the six digits from the email."),
  }),
  responseSchema: z.object({ customToken: z.string() }),
});

/** Returns up to six digits from typed text or a pasted mail. */
export function extractSignInCode(text: string): string {
  const code = text.match(new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`))?.[0];
  return code ?? text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
}
