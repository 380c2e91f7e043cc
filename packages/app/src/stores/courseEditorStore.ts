import type { Course } from "@turncard/lib/schema/course";
import { noop } from "es-toolkit";
import { create } from "zustand";

export interface CourseEditorRequest {
  /** Null for a new course. */
  course: Course | null;
  /** The initial name of a new course. */
  suggestedName?: string;
  onSave(course: Course): void;
}

/** Connects the course editor to the field that opened it, since route parameters cannot hold a callback. */
export const useCourseEditorStore = create<CourseEditorRequest>(() => ({ course: null, onSave: noop }));
