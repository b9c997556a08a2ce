/** The areas that Home and Settings link to. `id` is a key of the `areas` strings. */
const SETTINGS_AREAS = [
  {id: 'input', icon: 'tune', routePath: '/input'},
  {id: 'device', icon: 'smartphone', routePath: '/device'},
  {id: 'gestures', icon: 'swipe', routePath: '/gestures'},
  {id: 'appearance', icon: 'palette', routePath: '/appearance'},
  {id: 'quickSend', icon: 'send', routePath: '/quick-send'},
  {id: 'clipboard', icon: 'content-paste', routePath: '/clipboard'},
  {id: 'dictionary', icon: 'menu-book', routePath: '/dictionary'},
  {id: 'bluetooth', icon: 'bluetooth', routePath: '/bluetooth'},
];

export default SETTINGS_AREAS;
