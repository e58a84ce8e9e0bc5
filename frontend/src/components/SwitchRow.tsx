import type { ReactElement } from 'react';
import type { IconName } from './iconPaths';
import { ListRow } from './ListRow';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, so that it is one target for thumbs and screen readers. */
export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const track = (
    <Column
      width={48}
      padding={3}
      borderRadius="$pill"
      alignItems={isOn ? 'flex-end' : 'flex-start'}
      backgroundColor={isOn ? '$accent' : '$dim'}
    >
      <Column width={22} height={22} borderRadius="$pill" backgroundColor="$text" />
    </Column>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} accessory={track} />
    </Touchable>
  );
}
