import Icon from './Icon.js';
import ListRow from './ListRow.js';

export default function RadioRow({isSelected, ...rowProps}) {
  return (
    <ListRow role="radio" aria-checked={isSelected} {...rowProps}>
      <Icon
        name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
        color={isSelected ? 'accentText' : 'secondaryText'}
      />
    </ListRow>
  );
}
