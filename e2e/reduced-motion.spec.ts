import { getButton } from './support/actions';
import { expect, test } from './support/fixtures';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('with reduced motion the drawer appears without sliding', async ({
  page,
  user,
  takeScreenshots,
}) => {
  await page.goto('/');
  await expect(getButton(page, 'Open menu')).toBeVisible();
  await expect(page.getByText(user.email)).toHaveCount(0);

  await getButton(page, 'Open menu').click();

  await expect(page.getByText(user.email)).toBeInViewport();
  await takeScreenshots('drawer-reduced-motion');
});
