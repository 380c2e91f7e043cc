import type { Member } from "@turncard/lib/schema/group";
import { getNameKey } from "@turncard/lib/text/names";
import { type ReactElement, type ReactNode, useState } from "react";
import { EmptyState } from "@/ui/EmptyState";
import { SearchField } from "@/ui/SearchField";
import { CardList } from "./CardList";

const MIN_SEARCHABLE_MEMBER_COUNT = 20;

interface MemberListProps {
  members: readonly Member[];
  renderRow(member: Member): ReactElement;
}

/** Lists `members`, with a search field when there are many. */
export function MemberList({ members, renderRow }: MemberListProps): ReactNode {
  const [searchText, setSearchText] = useState("");
  const searchKey = getNameKey(searchText);
  const matchingMembers = members.filter((member) => member.nameKey.includes(searchKey));
  return (
    <>
      {members.length >= MIN_SEARCHABLE_MEMBER_COUNT && (
        <SearchField label="Find a golfer" value={searchText} onChangeText={setSearchText} />
      )}
      {matchingMembers.length > 0 ? (
        <CardList items={matchingMembers} renderRow={renderRow} />
      ) : (
        <EmptyState icon="account-search-outline" title="No one by that name" message="Try fewer letters." />
      )}
    </>
  );
}
