import { createNativeStackNavigator, type NativeStackScreenProps } from "@react-navigation/native-stack";
import type { SignUp } from "@turncard/lib/callables/auth";
import type { ReactNode } from "react";
import { usePushUnregistration } from "@/hooks/usePushRegistration";
import { SignUpScreen } from "@/screens/auth/SignUpScreen";
import { VerifyCodeScreen } from "@/screens/auth/VerifyCodeScreen";

type AuthRoutes = {
  SignUp: undefined;
  VerifyCode: SignUp;
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<AuthRoutes, Name>;

const AuthStack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator(): ReactNode {
  usePushUnregistration();
  return (
    <AuthStack.Navigator screenOptions={{ headerShown: false }}>
      <AuthStack.Screen name="SignUp" component={SignUpScreen} />
      <AuthStack.Screen name="VerifyCode" component={VerifyCodeScreen} />
    </AuthStack.Navigator>
  );
}
