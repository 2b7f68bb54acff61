import { useState } from "react";

import { Notice, ToggleRow } from "../../components";
import { showToast } from "../../hooks/toast-store";
import { useDeviceSetting } from "../../hooks/use-device-setting";
import { useExclusiveAction } from "../../hooks/use-exclusive-action";
import { useServices } from "../../hooks/use-services";

export const AppLockRow = () => {
  const { settings, adapters } = useServices();
  const isOn = useDeviceSetting("isAppLockOn");
  const [needsPasscode, setNeedsPasscode] = useState(false);
  const { runExclusively } = useExclusiveAction();

  const setAppLock = async (isAppLockOn: boolean) => {
    const hasPasscode = await adapters.authentication.isAvailable();
    setNeedsPasscode(isAppLockOn && !hasPasscode);
    const state = isAppLockOn ? "on" : "off";
    // Without a passcode there is nothing to check, and the lock can only be turned off.
    const isAllowed = hasPasscode
      ? await adapters.authentication.authenticate(`Turn app lock ${state}`)
      : !isAppLockOn;
    if (isAllowed) {
      await settings.updateSettings({ isAppLockOn });
      showToast(`App lock is ${state}.`);
    }
  };

  return (
    <>
      <ToggleRow
        role="switch"
        label="App lock"
        detail="Biometrics or passcode, at launch and after a minute away"
        isOn={isOn}
        onChange={(value) => runExclusively(() => setAppLock(value))}
      />
      {needsPasscode && (
        <Notice
          tone="warning"
          title="This phone has no passcode"
          message="App lock uses the phone's own screen lock. Set one in the phone's settings, then turn this on."
          className="mb-2.5"
        />
      )}
    </>
  );
};
