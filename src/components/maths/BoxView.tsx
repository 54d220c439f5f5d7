import { Text, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  ARROW_HEIGHT,
  FRACTION_MARGIN,
  heightOf,
  ROOT_SIGN_WIDTH,
  RULE,
  TEXT_HEIGHT,
  type Box,
} from '@/services/maths/boxes';

/** What a formula is drawn with. `em` is the text size in pixels, the user's scale included. */
export interface Pen {
  em: number;
  color: string;
  fontFamily: string;
}

interface BoxViewProps<Kind extends Box['kind'] = Box['kind']> {
  box: Box & { kind: Kind };
  pen: Pen;
  style?: ViewStyle;
}

export function BoxView({ box, pen, style }: BoxViewProps) {
  const { em, color, fontFamily } = pen;
  const frame = [{ height: heightOf(box) * em }, style];
  const rule = { height: RULE * em, backgroundColor: color, alignSelf: 'stretch' } as const;

  switch (box.kind) {
    case 'text':
    case 'bracket': {
      const lineHeight = TEXT_HEIGHT * box.size * em;
      const stretch = box.kind === 'bracket' && {
        transform: [{ scaleY: (heightOf(box) * em) / lineHeight }],
        top: -0.1 * em,
      };
      return (
        <View style={[frame, { justifyContent: 'center' }]}>
          <Text
            allowFontScaling={false}
            style={[{ color, fontFamily, fontSize: box.size * em, lineHeight }, stretch]}
          >
            {box.text}
          </Text>
        </View>
      );
    }
    case 'row':
      return (
        <View style={[frame, { flexDirection: 'row' }]}>
          {box.items.map((item, place) => (
            <BoxView
              key={place}
              box={item}
              pen={pen}
              style={{ marginTop: (box.up - item.up) * em }}
            />
          ))}
        </View>
      );
    case 'fraction': {
      const margins = { marginHorizontal: FRACTION_MARGIN * em };
      return (
        <View testID="fraction" style={[frame, margins, { alignItems: 'center' }]}>
          <BoxView box={box.top} pen={pen} style={margins} />
          <View style={rule} />
          <BoxView box={box.bottom} pen={pen} style={margins} />
        </View>
      );
    }
    case 'scripts':
      return (
        <View style={[frame, { marginHorizontal: 0.03 * em }]}>
          {box.upper && <BoxView box={box.upper} pen={pen} />}
          {box.lower && <BoxView box={box.lower} pen={pen} style={{ marginTop: 'auto' }} />}
        </View>
      );
    case 'root':
      return <Root box={box} pen={pen} style={style} />;
    case 'overline':
      return (
        <View style={frame}>
          <View style={rule} />
          <BoxView box={box.body} pen={pen} />
        </View>
      );
    case 'vector': {
      const head = 2 * ARROW_HEIGHT * em;
      return (
        <View style={[frame, { justifyContent: 'flex-end' }]}>
          <View
            style={[
              rule,
              { position: 'absolute', left: 0, right: 1, top: (head - rule.height) / 2 },
            ]}
          />
          <View style={{ position: 'absolute', top: 0, right: 0 }}>
            <Stroke
              pen={pen}
              width={head}
              height={head}
              path={`M${head * 0.3} ${head * 0.1}L${head * 0.85} ${head / 2}L${head * 0.3} ${head * 0.9}`}
            />
          </View>
          <BoxView box={box.body} pen={pen} />
        </View>
      );
    }
  }
}

function Root({ box, pen, style }: BoxViewProps<'root'>) {
  const { em, color } = pen;
  const width = ROOT_SIGN_WIDTH * box.size * em;
  const height = heightOf(box) * em;
  const rule = RULE * em;
  const foot = height - 0.18 * em;
  const hook = foot - 0.42 * box.size * em;
  const sign = `M${rule} ${hook + rule}L${width * 0.26} ${hook}L${width * 0.52} ${foot}L${width - rule} ${1.5 * rule}H${width}`;
  return (
    <View testID="root" style={[{ height, flexDirection: 'row' }, style]}>
      {box.index && (
        <BoxView
          box={box.index}
          pen={pen}
          style={{ marginTop: hook - heightOf(box.index) * em, marginRight: -width * 0.5 }}
        />
      )}
      <Stroke pen={pen} width={width} height={height} path={sign} />
      <View style={{ marginTop: rule, marginLeft: -0.5 }}>
        <View style={{ height: rule, backgroundColor: color }} />
        <BoxView box={box.body} pen={pen} style={{ marginHorizontal: rule }} />
      </View>
    </View>
  );
}

interface StrokeProps {
  pen: Pen;
  width: number;
  height: number;
  path: string;
}

function Stroke({ pen, width, height, path }: StrokeProps) {
  return (
    <Svg width={width} height={height}>
      <Path
        d={path}
        fill="none"
        stroke={pen.color}
        strokeWidth={RULE * pen.em}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
