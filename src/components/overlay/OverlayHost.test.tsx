import { waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { expectNoText, openFirearmDetail, press } from "../../../test/support/app-driver";
import { createStockedLog } from "../../../test/support/stocked-log";

beforeEach(async () => {
  await openFirearmDetail((await createStockedLog()).services.adapters);
  AccessibilityInfo.sendAccessibilityEvent.mockClear();
  await press("Delete firearm");
});

it("hides the screen beneath a dialog from screen readers", () => {
  expectNoText("Log maintenance");
});

it("moves the screen reader's focus when a dialog opens", async () => {
  await waitFor(() =>
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
      expect.anything(),
      "focus",
    ),
  );
});
