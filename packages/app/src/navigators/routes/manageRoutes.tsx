import type { ReactNode } from "react";
import { RootStack } from "@/navigators/rootStack";
import { EditCourseScreen } from "@/screens/course/EditCourseScreen";
import { CreateOutingScreen } from "@/screens/outingForm/CreateOutingScreen";

export type ManageRoutes = {
  CreateOuting: { groupId?: string } | undefined;
  /** Opened by `CourseField`. */
  EditCourse: undefined;
  FinishOuting: { outingId: string };
};

export function renderManageRoutes(): ReactNode {
  return (
    <RootStack.Group>
      <RootStack.Screen name="CreateOuting" component={CreateOutingScreen} />
      <RootStack.Screen name="EditCourse" component={EditCourseScreen} />
    </RootStack.Group>
  );
}
