import { ToggleRow } from "../../components";
import { runAction } from "../../hooks/run-action";
import { useDeviceSetting } from "../../hooks/use-device-setting";
import { useServices } from "../../hooks/use-services";

type Props = { name: "areScanlinesOn" | "areDiagnosticsOn"; label: string; detail: string };

export const SettingSwitch = ({ name, label, detail }: Props) => {
  const { settings } = useServices();
  const isOn = useDeviceSetting(name);

  return (
    <ToggleRow
      role="switch"
      label={label}
      detail={detail}
      isOn={isOn}
      onChange={(value) => runAction(() => settings.updateSettings({ [name]: value }))}
    />
  );
};
