const fs = require('fs');
const path = require('path');
const { expect } = require('@playwright/test');
const axe = require('axe-core');

const VIEWS = {
  phone: { width: 390, height: 844, fontSize: 16, colorScheme: 'light' },
  tablet: { width: 1024, height: 768, fontSize: 16, colorScheme: 'light' },
  cramped: { width: 320, height: 640, fontSize: 32, colorScheme: 'dark' },
};

const show = async (page, { width, height, fontSize, colorScheme }) => {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await page.evaluate((size) => {
    document.documentElement.style.fontSize = `${size}px`;
    document.dispatchEvent(new Event('visibilitychange'));
  }, fontSize);
};

const findFaults = async () => {
  const { violations } = await window.axe.run({ iframes: false, resultTypes: ['violations'] });
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  const faults = serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
  for (const control of document.querySelectorAll(
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]'
  )) {
    if (!control.checkVisibility({ visibilityProperty: true }) || control.closest('[aria-hidden=true]')) continue;
    const { width, height, left, right } = control.getBoundingClientRect();
    const name = control.getAttribute('aria-label') ?? control.textContent;
    if (width < 43.5 || height < 43.5) faults.push(`smaller than 44 points: ${name}`);
    if (left < -1 || right > window.innerWidth + 1) faults.push(`off the screen: ${name}`);
  }
  return faults;
};

/**
 * Checks the screen on show with axe, and the size and place of its controls: on a phone, on a tablet, and 320 points wide in the
 * dark at 200% text. With SCREENSHOTS set to a folder, it saves a picture of each.
 */
const auditScreen = async (page, name) => {
  const before = page.viewportSize();
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  for (const [view, settings] of Object.entries(VIEWS)) {
    await show(page, settings);
    try {
      await expect.poll(() => page.evaluate(findFaults), { message: `${name}, ${view}` }).toEqual([]);
    } finally {
      if (process.env.SCREENSHOTS) {
        fs.mkdirSync(process.env.SCREENSHOTS, { recursive: true });
        await page.screenshot({ path: path.join(process.env.SCREENSHOTS, `${name}-${view}.png`) });
      }
    }
  }
  await show(page, { ...VIEWS.phone, ...before });
};

module.exports = { auditScreen };
