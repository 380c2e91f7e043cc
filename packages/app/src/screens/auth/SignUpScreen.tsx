import { zodResolver } from "@hookform/resolvers/zod";
import { requestCodeCallable, type SignUp, signUpSchema } from "@turncard/lib/callables/auth";
import { type ReactNode, useEffect } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { Keyboard, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { callFunction } from "@/api/callFunction";
import { PersonNameFields } from "@/components/account/PersonNameFields";
import { WelcomeHero } from "@/components/auth/WelcomeHero";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useServices";
import type { AuthScreenProps } from "@/navigators/AuthNavigator";
import { useAuthStore } from "@/stores/authStore";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { FormTextField } from "@/ui/FormTextField";
import { Screen } from "@/ui/Screen";
import { ScreenBody } from "@/ui/ScreenBody";
import { Text } from "@/ui/Text";

export function SignUpScreen({ navigation }: AuthScreenProps<"SignUp">): ReactNode {
  const { firebase } = useServices();
  const { pendingSignUp, pendingJoinCode } = useAuthStore();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: pendingSignUp ?? { firstName: "", lastName: "", email: "" },
  });
  const requestCode = useAction(async (signUp: SignUp) => {
    // A screen makes room for the keyboard only when it opens, so it must not stay open into the next one.
    Keyboard.dismiss();
    await callFunction(firebase, requestCodeCallable, signUp);
    useAuthStore.setState({ pendingSignUp: signUp });
  });
  const submitForm = form.handleSubmit((signUp) => requestCode.run(signUp));

  // Also runs after a restart, when the user returns from their mail app.
  useEffect(() => {
    if (pendingSignUp) navigation.navigate("VerifyCode", pendingSignUp);
  }, [pendingSignUp, navigation]);

  return (
    <Screen>
      <View style={styles.statusBarBackground} />
      <ScreenBody
        footer={
          <>
            <ErrorBanner message={requestCode.errorMessage} />
            <Button
              label={requestCode.errorCode ? "Try again" : "Email me a code"}
              isPending={requestCode.isPending}
              onPress={submitForm}
            />
          </>
        }
      >
        <WelcomeHero />
        <Text variant="heading">Sign up or sign in</Text>
        {pendingJoinCode !== null && (
          <Banner
            tone="brand"
            icon="ticket-confirmation-outline"
            message={`Next, you'll join with code ${pendingJoinCode}.`}
          />
        )}
        <FormProvider {...form}>
          <PersonNameFields nextFieldName="email" />
        </FormProvider>
        <FormTextField
          control={form.control}
          name="email"
          label="Email"
          hint="No password. We email you a six-digit code."
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => submitForm()}
        />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  statusBarBackground: { height: runtime.insets.top, backgroundColor: theme.colors.header },
}));
