import { zodResolver } from "@hookform/resolvers/zod";
import {
  type PenciledDay,
  penciledDaySchema,
  removeTripDayCallable,
  saveTripDayCallable,
} from "@turncard/lib/callables/trips";
import type { Trip } from "@turncard/lib/schema/trip";
import { getNameKey } from "@turncard/lib/text/names";
import { type ReactNode, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { getCoursesSource } from "@/api/groupSources";
import { DateRow } from "@/components/common/DateRow";
import { useAction } from "@/hooks/useAction";
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation";
import { useLiveData } from "@/hooks/useLiveData";
import { useSession } from "@/hooks/useSession";
import { useRootNavigation } from "@/navigators/rootStack";
import { Button } from "@/ui/Button";
import { Chip } from "@/ui/Chip";
import { confirmAction } from "@/ui/Dialog";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { FormTextField } from "@/ui/FormTextField";
import { ListGroup } from "@/ui/ListGroup";
import { Row } from "@/ui/Row";
import { ScreenBody } from "@/ui/ScreenBody";

const SUGGESTED_COURSE_COUNT = 6;

interface PenciledDayFormProps {
  trip: Trip;
  /** A new day's id is not yet in `trip.days`. */
  dayId: string;
}

export function PenciledDayForm({ trip: { id: tripId, groupId, days }, dayId }: PenciledDayFormProps): ReactNode {
  const navigation = useRootNavigation();
  const { callFunction } = useSession();
  const [storedDay] = useState(days.find((day) => day.id === dayId));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(penciledDaySchema),
    defaultValues: { courseName: storedDay?.courseName ?? "", date: storedDay?.date ?? null },
  });
  const courseName = useController({ control, name: "courseName" }).field;
  const date = useController({ control, name: "date" }).field;
  const suggestedCourses = (useLiveData(getCoursesSource(groupId)).value ?? [])
    .filter(({ name }) => getNameKey(name).includes(getNameKey(courseName.value)))
    .slice(0, SUGGESTED_COURSE_COUNT);
  useDiscardConfirmation(formState.isDirty);

  const saveDay = useAction(async (values: PenciledDay) => {
    await callFunction(saveTripDayCallable, { tripId, dayId, ...values });
    navigation.popTo("Trip", { tripId });
  });

  const removeDay = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: "Remove this day?",
      message: "The days after it move up by one.",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callFunction(removeTripDayCallable, { tripId, dayId });
    navigation.popTo("Trip", { tripId });
  });

  return (
    <ScreenBody
      footer={
        <>
          <ErrorBanner message={saveDay.errorMessage ?? removeDay.errorMessage} />
          <Button
            label="Save day"
            isPending={saveDay.isPending}
            onPress={handleSubmit((values) => saveDay.run(values))}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="courseName"
        label="Course"
        placeholder="Decide later"
        hint="The course and the date can both wait until you open the day."
        autoCapitalize="words"
        returnKeyType="done"
      />
      {suggestedCourses.length > 0 && (
        <Row isWrapping>
          {suggestedCourses.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={name === courseName.value}
              onPress={() => courseName.onChange(name === courseName.value ? "" : name)}
            />
          ))}
        </Row>
      )}
      <ListGroup>
        <DateRow date={date.value} onChange={date.onChange} />
        {date.value !== null && (
          <Button isCompact variant="plain" label="Clear the date" onPress={() => date.onChange(null)} />
        )}
      </ListGroup>
      {storedDay && (
        <Button variant="danger" label="Remove day" isPending={removeDay.isPending} onPress={removeDay.run} />
      )}
    </ScreenBody>
  );
}
