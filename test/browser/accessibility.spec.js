import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './fixtures';
import { SCREEN_STATES } from './screenStates';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

function findSmallTargets(page) {
    return page
        .locator('button, input, textarea, [role=radio], [role=tab]')
        .filter({ visible: true })
        .evaluateAll((controls) =>
            controls
                .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
                .map((control) => control.outerHTML),
        );
}

// Targets are smallest on the smallest phone.
test.use({ viewport: { width: 320, height: 568 } });

for (const [stateName, showState] of Object.entries(SCREEN_STATES)) {
    test(`${stateName} meets WCAG A and AA, with 44-point targets`, async ({ app, page }) => {
        await showState(app);
        const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
        expect(violations).toEqual([]);
        expect(await findSmallTargets(page)).toEqual([]);
    });
}
