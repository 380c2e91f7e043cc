import type { ReactNode } from "react";
import { Image } from "react-native";

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactNode {
  return <Image source={require("../../assets/logo.png")} aria-hidden style={{ width: size, height: size }} />;
}
