import { screen } from "@testing-library/react-native";

import { expectLabel, expectText, fill, press, renderApp } from "../../../test/support/app-driver";
import { createTestAdapters } from "../../../test/support/test-services";

beforeEach(async () => {
  await renderApp(createTestAdapters());
  await press("Add firearm");
});

it("fills make, model, type and caliber from a catalogue model", async () => {
  await fill("Make", "1022");

  await press(/^Ruger 10\/22, /);
  await press("Save firearm");

  await expectText("Ruger 10/22");
  await expectText("Rifle · .22 LR");
});

it("leaves the caliber open for a model that has several", async () => {
  await fill("Make", "870");

  await press(/^Remington 870, /);

  await expectLabel("Caliber: Choose or type");
});

it("saves free text that is in no catalogue", async () => {
  await fill("Make", "Workshop");
  await fill("Model", "No. 1");
  await press(/^Caliber/);
  await fill("Search", "6mm Wildcat");
  await press("6mm Wildcat, Use as typed");

  await press("Save firearm");

  await expectText("Pistol · 6mm Wildcat");
});

it("leaves without asking when a change was undone", async () => {
  await fill("Make", "Glock");
  await fill("Make", "");

  await press("Back");

  await expectText("Add your first firearm");
});

it("keeps the input after Keep editing", async () => {
  await fill("Make", "Glock");
  await press("Back");

  await press("Keep editing");

  expect(screen.getByLabelText("Make")).toHaveDisplayValue("Glock");
});

it("leaves after Discard", async () => {
  await fill("Make", "Glock");
  await press("Back");

  await press("Discard");

  await expectText("Add your first firearm");
});

it("offers the calibers of a model that has several as chips", async () => {
  await fill("Make", "mossberg 500");
  await press(/^Mossberg 500, /);

  await press("20 Gauge");

  await expectLabel("Caliber: 20 Gauge");
});

it("still shows the result of a save once Firearm Detail has loaded", async () => {
  await fill("Make", "glock 19");
  await press(/^Glock 19, /);

  await press("Save firearm");

  await expectLabel("Total rounds: 0");
  await expectText("Glock 19 added.");
});

describe("after a rifle caliber is chosen", () => {
  const chooseRifleCaliber = async () => {
    await press(/^Caliber: /);
    await press("5.56 NATO");
  };

  it("changes the default type to rifle", async () => {
    await chooseRifleCaliber();

    expect(await screen.findByRole("radio", { name: "Rifle" })).toBeChecked();
  });

  it("keeps a type that the owner has chosen", async () => {
    await press("Other", "radio");

    await chooseRifleCaliber();

    expect(await screen.findByRole("radio", { name: "Other" })).toBeChecked();
  });

  it("keeps the type of a catalogue model", async () => {
    await fill("Make", "glock 19");
    await press(/^Glock 19, /);

    await chooseRifleCaliber();

    expect(await screen.findByRole("radio", { name: "Pistol" })).toBeChecked();
  });
});
