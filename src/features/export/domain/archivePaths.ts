/** Keeps a name under the 255-byte limit of file systems, at up to four bytes a character. */
const MAX_STEM_LENGTH = 56;
// eslint-disable-next-line no-control-regex -- Windows forbids control characters in a file name.
const UNSAFE_PATTERN = /[\x00-\x1f<>:"/\\|?*]|^[. ]+|[. ]+$/g;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** Returns `name` as one path segment that macOS, Windows and Linux can all create. */
export function toPathSegment(name: string): string {
  const segment = [...name].slice(0, MAX_STEM_LENGTH).join('').replace(UNSAFE_PATTERN, '_');
  return segment === '' || WINDOWS_DEVICE_PATTERN.test(segment) ? `_${segment}` : segment;
}

/** Returns a function that gives each file a safe path, numbering names that repeat in any case. */
export function createPathAllocator(): (directory: string, fileName: string) => string {
  const usedPaths = new Set<string>();
  return (directory, fileName) => {
    const extension = /\.[a-z0-9]{1,8}$/i.exec(fileName)?.[0] ?? '';
    const stem = toPathSegment(fileName.slice(0, fileName.length - extension.length));
    let path = `${directory}/${stem}${extension}`;
    for (let copyNumber = 2; usedPaths.has(path.toLowerCase()); copyNumber += 1) {
      path = `${directory}/${stem} (${copyNumber})${extension}`;
    }
    usedPaths.add(path.toLowerCase());
    return path;
  };
}
