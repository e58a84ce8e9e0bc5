import type { ReactElement } from 'react';
import type { Tone } from '@/constants/tones';
import { useTones } from '@/hooks/useTones';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { clampNumber } from './plotGeometry';

const KNOB_SIZE = 20;

export interface GaugeZone {
  label: string;
  tone: Tone;
  /** The zone's share of the track, out of 100. */
  size: number;
  isCurrent: boolean;
}

interface ZoneGaugeProps {
  zones: GaugeZone[];
  /** From 0 to 100. */
  position: number;
  summary: string;
}

/** A track of labelled zones with a knob at `position`. */
export function ZoneGauge({ zones, position, summary }: ZoneGaugeProps): ReactElement {
  const tones = useTones();
  const currentTone = zones.find((zone) => zone.isCurrent)?.tone ?? 'neutral';
  return (
    <Column accessible role="img" aria-label={summary} gap="$xs">
      <Row height={KNOB_SIZE} gap={2} marginHorizontal={KNOB_SIZE / 4}>
        {zones.map(({ label, tone, size, isCurrent }) => (
          <Column
            key={label}
            flex={size}
            height={10}
            borderRadius="$pill"
            backgroundColor={tone === 'neutral' ? '$dim' : tones[tone].color}
            opacity={isCurrent ? 1 : 0.45}
          />
        ))}
        <Column
          position="absolute"
          left={`${clampNumber(position, 0, 100)}%`}
          marginLeft={-KNOB_SIZE / 2}
          width={KNOB_SIZE}
          height={KNOB_SIZE}
          borderRadius="$pill"
          borderWidth={3}
          borderColor="$card"
          backgroundColor="$text"
        />
      </Row>
      <Row justifyContent="space-between" gap="$sm">
        {zones.map(({ label, isCurrent }) => (
          <Text
            key={label}
            variant="caption"
            fontWeight={isCurrent ? '800' : '500'}
            flexShrink={1}
            color={isCurrent ? tones[currentTone].color : '$muted'}
          >
            {label}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
