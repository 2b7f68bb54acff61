import { BackHandler, View } from "react-native";

import { AppText, Artwork, Button, InlineMessage, StandaloneScreen } from "../../components";
import { useAndroidBack } from "../../hooks/use-android-back";

type Props = {
  /** Absent when the screen only hides the log from the app switcher. */
  onUnlock?: () => void;
};

export const LockScreen = ({ onUnlock }: Props) => {
  // Back would otherwise navigate the hidden screens.
  useAndroidBack(() => BackHandler.exitApp());

  return (
    <StandaloneScreen
      actions={onUnlock && <Button icon="lock" label="Unlock" onPress={onUnlock} />}
    >
      <View className="grow items-center justify-center gap-4">
        <Artwork name="target" width={150} height={150} />
        <AppText role="heading" variant="hero" color="primary" hasGlow className="uppercase">
          RangeTally
        </AppText>
        <View className="min-h-5">
          {onUnlock && <InlineMessage tone="muted" icon="lock" text="Your log is locked." />}
        </View>
      </View>
    </StandaloneScreen>
  );
};
