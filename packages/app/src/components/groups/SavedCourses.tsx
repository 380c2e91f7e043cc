import { deleteCourseCallable } from "@turncard/lib/callables/groups";
import { describeCourse } from "@turncard/lib/courses/courseCard";
import type { SavedCourse } from "@turncard/lib/schema/course";
import { sortBy } from "es-toolkit";
import type { ReactNode } from "react";
import { getCoursesSource } from "@/api/groupSources";
import { ListSection } from "@/components/common/ListSection";
import { useAction } from "@/hooks/useAction";
import type { GroupState } from "@/hooks/useGroupState";
import { useLiveData } from "@/hooks/useLiveData";
import { useSession } from "@/hooks/useSession";
import { confirmAction } from "@/ui/Dialog";
import { IconButton } from "@/ui/IconButton";
import { ListRow } from "@/ui/ListRow";
import { showToast } from "@/ui/Toast";

interface SavedCoursesProps {
  state: GroupState;
}

/** Renders nothing until the group's first outing saves a course. */
export function SavedCourses({ state: { group, isCaptain } }: SavedCoursesProps): ReactNode {
  const { callFunction } = useSession();
  const courses = useLiveData(getCoursesSource(group.id)).value ?? [];
  const deleteCourse = useAction(async (course: SavedCourse) => {
    const isConfirmed = await confirmAction({
      title: `Remove ${course.name}?`,
      message: "It won't be offered for new outings. Rounds already played there don't change.",
      confirmLabel: "Remove course",
      isDestructive: true,
    });
    if (isConfirmed) await callFunction(deleteCourseCallable, { groupId: group.id, courseId: course.id });
  }, showToast);

  return (
    <ListSection title="Saved courses">
      {sortBy(courses, ["name"]).map((course) => (
        <ListRow
          key={course.id}
          icon="map-marker-outline"
          title={course.name}
          subtitle={describeCourse(course)}
          trailing={
            isCaptain && (
              <IconButton
                icon="trash-can-outline"
                color="muted"
                accessibilityLabel={`Remove ${course.name}`}
                isDisabled={deleteCourse.isPending}
                onPress={() => deleteCourse.run(course)}
              />
            )
          }
        />
      ))}
    </ListSection>
  );
}
