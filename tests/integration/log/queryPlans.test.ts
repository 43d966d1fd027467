import { loadAttemptPage, loadComparison } from '@services/log/comparisonService';
import { loadDishPage } from '@services/log/dishListService';
import { loadDishOverview } from '@services/log/dishService';
import { loadRemakeFormState, saveRemakeForm } from '@services/log/remakeFormService';
import { loadRemakePage } from '@services/log/remakeListService';

import { createSqlJsEngine } from '../../support/createSqlJsEngine';
import { createTestPhone } from '../../support/createTestPhone';
import { generateLog } from '../../support/generateLog';
import { buildPhoto } from '../../support/logFixtures';

/** A step that reads a whole table, or all of `remakes_by_date` unless a LIMIT stops it. */
const FULL_SCAN = /^SCAN (remakes|pins)$|remakes_by_date \(deletion_state=\?\)/;

let kitchen;
let remake;
let planSteps = [];

function createExplainingEngine() {
  const engine = createSqlJsEngine(new Map());
  async function openDatabase(databaseName) {
    const connection = await engine.open(databaseName);
    async function runQuery(sql, parameters) {
      const plan = await connection.query(`EXPLAIN QUERY PLAN ${sql}`, parameters);
      planSteps.push(...plan.map(row => row.at(-1)));
      return connection.query(sql, parameters);
    }
    return { ...connection, query: runQuery };
  }
  return { ...engine, open: openDatabase };
}

async function listFullScans(runOperation) {
  planSteps = [];
  await runOperation();
  return planSteps.filter(step => FULL_SCAN.test(step));
}

beforeAll(async () => {
  ({ kitchen } = await createTestPhone({ overrides: { sqlEngine: createExplainingEngine() } }));
  const { remakes } = await generateLog(kitchen, { dishCount: 3, remakeCount: 50, photoCount: 1 });
  remake = remakes.at(-1);
});

it.each([
  ['the Dishes shelf', () => loadDishPage(kitchen, { searchText: '', sortOrder: 'lastCooked' }, 0)],
  ['a later page of the Remakes shelf', () => loadRemakePage(kitchen, '', remake)],
  ['the overview of a dish', () => loadDishOverview(kitchen, remake.dishId)],
  ['the timeline of a dish', () => loadAttemptPage(kitchen, remake.dishId, null)],
  ['Twin Frame', () => loadComparison(kitchen, remake.id)],
])('loads %s without scanning the remakes', async (_screen, load) => {
  expect(await listFullScans(load)).toEqual([]);
});

it('saves a remake without scanning the remakes', async () => {
  const state = await loadRemakeFormState(kitchen, { dishId: remake.dishId });
  const values = { ...state.initialValues, photo: buildPhoto() };

  expect(await listFullScans(() => saveRemakeForm(kitchen, state, values))).toEqual([]);
});
