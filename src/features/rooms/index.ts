export { buildRoomCreation } from './application/buildRoomCreation';
export {
  calculateItemQuantity,
  type CalculatorInputs,
  getDefaultCalculatorInputs,
} from './domain/itemQuantity';
export { computeFloorArea, UNMEASURED_ROOM } from './domain/roomAreas';
