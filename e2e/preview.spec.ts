import { API_URL } from './support/environment';
import { createUser, expect, test } from './support/fixtures';

function requestHealth(apiUrl: string): Promise<string> {
  return new Promise(resolve => {
    const request = new XMLHttpRequest();
    request.onload = request.onerror = event => resolve(event.type);
    request.open('GET', `${apiUrl}/health`);
    request.send();
  });
}

test('a phone-sized window shows the app without the frame', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByLabel('E-mail address')).toBeVisible();
});

test('requests fail while offline, also after a restart', async ({ page, device }) => {
  await device.launch(null);
  await device.goOffline();
  await device.restart();
  expect(await page.evaluate(requestHealth, API_URL)).toBe('error');

  await device.goOnline();

  expect(await page.evaluate(requestHealth, API_URL)).toBe('load');
});

test('going offline closes the live connection', async ({ page, device }) => {
  const socketOpened = page.waitForEvent('websocket');
  await device.launch(await createUser());
  const socket = await socketOpened;

  await device.goOffline();

  await expect.poll(() => socket.isClosed()).toBe(true);
});

test('local files survive a restart', async ({ page, device }) => {
  await device.launch(null);
  await page.evaluate(async () => {
    await window.preview.services.localFiles.write('exports/list.csv', 'a');
    await window.preview.services.localFiles.append('exports/list.csv', Uint8Array.of(98));
  });

  await device.restart();

  const text = await page.evaluate(async () =>
    new TextDecoder().decode(
      await window.preview.services.localFiles.readBytes('exports/list.csv'),
    ),
  );
  expect(text).toBe('ab');
});

test.describe('on a desktop', () => {
  test.use({ viewport: { width: 1200, height: 900 }, colorScheme: null });

  test('the panel signs in as a test login', async ({ page }) => {
    await page.goto('/');

    await page.getByRole('button', { name: 'new@example.com' }).click();

    const app = page.frameLocator('iframe');
    await expect(app.getByRole('button', { name: 'Create home' }).last()).toBeVisible();
  });

  test('the panel switches the phone to dark', async ({ page }) => {
    await page.goto('/');

    await page.getByLabel('Appearance').selectOption('dark');

    await expect(page.frameLocator('iframe').locator('html')).toHaveClass(/dark/);
  });
});
