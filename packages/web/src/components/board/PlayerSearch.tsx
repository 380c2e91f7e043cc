import { mdiMagnify } from "@mdi/js";
import type { ReactNode } from "react";
import { Icon } from "../../ui/Icon";

interface PlayerSearchProps {
  text: string;
  onChange(text: string): void;
}

export function PlayerSearch({ text, onChange }: PlayerSearchProps): ReactNode {
  return (
    <div className="relative flex items-center sm:w-56">
      <Icon path={mdiMagnify} className="pointer-events-none absolute left-3 text-muted" />
      <input
        type="search"
        aria-label="Find a player"
        placeholder="Find a player"
        autoCorrect="off"
        value={text}
        onChange={(event) => onChange(event.target.value)}
        className="min-h-touch w-full rounded-xl bg-surface pr-3 pl-10 placeholder:text-muted"
      />
    </div>
  );
}
