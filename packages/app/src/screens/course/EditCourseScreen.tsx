import type { ReactNode } from "react";
import { useStore } from "zustand";
import { CourseForm } from "@/components/course/CourseForm";
import { useSetupDraftStore } from "@/hooks/useSetupDraftStore";
import { useCourseEditorStore } from "@/stores/courseEditorStore";
import { Screen } from "@/ui/Screen";
import { ScreenHeader } from "@/ui/ScreenHeader";

export function EditCourseScreen(): ReactNode {
  const request = useCourseEditorStore();
  const isHydrated = useStore(useSetupDraftStore(), (state) => state.isHydrated);
  return (
    <Screen>
      <ScreenHeader title={request.course ? "Edit course" : "Add a course"} />
      {isHydrated && <CourseForm {...request} />}
    </Screen>
  );
}
