import { expect } from './test';

const PURCHASE_BUTTON_NAME =
  /^(Start free trial|Subscribe|Switch to annual|Buy lifetime)$/;

function getDeveloperPanel(page) {
  return page.getByRole('dialog', { name: 'Developer panel' });
}

export async function openDeveloperPanel(page) {
  await page.getByRole('button', { name: 'Developer panel' }).click();
  return getDeveloperPanel(page);
}

export async function closeDeveloperPanel(page) {
  const panel = getDeveloperPanel(page);
  await panel.getByRole('button', { name: /^(Close|閉じる)$/ }).click();
  await expect(panel).toBeHidden();
}

/** Presses a panel button and waits until the fake store has stored the change. */
export async function changeStoreAccount(page, buttonName, dayCount = null) {
  const panel = await openDeveloperPanel(page);
  const summary = panel.getByText(/^Store account:/);
  const previousSummary = await summary.textContent();
  if (dayCount !== null) {
    await panel.getByLabel('Days', { exact: true }).fill(String(dayCount));
  }
  await panel.getByRole('button', { name: buttonName, exact: true }).click();
  await expect(summary).not.toHaveText(previousSummary);
  await closeDeveloperPanel(page);
}

/** The first `monthly` of a store account is a trial. */
export function grantPlus(page, product = 'lifetime') {
  return changeStoreAccount(page, `Grant ${product}`);
}

export function backdatePurchase(page, dayCount) {
  return changeStoreAccount(page, 'Backdate', dayCount);
}

export function lapsePlus(page, daysSinceLapse = 1) {
  return changeStoreAccount(page, 'Lapse', daysSinceLapse);
}

/** Withholds the purchases until Restore purchases, as on a new device. */
export async function hidePurchases(page) {
  const panel = await openDeveloperPanel(page);
  await panel.getByRole('button', { name: 'Hide until restored' }).click();
  await closeDeveloperPanel(page);
}

export async function setStoreResponse(page, responseName) {
  const panel = await openDeveloperPanel(page);
  const option = panel.getByRole('radio', { name: responseName });
  await option.click();
  await expect(option).toBeChecked();
  await closeDeveloperPanel(page);
}

export async function runScheduledFunction(page) {
  const panel = await openDeveloperPanel(page);
  const responsePromise = page.waitForResponse(
    response =>
      response.url().endsWith('/runScheduledJobs') &&
      response.request().method() === 'POST',
    { timeout: 90_000 },
  );
  await panel.getByRole('button', { name: 'Run scheduled function' }).click();
  expect((await responsePromise).ok()).toBe(true);
  await closeDeveloperPanel(page);
}

export function getPaywall(page) {
  return page.getByRole('heading', { name: 'Inksprig Plus' });
}

export async function buyOnPaywall(page, planName = 'Lifetime') {
  await page.getByRole('radio', { name: planName }).click();
  await page.getByRole('button', { name: PURCHASE_BUTTON_NAME }).click();
}
