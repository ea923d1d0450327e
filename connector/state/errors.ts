export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Whether `error` is a system or driver error with the given `code`, such as ENOENT. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

const FILE_ERROR_CAUSES = {
  ENOENT: 'no such file or directory',
  ENOTDIR: 'part of the path is not a directory',
  EISDIR: 'it is a directory',
  EEXIST: 'a file with this name exists',
  EACCES: 'permission denied',
  EPERM: 'permission denied',
  ENOSPC: 'the disk is full',
  ERR_ENCODING_INVALID_ENCODED_DATA: 'it is not UTF-8 text; save it as UTF-8',
};

/** The cause of a file system error, without its code and system call. */
export function describeFileError(error: unknown): string {
  const match = Object.entries(FILE_ERROR_CAUSES).find(([code]) => hasErrorCode(error, code));
  return match?.[1] ?? getErrorMessage(error);
}
