import Clipboard from "@react-native-clipboard/clipboard";
import { extractJoinCode, JOIN_CODE_LENGTH } from "@turncard/lib/join/joinCode";
import { type ReactNode, useState } from "react";
import { Keyboard, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CodeLookup } from "@/components/join/CodeLookup";
import type { RootScreenProps } from "@/navigators/rootStack";
import { Button } from "@/ui/Button";
import { CodeInput } from "@/ui/CodeInput";
import { Screen } from "@/ui/Screen";
import { ScreenBody } from "@/ui/ScreenBody";
import { ScreenHeader } from "@/ui/ScreenHeader";
import { Text } from "@/ui/Text";

export function JoinScreen({ route }: RootScreenProps<"Join">): ReactNode {
  const linkedCode = route.params?.code;
  const [code, setCode] = useState(linkedCode ?? "");

  function handleText(text: string): void {
    const enteredCode = extractJoinCode(text);
    setCode(enteredCode);
    if (enteredCode.length === JOIN_CODE_LENGTH) Keyboard.dismiss();
  }

  return (
    <Screen>
      <ScreenHeader title="Join with code" />
      <View style={styles.code}>
        <CodeInput
          label="Join code"
          length={JOIN_CODE_LENGTH}
          characterPattern={/[A-Z0-9]/}
          value={code}
          onChangeText={handleText}
          autoFocus={!linkedCode}
          autoCapitalize="characters"
          autoComplete="off"
          keyboardType="ascii-capable"
        />
      </View>
      {code.length === JOIN_CODE_LENGTH ? (
        <CodeLookup key={code} code={code} onClear={() => setCode("")} />
      ) : (
        <ScreenBody>
          <Text variant="detail" color="muted" align="center">
            Type the six characters from your captain. One code gets you into an outing or a whole trip.
          </Text>
          <Button
            variant="plain"
            icon="content-paste"
            label="Paste a code or link"
            onPress={async () => handleText(await Clipboard.getString())}
          />
        </ScreenBody>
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
