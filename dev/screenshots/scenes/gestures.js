async function dragOnPad(page, deltaX, deltaY) {
  const {x, y, width, height} = await page
    .getByTestId('swipePadArea')
    .boundingBox();
  const [startX, startY] = [x + width / 2, y + height * 0.8];
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  await page.mouse.move(startX + deltaX, startY + deltaY, {steps: 6});
  await page.mouse.up();
}

export default [
  {name: 'gestures', path: '/gestures', phone: {hasHardwareKeyboard: false}},
  {name: 'gestures-off', path: '/gestures', settings: {gestureOn: false}},
  {
    name: 'gestures-swipe',
    path: '/gestures',
    act: ({page}) => dragOnPad(page, 0, -80),
  },
  {
    name: 'gestures-rejected',
    path: '/gestures',
    act: ({page}) => dragOnPad(page, 20, 0),
  },
  {
    name: 'gestures-surface',
    path: '/gestures',
    phone: {profileId: 'titan-2'},
    act: ({page, t}) => page.getByText(t('gestures:surface.title')).click(),
  },
];
