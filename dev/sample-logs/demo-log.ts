import { set } from "date-fns/set";
import { subDays } from "date-fns/subDays";
import { Asset } from "expo-asset";

import type { Services } from "../../src/services/services";
import type { FakeClock } from "../stand-ins/fake-clock";

import { writeDemoFirearms, writeDemoLots } from "./demo-inventory";
import { writeDemoMaintenance } from "./demo-maintenance";
import { saveSession } from "./factories";
import pistolTarget from "./pistol-target.jpg";
import rifleTarget from "./rifle-target.jpg";

const LATEST_SESSION_DAYS_AGO = 5;

const createTargetPhotos = async (services: Services) => {
  const assets = await Asset.loadAsync([pistolTarget, rifleTarget]);
  return Promise.all(
    assets.map((asset) => services.photos.createDraftPhoto(asset.localUri ?? asset.uri)),
  );
};

/** A year of a regular range shooter's records, ending today. */
export const writeDemoLog = async (services: Services, clock: FakeClock): Promise<void> => {
  const now = clock.now();
  const setClock = (daysAgo: number, hours: number) =>
    clock.setTime(set(subDays(now, daysAgo), { hours, minutes: 30 }).getTime());

  const { pistol, rifle, shotgun, revolver } = await writeDemoFirearms(services);
  const lots = await writeDemoLots(services);
  await writeDemoMaintenance(services, { pistol, rifle, shotgun, revolver });

  await services.settings.updateSettings({ transferFileSavedAt: subDays(now, 19).getTime() });

  const routines = [
    {
      location: "County Indoor",
      daysAgo: [330, 301, 288, 262, 241, 233, 219, 205],
      lines: [{ firearmId: pistol.id, lotId: lots.depletedPistol.id, rounds: 250 }],
    },
    {
      location: "County Indoor",
      daysAgo: [180, 110, 84, 63, 27],
      lines: [
        { firearmId: pistol.id, lotId: lots.pistol.id, rounds: 150 },
        { firearmId: revolver.id, lotId: lots.revolver.id, rounds: 50 },
      ],
    },
    {
      location: "Pine Hill Trap",
      daysAgo: [310, 226, 198, 121, 77, 12],
      lines: [{ firearmId: shotgun.id, lotId: lots.shotgun.id, rounds: 100 }],
    },
    {
      location: "Oak Ridge Gun Club",
      daysAgo: [318, 248, 212, 194, 170, 91, 70, 48],
      lines: [{ firearmId: rifle.id, lotId: lots.rifle.id, rounds: 150 }],
    },
    {
      location: "Oak Ridge Gun Club",
      daysAgo: [96, 34],
      lines: [
        { firearmId: pistol.id, lotId: lots.pistol.id, rounds: 200 },
        { firearmId: rifle.id, lotId: lots.matchRifle.id, rounds: 150 },
      ],
    },
    {
      location: "Oak Ridge Gun Club",
      daysAgo: [20],
      lines: [{ firearmId: rifle.id, lotId: lots.matchRifle.id, rounds: 150 }],
    },
    {
      location: "Oak Ridge Gun Club",
      notes: "Club match. Rifle zero held at 100 yards. Reloads on the move need work.",
      daysAgo: [LATEST_SESSION_DAYS_AGO],
      lines: [
        { firearmId: pistol.id, lotId: lots.pistol.id, rounds: 200 },
        { firearmId: rifle.id, lotId: lots.rifle.id, rounds: 150 },
      ],
    },
  ];
  for (const { daysAgo, ...session } of routines) {
    for (const dayCount of daysAgo) {
      setClock(dayCount, 10);
      const photos = dayCount === LATEST_SESSION_DAYS_AGO ? await createTargetPhotos(services) : [];
      await saveSession(services, { ...session, photos });
    }
  }
};
