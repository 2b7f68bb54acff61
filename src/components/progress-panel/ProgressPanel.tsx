import { View } from "react-native";

import { AppText } from "../app-text/AppText";
import { Meter } from "../meter/Meter";

export type Progress = { label: string; ratio: number };

/** Takes a full row of a screen's action bar, where it stays in view. */
export const ProgressPanel = ({ label, ratio }: Progress) => {
  const percent = Math.round(ratio * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="w-full gap-1.5 pb-1"
    >
      <View className="flex-row justify-between gap-3">
        <AppText className="shrink">{label}</AppText>
        <AppText color="primary">{percent}%</AppText>
      </View>
      <Meter ratio={ratio} />
    </View>
  );
};
