import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';

import { Icon } from '@/shared/ui';

import type { ContentRow } from '../domain/fileContent';
import { useContentUri } from '../hooks/useContentUri';
import { FillImage } from './FillImage';

/** Covers its parent with the thumbnail of an image, which is downloaded when this mounts. */
export function ContentThumbnail({ row }: { row: ContentRow }): ReactNode {
  const { data: uri, isPending } = useContentUri(row, 'thumbnail');
  return <FillImage uri={uri} fallback={!isPending && <Icon icon={ImageIcon} />} />;
}
