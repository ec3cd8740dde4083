/** Defers the removal of a card's unused files while memory refers to files that no row does. */
export interface FileCleanup {
  requestCleanup(cardId: string): void;
  /** Runs the requested cleanups of the cards that are no longer in use. Never rejects. */
  runCleanups(): Promise<void>;
  /** Keeps the card's files while `operation` adds a file and then the reference to it. */
  retainFiles<Result>(cardId: string, operation: () => Promise<Result>): Promise<Result>;
}

export function createFileCleanup(
  removeUnusedFiles: (cardId: string) => Promise<void>,
  isCardInMemory: (cardId: string) => boolean,
): FileCleanup {
  const requestedCardIds = new Set<string>();
  /** Has one entry per running `retainFiles` call. */
  const retainedCardIds: string[] = [];

  async function runCleanups() {
    for (const cardId of requestedCardIds) {
      if (isCardInMemory(cardId) || retainedCardIds.includes(cardId)) continue;
      requestedCardIds.delete(cardId);
      await removeUnusedFiles(cardId);
    }
  }

  return {
    requestCleanup: (cardId) => void requestedCardIds.add(cardId),
    runCleanups,
    async retainFiles(cardId, operation) {
      retainedCardIds.push(cardId);
      try {
        return await operation();
      } finally {
        retainedCardIds.splice(retainedCardIds.indexOf(cardId), 1);
        requestedCardIds.add(cardId);
        await runCleanups();
      }
    },
  };
}
