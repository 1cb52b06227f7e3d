import {Errata, loadYoga, MeasureMode} from 'yoga-layout/load';
import {applyStyle} from './applyStyle';

/** The two engines share out a row's spare room a little differently. */
const TOLERANCE = 12;

const displayOf = element => getComputedStyle(element).display;
const isView = element =>
  element instanceof HTMLElement && displayOf(element) === 'flex';
const isText = element => element.matches('[dir]:not(input, textarea)');

const sizeOf = element => ({
  width: element.offsetWidth ?? element.clientWidth,
  height: element.offsetHeight ?? element.clientHeight,
});

function childrenOf(element) {
  return [...element.children]
    .filter(child => displayOf(child) !== 'none')
    .flatMap(child =>
      displayOf(child) === 'contents' ? childrenOf(child) : child,
    );
}

/** The outermost views under an element that isn't one, such as the page or a map. */
function viewsUnder(element) {
  return childrenOf(element).flatMap(child =>
    isView(child) && child.offsetHeight > 0 ? child : viewsUnder(child),
  );
}

function measureText(element, width, widthMode) {
  const copy = document.body.appendChild(element.cloneNode(true));
  Object.assign(copy.style, {
    position: 'fixed',
    inset: 'auto',
    padding: 0,
    minHeight: 0,
    width: 'max-content',
    maxWidth:
      widthMode === MeasureMode.Undefined ? 'none' : `${width + 0.02}px`,
    fontFamily: getComputedStyle(element).fontFamily,
  });
  const size = copy.getBoundingClientRect();
  copy.remove();
  return size;
}

function measureContent(element) {
  const css = getComputedStyle(element);
  const {width, height} = sizeOf(element);
  return {
    width: width - parseFloat(css.paddingLeft) - parseFloat(css.paddingRight),
    height: height - parseFloat(css.paddingTop) - parseFloat(css.paddingBottom),
  };
}

function describeDifference([element, node]) {
  const [web, phone] = [sizeOf(element), node.getComputedLayout()];
  const differs = ['width', 'height'].some(
    side => Math.abs(web[side] - phone[side]) > TOLERANCE,
  );
  const show = ({width, height}) =>
    `${Math.round(width)}×${Math.round(height)}`;
  const name =
    element.ariaLabel || element.textContent.slice(0, 40) || element.tagName;
  return differs
    ? `“${name}” is ${show(web)}, but ${show(phone)} on a phone`
    : [];
}

/** Lays the page's views out again with Yoga, and lists those whose size would differ. */
export async function layoutDifferences() {
  const yoga = await loadYoga();
  const config = yoga.Config.create();
  // React Native keeps all of Yoga's departures from the web's flexbox.
  config.setErrata(Errata.All);
  config.setPointScaleFactor(3);

  const roots = viewsUnder(document.body);
  const nodes = new Map();

  function toNode(element) {
    const node = yoga.Node.create(config);
    nodes.set(element, node);
    applyStyle(node, element);
    if (isView(element)) {
      childrenOf(element).forEach((child, index) =>
        node.insertChild(toNode(child), index),
      );
    } else if (isText(element)) {
      node.setMeasureFunc((width, mode) => measureText(element, width, mode));
    } else {
      node.setMeasureFunc(() => measureContent(element));
      roots.push(...viewsUnder(element));
    }
    return node;
  }

  for (const root of roots) {
    const node = toNode(root);
    const {width, height} = sizeOf(root);
    node.setWidth(width);
    node.setHeight(height);
    node.calculateLayout(width, height);
  }
  return [...nodes].flatMap(describeDifference);
}
