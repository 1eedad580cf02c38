import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FileDoc } from '@/shared/domain/entities';
import { Badge, IconTile } from '@/shared/ui';

import { findNameExtension, getExternalFileName } from '../domain/fileContent';
import { FILE_KIND_APPEARANCES } from './fileAppearance';

const LINE_WIDTH_CLASSES = ['w-full', 'w-4/5', 'w-full', 'w-3/5'];

/** A drawn page that stands for a document, which only the system viewer can render. */
export function DocumentCover({ file }: { file: FileDoc }): ReactNode {
  const { icon, tone } = FILE_KIND_APPEARANCES[file.kind];
  const extension = findNameExtension(getExternalFileName(file));
  return (
    <View aria-hidden className="items-center rounded-card bg-muted py-7">
      <View className="w-36 items-start gap-2.5 rounded-control border border-border bg-card p-4">
        <IconTile icon={icon} tone={tone} />
        {LINE_WIDTH_CLASSES.map((widthClass, index) => (
          <View key={index} className={clsx('h-1.5 rounded-full bg-border', widthClass)} />
        ))}
        {extension && <Badge label={extension.toUpperCase()} />}
      </View>
    </View>
  );
}
