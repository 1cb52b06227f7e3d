import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Fails on any breach of WCAG 2.2 AA that axe finds in what is on screen. */
export async function expectAccessible(page, {except = []} = {}) {
  const {violations} = await new AxeBuilder({page})
    .withTags(WCAG_AA)
    // A phone scrolls by touch, and VoiceOver scrolls for itself.
    .disableRules(['scrollable-region-focusable', ...except])
    // Every frame is of one origin, so axe needs no page of its own to join results.
    .setLegacyMode()
    .analyze();
  const faults = violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.failureSummary}\n${node.html}`),
  );
  expect(faults).toEqual([]);
}
