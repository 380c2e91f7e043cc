import { useNavigation } from "@react-navigation/native";
import { ERROR_MESSAGES } from "@turncard/lib/errors/errorMessages";
import type { ReactNode } from "react";
import type { LiveData } from "@/hooks/useLiveData";
import { EmptyState } from "@/ui/EmptyState";

interface LoadFailureProps {
  data: LiveData<unknown>;
}

function NotFoundState(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="flag-off-outline"
      title="Nothing here"
      message={ERROR_MESSAGES.notFound}
      action={{ label: "Go back", onPress: navigation.goBack }}
    />
  );
}

/** Explains why `data` has no value: it failed, or the phone is offline with nothing saved. */
export function LoadFailure({ data: { errorCode = "offline", retry } }: LoadFailureProps): ReactNode {
  if (errorCode === "offline") {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="You're offline"
        message="This will load as soon as you have signal."
      />
    );
  }
  if (errorCode === "notFound") return <NotFoundState />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Couldn't load this"
      message={ERROR_MESSAGES[errorCode]}
      action={{ label: "Retry", onPress: retry }}
    />
  );
}
