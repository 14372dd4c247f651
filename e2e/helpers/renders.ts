import type { Page } from '@playwright/test';

/**
 * Runs in the page, on the hook that React offers its developer tools. After each commit it notes
 * the test id of every view that was given new props, which is every one that rendered again.
 */
const WATCH_RENDERS = `{
  let renders = { commits: 0, testIds: [] };
  const visit = (first) => {
    for (let fiber = first; fiber; fiber = fiber.sibling) {
      const { memoizedProps, alternate, child } = fiber;
      if (memoizedProps?.testID && memoizedProps !== alternate?.memoizedProps) {
        renders.testIds.push(memoizedProps.testID);
      }
      if (child !== alternate?.child) visit(child);
    }
  };
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    renderers: new Map(),
    inject: () => 1,
    onCommitFiberRoot(_renderer, root) {
      renders.commits += 1;
      visit(root.current);
    },
  };
  window.takeRenders = () => {
    const { commits, testIds } = renders;
    renders = { commits: 0, testIds: [] };
    return { commits, testIds: [...new Set(testIds)] };
  };
}`;

/** Call it before the page is opened. */
export async function watchRenders(page: Page): Promise<void> {
  await page.addInitScript(WATCH_RENDERS);
}

/** What React has rendered since this was last asked. */
export function takeRenders(page: Page): Promise<{ commits: number; testIds: string[] }> {
  return page.evaluate('takeRenders()');
}
