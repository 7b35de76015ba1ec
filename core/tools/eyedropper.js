// Picks the bead under the finger, or the bead nearest to the underlay where that is what shows.
export const eyedropper = {
  options: [],
  actsOnLift: true,
  begin:
    (draft, { beadFromUnderlay }) =>
    (peg) => {
      if (!draft.holds(peg)) return undefined;
      const { underlay } = draft.pattern;
      const bead = draft.colorAt(peg);
      const isPictureOnTop = underlay?.visible && underlay.opacity > 0 && (underlay.above || !bead);
      const picked = (isPictureOnTop && beadFromUnderlay?.(peg.x, peg.y)) || bead;
      return picked ? { picked } : undefined;
    },
};
