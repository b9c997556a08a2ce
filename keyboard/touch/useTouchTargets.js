import {useLayoutEffect} from 'react';
import useTouchController from './useTouchController.js';

/**
 * Registers the `targets` of a TouchSurface, whose frames are relative to it.
 * `left` is the surface's offset from the keyboard's left edge.
 */
export default function useTouchTargets(surface, targets, left = 0) {
  const touchController = useTouchController();

  useLayoutEffect(() => {
    touchController.setSurface(surface, {targets, left});
  }, [touchController, surface, targets, left]);

  useLayoutEffect(
    () => () => touchController.removeSurface(surface),
    [touchController, surface],
  );
}
