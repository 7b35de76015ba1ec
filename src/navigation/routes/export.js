// The export's stack screen, by route name.
import { ExportScreen } from '../../screens/design/ExportScreen/index.js';

export const exportRoutes = { Export: ExportScreen };
