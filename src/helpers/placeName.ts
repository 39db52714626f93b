const EMOJI_RUN = /(?:[\p{Extended_Pictographic}\p{Emoji_Presentation}\ufe0f\u20e3]\u200d?)+/gu;

/** The system draws emoji in their own colors, so night mode shows a bullet in their place. */
export const formatPlaceName = (name: string, isNightMode: boolean): string =>
  isNightMode ? name.replace(EMOJI_RUN, '•') : name;
