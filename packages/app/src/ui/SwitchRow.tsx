import type { ReactNode } from "react";
import { Switch, View } from "react-native";
import { useUnistyles } from "react-native-unistyles";
import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the touch target and the accessible switch. */
export function SwitchRow({ isOn, isDisabled = false, onChange, ...props }: SwitchRowProps): ReactNode {
  const { colors } = useUnistyles().theme;
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      hasChevron={false}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden pointerEvents="none">
          <Switch
            value={isOn}
            disabled={isDisabled}
            thumbColor={colors.paper}
            trackColor={{ true: colors.brand, false: colors.outline }}
          />
        </View>
      }
      {...props}
    />
  );
}
