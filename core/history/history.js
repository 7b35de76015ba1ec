// The unlimited list of steps. It is split into pages that never change once made: a page that
// gains or loses a step gets a new id, so saving writes only the ids that are not stored yet.
import { filesInStep } from './steps.js';

const PAGE_CHARACTERS = 32_000;
const PAGES_KEPT_EACH_WAY = 8;
const BLANK_PAGE = { steps: [], characters: 0, files: [] };

/** The first `position` of its `length` steps are done; the rest can be redone. */
export const EMPTY_HISTORY = { pages: [], position: 0, length: 0, nextPageId: 0 };

export const canUndo = (history) => history.position > 0;

export const canRedo = (history) => history.position < history.length;

const countSteps = (pages) => pages.reduce((sum, page) => sum + page.steps.length, 0);

// Searched from the end, where nearly all undoing happens.
function locate({ pages, length }, stepIndex) {
  let pageIndex = pages.length;
  let pageStart = length;
  while (pageStart > stepIndex) pageStart -= pages[--pageIndex].steps.length;
  return { pageIndex, offset: stepIndex - pageStart };
}

export function stepAt(history, stepIndex) {
  const { pageIndex, offset } = locate(history, stepIndex);
  return history.pages[pageIndex].steps[offset];
}

const extendPage = (page, steps, id) => ({
  id,
  steps: page.steps.concat(steps),
  characters: steps.reduce((sum, step) => sum + step.length, page.characters),
  files: [...new Set([...page.files, ...steps.flatMap(filesInStep)])],
});

/** The history with one more step done, and nothing left to redo. */
export function addStep(history, step) {
  let { nextPageId } = history;
  const { pageIndex, offset } = locate(history, history.position);
  const pages = history.pages.slice(0, pageIndex);
  if (offset) {
    const stepsDone = history.pages[pageIndex].steps.slice(0, offset);
    pages.push(extendPage(BLANK_PAGE, stepsDone, nextPageId++));
  }
  const hasRoom = pages.length > 0 && pages.at(-1).characters + step.length <= PAGE_CHARACTERS;
  pages.push(extendPage(hasRoom ? pages.pop() : BLANK_PAGE, [step], nextPageId++));
  return { pages, position: history.position + 1, length: history.position + 1, nextPageId };
}

/** What is kept once the editor closes: the pages on either side of the present. */
export function trimHistory(history) {
  const { pageIndex } = locate(history, history.position);
  const first = Math.max(0, pageIndex - PAGES_KEPT_EACH_WAY);
  const pages = history.pages.slice(first, pageIndex + PAGES_KEPT_EACH_WAY);
  if (pages.length === history.pages.length) return history;
  const position = history.position - countSteps(history.pages.slice(0, first));
  return { ...history, pages, position, length: countSteps(pages) };
}

export const filesInHistory = (history) => [
  ...new Set(history.pages.flatMap((page) => page.files)),
];
