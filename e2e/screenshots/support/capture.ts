import { expect, test, type Page } from '@playwright/test';

import { findAxeViolations, findHorizontalOverflow, findSmallTargets } from './audit';
import { launchApp, waitUntilSettled, type ResolvedScenario } from './launch';
import { installNativePropReader } from './native-props';
import { fitViewportToContent, isCaptureSelected, saveScreenshot } from './output';
import { getSeededSession, type Scenario } from './scenario';
import { PHONE_VIEWPORT, screenVariants, variants, type VariantName } from './variants';

const audits: Partial<Record<VariantName, ((page: Page) => Promise<string[]>)[]>> = {
  content: [findAxeViolations, findSmallTargets, findHorizontalOverflow],
  dark: [findAxeViolations, findHorizontalOverflow],
  small: [findSmallTargets, findHorizontalOverflow],
  'large-text': [findHorizontalOverflow],
};

/** These continue from the launch of the preceding variant. */
const inPlaceVariants: VariantName[] = ['full', 'offline'];

function listSelectedVariants(scenario: Scenario): VariantName[] {
  const names = ['content', ...(scenario.variants ?? screenVariants)];
  return (Object.keys(variants) as VariantName[]).filter(
    (name) => names.includes(name) && isCaptureSelected(`${scenario.name}.${name}`),
  );
}

async function resolveScenario(scenario: Scenario): Promise<ResolvedScenario> {
  const { login, path } = scenario;
  const session = await (typeof login === 'string' ? getSeededSession(login) : login?.());
  return {
    ...scenario,
    session,
    path: typeof path === 'string' ? path : await path(session?.token ?? ''),
  };
}

/** Returns the problems that the variant's audits found. */
async function captureVariant(
  page: Page,
  scenarioName: string,
  name: VariantName,
): Promise<string[]> {
  if (name === 'full' && !(await fitViewportToContent(page))) return [];
  if (name === 'offline') {
    await page.setViewportSize(PHONE_VIEWPORT);
    await page.evaluate(() => window.appControls.setOffline());
  }
  if (inPlaceVariants.includes(name)) await waitUntilSettled(page);
  await saveScreenshot(page, `${scenarioName}.${name}`);

  const problems = await Promise.all((audits[name] ?? []).map((audit) => audit(page)));
  return problems.flat().map((problem) => `${scenarioName}.${name}: ${problem}`);
}

async function captureScenario(page: Page, scenario: Scenario): Promise<string[]> {
  const names = listSelectedVariants(scenario);
  let resolvedScenario;
  const problems = [];
  for (const name of names) {
    if (name === names[0] || !inPlaceVariants.includes(name)) {
      if (!resolvedScenario || scenario.isSingleUse) {
        resolvedScenario = await resolveScenario(scenario);
      }
      await launchApp(page, resolvedScenario, variants[name]);
    }
    problems.push(...(await captureVariant(page, scenario.name, name)));
  }
  return problems;
}

/** Declares one test for all of `scenarios`, since Playwright restarts the browser after a failure. */
export function captureScreens(scenarios: Scenario[]): void {
  const selectedScenarios = scenarios.filter(
    (scenario) => listSelectedVariants(scenario).length > 0,
  );
  if (selectedScenarios.length === 0) return;

  test('the screens are accessible and fit the viewport', async ({ page }) => {
    await installNativePropReader(page);
    await page.goto('/help');
    await page.getByRole('heading').first().waitFor({ timeout: 60_000 });

    const problems = [];
    for (const scenario of selectedScenarios) {
      const describeFailure = (error: Error) => [`${scenario.name}: ${error.message}`];
      problems.push(...(await captureScenario(page, scenario).catch(describeFailure)));
    }
    expect(problems).toEqual([]);
  });
}
