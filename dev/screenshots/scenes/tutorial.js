export default [
  {
    name: 'tutorial',
    path: '/tutorial',
    phone: {profileId: 'blackberry-key2'},
    settings: {
      lessonResults: {symbols: {charactersPerMinute: 38, accuracy: 94}},
    },
  },
  {
    name: 'tutorial-shortcuts',
    path: '/shortcuts',
    phone: {profileId: 'titan-2'},
  },
  {name: 'lesson-double-press', path: '/lesson/doublePress'},
  {
    name: 'lesson-select',
    path: '/lesson/symbols',
    act: ({pressKeys}) => pressKeys('s u c l'),
  },
  {
    name: 'lesson-mistake',
    path: '/lesson/tones',
    act: ({pressKeys}) => pressKeys('s u Space a z'),
  },
  {
    name: 'lesson-soft-keys',
    path: '/lesson/sentences',
    phone: {hasHardwareKeyboard: false},
  },
  {
    name: 'lesson-result',
    path: '/lesson/symbols',
    act: ({pressKeys}) =>
      pressKeys(
        's u c l Space j i a p Space d k u Space x l g Space z j r u p Space',
      ),
  },
];
