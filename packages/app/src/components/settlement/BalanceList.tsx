import type { Account } from "@turncard/lib/schema/ledger";
import { formatBalance } from "@turncard/lib/text/money";
import { orderBy } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { BalanceText } from "@/components/games/BalanceText";
import { TruncatedList } from "@/components/games/TruncatedList";
import { useSession } from "@/hooks/useSession";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { AccountItems } from "./AccountItems";

interface BalanceListProps {
  title: string;
  accounts: readonly Account[];
}

/** Everyone's winnings and losses, best first. A row opens how that player got there. */
export function BalanceList({ title, accounts }: BalanceListProps): ReactNode {
  const { userId } = useSession();
  const [openAccountId, setOpenAccountId] = useState<string | null>(null);
  const openAccount = accounts.find((account) => account.id === openAccountId);
  if (accounts.length === 0) return null;
  return (
    <Section title={title}>
      <TruncatedList
        items={orderBy(accounts, ["balanceCents"], ["desc"])}
        isPinned={(account) => account.userId === userId}
        renderItem={(account) => (
          <ListRow
            key={account.id}
            title={account.userId === userId ? "You" : account.name}
            aria-label={`${account.name}: ${formatBalance(account.balanceCents)}`}
            trailing={<BalanceText cents={account.balanceCents} />}
            onPress={() => setOpenAccountId(account.id)}
          />
        )}
      />
      {openAccount && (
        <Sheet title={openAccount.name} onClose={() => setOpenAccountId(null)}>
          <AccountItems account={openAccount} />
        </Sheet>
      )}
    </Section>
  );
}
