import type { ReactNode } from 'react';

import { TaggedPinsSection } from '@/features/inspiration';
import { RoomDetailScreen, type RoomDetailScreenProps } from '@/features/rooms';

export function RoomWithPinsScreen(props: RoomDetailScreenProps): ReactNode {
  return <RoomDetailScreen {...props} footer={roomId => <TaggedPinsSection roomId={roomId} />} />;
}
