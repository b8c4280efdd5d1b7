/** A phone never evicts an app's database. */
export function StoragePersistenceRequest(): null {
  return null;
}
