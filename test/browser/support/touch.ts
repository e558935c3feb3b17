import type { Locator } from '@playwright/test';

const MOVE_EVENT_COUNT = 10;

/** Drags one finger horizontally across `target`. The positions are fractions of its width. */
export async function dragTouch(target: Locator, startFraction: number, endFraction: number) {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  const page = target.page();
  const cdpSession = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction: number) => [
    { x: box.x + box.width * fraction, y: box.y + box.height / 2 },
  ];

  await cdpSession.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(startFraction),
  });
  for (let step = 1; step <= MOVE_EVENT_COUNT; step += 1) {
    const fraction = startFraction + ((endFraction - startFraction) * step) / MOVE_EVENT_COUNT;
    await cdpSession.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(fraction),
    });
  }
  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
