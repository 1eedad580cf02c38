import { RoomWithPinsScreen } from './screens/RoomWithPinsScreen';

export const roomDetailRoutes = { RoomDetail: RoomWithPinsScreen };
