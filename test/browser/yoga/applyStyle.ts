import {
  Align,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout/load';
import {pascalCase} from 'es-toolkit';

const EDGES = ['left', 'top', 'right', 'bottom'];
const SIZES = ['width', 'height', 'max-width', 'max-height'];

/** Gives a Yoga node the React Native style that an element's CSS was made from. */
export function applyStyle(node, element) {
  const css = getComputedStyle(element);
  const specified = element.computedStyleMap();

  function length(property) {
    const value = String(specified.get(property));
    if (value.endsWith('px')) {
      return parseFloat(value);
    }
    return value.endsWith('%') ? value : undefined;
  }

  node.setFlexDirection(FlexDirection[pascalCase(css.flexDirection)]);
  node.setFlexWrap(Wrap[pascalCase(css.flexWrap)] ?? Wrap.NoWrap);
  node.setJustifyContent(
    Justify[pascalCase(css.justifyContent)] ?? Justify.FlexStart,
  );
  node.setAlignItems(Align[pascalCase(css.alignItems)] ?? Align.Stretch);
  node.setAlignSelf(Align[pascalCase(css.alignSelf)] ?? Align.Auto);
  node.setGap(Gutter.Row, length('row-gap'));
  node.setGap(Gutter.Column, length('column-gap'));

  // Only the `flex: n` shorthand leaves a basis of 0%.
  if (css.flexBasis === '0%') {
    node.setFlex(Number(css.flexGrow));
  } else {
    node.setFlexGrow(Number(css.flexGrow));
    node.setFlexShrink(Number(css.flexShrink));
    node.setFlexBasis(length('flex-basis'));
  }

  SIZES.forEach(size => node[`set${pascalCase(size)}`](length(size)));
  // The web renderer writes 0 where React Native has no minimum.
  node.setMinWidth(length('min-width') || undefined);
  node.setMinHeight(length('min-height') || undefined);
  const [wide, high] = css.aspectRatio.split('/').map(Number);
  node.setAspectRatio(wide / high);

  for (const side of EDGES) {
    const edge = Edge[pascalCase(side)];
    node.setMargin(edge, length(`margin-${side}`) ?? 'auto');
    node.setPadding(edge, length(`padding-${side}`));
    node.setBorder(
      edge,
      parseFloat(css.getPropertyValue(`border-${side}-width`)),
    );
    node.setPosition(edge, length(side));
  }
  if (['absolute', 'fixed'].includes(css.position)) {
    node.setPositionType(PositionType.Absolute);
  }
  if (css.overflow.includes('auto')) {
    node.setOverflow(Overflow.Scroll);
  }
}
