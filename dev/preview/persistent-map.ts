const STORE_NAME = "entries";

const waitForRequest = <Result>(request: IDBRequest<Result>): Promise<Result> =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

/** Returns a Map that writes through to IndexedDB, so a stand-in's content survives a reload. */
export const loadPersistentMap = async <Value>(name: string): Promise<Map<string, Value>> => {
  const openRequest = indexedDB.open(name);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = await waitForRequest(openRequest);
  const openStore = () => database.transaction(STORE_NAME, "readwrite").objectStore(STORE_NAME);

  const map = new Map<string, Value>(await waitForRequest(openStore().getAll()));
  const setEntry = map.set.bind(map);
  const deleteEntry = map.delete.bind(map);
  map.set = (key, value) => {
    openStore().put([key, value], key);
    return setEntry(key, value);
  };
  map.delete = (key) => {
    openStore().delete(key);
    return deleteEntry(key);
  };
  return map;
};
