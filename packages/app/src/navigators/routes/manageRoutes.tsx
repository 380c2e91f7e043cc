import type { ReactNode } from "react";
import type { OutingSection } from "@/components/outingForm/EditOutingForm";
import type { OutingPreset } from "@/components/outingForm/ResumableOutingSteps";
import { RootStack } from "@/navigators/rootStack";
import { EditCourseScreen } from "@/screens/course/EditCourseScreen";
import { EditRosterScreen } from "@/screens/manage/EditRosterScreen";
import { FinishOutingScreen } from "@/screens/manage/FinishOutingScreen";
import { CreateOutingScreen } from "@/screens/outingForm/CreateOutingScreen";
import { EditOutingScreen } from "@/screens/outingForm/EditOutingScreen";

export type ManageRoutes = {
  CreateOuting: OutingPreset | undefined;
  /** Opened by `CourseField`. */
  EditCourse: undefined;
  EditOuting: { outingId: string; section: OutingSection };
  EditRoster: { outingId: string };
  FinishOuting: { outingId: string };
};

export function renderManageRoutes(): ReactNode {
  return (
    <RootStack.Group>
      <RootStack.Screen name="CreateOuting" component={CreateOutingScreen} />
      <RootStack.Screen name="EditCourse" component={EditCourseScreen} />
      <RootStack.Screen name="EditOuting" component={EditOutingScreen} />
      <RootStack.Screen name="EditRoster" component={EditRosterScreen} />
      <RootStack.Screen name="FinishOuting" component={FinishOutingScreen} />
    </RootStack.Group>
  );
}
