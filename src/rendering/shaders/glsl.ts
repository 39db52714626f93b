/** Formats `value` as a GLSL float literal: GLSL ES converts no integer implicitly. */
export const formatFloat = (value: number): string => value.toExponential();
