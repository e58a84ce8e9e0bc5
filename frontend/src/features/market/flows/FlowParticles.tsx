import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useLoopProgress } from '@/components/charts/useLoopProgress';
import { useSvgId } from '@/components/charts/useSvgId';
import { COLORS } from '@/constants/tokens';
import {
  type FlowBar,
  type FlowParticle,
  PARTICLE_HEIGHT,
  scatterParticles,
} from './flowBarGeometry';

/** Points per second. Layers at different speeds give the stream depth. */
const LAYER_SPEEDS = [42, 68];
const EDGE_FADE_WIDTH = 24;

interface ParticleLayerProps {
  particles: FlowParticle[];
  width: number;
  height: number;
  color: string;
  speed: number;
}

/** Draws its particles twice, side by side, and slides left by one width: only a transform animates. */
function ParticleLayer({
  particles,
  width,
  height,
  color,
  speed,
}: ParticleLayerProps): ReactElement {
  const gradientId = useSvgId();
  const progress = useLoopProgress((width / speed) * 1000, Easing.linear);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -progress.get() * width }],
  }));
  return (
    <Animated.View testID="flow-particles" style={[styles.layer, slideStyle]}>
      <Svg width={2 * width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
            <Stop offset={0} stopColor={COLORS.text} />
            <Stop offset={0.18} stopColor={color} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {[0, width].map((offset) => (
          <G key={offset}>
            {particles.map(({ x, y, length, opacity }, index) => (
              <Rect
                key={index}
                x={offset + x}
                y={y}
                width={length}
                height={PARTICLE_HEIGHT}
                rx={PARTICLE_HEIGHT / 2}
                fill={`url(#${gradientId})`}
                fillOpacity={opacity}
              />
            ))}
          </G>
        ))}
      </Svg>
    </Animated.View>
  );
}

function EdgeFade({ edge, height }: { edge: 'left' | 'right'; height: number }): ReactElement {
  const gradientId = useSvgId();
  const isLeft = edge === 'left';
  return (
    <View style={{ position: 'absolute', [edge]: 0 }}>
      <Svg width={EDGE_FADE_WIDTH} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
            <Stop offset={0} stopColor={COLORS.card} stopOpacity={isLeft ? 1 : 0} />
            <Stop offset={1} stopColor={COLORS.card} stopOpacity={isLeft ? 0 : 1} />
          </LinearGradient>
        </Defs>
        <Rect width={EDGE_FADE_WIDTH} height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface FlowParticlesProps {
  /** The bars of one side of the axis, from the top down. */
  bars: FlowBar[];
  side: 'left' | 'right';
  width: number;
  color: string;
}

/** A leftward stream: toward the axis on the buying side, and away from it on the selling side. */
export function FlowParticles({
  bars,
  side,
  width,
  color,
}: FlowParticlesProps): ReactElement | null {
  const [firstBar] = bars;
  const lastBar = bars.at(-1);
  if (!firstBar || !lastBar) return null;
  const { top } = firstBar;
  const height = lastBar.bottom - top;
  const getParticles = (layerIndex: number): FlowParticle[] =>
    bars
      .flatMap((bar) => scatterParticles(bar, width, layerIndex))
      .map((particle) => ({ ...particle, y: particle.y - top }));
  return (
    <View style={[styles.lane, { [side]: 0, top, width, height }]}>
      {LAYER_SPEEDS.map((speed, layerIndex) => (
        <ParticleLayer
          key={speed}
          particles={getParticles(layerIndex)}
          width={width}
          height={height}
          color={color}
          speed={speed}
        />
      ))}
      <EdgeFade edge={side} height={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { position: 'absolute', overflow: 'hidden' },
  layer: { position: 'absolute' },
});
