import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { SweepGlow } from '@/components/charts/SweepGlow';
import { COLORS } from '@/constants/tokens';
import type { VerdictTopic } from '@/constants/verdicts';
import { useTones } from '@/hooks/useTones';

const SIZE = { width: 72, height: 52 };

const BUYING_BARS = 'M2 34V24h8v10zM26 34V20h8v14zM38 34V12h8v22zM62 34V2h8v32z';
const SELLING_BARS = 'M14 36v14h8V36zM50 36v8h8v-8z';
const BUYING_BOUNDS = { left: 0, top: 0, right: SIZE.width, bottom: 34 };

const CHECK_RESULTS = [true, true, true, true, true, false, true, true, true];

function GaugeIllustration(): ReactElement {
  return (
    <Svg {...SIZE}>
      <G fill="none" strokeWidth={7} strokeLinecap="round">
        <Path d="M5 43a31 31 0 0 1 4.2-15.5" stroke={COLORS.accent} />
        <Path d="M16.1 19.3a31 31 0 0 1 39.8 0" stroke={COLORS.dim} />
        <Path d="M62.8 27.5A31 31 0 0 1 67 43" stroke={COLORS.amber} />
        <Path d="M36 42 48 26" stroke={COLORS.text} strokeWidth={3} />
      </G>
      <Circle cx={36} cy={42} r={5} fill={COLORS.text} />
    </Svg>
  );
}

function FlowIllustration(): ReactElement {
  const tones = useTones();
  return (
    <>
      <Svg {...SIZE}>
        <Path d={BUYING_BARS} fill={tones.rise.color} />
        <Path d={SELLING_BARS} fill={tones.fall.color} />
        <Path d="M0 35h72" stroke={COLORS.dim} />
      </Svg>
      <SweepGlow sweeps={[{ clipPath: BUYING_BARS, bounds: BUYING_BOUNDS, direction: 'up' }]} />
    </>
  );
}

function ChecksIllustration(): ReactElement {
  return (
    <Svg {...SIZE}>
      {CHECK_RESULTS.map((isPassed, index) => (
        <G
          key={index}
          transform={`translate(${10 + (index % 3) * 18} ${Math.floor(index / 3) * 18})`}
        >
          <Rect
            width={16}
            height={16}
            rx={4}
            fill={isPassed ? COLORS.accentTint : COLORS.amberTint}
          />
          <Path
            d={isPassed ? 'm4.5 8.5 2.5 2.5 4.5-5.5' : 'm5.5 5.5 5 5m0-5-5 5'}
            fill="none"
            stroke={isPassed ? COLORS.accent : COLORS.amber}
            strokeWidth={1.8}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      ))}
    </Svg>
  );
}

const ILLUSTRATIONS = {
  valuation: GaugeIllustration,
  institutions: FlowIllustration,
  health: ChecksIllustration,
};

/** A decorative miniature of the chart that answers a question. It shows no real data. */
export function QuestionIllustration({ topic }: { topic: VerdictTopic }): ReactElement {
  const Illustration = ILLUSTRATIONS[topic];
  return (
    <View aria-hidden style={SIZE}>
      <Illustration />
    </View>
  );
}
