import type { Services } from "../../src/services/services";

import { getDateBefore, saveAmmoLot, saveFirearm } from "./factories";

export const writeDemoFirearms = async (services: Services) => ({
  pistol: await saveFirearm(services, {
    make: "Glock",
    model: "19 Gen 5",
    purchasePrice: 53_900,
    currentValue: 48_000,
    serial: "DEMO0482",
    acquiredOn: "2023-04-15",
    startingRounds: 1_200,
    notes: "Steel night sights. Four magazines, numbered on the base plates.",
  }),
  rifle: await saveFirearm(services, {
    make: "Daniel Defense",
    model: "DDM4 V7",
    purchasePrice: 187_000,
    currentValue: 170_000,
    nickname: "Match rifle",
    type: "rifle",
    caliber: "5.56 NATO",
    serial: "DEMO7731",
    acquiredOn: "2024-02-03",
    startingRounds: 1_500,
  }),
  shotgun: await saveFirearm(services, {
    make: "Mossberg",
    model: "500",
    purchasePrice: 42_900,
    currentValue: 40_000,
    type: "shotgun",
    caliber: "12 Gauge",
    acquiredOn: "2021-09-20",
  }),
  revolver: await saveFirearm(services, {
    make: "Ruger",
    model: "GP100",
    currentValue: 72_500,
    type: "revolver",
    caliber: ".357 Magnum",
    additionalCalibers: [".38 Special"],
    startingRounds: 600,
  }),
});

export const writeDemoLots = async (services: Services) => {
  const getDate = (daysAgo: number) => getDateBefore(services, daysAgo);

  return {
    depletedPistol: await saveAmmoLot(services, {
      brand: "Winchester",
      load: "USA FMJ",
      totalCost: 47_998,
      grain: 115,
      quantity: 2_000,
      receivedOn: getDate(360),
    }),
    pistol: await saveAmmoLot(services, {
      brand: "Federal",
      load: "American Eagle",
      totalCost: 55_998,
      lowStockThreshold: 200,
      grain: 124,
      quantity: 2_000,
      receivedOn: getDate(200),
      notes: "Two cases on the top shelf of the cabinet.",
    }),
    reservePistol: await saveAmmoLot(services, {
      brand: "CCI",
      load: "Blazer Brass",
      totalCost: 24_999,
      grain: 115,
      quantity: 1_000,
      receivedOn: getDate(38),
    }),
    rifle: await saveAmmoLot(services, {
      caliber: "5.56 NATO",
      brand: "PMC",
      load: "X-TAC",
      totalCost: 89_998,
      grain: 55,
      quantity: 2_000,
      receivedOn: getDate(355),
    }),
    matchRifle: await saveAmmoLot(services, {
      caliber: "5.56 NATO",
      brand: "Hornady",
      load: "Frontier Match",
      totalCost: 37_450,
      lowStockThreshold: 100,
      grain: 75,
      quantity: 500,
      receivedOn: getDate(350),
    }),
    shotgun: await saveAmmoLot(services, {
      caliber: "12 Gauge",
      brand: "Winchester",
      load: "AA No. 8",
      totalCost: 43_960,
      quantity: 1_000,
      receivedOn: getDate(352),
    }),
    revolver: await saveAmmoLot(services, {
      caliber: ".38 Special",
      brand: "Magtech",
      load: "LRN",
      totalCost: 19_990,
      grain: 158,
      quantity: 500,
      receivedOn: getDate(358),
    }),
  };
};
