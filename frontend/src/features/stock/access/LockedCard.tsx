import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { IconTile } from '@/components/Icon';
import { Inset } from '@/components/Stack';
import { COLORS } from '@/constants/tokens';

const BUBBLES = [
  [38, 70, 11],
  [78, 42, 17],
  [108, 78, 8],
  [196, 70, 14],
  [236, 38, 23],
  [272, 76, 9],
];

/** Decorative outlines of each chart. They carry no data. */
const ILLUSTRATIONS = {
  technicals: (
    <G fill="none" strokeWidth={2.5}>
      <Path
        d="M0 70C30 70 40 24 70 24S110 80 150 80S200 20 235 20S275 62 300 56"
        stroke={COLORS.purple}
      />
      <Path
        d="M0 58C40 78 60 40 90 40S130 68 170 68S220 34 255 34S285 48 300 48"
        stroke={COLORS.accent}
      />
    </G>
  ),
  peers: BUBBLES.map(([cx, cy, r], index) => (
    <Circle
      key={index}
      cx={cx}
      cy={cy}
      r={r}
      fill={index % 2 === 0 ? COLORS.purple : COLORS.accent}
    />
  )),
};

export function LockedCard({
  id,
  title,
}: {
  id: keyof typeof ILLUSTRATIONS;
  title: string;
}): ReactElement {
  const { t } = useTranslation('stock');
  return (
    <Card
      testID="locked-card"
      tone="purple"
      title={title}
      subtitle={t(`locked.${id}`)}
      accessory={<Chip tone="purple" icon="lock" label={t('locked.badge')} />}
    >
      <Inset
        aria-hidden
        padding={0}
        height={104}
        alignItems="center"
        justifyContent="center"
        overflow="hidden"
      >
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 300 104"
          style={StyleSheet.absoluteFill}
          opacity={0.35}
        >
          {ILLUSTRATIONS[id]}
        </Svg>
        <IconTile name="lock" tone="purple" size={44} />
      </Inset>
      <Button
        variant="secondary"
        label={t('locked.action')}
        onPress={() => router.navigate('/plans')}
      />
    </Card>
  );
}
