// One spelling for comparing typed text: no full-width forms, letter case or stray spaces.
export const foldText = (text) => text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
