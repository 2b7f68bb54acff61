import { Pressable } from "react-native";

import type { ColorName } from "../../theme/tokens";
import { Icon } from "../icon/Icon";
import type { IconName } from "../icon/icon-paths";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  className?: string;
};

export const IconButton = ({ icon, label, onPress, color, size = 20, className = "" }: Props) => (
  <Pressable
    role="button"
    aria-label={label}
    onPress={() => onPress()}
    className={`h-12 w-12 items-center justify-center active:bg-divider ${className}`}
  >
    <Icon name={icon} color={color} size={size} />
  </Pressable>
);
