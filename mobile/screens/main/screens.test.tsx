import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { openApp, scan, server, tap } from '@/testing/demo-app';

/** Each tap, and something that shows only once what it opens has its data. */
async function tour(stops: [string | RegExp, (string | RegExp)?][]): Promise<void> {
  for (const [control, shows] of stops) {
    await tap(control);
    if (shows) expect([control, screen.queryAllByText(shows).length > 0]).toEqual([control, true]);
  }
}

test("a worker's tabs and the look-up open", async () => {
  await openApp(await server.signIn('Worker 1'));
  await tour([
    ['Open Pool', 'Accept'],
    ['Profile', /\+12025550101/],
    ['My Tasks', /^Move 4 ×/],
  ]);
  await scan('A-02-02');
  expect(screen.getByText('Bin A-02-02')).toBeOnTheScreen();
});

test("a supervisor's screens open", async () => {
  await openApp(await server.signIn('Supervisor'));
  await tour([
    ['Dashboard', 'North Warehouse'],
    [/^Move 4 ×/, 'Reassign'],
    ['Reassign', 'Worker 2'],
    ['Close'],
    ['Edit', 'Save'],
    ['Back'],
    ['Back'],
    [/^Deliver /, /Customer 1/],
    ['Back'],
    ['New task', 'Save'],
    ['Back'],
    ['Stock', /A-01-02/],
    ['Movements', /Admin/],
    ['Profile', /\+12025550103/],
  ]);
});

test("an admin's screens open", async () => {
  await openApp(await server.signIn('Admin'));
  await tour([
    ['Catalog', 'Riverside Hub'],
    ['New site', 'Save'],
    ['Close'],
    ['Locations', 'A-01-01'],
    ['A-01-01', 'Save'],
    ['Close'],
    ['Items', /Grip-seal bags|Cable ties/],
    ['New item', 'Save'],
    ['Close'],
    ['People', 'Worker 2'],
    ['Worker 2', 'Save'],
  ]);
});
