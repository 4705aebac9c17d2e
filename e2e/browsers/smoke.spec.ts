import fs from 'node:fs/promises';
import path from 'node:path';

import { offsetPoint } from '../support/pointer';
import { expect, test } from './support/test';

const EXPORT_PATTERNS = {
  PNG: /^.PNG.{5000,}IEND/s,
  SVG: /<svg.*<path.*<\/svg>/s,
  PDF: /^%PDF.*%%EOF/s,
  JSON: /京都.*\}\s*$/s,
};

function listDragPoints(from, to) {
  return [0, 0.25, 0.5, 0.75, 1].map(ratio => ({
    x: Math.round(from.x + (to.x - from.x) * ratio),
    y: Math.round(from.y + (to.y - from.y) * ratio),
  }));
}

test('edits, stores, exports and imports a map', async ({ tab, baseURL }) => {
  const finalOutline = ['Trip', '  Food', '    京都', '  京都'];
  const addChild = async (parentText, text) => {
    await tab.clickElement('treeitem', parentText);
    await tab.pressKeys('Tab');
    await tab.typeText(text);
    await tab.pressKeys('Enter');
  };

  await test.step('type and draw Latin and Japanese text', async () => {
    await tab.openUrl(baseURL);
    await tab.clickElement('button', 'New map');
    await tab.findRect('button', 'Export');
    await tab.typeText('Trip');
    await tab.pressKeys('Enter');
    await addChild('Trip', 'Food');
    await addChild('Trip', '京都');
    await tab.expectOutline(['Trip', '  Food', '  京都']);
    await tab.expectInk(await tab.findRect('treeitem', '京都'));
  });

  await test.step('drag a node onto another', async () => {
    await tab.dragMouse(
      listDragPoints(
        await tab.findCenter('treeitem', '京都'),
        await tab.findCenter('treeitem', 'Food'),
      ),
    );
    await tab.expectOutline(['Trip', '  Food', '    京都']);
  });

  await test.step('copy and paste', async () => {
    await tab.clickElement('treeitem', '京都');
    await tab.pressKeys('Control', 'c');
    await tab.clickElement('treeitem', 'Trip');
    await tab.pressKeys('Control', 'v');
    await tab.expectOutline(finalOutline);
  });

  await test.step('draw with the pen', async () => {
    await tab.clickElement('button', 'Highlighter');
    await tab.clickElement('radio', 'Pen');
    const from = offsetPoint(await tab.findCenter('treeitem', 'Trip'), 0, -170);
    await tab.dragMouse(listDragPoints(from, offsetPoint(from, 120, 40)));
    await tab.expectInk({ ...from, width: 120, height: 40 });
  });

  await test.step('reload', async () => {
    await tab.findRect('img', 'Saved');
    await tab.openUrl(await tab.runScript(() => location.href));
    await tab.expectOutline(finalOutline);
    await tab.expectInk(await tab.findRect('treeitem', 'Trip'));
  });

  await test.step('export', async () => {
    await tab.clickElement('button', 'Export');
    for (const [format, pattern] of Object.entries(EXPORT_PATTERNS)) {
      await tab.clickElement('radio', format);
      await tab.clickElement('button', `Export ${format}`);
      const fileName = `Trip.${format.toLowerCase()}`;
      await expect(async () => {
        const file = await fs.readFile(path.join(tab.homeDirectory, fileName));
        expect(pattern.test(file.toString()), fileName).toBe(true);
      }).toPass({ timeout: 30_000 });
    }
    await tab.clickElement('button', 'Close');
  });

  await test.step('import', async () => {
    const filePath = path.join(tab.homeDirectory, 'Exam.md');
    await fs.writeFile(filePath, '# Exam\n\n- 数学\n');
    await tab.clickElement('button', 'Back');
    // No driver can operate the system's file dialog, so it is kept closed.
    await tab.runScript(() =>
      document.addEventListener('click', event => {
        if (event.target.type === 'file') {
          event.preventDefault();
        }
      }),
    );
    await tab.clickElement('button', 'Import');
    await tab.uploadFile(filePath);
    await tab.expectOutline(['Exam', '  数学']);
  });

  await test.step('edit in a second tab', async () => {
    await tab.openTab(await tab.runScript(() => location.href));
    await addChild('数学', 'Algebra');
    await tab.selectTab(0);
    await tab.expectOutline(['Exam', '  数学', '    Algebra']);
  });
});

test('collects console errors, exceptions and unhandled rejections', async ({
  tab,
  baseURL,
}) => {
  await tab.openUrl(baseURL);
  await tab.runScript(() => {
    const script = document.createElement('script');
    script.text = `console.error('logged');
      Promise.reject(new Error('rejected'));
      throw new Error('thrown');`;
    document.head.append(script);
  });

  const errorMessages = [];
  await expect
    .poll(async () => {
      errorMessages.push(...(await tab.takeErrors()));
      return errorMessages;
    })
    .toEqual(
      ['logged', 'thrown', 'rejected'].map(text =>
        expect.stringContaining(text),
      ),
    );
});
