import { subDays } from "date-fns/subDays";

import type { Services } from "../../src/services/services";
import { toDateString } from "../../src/utils/dates";
import type { AmmoLotInput, ReceiptInput } from "../../src/validation/ammo-forms";
import type { FirearmInput } from "../../src/validation/firearm-form";
import type { MaintenanceInput, ReminderInput } from "../../src/validation/maintenance-forms";
import type { SessionInput, SessionLineInput } from "../../src/validation/session-form";

/** Each factory saves through the services. Passing its result back in, changed, is an edit. */
export type Saved<Input> = Input & { id: string };

export const createId = (services: Services): string => services.adapters.crypto.createUuid();

export const getDateBefore = (services: Services, dayCount: number): string =>
  toDateString(subDays(services.adapters.clock.now(), dayCount));

const getToday = (services: Services): string => getDateBefore(services, 0);

export const saveFirearm = async (
  services: Services,
  { id = createId(services), ...fields }: Partial<Saved<FirearmInput>> = {},
): Promise<Saved<FirearmInput>> => {
  const input: FirearmInput = {
    make: "Glock",
    model: "19",
    caliber: "9mm Luger",
    type: "pistol",
    nickname: null,
    serial: null,
    acquiredOn: null,
    startingRounds: 0,
    purchasePrice: null,
    currentValue: null,
    additionalCalibers: [],
    photos: [],
    notes: "",
    ...fields,
  };
  await services.firearms.saveFirearm(id, input);
  return { ...input, id };
};

export const saveAmmoLot = async (
  services: Services,
  { id = createId(services), ...fields }: Partial<Saved<AmmoLotInput>> = {},
): Promise<Saved<AmmoLotInput>> => {
  const input: AmmoLotInput = {
    caliber: "9mm Luger",
    brand: "Federal",
    quantity: 500,
    receivedOn: getToday(services),
    load: null,
    grain: null,
    totalCost: null,
    lowStockThreshold: null,
    notes: "",
    ...fields,
  };
  await services.ammo.saveAmmoLot(id, input);
  return { ...input, id };
};

export const saveReceipt = async (
  services: Services,
  lotId: string,
  { id = createId(services), ...fields }: Partial<Saved<ReceiptInput>>,
): Promise<Saved<ReceiptInput>> => {
  const input: ReceiptInput = {
    quantity: 100,
    totalCost: null,
    receivedOn: getToday(services),
    ...fields,
  };
  await services.stock.saveReceipt({ lotId, adjustmentId: id }, input);
  return { ...input, id };
};

export const saveRecount = async (
  services: Services,
  lotId: string,
  { id = createId(services), quantity }: { id?: string; quantity: number },
): Promise<{ id: string }> => {
  await services.stock.saveRecount({ lotId, adjustmentId: id }, { quantity });
  return { id };
};

type LineFields = Pick<SessionLineInput, "firearmId" | "rounds"> & Partial<SessionLineInput>;
type SessionFields = Partial<Saved<Omit<SessionInput, "lines">>> & { lines: LineFields[] };

export const saveSession = async (
  services: Services,
  { id = createId(services), lines, ...fields }: SessionFields,
): Promise<Saved<SessionInput>> => {
  const input: SessionInput = {
    startedAt: services.adapters.clock.now(),
    location: null,
    photos: [],
    notes: "",
    lines: lines.map((line) => ({ id: createId(services), lotId: null, ...line })),
    ...fields,
  };
  await services.sessions.saveSession(id, input);
  return { ...input, id };
};

export const saveEvent = async (
  services: Services,
  { id = createId(services), ...fields }: Partial<Saved<MaintenanceInput>> & { firearmId: string },
): Promise<Saved<MaintenanceInput>> => {
  const input: MaintenanceInput = {
    kind: "cleaning",
    part: null,
    date: getToday(services),
    time: null,
    skippedReminderIds: [],
    cost: null,
    notes: "",
    ...fields,
  };
  await services.maintenance.saveEvent(id, input);
  return { ...input, id };
};

export const saveReminder = async (
  services: Services,
  { id = createId(services), ...fields }: Partial<Saved<ReminderInput>> & { firearmId: string },
): Promise<Saved<ReminderInput>> => {
  const input: ReminderInput = {
    catalogId: null,
    title: "Clean and lubricate",
    kind: "cleaning",
    part: null,
    everyRounds: null,
    everyDays: null,
    active: true,
    ...fields,
  };
  await services.reminders.saveReminder(id, input);
  return { ...input, id };
};
