import { deleteDatabaseAsync } from "expo-sqlite";

import { createExpoDocuments } from "../../src/adapters/expo-documents";
import { openSqliteConnection } from "../../src/adapters/sqlite-database";
import { calendarDatePicker } from "../stand-ins/calendar-date-picker";
import { createStandIns } from "../stand-ins/create-stand-ins";
import { createFakeDocuments, type SharedFile } from "../stand-ins/fake-documents";
import { createMemoryFiles } from "../stand-ins/memory-files";
import { createMemorySecureStore } from "../stand-ins/memory-secure-store";

import { loadPersistentMap } from "./persistent-map";

const downloadFile = ({ name, bytes }: SharedFile): void => {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([bytes.slice()]));
  link.download = name.replace(/\.pdf$/, ".html");
  link.click();
};

/** Replaces the adapters that need a phone. `logName` keeps each log's storage apart. */
export const createPreviewAdapters = async (logName: string) => {
  const files = createMemoryFiles(await loadPersistentMap(`${logName}-files`));
  const databaseName = `${logName}.db`;

  return {
    ...createStandIns(files),
    // The browser keeps the database where expo-file-system cannot look for it.
    database: {
      openConnection: () => openSqliteConnection(databaseName),
      exists: async () => true,
      deleteDatabase: () => deleteDatabaseAsync(databaseName),
    },
    secureStore: createMemorySecureStore(await loadPersistentMap(`${logName}-secure-store`)),
    documents: {
      ...createFakeDocuments(files, downloadFile),
      pickFile: createExpoDocuments(files).pickFile,
    },
    datePicker: calendarDatePicker,
  };
};
