export { buildRoomCreation } from './application/buildRoomCreation';
export { ItemCalculationSection } from './components/ItemCalculationSection';
export { RoomMultiPicker } from './components/RoomMultiPicker';
export { RoomPickerSheet } from './components/RoomPickerSheet';
export {
  calculateItemQuantity,
  type CalculatorInputs,
  getDefaultCalculatorInputs,
} from './domain/itemQuantity';
export { computeFloorArea, UNMEASURED_ROOM } from './domain/roomAreas';
export { useQuantityRecalculation } from './hooks/useQuantityRecalculation';
export { useSortedRooms } from './hooks/useSortedRooms';
export { useUnitsChange } from './hooks/useUnitsChange';
export { default as roomsStrings } from './locales/en.json';
export { RoomDetailScreen, type RoomDetailScreenProps } from './screens/RoomDetailScreen';
export { RoomsScreen } from './screens/RoomsScreen';
