// The unlimited list of steps. It is split into pages that never change once made, so that saving
// writes only the pages it has not seen before.
import { filesInStep } from './steps.js';

const PAGE_CHARACTERS = 32_000;
const PAGES_KEPT_EACH_WAY = 8;

const countSteps = (pages) => pages.reduce((sum, page) => sum + page.steps.length, 0);

/** The first `position` of its `length` steps are done; the rest can be redone. */
export const historyOf = (pages, position) => ({ pages, position, length: countSteps(pages) });

export const EMPTY_HISTORY = historyOf([], 0);

export const canUndo = (history) => history.position > 0;

export const canRedo = (history) => history.position < history.length;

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

const extendPage = (page, steps) => ({
  steps: page.steps.concat(steps),
  characters: steps.reduce((sum, step) => sum + step.length, page.characters),
  files: [...new Set([...page.files, ...steps.flatMap(filesInStep)])],
});

const pageOf = (steps) => extendPage({ steps: [], characters: 0, files: [] }, steps);

/** The pages that hold the steps `from` up to `to`. Whole pages are shared, not copied. */
function slicePages(history, from, to) {
  const first = from ? locate(history, from) : { pageIndex: 0, offset: 0 };
  const last = locate(history, to);
  const pages = history.pages.slice(first.pageIndex, last.pageIndex);
  if (last.offset) pages.push(pageOf(history.pages[last.pageIndex].steps.slice(0, last.offset)));
  if (first.offset) pages[0] = pageOf(pages[0].steps.slice(first.offset));
  return from < to ? pages : [];
}

/** The history with one more step done, and nothing left to redo. */
export function addStep(history, step) {
  const pages = slicePages(history, 0, history.position);
  const hasRoom = pages.length > 0 && pages.at(-1).characters + step.length <= PAGE_CHARACTERS;
  pages.push(hasRoom ? extendPage(pages.pop(), [step]) : pageOf([step]));
  return { pages, position: history.position + 1, length: history.position + 1 };
}

/**
 * What is kept once the editor closes: a few pages on either side of the present, and nothing
 * beyond a step that needs another picture than `keptFile`, so that a removed photo is really gone.
 */
export function trimHistory(history, keptFile) {
  const { pageIndex } = locate(history, history.position);
  const firstPage = Math.max(0, pageIndex - PAGES_KEPT_EACH_WAY);
  const nearPages = history.pages.slice(firstPage, pageIndex + PAGES_KEPT_EACH_WAY);
  const namesOtherFile = (files) => files.some((file) => file !== keptFile);
  let from = countSteps(history.pages.slice(0, firstPage));
  let to = from + countSteps(nearPages);
  let pageStart = from;
  for (const { steps, files } of nearPages) {
    for (let i = 0; i < steps.length && namesOtherFile(files); i++) {
      if (!namesOtherFile(filesInStep(steps[i]))) continue;
      if (pageStart + i < history.position) from = pageStart + i + 1;
      else to = Math.min(to, pageStart + i);
    }
    pageStart += steps.length;
  }
  if (to - from === history.length) return history;
  return historyOf(slicePages(history, from, to), history.position - from);
}

export const filesInHistory = (history) => [
  ...new Set(history.pages.flatMap((page) => page.files)),
];
