// Counts React's commits through the hook that it offers its developer tools.

/** Call it before the app loads. The function that it gives reads the count so far. */
export async function countRenders(page) {
  await page.addInitScript(() => {
    const hook = {
      commits: 0,
      supportsFiber: true,
      renderers: new Map(),
      inject: () => 1,
      onCommitFiberRoot: () => hook.commits++,
    };
    globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = hook;
  });
  return () => page.evaluate(() => globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__.commits);
}
