import { describeCourse } from "@turncard/lib/courses/courseCard";
import type { Course } from "@turncard/lib/schema/course";
import { getNameKey } from "@turncard/lib/text/names";
import { omit, sortBy, uniqBy } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { getCoursesSource } from "@/api/groupSources";
import { useLiveData } from "@/hooks/useLiveData";
import { useRootNavigation } from "@/navigators/rootStack";
import { useCourseEditorStore } from "@/stores/courseEditorStore";
import { Button } from "@/ui/Button";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { RadioRow } from "@/ui/RadioRow";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";

const COLLAPSED_COURSE_COUNT = 4;

interface CourseFieldProps {
  /** The group whose saved courses are offered; null before the user has one. */
  groupId: string | null;
  value: Course | null;
  /** The initial name of a new course. */
  suggestedName?: string;
  onChange(course: Course): void;
}

/** Picks a saved course, or opens the course editor as a screen. */
export function CourseField({ groupId, value, suggestedName, onChange }: CourseFieldProps): ReactNode {
  const navigation = useRootNavigation();
  const savedCourses = useLiveData(groupId === null ? null : getCoursesSource(groupId)).value ?? [];
  // A course is saved with its outing, so one entered here is kept while another is selected.
  const [enteredCourses, setEnteredCourses] = useState<Course[]>(value ? [value] : []);
  const [isExpanded, setIsExpanded] = useState(false);

  const candidates = [
    ...(value ? [value] : []),
    ...enteredCourses,
    ...savedCourses.map((saved) => omit(saved, ["id"])),
  ];
  const getCourseKey = (course: Course): string => getNameKey(course.name);
  const courses = sortBy(uniqBy(candidates, getCourseKey), [getCourseKey]);
  const shownCourses = courses.filter(
    (course, index) => isExpanded || index < COLLAPSED_COURSE_COUNT || course === value,
  );

  function openEditor(course: Course | null): void {
    useCourseEditorStore.setState({
      course,
      suggestedName,
      onSave(editedCourse) {
        setEnteredCourses([editedCourse, ...enteredCourses.filter((entered) => entered.name !== course?.name)]);
        onChange(editedCourse);
      },
    });
    navigation.navigate("EditCourse");
  }

  return (
    <ListGroup>
      {shownCourses.map((course) => (
        <Row key={course.name} gap={0}>
          <Stack isFlexible>
            <RadioRow
              title={course.name}
              subtitle={describeCourse(course)}
              isSelected={course === value}
              onPress={() => onChange(course)}
            />
          </Stack>
          {course === value && (
            <Button
              label="Edit"
              accessibilityLabel={`Edit ${course.name}`}
              variant="plain"
              onPress={() => openEditor(course)}
            />
          )}
        </Row>
      ))}
      {shownCourses.length < courses.length && (
        <Button label={`Show all ${courses.length} courses`} variant="plain" onPress={() => setIsExpanded(true)} />
      )}
      <ListRow
        icon="plus"
        title="Add a course"
        subtitle="Enter its scorecard once"
        aria-label="Add a course"
        onPress={() => openEditor(null)}
      />
    </ListGroup>
  );
}
