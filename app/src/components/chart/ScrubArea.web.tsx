import type {
  CSSProperties,
  KeyboardEvent,
  PointerEvent,
  ReactElement,
} from 'react';

import type { ScrubAreaProps } from './ScrubArea';

const STEPS: Record<string, number | undefined> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};

/** The browser itself tells a sideways drag from a scroll, and cancels the pointer for a scroll. */
export const ScrubArea = ({
  label,
  value,
  onPoint,
  onStep,
  onLeave,
}: ScrubAreaProps): ReactElement => {
  const point = ({ clientX, currentTarget }: PointerEvent): void =>
    onPoint(clientX - currentTarget.getBoundingClientRect().left);
  const press = (event: KeyboardEvent): void => {
    const steps = STEPS[event.key];
    if (event.key === 'Escape') onLeave();
    if (steps === undefined || event.altKey || event.metaKey) return;
    event.preventDefault();
    onStep(steps);
  };
  return (
    <div
      role="slider"
      tabIndex={0}
      data-testid="scrub-area"
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={value.max}
      aria-valuenow={value.now}
      aria-valuetext={value.text}
      onPointerDown={point}
      onPointerMove={point}
      onPointerCancel={onLeave}
      onPointerLeave={({ pointerType }) => pointerType === 'mouse' && onLeave()}
      onKeyDown={press}
      style={AREA}
    />
  );
};

const AREA: CSSProperties = {
  position: 'absolute',
  inset: 0,
  touchAction: 'pan-y pinch-zoom',
  cursor: 'crosshair',
  userSelect: 'none',
};
