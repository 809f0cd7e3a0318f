import { FIELD_LIMITS, type Position } from '@stockbed/domain';
import { useState, type PointerEvent } from 'react';
import type { PinMapProps } from '../../../app/src/types/device';

const PIXELS_PER_DEGREE = 20_000;
const NURSERY_COUNTRY: Position = { lat: 45.21, lng: -123.19 };

const toDegrees = (value: number, { min, max }: { min: number; max: number }) =>
  Number(Math.min(max, Math.max(min, value)).toFixed(5));

/** Drawn farmland, the same everywhere. A press drops the pin and a drag moves it. */
export function PinMap({ position, onMove, accessibilityLabel }: PinMapProps) {
  const [drag, setDrag] = useState<{ centre: Position; pin: Position; isHeld: boolean }>();

  // The land stays still under a pin placed by hand, and centres on any other position.
  const isByHand =
    drag && (drag.isHeld || (drag.pin.lat === position?.lat && drag.pin.lng === position.lng));
  const { centre, pin } = isByHand ? drag : { centre: position ?? NURSERY_COUNTRY, pin: position };

  function follow(event: PointerEvent, isHeld: boolean) {
    const box = event.currentTarget.getBoundingClientRect();
    const east = (event.clientX - box.left - box.width / 2) / PIXELS_PER_DEGREE;
    const south = (event.clientY - box.top - box.height / 2) / PIXELS_PER_DEGREE;
    const moved = {
      lat: toDegrees(centre.lat - south, FIELD_LIMITS.lat),
      lng: toDegrees(centre.lng + east, FIELD_LIMITS.lng),
    };
    setDrag({ centre, pin: moved, isHeld });
    if (!isHeld) onMove(moved);
  }

  return (
    <svg
      className="map"
      role="img"
      aria-label={accessibilityLabel}
      onPointerDown={(event) => {
        event.currentTarget.setPointerCapture(event.pointerId);
        follow(event, true);
      }}
      onPointerMove={(event) => drag?.isHeld && follow(event, true)}
      onPointerUp={(event) => drag?.isHeld && follow(event, false)}
    >
      <rect width="100%" height="100%" fill="#e6eedb" />
      <svg x="50%" y="50%" overflow="visible">
        <Farmland />
        {pin && (
          <Pin
            x={(pin.lng - centre.lng) * PIXELS_PER_DEGREE}
            y={(centre.lat - pin.lat) * PIXELS_PER_DEGREE}
          />
        )}
      </svg>
    </svg>
  );
}

function Farmland() {
  return (
    <g transform="rotate(-8)" fill="none">
      <path fill="#cfe3bd" d="M-60-90H70V24H-60zM-330 50h240v120h-240zM250-160h200V24H250z" />
      <path fill="#efe8cd" d="M-250-140h160V24h-160zM100 50h190v130H100z" />
      <path stroke="#b3d09c" strokeWidth={96} strokeDasharray="4 9" d="M-52-33H66" />
      <path stroke="#a9d2ee" strokeWidth={12} d="M120-300c60 130-10 190 40 260s90 120 30 340" />
      <path stroke="#fff" strokeWidth={6} d="M-75-300v600M85-300v600M-75-104H85" />
      <path stroke="#f8dc8c" strokeWidth={10} d="M-600 37H600" />
    </g>
  );
}

function Pin({ x, y }: { x: number; y: number }) {
  return (
    <g transform={`translate(${x} ${y})`} cursor="grab">
      <ellipse rx={7} ry={3} opacity={0.25} />
      <path fill="#d93025" d="M0 0C-4-12-14-17-14-28a14 14 0 0 1 28 0C14-17 4-12 0 0z" />
      <circle cy={-28} r={5} fill="#fff" />
    </g>
  );
}
