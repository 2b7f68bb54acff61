import { z } from "zod";

import calibers from "../assets/catalogs/calibers.json";
import models from "../assets/catalogs/models.json";
import schedules from "../assets/catalogs/schedules.json";
import { CARTRIDGE_SHAPES, normalizeCaliber } from "../src/domain/caliber";
import type { FirearmType, MaintenanceKind } from "../src/types/records";

const FIREARM_TYPES = ["pistol", "revolver", "rifle", "shotgun", "other"] satisfies FirearmType[];
const SCHEDULE_KINDS = ["cleaning", "inspection", "partReplacement"] satisfies MaintenanceKind[];

const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const trimmedLineSchema = z.string().regex(/^\S(.*\S)?$/);
const nameSchema = trimmedLineSchema.max(60);

const caliberSchema = z.strictObject({
  name: nameSchema,
  shape: z.enum(CARTRIDGE_SHAPES),
  aliases: z.array(nameSchema),
});

const modelSchema = z.strictObject({
  id: idSchema,
  make: nameSchema,
  model: nameSchema,
  type: z.enum(FIREARM_TYPES),
  calibers: z.array(nameSchema).min(1),
});

const scheduleSchema = z
  .strictObject({
    id: idSchema,
    type: z.enum(FIREARM_TYPES),
    kind: z.enum(SCHEDULE_KINDS),
    title: nameSchema,
    everyRounds: z.int().positive().optional(),
    everyDays: z.int().positive().optional(),
    part: nameSchema.optional(),
    reason: trimmedLineSchema.max(80),
  })
  .refine(
    ({ everyRounds, everyDays }) => everyRounds !== undefined || everyDays !== undefined,
    "everyRounds or everyDays is required",
  )
  .refine(
    ({ kind, part }) => (kind === "partReplacement") === (part !== undefined),
    "part must be set if and only if kind=partReplacement",
  );

const findDuplicates = (values: string[]): string[] =>
  values.filter((value, index) => values.indexOf(value) !== index);

describe("calibers.json", () => {
  it("matches its schema", () => {
    expect(z.array(caliberSchema).safeParse(calibers).error).toBeUndefined();
  });

  it("has at least 100 calibers", () => {
    expect(calibers.length).toBeGreaterThanOrEqual(100);
  });

  it("has no duplicate name or alias", () => {
    expect(findDuplicates(calibers.flatMap(({ name, aliases }) => [name, ...aliases]))).toEqual([]);
  });

  it("has no spelling that normalizes to another caliber", () => {
    const conflicts = calibers.flatMap(({ name, aliases }) =>
      [name, ...aliases].filter((spelling) => normalizeCaliber(spelling) !== name),
    );

    expect(conflicts).toEqual([]);
  });
});

describe("models.json", () => {
  it("matches its schema", () => {
    expect(z.array(modelSchema).safeParse(models).error).toBeUndefined();
  });

  it("has at least 450 models", () => {
    expect(models.length).toBeGreaterThanOrEqual(450);
  });

  it("has at least 50 makes", () => {
    expect(new Set(models.map(({ make }) => make)).size).toBeGreaterThanOrEqual(50);
  });

  it("has unique ids", () => {
    expect(findDuplicates(models.map(({ id }) => id))).toEqual([]);
  });

  it("lists each make and model pair once", () => {
    expect(findDuplicates(models.map(({ make, model }) => `${make} ${model}`))).toEqual([]);
  });

  it("does not repeat the make in the model", () => {
    expect(models.filter(({ make, model }) => model.startsWith(`${make} `))).toEqual([]);
  });

  it("uses only caliber names from calibers.json", () => {
    const caliberNames = new Set(calibers.map(({ name }) => name));
    const modelCalibers = models.flatMap((model) => model.calibers);

    expect(modelCalibers.filter((caliber) => !caliberNames.has(caliber))).toEqual([]);
  });

  it("lists a caliber at most once per model", () => {
    expect(models.flatMap((model) => findDuplicates(model.calibers))).toEqual([]);
  });
});

describe("schedules.json", () => {
  it("matches its schema", () => {
    expect(z.array(scheduleSchema).safeParse(schedules).error).toBeUndefined();
  });

  it("has unique ids", () => {
    expect(findDuplicates(schedules.map(({ id }) => id))).toEqual([]);
  });

  describe.each(FIREARM_TYPES)("type %s", (type) => {
    it.each(["cleaning", "inspection"])("has exactly one %s schedule", (kind) => {
      const matches = schedules.filter(
        (schedule) => schedule.type === type && schedule.kind === kind,
      );

      expect(matches).toHaveLength(1);
    });
  });

  it("has one replacement schedule for each usual wear part", () => {
    const replacements = schedules.filter(({ kind }) => kind === "partReplacement");

    expect(replacements.map(({ type, part }) => [type, part])).toEqual([
      ["pistol", "Recoil spring"],
      ["pistol", "Firing pin spring"],
      ["rifle", "Gas rings"],
      ["rifle", "Extractor spring"],
      ["rifle", "Action spring"],
    ]);
  });
});
