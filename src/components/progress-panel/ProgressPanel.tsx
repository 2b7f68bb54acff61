import { View } from "react-native";

import type { Progress } from "../../types/progress";
import { AppText } from "../app-text/AppText";
import { Button } from "../button/Button";
import { Meter } from "../meter/Meter";

type Props = Progress & { onCancel?: () => void };

/** Takes a full row of a screen's action bar, where it stays in view. */
export const ProgressPanel = ({ label, ratio, onCancel }: Props) => {
  const percent = Math.round(ratio * 100);

  return (
    <>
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
      {/* At 1 the task has made its last report, so it can no longer be stopped. */}
      {onCancel && (
        <Button
          variant="outlined"
          label="Cancel"
          isDisabled={ratio >= 1}
          onPress={onCancel}
          className="grow"
        />
      )}
    </>
  );
};
