export function deleteTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
}

/** No-op: browser file pickers write nothing to disk. */
export function deleteTemporaryDirectories(): void {}
