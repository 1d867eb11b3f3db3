import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "./support/fixtures";
import { SCREEN_TOURS } from "./support/screenTours";

test.use({ contextOptions: { reducedMotion: "reduce" } });

/** Long enough for a deferred screen to load and lay out before axe reads it. */
const RENDER_DELAY_MS = 400;

for (const theme of ["dark", "light"]) {
  for (const [name, runTour] of Object.entries(SCREEN_TOURS)) {
    test(`axe finds nothing serious in ${name}, in the ${theme} theme`, async ({ page }) => {
      test.slow();
      await runTour(page, theme, async () => {
        await page.waitForTimeout(RENDER_DELAY_MS);
        const { violations } = await new AxeBuilder({ page })
          .options({ resultTypes: ["violations"] })
          .setLegacyMode()
          .analyze();
        const seriousFindings = violations
          .filter(({ impact }) => impact === "serious" || impact === "critical")
          .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
        expect.soft(seriousFindings).toEqual([]);
      });
    });
  }
}
