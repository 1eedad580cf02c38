import Clipboard from '@react-native-clipboard/clipboard';

import type { ClipboardAccess } from '@/shared/ports';

export const nativeClipboard: ClipboardAccess = {
  setText: async text => Clipboard.setString(text),
  getText: () => Clipboard.getString(),
};
