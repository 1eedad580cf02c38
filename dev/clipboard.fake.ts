import type { ClipboardAccess } from '@/shared/ports';

export function createFakeClipboard(): ClipboardAccess {
  let text = '';
  return {
    getText: async () => text,
    async setText(value) {
      text = value;
    },
  };
}
