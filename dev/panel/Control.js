import {useStore} from 'zustand';
import AppText from '../../components/AppText.js';

const ROW_STYLE = {
  alignItems: 'center',
  display: 'flex',
  gap: 12,
  justifyContent: 'space-between',
};

/** Edits `field` of a zustand `store`: a menu when given `options`, otherwise a checkbox. */
export default function Control({
  label,
  store,
  field,
  options,
  onChange = value => store.setState({[field]: value}),
}) {
  const currentValue = useStore(store, state => state[field]);

  return (
    <label style={ROW_STYLE}>
      <AppText variant="caption">{label}</AppText>
      {options ? (
        <select
          value={currentValue}
          onChange={event => onChange(event.target.value)}>
          {options.map(option => (
            <option key={option}>{option}</option>
          ))}
        </select>
      ) : (
        <input
          type="checkbox"
          checked={currentValue}
          onChange={event => onChange(event.target.checked)}
        />
      )}
    </label>
  );
}
