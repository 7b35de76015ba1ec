// The screens that start a pattern.
import { NewBlankScreen } from '../../screens/design/NewBlankScreen.js';

export const patternsRoutes = { NewBlank: NewBlankScreen };
