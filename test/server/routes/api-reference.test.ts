import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { ROUTE_TABLE } from '../../support/routes/route-table';

test('lists exactly the routes of the route table in docs/api.md', async () => {
  const reference = await readFile('docs/api.md', 'utf8');

  const documentedRoutes = [...reference.matchAll(/^\| `([A-Z]+ \/\S+)`/gm)].map(
    ([, name]) => name,
  );

  expect(documentedRoutes.sort()).toEqual(ROUTE_TABLE.map(({ name }) => name).sort());
});
