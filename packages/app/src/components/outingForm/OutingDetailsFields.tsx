import { isNineHoleCourse } from "@turncard/lib/courses/courseCard";
import { changeOutingDate } from "@turncard/lib/outings/outingForm";
import type { Course } from "@turncard/lib/schema/course";
import { holeRangeSchema } from "@turncard/lib/schema/outing";
import { HOLE_RANGE_LABELS } from "@turncard/lib/text/labels";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { DateRow } from "@/components/common/DateRow";
import { CourseField } from "@/components/course/CourseField";
import type { OutingForm } from "@/hooks/useOutingForm";
import { FormTextField } from "@/ui/FormTextField";
import { ListGroup } from "@/ui/ListGroup";
import { Section } from "@/ui/Section";
import { SegmentedControl } from "@/ui/SegmentedControl";

const HOLE_RANGE_OPTIONS = holeRangeSchema.options.map((value) => ({ value, label: HOLE_RANGE_LABELS[value] }));

interface OutingDetailsFieldsProps {
  form: OutingForm;
  groupId: string | null;
  /** The initial name of a new course. */
  suggestedCourseName?: string;
  /** Rows shown below the date. */
  children?: ReactNode;
}

/** The name, course, holes and date. */
export function OutingDetailsFields({
  form,
  groupId,
  suggestedCourseName,
  children,
}: OutingDetailsFieldsProps): ReactNode {
  const { control } = form;
  const course = useController({ control, name: "course" });
  const holeRange = useController({ control, name: "holeRange" }).field;
  const date = useController({ control, name: "date" }).field;

  function changeCourse(changedCourse: Course): void {
    const wasNineHoles = course.field.value !== null && isNineHoleCourse(course.field.value);
    if (isNineHoleCourse(changedCourse) !== wasNineHoles) holeRange.onChange(wasNineHoles ? "all" : "front");
    course.field.onChange(changedCourse);
  }

  function changeDate(calendarDate: string): void {
    form.setValue("name", changeOutingDate(form.getValues(), calendarDate).name);
    date.onChange(calendarDate);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Outing name"
        autoCapitalize="words"
        returnKeyType="done"
        selectTextOnFocus
      />
      <Section title="Course">
        <CourseField
          groupId={groupId}
          value={course.field.value}
          suggestedName={suggestedCourseName}
          onChange={changeCourse}
        />
        <SegmentedControl options={HOLE_RANGE_OPTIONS} value={holeRange.value} onChange={holeRange.onChange} />
      </Section>
      <ListGroup>
        <DateRow date={date.value} onChange={changeDate} />
        {children}
      </ListGroup>
    </>
  );
}
