import { extractJoinCode, JOIN_CODE_LENGTH } from "@turncard/lib/join/joinCode";
import { type ReactNode, useState } from "react";
import { Keyboard, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CodeLookup } from "@/components/join/CodeLookup";
import { CodeSources } from "@/components/join/CodeSources";
import type { RootScreenProps } from "@/navigators/rootStack";
import { CodeInput } from "@/ui/CodeInput";
import { Screen } from "@/ui/Screen";
import { ScreenHeader } from "@/ui/ScreenHeader";

export function JoinScreen({ route }: RootScreenProps<"Join">): ReactNode {
  const [code, setCode] = useState(route.params?.code ?? "");
  const [unknownCode, setUnknownCode] = useState<string | null>(null);
  // The input's key. A new one mounts the input again, which opens the keyboard.
  const [clearCount, setClearCount] = useState(0);

  function handleText(text: string): void {
    const enteredCode = extractJoinCode(text);
    setCode(enteredCode);
    if (enteredCode.length === JOIN_CODE_LENGTH) Keyboard.dismiss();
  }

  function clearCode(): void {
    setCode("");
    setClearCount(clearCount + 1);
  }

  return (
    <Screen>
      <ScreenHeader title="Join with code" />
      <View style={styles.code}>
        <CodeInput
          key={clearCount}
          label="Join code"
          length={JOIN_CODE_LENGTH}
          characterPattern={/[A-Z0-9]/}
          value={code}
          hasError={code === unknownCode}
          onChangeText={handleText}
          autoFocus={code === ""}
          autoCapitalize="characters"
          autoComplete="off"
          keyboardType="ascii-capable"
        />
      </View>
      {code.length === JOIN_CODE_LENGTH ? (
        <CodeLookup key={code} code={code} onUnknownCode={setUnknownCode} onClear={clearCode} />
      ) : (
        <CodeSources onPaste={handleText} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  code: {
    paddingHorizontal: theme.getSpacing(2),
    paddingTop: theme.getSpacing(1.5),
    paddingBottom: theme.getSpacing(0.5),
  },
}));
