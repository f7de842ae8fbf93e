import { useQuery } from '@tanstack/react-query';
import { useUserSession } from '../context/SessionContext';
import { lacksBody } from '../services/sync/bodies';
import { listKey, recordKey } from '../services/sync/queries';
import type { CollectionName, RecordOf } from '../types/collections';

// The sync engine pushes every change and keeps unchanged records' identity, so there is nothing to fetch or compare.
const PUSHED = { staleTime: Infinity, gcTime: Infinity, structuralSharing: false } as const;

/** In no particular order. While the user types in a record, the list follows once they pause. */
export function useRecords<Name extends CollectionName>(collection: Name): RecordOf<Name>[] {
  const { data } = useUserSession().engine;
  const read = (): RecordOf<Name>[] => data.list(collection);
  return useQuery({ queryKey: listKey(collection), queryFn: read, initialData: read, ...PUSHED }).data;
}

/** A body that a full store gave up is blank until it has been fetched again, which this starts. */
export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string,
): RecordOf<Name> | undefined {
  const { data, replica } = useUserSession().engine;
  const read = (): RecordOf<Name> | null => data.get(collection, id) ?? null;
  const record = useQuery({
    queryKey: recordKey(collection, id),
    queryFn: read,
    initialData: read,
    ...PUSHED,
  }).data;
  useQuery({
    queryKey: ['body', collection, id],
    queryFn: () => data.refresh(collection, id).then(() => null),
    enabled: lacksBody(replica, { collection, id }),
    retry: true,
    gcTime: 0,
  });
  return (record ?? undefined) as RecordOf<Name> | undefined;
}
