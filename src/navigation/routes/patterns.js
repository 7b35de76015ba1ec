// The screens that start a pattern.
import { NewBlankScreen } from '../../screens/design/NewBlankScreen.js';
import { NewFromPhotoScreen } from '../../screens/design/NewFromPhotoScreen/index.js';

export const patternsRoutes = {
  NewBlank: NewBlankScreen,
  // On iOS a swipe back would fight the crop frame and the sliders.
  NewFromPhoto: { component: NewFromPhotoScreen, options: { gestureEnabled: false } },
};
