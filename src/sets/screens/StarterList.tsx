import { DieIcon } from '../../ui/DieIcon';
import { Plus } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { colors } from '../../ui/theme';
import { STARTERS, type Starter } from '../starters';

interface Props {
  disabled?: boolean;
  onPick: (starter: Starter) => void;
}

export function StarterList({ disabled, onPick }: Props) {
  return STARTERS.map((starter) => (
    <Row
      key={starter.name}
      testID="starter"
      title={starter.name}
      detail={starter.about}
      leading={<DieIcon type={starter.icon} size={32} color="accent" />}
      trailing={<Plus size={20} color={colors.muted} />}
      disabled={disabled}
      onPress={() => onPick(starter)}
    />
  ));
}
