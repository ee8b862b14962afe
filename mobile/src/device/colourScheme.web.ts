export function colourPhoneParts(scheme: 'system' | 'light' | 'dark'): void {
  document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
}
