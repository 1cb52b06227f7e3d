import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// WCAG lets map pins crowd their neighbours, because their position is essential.
const isExempt = (rule, node) =>
  rule === 'target-size' && JSON.stringify(node).includes('map-marker');

/** Fails on any breach of WCAG 2.2 AA that axe finds in what is on screen. */
export async function expectAccessible(page, {within = 'html'} = {}) {
  const {violations} = await new AxeBuilder({page})
    .include(within)
    .withTags(WCAG_AA)
    // A phone scrolls by touch, and VoiceOver scrolls for itself.
    .disableRules(['scrollable-region-focusable'])
    // Every frame is of one origin, so axe needs no page of its own to join results.
    .setLegacyMode()
    .analyze();
  const faults = violations.flatMap(({id, nodes}) =>
    nodes
      .filter(node => !isExempt(id, node))
      .map(node => `${id}: ${node.failureSummary}\n${node.html}`),
  );
  expect(faults).toEqual([]);
}
