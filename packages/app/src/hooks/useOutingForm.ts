import { zodResolver } from "@hookform/resolvers/zod";
import { type OutingFormValues, outingFormSchema } from "@turncard/lib/outings/outingForm";
import type { OutingDetails } from "@turncard/lib/schema/outing";
import { type UseFormReturn, useForm } from "react-hook-form";

export type OutingForm = UseFormReturn<OutingFormValues, unknown, OutingDetails>;

/** The form for an outing's details, shared by creating and editing. */
export function useOutingForm(defaultValues: OutingFormValues): OutingForm {
  return useForm({ resolver: zodResolver(outingFormSchema), defaultValues, mode: "onChange" });
}
