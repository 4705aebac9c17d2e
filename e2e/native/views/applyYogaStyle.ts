const EDGES = ['Top', 'Right', 'Bottom', 'Left', 'Start', 'End'];
const EDGE_NAMES = {
  ...Object.fromEntries(EDGES.map(edge => [edge, edge])),
  '': 'All',
  Horizontal: 'Horizontal',
  Inline: 'Horizontal',
  Vertical: 'Vertical',
  Block: 'Vertical',
};
const LENGTH_PROPS =
  'width height minWidth minHeight maxWidth maxHeight flex flexGrow flexShrink flexBasis aspectRatio';
/** The prefix of the Yoga constants of each keyword prop. */
const KEYWORD_PREFIXES = {
  alignContent: 'align',
  alignItems: 'align',
  alignSelf: 'align',
  display: 'display',
  flexDirection: 'flex-direction',
  flexWrap: 'wrap',
  justifyContent: 'justify',
  overflow: 'overflow',
};

const getSetterName = prop => `set${prop[0].toUpperCase()}${prop.slice(1)}`;

/** Copies the layout styles in `props` to a Yoga `node`. */
export function applyYogaStyle(yoga, node, props) {
  const getConstant = (prefix, keyword) =>
    keyword &&
    yoga[
      `${prefix}-${keyword.replace('nowrap', 'no-wrap')}`
        .replaceAll('-', '_')
        .toUpperCase()
    ];
  const callSetter = (setterName, ...args) =>
    (args.at(-1) ?? null) !== null && node[setterName](...args);

  for (const prop of LENGTH_PROPS.split(' ')) {
    callSetter(getSetterName(prop), props[prop]);
  }
  for (const [prop, prefix] of Object.entries(KEYWORD_PREFIXES)) {
    callSetter(getSetterName(prop), getConstant(prefix, props[prop]));
  }
  for (const [suffix, edgeName] of Object.entries(EDGE_NAMES)) {
    const edge = getConstant('edge', edgeName);
    const inset = props[`inset${suffix}`] ?? props[suffix.toLowerCase()];
    callSetter('setMargin', edge, props[`margin${suffix}`]);
    callSetter('setPadding', edge, props[`padding${suffix}`]);
    callSetter('setBorder', edge, props[`border${suffix}Width`]);
    // `horizontal` is a flag of a scroll view.
    callSetter('setPosition', edge, typeof inset === 'boolean' ? null : inset);
  }
  callSetter('setPositionType', getConstant('position-type', props.position));
  callSetter('setGap', yoga.GUTTER_ALL, props.gap);
  callSetter('setGap', yoga.GUTTER_ROW, props.rowGap);
  callSetter('setGap', yoga.GUTTER_COLUMN, props.columnGap);
}
