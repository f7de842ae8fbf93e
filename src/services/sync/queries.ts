import { notifyManager, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { debounce } from 'es-toolkit';
import type { CollectionName } from '../../types/collections';
import type { Change, Replica } from './replica';

// By default react-query tells components on a timer, and a text field fed a tick late loses its caret.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

/** Typed into keystroke by keystroke, and shown by no list. */
const TYPED_FIELDS = ['content', 'notes', 'updatedAt'];
const TYPING_PAUSE_MS = 1_000;

export function listKey(collection: CollectionName): QueryKey {
  return ['records', collection];
}

export function recordKey(collection: CollectionName, id: string): QueryKey {
  return ['record', collection, id];
}

function isTyping({ before, after }: Change): boolean {
  if (!before || !after) return false;
  return [...Object.keys(before), ...Object.keys(after)].every(
    (field) => TYPED_FIELDS.includes(field) || before[field] === after[field],
  );
}

/** Hands the replica's changes to the queries that the screens read. */
export function publishChanges(replica: Replica, queryClient: QueryClient): () => void {
  const stale = new Set<CollectionName>();
  function publishLists(): void {
    for (const collection of stale) queryClient.setQueryData(listKey(collection), replica.list(collection));
    stale.clear();
  }
  // The Board and Documents stay mounted under the Editor, and must not render for each keystroke.
  const publishAfterTyping = debounce(publishLists, TYPING_PAUSE_MS);

  const unsubscribe = replica.subscribe((change) => {
    const key = recordKey(change.collection, change.id);
    if (queryClient.getQueryState(key)) queryClient.setQueryData(key, change.after ?? null);
    stale.add(change.collection);
    if (isTyping(change)) publishAfterTyping();
    else queueMicrotask(publishLists);
  });
  return () => {
    unsubscribe();
    publishAfterTyping.cancel();
  };
}
