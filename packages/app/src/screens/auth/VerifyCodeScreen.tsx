import { extractSignInCode, requestCodeCallable, SIGN_IN_CODE_LENGTH } from "@turncard/lib/callables/auth";
import { LIMITS } from "@turncard/lib/limits";
import { type ReactNode, useEffect, useState } from "react";
import { signInWithCode } from "@/api/auth";
import { callFunction } from "@/api/callFunction";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useServices";
import type { AuthScreenProps } from "@/navigators/AuthNavigator";
import { useAuthStore } from "@/stores/authStore";
import { Button } from "@/ui/Button";
import { CodeInput } from "@/ui/CodeInput";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { Screen } from "@/ui/Screen";
import { ScreenBody } from "@/ui/ScreenBody";
import { ScreenHeader } from "@/ui/ScreenHeader";
import { Text } from "@/ui/Text";
import { showToast } from "@/ui/Toast";

export function VerifyCodeScreen({ route: { params: signUp }, navigation }: AuthScreenProps<"VerifyCode">): ReactNode {
  const { firebase } = useServices();
  const [code, setCode] = useState("");
  const signIn = useAction((enteredCode: string) => signInWithCode(firebase, signUp.email, enteredCode));
  const resendCode = useAction(async () => {
    await callFunction(firebase, requestCodeCallable, signUp);
    setCode("");
    signIn.clearError();
    showToast("New code sent");
  });
  const isCodeRefused = ["codeMismatch", "codeLocked", "codeExpired"].includes(signIn.errorCode ?? "");

  useEffect(
    () => navigation.addListener("beforeRemove", () => useAuthStore.setState({ pendingSignUp: null })),
    [navigation],
  );

  function handleText(text: string): void {
    const enteredCode = extractSignInCode(text);
    if (enteredCode === code) return;
    setCode(enteredCode);
    signIn.clearError();
    resendCode.clearError();
    if (enteredCode.length === SIGN_IN_CODE_LENGTH) void signIn.run(enteredCode);
  }

  return (
    <Screen>
      <ScreenHeader title="Check your email" />
      <ScreenBody
        footer={
          <Button
            label={signIn.errorCode && !isCodeRefused ? "Try again" : "Sign in"}
            isDisabled={code.length < SIGN_IN_CODE_LENGTH || isCodeRefused}
            isPending={signIn.isPending}
            onPress={() => signIn.run(code)}
          />
        }
      >
        <Text color="muted">
          We sent a six-digit code to <Text variant="bodyStrong">{signUp.email}</Text>. It works for{" "}
          {LIMITS.signInCodeMinutes} minutes.
        </Text>
        <CodeInput
          label="Six-digit code"
          length={SIGN_IN_CODE_LENGTH}
          characterPattern={/\d/}
          value={code}
          hasError={isCodeRefused}
          onChangeText={handleText}
          autoFocus
          keyboardType="number-pad"
          autoComplete="one-time-code"
        />
        <ErrorBanner message={resendCode.errorMessage ?? signIn.errorMessage} />
        <Button variant="plain" label="Send a new code" isPending={resendCode.isPending} onPress={resendCode.run} />
      </ScreenBody>
    </Screen>
  );
}
