import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { COLORS, FONT_FAMILY } from '@/constants/tokens';
import { i18n } from '@/locales/i18n';

/** On the web, Metro turns an imported font into its URL. */
const FONT_URLS = { 500: Inter_500Medium, 700: Inter_700Bold, 800: Inter_800ExtraBold };

/** Gives the browser what a phone build gets from its configuration: fonts, dark mode and language. */
export function prepareBrowserPage(): void {
  for (const [weight, url] of Object.entries(FONT_URLS)) {
    const fontFace = new FontFace(FONT_FAMILY, `url("${url}")`, { weight });
    document.fonts.add(fontFace);
    void fontFace.load();
  }
  const style = document.createElement('style');
  style.textContent = `html { color-scheme: dark; background: ${COLORS.page} } * { scrollbar-width: none } svg { user-select: none }`;
  document.head.append(style);
  i18n.on('languageChanged', (language) => {
    document.documentElement.lang = language;
  });
}
