export { buildItemCreation, type NewItemFields } from './application/buildItemChanges';
export { ExternalLinkRow } from './components/detail/ExternalLinkRow';
export { ItemDetailsSection } from './components/detail/ItemDetailsSection';
export { ItemHeading } from './components/detail/ItemHeading';
export { ItemOrderSection } from './components/detail/ItemOrderSection';
export { ItemProductSection } from './components/detail/ItemProductSection';
export { ItemStatusStepper } from './components/detail/ItemStatusStepper';
export { ItemTip } from './components/detail/ItemTip';
export { PaintColorRow } from './components/editors/PaintColorRow';
export { PaintColorSheet } from './components/editors/PaintColorSheet';
export { ProductIdentityRows } from './components/editors/ProductIdentityRows';
export { WarrantyRow, WarrantySheet } from './components/editors/WarrantyRow';
export { CATEGORY_ICONS, getItemIcon } from './components/itemAppearance';
export { ItemPickerSheet } from './components/ItemPickerSheet';
export { ItemRow } from './components/ItemRow';
export { ChecklistTab } from './components/list/ChecklistTab';
export { PaintSwatch } from './components/PaintSwatch';
export {
  MAX_CSV_BYTES,
  MAX_CSV_ROWS,
  parseChecklistCsv,
  serializeChecklistCsv,
  type ChecklistCsvError,
  type ChecklistCsvResult,
  type ChecklistCsvRow,
  type ChecklistCsvValues,
} from './domain/checklistCsv';
export { ITEM_CATEGORIES } from './domain/itemOptions';
export { isInTransit } from './domain/itemSignal';
export { canHavePaintColor, NO_PAINT, type PaintFields } from './domain/paintColor';
export { DEFAULT_UNIT, isImpliedQuantity } from './domain/quantityUnits';
export { searchItems } from './domain/searchItems';
export { useItemActions } from './hooks/useItemActions';
export { useCategoryChoices } from './hooks/useItemChoices';
export { useItemMenuActions } from './hooks/useItemMenuActions';
export { useQuantityFormatter } from './hooks/useQuantityFormatter';
export { default as checklistStrings } from './locales/en.json';
