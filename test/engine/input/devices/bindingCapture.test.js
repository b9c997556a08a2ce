import {
  INITIAL_BINDING_CAPTURE,
  reduceBindingCapture,
} from '../../../../engine/input/devices/bindingCapture.js';

/** `script` is a list of `key:down`, `key:repeat` and `key:up`. */
function captureBindings(script) {
  const bindings = [];
  let state = INITIAL_BINDING_CAPTURE;
  for (const step of script.split(' ')) {
    const [key, phase] = step.split(':');
    const result = reduceBindingCapture(state, {
      key,
      action: phase === 'up' ? 'up' : 'down',
      isRepeat: phase === 'repeat',
    });
    state = result.state;
    bindings.push(result.binding);
  }
  return bindings.filter(Boolean);
}

test.each([
  ['Tab:down Tab:up', ['Tab']],
  ['Sym:down Sym:up', ['Sym']],
  ['Sym:down', []],
  ['Sym:down Sym:repeat k:down k:up Sym:up', ['Sym+k']],
  ['Sym:down k:down Sym:up k:up', ['Sym+k']],
  ['RightShift:down Tab:down', ['Shift+Tab']],
  ['Sym:down Shift:down Shift:up Sym:up', []],
  ['Enter:up', []],
])('reads "%s" as %j', (script, expectedBindings) => {
  expect(captureBindings(script)).toEqual(expectedBindings);
});
