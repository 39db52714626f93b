import type { Pose } from '../sensors/phoneMotion';
import type { SimulatedPhone } from '../sensors/simulatedPhone';

const STEP_DEG = 5;

const TURNS_BY_KEY: Record<string, Partial<Pose>> = {
  ArrowLeft: { azimuthDeg: -STEP_DEG },
  ArrowRight: { azimuthDeg: STEP_DEG },
  ArrowUp: { altitudeDeg: STEP_DEG },
  ArrowDown: { altitudeDeg: -STEP_DEG },
};

export const bindArrowKeys = (phone: SimulatedPhone): void =>
  window.addEventListener('keydown', ({ key, target }) => {
    const turn = TURNS_BY_KEY[key];
    if (turn && !(target instanceof HTMLInputElement)) phone.turnBy(turn);
  });
