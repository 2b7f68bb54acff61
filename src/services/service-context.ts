import type { Database } from "../database/database";
import type { Adapters } from "../types/adapters";

export type ServiceContext = Omit<Adapters, "database"> & { database: Database };
