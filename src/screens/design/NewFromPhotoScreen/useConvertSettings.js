// What the user has chosen on the screen, and the converter settings that follow from it.
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { allowedIndexes, DEFAULT_SETTINGS } from '../../../../core/convert/index.js';
import { settingsForEdits } from '../../../../core/picture/colorEdits.js';
import { useDesignPreferences } from '../../../stores/designPreferences.js';

// These name colors or boards of one palette, so they do not outlive it.
const FOR_ONE_PALETTE = {
  limit: null,
  finishes: [],
  colorEdits: [],
  boardId: DEFAULT_SETTINGS.boardId,
};

// A limit is `{ id, label }` with either `codes`, among which the finishes apply, or exact `indexes`.
function toSettings({ limit, finishes, colorEdits, ...settings }) {
  const allowed =
    limit?.indexes ?? allowedIndexes(settings.paletteId, { codes: limit?.codes, finishes });
  return { ...settings, ...settingsForEdits(colorEdits), allowed };
}

export function useConvertSettings() {
  const [initial] = useState(() => ({
    ...DEFAULT_SETTINGS,
    ...FOR_ONE_PALETTE,
    ...useDesignPreferences.getState(),
  }));
  const [choices, setChoices] = useState(initial);

  const remember = useEffectEvent(() =>
    useDesignPreferences.setState({ paletteId: choices.paletteId, width: choices.width }),
  );
  useEffect(() => () => remember(), []);

  const change = (changes) =>
    setChoices((last) => {
      const isNewPalette = changes.paletteId && changes.paletteId !== last.paletteId;
      return { ...last, ...(isNewPalette && FOR_ONE_PALETTE), ...changes };
    });

  return {
    choices,
    change,
    settings: useMemo(() => toSettings(choices), [choices]),
    isChanged: choices !== initial,
  };
}
