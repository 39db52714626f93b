import { formatPlaceName } from './placeName';

it.each(['🔭', '⭐', '❤️', '👩🏽‍🚀', '🇳🇴'])('replaces %s with one bullet in night mode', (emoji) => {
  expect(formatPlaceName(`${emoji} Tromsø 2`, true)).toBe('• Tromsø 2');
});

it('keeps emoji outside night mode', () => {
  expect(formatPlaceName('🔭 Home', false)).toBe('🔭 Home');
});
