export type ImportKind = "firearms" | "lots";

/** `label` is a header name too. Of two columns that fit a field, the earlier name wins. */
export type FieldDefinition = { label: string; aliases: string };

const CALIBER_ALIASES =
  "calibre, cal, cartridge, chambering, caliber/gauge, calibre/gauge, caliber or gauge, cal/ga, gauge";
const MAKER_ALIASES = "manufacturer, maker, mfg, mfr, manufacturer/importer, brand/manufacturer";
const DATE_ALIASES =
  "date acquired, acquired on, acquired date, acquisition date, purchase date, date purchased, " +
  "date of purchase, purchased on, date bought, date received, received on, received date, date";

const SHARED_FIELDS = {
  currency: { label: "Currency", aliases: "currency code" },
  notes: { label: "Notes", aliases: "note, comments, comment, remarks, memo" },
};

const FIREARM_FIELDS = {
  make: { label: "Make", aliases: `${MAKER_ALIASES}, brand` },
  model: { label: "Model", aliases: "model name, model number, model no" },
  caliber: { label: "Caliber", aliases: CALIBER_ALIASES },
  type: { label: "Type", aliases: "firearm type, gun type, weapon type, category, kind" },
  nickname: { label: "Nickname", aliases: "name, firearm name, gun name, display name" },
  serial: { label: "Serial", aliases: "serial number, serial no, serial num, s/n" },
  acquiredOn: { label: "Acquired", aliases: `purchased, bought, ${DATE_ALIASES}` },
  startingRounds: {
    label: "Total rounds",
    aliases:
      "total rounds fired, round count, rounds fired, shots fired, shot count, rounds, " +
      "starting rounds, starting round count",
  },
  additionalCalibers: { label: "Also fires", aliases: "additional calibers, other calibers" },
  purchasePrice: {
    label: "Purchase price",
    aliases: "price paid, amount paid, purchase cost, paid, price, cost",
  },
  currentValue: {
    label: "Current value",
    aliases: "estimated value, est value, market value, insured value, value",
  },
  disposition: { label: "Status", aliases: "disposition" },
  dispositionOn: { label: "Status date", aliases: "disposition date, date sold, sold date" },
  dispositionNote: { label: "Status note", aliases: "disposition note, sold to" },
  ...SHARED_FIELDS,
  sourceId: { label: "Firearm ID", aliases: "gun id" },
};

const LOT_FIELDS = {
  caliber: { label: "Caliber", aliases: CALIBER_ALIASES },
  brand: { label: "Brand", aliases: `${MAKER_ALIASES}, make` },
  load: {
    label: "Product",
    aliases: "product name, product line, product/load, load, name, model, description",
  },
  bulletType: { label: "Bullet type", aliases: "load type, ammo type, projectile, bullet, type" },
  grain: { label: "Grain", aliases: "grains, gr, grain weight, bullet weight, gr/oz, weight" },
  weightUnit: { label: "Weight unit", aliases: "weight units" },
  quantityOnHand: {
    label: "Rounds on hand",
    aliases:
      "quantity on hand, qty on hand, on hand, quantity remaining, qty remaining, " +
      "rounds remaining, remaining rounds, remaining, rounds left, qty left, left, " +
      "current quantity, current qty, in stock, stock, balance",
  },
  quantity: {
    label: "Total rounds",
    aliases:
      "quantity received, qty received, quantity purchased, qty purchased, rounds purchased, " +
      "rounds bought, original quantity, qty original, total quantity, total qty, round count, " +
      "number of rounds, # of rounds, rounds, rds, quantity, qty, count",
  },
  roundsUsed: {
    label: "Rounds used",
    aliases: "rounds fired, quantity used, qty used, used, fired",
  },
  boxCount: {
    label: "Boxes",
    aliases: "box count, number of boxes, # of boxes, full boxes, quantity (boxes), qty (boxes)",
  },
  roundsPerBox: {
    label: "Rounds per box",
    aliases: "rounds/box, rds per box, rds/box, qty per box, count per box, per box, box size",
  },
  looseRounds: { label: "Loose rounds", aliases: "loose" },
  receivedOn: { label: "Received", aliases: `${DATE_ALIASES}, acquired, purchased` },
  costPerRound: {
    label: "Cost per round",
    aliases: "price per round, cost/round, price/round, cost/rd, price/rd, per round, cpr",
  },
  costPerBox: { label: "Cost per box", aliases: "price per box, cost/box, price/box, box price" },
  totalCost: {
    label: "Total cost",
    aliases: "total price, total paid, price paid, amount paid, purchase price, paid",
  },
  lowStockThreshold: {
    label: "Warn below",
    aliases: "low stock threshold, low stock, reorder level, reorder point, minimum",
  },
  ...SHARED_FIELDS,
  sourceId: { label: "Lot ID", aliases: "ammo id" },
};

export type ImportField = keyof typeof FIREARM_FIELDS | keyof typeof LOT_FIELDS;

/** The field of each column, by column index. An unused column has null. */
export type ColumnFields = (ImportField | null)[];

const FIELDS_BY_KIND: Record<ImportKind, Partial<Record<ImportField, FieldDefinition>>> = {
  firearms: FIREARM_FIELDS,
  lots: LOT_FIELDS,
};

/** A file needs one field of each group. */
const REQUIRED_FIELD_GROUPS: Record<ImportKind, [ImportField, ...ImportField[]][]> = {
  firearms: [["make"], ["model"], ["caliber"]],
  lots: [["caliber"], ["brand"], ["quantityOnHand", "quantity", "boxCount", "looseRounds"]],
};

export const listFields = (kind: ImportKind) =>
  Object.entries(FIELDS_BY_KIND[kind]) as [ImportField, FieldDefinition][];

export const getFieldLabel = (kind: ImportKind, field: ImportField): string =>
  FIELDS_BY_KIND[kind][field]?.label ?? field;

export const listMissingFields = (kind: ImportKind, fields: ColumnFields): ImportField[] =>
  REQUIRED_FIELD_GROUPS[kind]
    .filter((group) => !group.some((field) => fields.includes(field)))
    .map(([field]) => field);
