import { act, fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { AppState } from "react-native";

import { calendarDatePicker } from "../../dev/stand-ins/calendar-date-picker";
import { App } from "../../src/app/App";
import { TAB_ROLE } from "../../src/components";
import { dismissOverlay } from "../../src/hooks/overlay-store";

jest.useFakeTimers();

const appStateListeners = new Set();

beforeEach(() => {
  dismissOverlay();
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((type, listener) => {
    if (type === "change") {
      appStateListeners.add(listener);
    }
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export const renderApp = async (adapters) => {
  await render(<App adapters={{ ...adapters, datePicker: calendarDatePicker }} />);
  await screen.findAllByRole("heading");
};

export const press = async (name, role = "button") =>
  userEvent.press(await screen.findByRole(role, { name }));

export const openTab = (name) => press(name, TAB_ROLE);

export const fill = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const pickDate = async (fieldName, text) => {
  await press(fieldName);
  await fill("Picker value", text);
  await press("Done");
};

export const setAppState = (state) =>
  act(() => {
    AppState.currentState = state;
    appStateListeners.forEach((listener) => listener(state));
  });

export const leaveAppFor = async (adapters, durationMs) => {
  await setAppState("background");
  adapters.clock.advanceBy(durationMs);
  await setAppState("active");
};

export const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

export const expectNoText = (text) => expect(screen.queryByText(text)).not.toBeOnTheScreen();

export const expectLabel = async (label) =>
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();

export const openFirearmDetail = async (adapters) => {
  await renderApp(adapters);
  await openTab("Firearms");
  await press(/^Glock 19/);
};

export const openAmmoDetail = async (adapters) => {
  await renderApp(adapters);
  await openTab("Ammo");
  await press(/^Federal/);
};

export const openSettingsRow = async (adapters, name) => {
  await renderApp(adapters);
  await press("Settings");
  await press(name);
};

export const openSessionForm = async (adapters) => {
  await renderApp(adapters);
  await press("Log session");
};
