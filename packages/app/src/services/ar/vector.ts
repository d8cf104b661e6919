export interface Vector {
  x: number;
  y: number;
  z: number;
}

export function measureVector({ x, y, z }: Vector): number {
  return Math.hypot(x, y, z);
}

export function scaleVector({ x, y, z }: Vector, factor: number): Vector {
  return { x: x * factor, y: y * factor, z: z * factor };
}

export function addVectors(a: Vector, b: Vector): Vector {
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

export function interpolateVector(start: Vector, end: Vector, fraction: number): Vector {
  return addVectors(scaleVector(start, 1 - fraction), scaleVector(end, fraction));
}

export function computeDotProduct(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function computeCrossProduct(a: Vector, b: Vector): Vector {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}
