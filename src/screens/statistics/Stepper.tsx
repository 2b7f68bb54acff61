import type { ReactNode } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";

import { AppText, Icon, type IconName } from "../../components";

type Props<Item> = {
  /** Completes the button labels "Previous" and "Next". */
  noun: string;
  previousItem: Item | undefined;
  nextItem: Item | undefined;
  /** The result is announced, because the screen reader's focus stays on the button. */
  describeItem: (item: Item) => string;
  onSelect: (item: Item) => void;
  children: ReactNode;
};

export const Stepper = <Item,>({
  noun,
  previousItem,
  nextItem,
  describeItem,
  onSelect,
  children,
}: Props<Item>) => {
  const selectItem = (item: Item) => {
    onSelect(item);
    AccessibilityInfo.announceForAccessibility(describeItem(item));
  };

  const renderButton = (icon: "back" | "forward", label: string, item: Item | undefined) => (
    <Pressable
      role="button"
      aria-label={label}
      disabled={item === undefined}
      onPress={item === undefined ? undefined : () => selectItem(item)}
      className="min-h-12 w-12 items-center justify-center active:bg-divider"
    >
      <Icon name={icon} size={20} color={item === undefined ? "divider" : "primary"} />
    </Pressable>
  );

  return (
    <View className="flex-row">
      {renderButton("back", `Previous ${noun}`, previousItem)}
      <View className="flex-1">{children}</View>
      {renderButton("forward", `Next ${noun}`, nextItem)}
    </View>
  );
};

type LabelProps = { title: string; details: string[]; icon?: IconName };

/** Each of `details` wraps as a whole, so a number stays with its unit. */
export const StepperLabel = ({ title, details, icon }: LabelProps) => (
  <View className="py-2">
    <View className="flex-row items-center justify-center gap-1.5">
      <AppText variant="name" className="shrink text-center">
        {title}
      </AppText>
      {icon && <Icon name={icon} size={16} />}
    </View>
    <View className="flex-row flex-wrap justify-center gap-x-4">
      {details.map((detail) => (
        <AppText key={detail} variant="meta" color="muted" className="text-center">
          {detail}
        </AppText>
      ))}
    </View>
  </View>
);
