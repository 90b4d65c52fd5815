import {useRef, useState} from 'react';

const tapTolerancePixels = 4;

/**
 * Tracks a pointer on an element, and tells a tap from a drag.
 *
 * @returns {{offset: {x: number, y: number}, handlers: object}} `offset` is the distance dragged so far.
 */
export function useDrag({onTap, onDragEnd}) {
  const origin = useRef(null);
  const [offset, setOffset] = useState({x: 0, y: 0});

  const getOffset = event => ({
    x: event.clientX - origin.current.x,
    y: event.clientY - origin.current.y,
  });

  const handlers = {
    onPointerDown(event) {
      event.stopPropagation();
      event.currentTarget.setPointerCapture(event.pointerId);
      origin.current = {x: event.clientX, y: event.clientY};
    },
    onPointerMove(event) {
      if (origin.current && onDragEnd) {
        setOffset(getOffset(event));
      }
    },
    onPointerUp(event) {
      if (!origin.current) {
        return;
      }
      const finalOffset = getOffset(event);
      origin.current = null;
      setOffset({x: 0, y: 0});
      if (Math.hypot(finalOffset.x, finalOffset.y) < tapTolerancePixels) {
        onTap?.(event);
      } else {
        onDragEnd?.(finalOffset);
      }
    },
  };

  return {offset, handlers};
}
