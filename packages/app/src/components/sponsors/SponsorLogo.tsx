import type { Sponsor } from "@turncard/lib/schema/sponsor";
import { getInitials } from "@turncard/lib/text/names";
import { type ReactNode, useState } from "react";
import { Image, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";

const DIMENSIONS_BY_SIZE = {
  strip: { width: 44, height: 28, padding: 2 },
  row: { width: 80, height: 48, padding: 4 },
  preview: { width: 104, height: 72, padding: 6 },
};

type LogoSize = keyof typeof DIMENSIONS_BY_SIZE;

interface SponsorLogoProps {
  sponsor: Pick<Sponsor, "name" | "logoUrl">;
  size: LogoSize;
}

/** A logo on white in both themes, so that a dark one stays visible. Initials replace a missing or unloadable one. */
export function SponsorLogo({ sponsor: { name, logoUrl }, size }: SponsorLogoProps): ReactNode {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  if (logoUrl === null || logoUrl === failedUrl) {
    const initials = getInitials(name.trim());
    return (
      <View aria-hidden style={[styles.frame(size), styles.placeholder]}>
        {initials ? (
          <Text variant="bodyStrong" color="brand" allowFontScaling={false}>
            {initials}
          </Text>
        ) : (
          <Icon name="image-outline" size={24} color="brand" />
        )}
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={`${name} logo`} style={[styles.frame(size), styles.paper]}>
      <Image
        source={{ uri: logoUrl }}
        resizeMode="contain"
        onError={() => setFailedUrl(logoUrl)}
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (size: LogoSize) => ({ ...DIMENSIONS_BY_SIZE[size], borderRadius: theme.radius.small }),
  placeholder: { alignItems: "center", justifyContent: "center", backgroundColor: theme.colors.brandTint },
  paper: { borderWidth: 1, borderColor: theme.colors.divider, backgroundColor: theme.colors.paper },
  image: { flex: 1 },
}));
