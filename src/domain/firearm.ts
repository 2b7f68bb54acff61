import type { DateString, Disposition, Firearm, FirearmType } from "../types/records";
import { compareNames } from "../utils/compare-names";
import { formatDate } from "../utils/format-date";
import { matchesQuery } from "../utils/search-text";

import { isSameCaliber } from "./caliber";

const SERIAL_MASK = "••••";
const VISIBLE_SERIAL_LENGTH = 3;

export const FIREARM_TYPE_LABELS: Record<FirearmType, string> = {
  pistol: "Pistol",
  revolver: "Revolver",
  rifle: "Rifle",
  shotgun: "Shotgun",
  other: "Other",
};

export const DISPOSITION_LABELS: Record<Disposition, string> = {
  sold: "Sold",
  lost: "Lost",
  stolen: "Stolen",
};

export const isOwned = (firearm: Pick<Firearm, "disposition">): boolean =>
  firearm.disposition === null;

export const isOwnedOn = ({ dispositionOn }: Firearm, date: DateString): boolean =>
  dispositionOn === null || date <= dispositionOn;

export const formatDisposition = ({ disposition, dispositionOn }: Firearm): string | null =>
  disposition && dispositionOn && `${DISPOSITION_LABELS[disposition]} ${formatDate(dispositionOn)}`;

export type FirearmNameFields = Pick<Firearm, "nickname" | "make" | "model">;

export const getModelName = ({ make, model }: Pick<Firearm, "make" | "model">): string =>
  `${make} ${model}`;

export const getFirearmName = (firearm: FirearmNameFields): string =>
  firearm.nickname ?? getModelName(firearm);

export const sortFirearms = <Item extends FirearmNameFields>(firearms: Item[]): Item[] =>
  [...firearms].sort((first, second) =>
    compareNames(getFirearmName(first), getFirearmName(second)),
  );

/** The mask has a fixed width, so it does not reveal the serial's length. */
export const maskSerial = (serial: string): string =>
  serial.length > VISIBLE_SERIAL_LENGTH
    ? SERIAL_MASK + serial.slice(-VISIBLE_SERIAL_LENGTH)
    : SERIAL_MASK;

export const acceptsCaliber = (
  firearm: Pick<Firearm, "caliber" | "additionalCalibers">,
  caliber: string,
): boolean =>
  [firearm.caliber, ...firearm.additionalCalibers].some((acceptedCaliber) =>
    isSameCaliber(acceptedCaliber, caliber),
  );

/** The serial is not searched, because a match would reveal it. */
export const matchesFirearm = (firearm: Firearm, query: string): boolean => {
  const { nickname, make, model, type, caliber, additionalCalibers } = firearm;
  const text = [nickname, make, model, type, caliber, ...additionalCalibers].join(" ");
  return matchesQuery(text, query) || acceptsCaliber(firearm, query);
};
