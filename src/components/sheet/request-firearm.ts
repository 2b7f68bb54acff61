import type { ReactNode } from "react";

import { getFirearmName, getModelName, maskSerial } from "../../domain/firearm";
import type { Firearm } from "../../types/records";
import { joinDetails } from "../../utils/format-text";

import { requestOption } from "./request-option";

/** Resolves with the chosen firearm's id, or with undefined when the sheet is dismissed. */
export const requestFirearm = (
  firearms: Firearm[],
  selectedId: string | null,
  footer?: ReactNode,
): Promise<string | undefined> =>
  requestOption({
    title: "Firearm",
    options: firearms.map((firearm) => ({
      value: firearm.id,
      label: getFirearmName(firearm),
      detail: joinDetails(
        firearm.nickname !== null && getModelName(firearm),
        firearm.caliber,
        firearm.serial && maskSerial(firearm.serial),
      ),
    })),
    selectedValue: selectedId ?? undefined,
    footer,
  });
