import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import PackageX from 'lucide-react-native/icons/package-x';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stamp from 'lucide-react-native/icons/stamp';

import type { FileKind } from '@/shared/domain/entities';
import type { IconComponent, Tone } from '@/shared/ui';

export const FILE_KIND_APPEARANCES: Record<FileKind, { icon: IconComponent; tone: Tone }> = {
  receipt: { icon: ReceiptText, tone: 'success' },
  warranty: { icon: ShieldCheck, tone: 'info' },
  manual: { icon: BookOpen, tone: 'accent' },
  permit: { icon: Stamp, tone: 'warning' },
  damage: { icon: PackageX, tone: 'destructive' },
  other: { icon: FileText, tone: 'neutral' },
};
