import { BoardScreen } from './screens/BoardScreen';
import { PinViewerScreen } from './screens/PinViewerScreen';
import { ProductPageScreen } from './screens/ProductPageScreen';

export { TaggedPinsSection } from './components/TaggedPinsSection';
export { default as inspirationStrings } from './locales/en.json';
export { InspirationScreen } from './screens/InspirationScreen';

export const inspirationRoutes = {
  Board: { screen: BoardScreen, linking: 'boards/:boardId' },
  PinViewer: PinViewerScreen,
  ProductPage: ProductPageScreen,
};
