import { zodResolver } from "@hookform/resolvers/zod";
import { type CourseFormValues, courseFormSchema, toCourseFormValues } from "@turncard/lib/courses/courseForm";
import type { Course } from "@turncard/lib/schema/course";
import { useEffect, useState } from "react";
import { type UseFormReturn, useForm } from "react-hook-form";
import { useDiscardConfirmation } from "./useDiscardConfirmation";
import { useSetupDraftStore } from "./useSetupDraftStore";

/** The course editor's form. When `course` is null, the input is stored on the phone and resumed after a restart. */
export function useCourseForm(
  course: Course | null,
  suggestedName?: string,
): UseFormReturn<CourseFormValues, unknown, Course> {
  const draftStore = useSetupDraftStore();
  const isNew = course === null;
  const [resumedValues] = useState(isNew ? draftStore.getState().course : null);
  const form = useForm({
    resolver: zodResolver(courseFormSchema),
    defaultValues: resumedValues ?? toCourseFormValues(course, suggestedName),
  });
  const { isDirty, isSubmitSuccessful } = form.formState;
  const hasUnsavedInput = (isDirty || resumedValues !== null) && !isSubmitSuccessful;

  useDiscardConfirmation(hasUnsavedInput, () => {
    if (isNew) draftStore.setState({ course: null });
  });
  useEffect(() => {
    if (!isNew) return;
    function storeDraft(): void {
      draftStore.setState({ course: hasUnsavedInput ? form.getValues() : null });
    }
    storeDraft();
    return form.subscribe({ formState: { values: true }, callback: storeDraft });
  }, [draftStore, form, isNew, hasUnsavedInput]);

  return form;
}
