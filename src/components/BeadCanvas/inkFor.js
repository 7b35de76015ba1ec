// A theme's colors in the forms that Skia takes, parsed once instead of in every frame.
import { Skia } from '@shopify/react-native-skia';

const rgb = (color) => Array.from(Skia.Color(color)).slice(0, 3);
const faded = (color, alpha) => Float32Array.of(...rgb(color), alpha);

export const inkFor = (theme) => ({
  stage: Skia.Color(theme.stage),
  board: Skia.Color(theme.board),
  text: Skia.Color(theme.text),
  halo: Skia.Color(theme.card),
  primary: Skia.Color(theme.primary),
  onPrimary: Skia.Color(theme.onPrimary),
  accent: Skia.Color(theme.accent),
  guide: faded(theme.info, 0.85),
  line: faded(theme.text, 0.16),
  chartLine: faded(theme.text, 0.6),
  number: faded(theme.text, 0.75),
  shadow: faded(theme.shadow, 0.025),
  boardRgb: rgb(theme.board),
  pegRgb: rgb(theme.peg),
  warningRgb: rgb(theme.danger),
});
