import {useState} from 'react';

/** Returns the latest truthy `value`, so that a sheet keeps its content while it closes. */
export default function useRetainedValue(value) {
  const [retainedValue, setRetainedValue] = useState(value);

  if (value && value !== retainedValue) {
    setRetainedValue(value);
  }
  return value || retainedValue;
}
