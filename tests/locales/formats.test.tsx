import { screen } from '@testing-library/react-native';

import { buildTask } from '@/tests/support/builders';
import { press, TestApp } from '@/tests/support/test-app';

test.each([
  ['en', 'Date', 'March 2020', 'Sun'],
  ['es', 'Fecha', 'marzo de 2020', 'lun'],
  ['zh', '日期', '2020年3月', '周一'],
] as const)('the calendar follows the language %s', async (language, label, month, firstDay) => {
  const app = new TestApp({ language });
  const task = app.server.save('tasks', buildTask({ due: '2020-03-10T12:00:00Z' }));
  await app.open(`/tasks/${task.id}`);

  await press(label);

  expect(screen.getByText(month)).toBeOnTheScreen();
  const dayPattern = /^(Sun|Mon|dom|lun|周日|周一)$/i;
  const [firstHeading] = screen.getAllByText(dayPattern, { includeHiddenElements: true });
  expect(firstHeading).toHaveTextContent(new RegExp(firstDay, 'i'));
});
