import {test as base} from './fixtures';

/**
 * The shared `test`, with `openAsSupervisor(path)` and `openAsAdmin(path)`,
 * which open the dashboard as an account of the test's `city`.
 */
export const test = base.extend({
  openAsSupervisor: ({openDashboard, city}, provide) =>
    provide(path => openDashboard(path, {token: city.supervisor.token})),
  openAsAdmin: ({openDashboard, city}, provide) =>
    provide(path => openDashboard(path, {token: city.admin.token})),
});

/** Clicks the button within `scope` whose name is exactly `name`. */
export function clickButton(scope, name) {
  return scope.getByRole('button', {name, exact: true}).click();
}

/** Fills the text and number fields within `scope`, by their exact labels. */
export async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await scope.getByLabel(label, {exact: true}).fill(String(value));
  }
}

export {expect} from './fixtures';
