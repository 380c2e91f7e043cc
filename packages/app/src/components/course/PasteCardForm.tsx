import type { CourseHoles } from "@turncard/lib/courses/courseCard";
import { parseCourseHoles } from "@turncard/lib/courses/parseCourseHoles";
import { type ReactNode, useState } from "react";
import { useSheetDiscardConfirmation } from "@/hooks/useSheetDiscardConfirmation";
import { Button } from "@/ui/Button";
import { TextField } from "@/ui/TextField";

interface PasteCardFormProps {
  onPaste(holes: CourseHoles): void;
}

export function PasteCardForm({ onPaste }: PasteCardFormProps): ReactNode {
  const [text, setText] = useState("");
  useSheetDiscardConfirmation(text !== "");
  const holes = parseCourseHoles(text);
  const hasHoles = holes.pars.length > 0 || holes.strokeIndexes.length > 0;

  return (
    <>
      <TextField
        label="Scorecard rows"
        placeholder={"Par 4 5 3 4 4 4 3 5 4 …\nHCP 7 13 17 1 5 9 15 11 3 …"}
        hint={
          hasHoles
            ? `Found ${holes.pars.length || "no"} pars and ${holes.strokeIndexes.length || "no"} stroke indexes.`
            : "Copy the card from the course's website or a spreadsheet. Yardages and totals are skipped."
        }
        errorMessage={hasHoles || text.trim() === "" ? undefined : "No row here has 9 or 18 pars or stroke indexes."}
        value={text}
        onChangeText={setText}
        multiline
        numberOfLines={4}
        autoCorrect={false}
      />
      <Button label="Fill the card" isDisabled={!hasHoles} onPress={() => onPaste(holes)} />
    </>
  );
}
