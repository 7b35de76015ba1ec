// The icon of each tool and symmetry.
export const TOOL_ICONS = {
  pencil: 'mci:pencil',
  eraser: 'mci:eraser',
  fill: 'mci:format-color-fill',
  eyedropper: 'mci:eyedropper-variant',
  line: 'mci:vector-line',
  rectangle: 'mci:rectangle-outline',
  replace: 'mci:swap-horizontal',
  ellipse: 'mci:ellipse-outline',
  select: 'mci:selection-drag',
  trace: 'mci:auto-fix',
  hand: 'mci:hand-back-right-outline',
};

export const SYMMETRY_ICONS = {
  none: 'mci:square-off-outline',
  leftRight: 'mci:reflect-horizontal',
  upDown: 'mci:reflect-vertical',
  both: 'mci:view-grid-outline',
};
